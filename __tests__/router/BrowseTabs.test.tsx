import { screen } from '@testing-library/react-native';
import { BlurView } from 'expo-blur';
import { Platform } from 'react-native';

import { buildFolder, buildLibrary, buildPhoto } from '@tests/support/builders';
import { setWindow } from '@tests/support/device';
import { FakeBackend } from '@tests/support/fakeBackend';
import { findCell, ITEMS_ROUTE, queryCell } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

function createTwoLibraryBackend() {
  return new FakeBackend({
    libraries: [buildLibrary(), buildLibrary({ key: '2', title: 'Scanned slides' })],
    items: [buildFolder({ title: 'Trips' }), buildPhoto({ title: 'Slide', libraryKey: '2' })],
  });
}

test('pressing a tab selects it and opens its page', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Timeline' }));

  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
  expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
});

test.each([
  { layout: 'a tablet', isTablet: true, width: 820, expectedHasSidebar: true },
  { layout: 'a narrow split view', isTablet: true, width: 400, expectedHasSidebar: false },
  { layout: 'a phone in landscape', isTablet: false, width: 844, expectedHasSidebar: false },
])(
  '$layout has a sidebar: $expectedHasSidebar',
  async ({ isTablet, width, expectedHasSidebar }) => {
    await renderApp({ isTablet });

    await setWindow({ width });

    expect(screen.queryByText('Libraries on Home NAS') !== null).toBe(expectedHasSidebar);
  },
);

test('the header’s sheet switches libraries on a phone', async () => {
  const { user } = await renderApp({ backend: createTwoLibraryBackend() });

  await user.press(screen.getByRole('button', { name: 'Family Photos, switch library' }));
  await user.press(await screen.findByRole('radio', { name: 'Scanned slides' }));

  expect(await findCell('Slide')).toBeOnTheScreen();
});

test('the sidebar switches libraries and closes the previous library’s folder', async () => {
  const { user } = await renderApp({ backend: createTwoLibraryBackend(), isTablet: true });
  await user.press(await findCell('Trips'));

  await user.press(await screen.findByRole('radio', { name: 'Scanned slides' }));

  expect(await findCell('Slide')).toBeOnTheScreen();
});

test('"Change server" leads through both pickers back to Folders', async () => {
  const { user } = await renderApp({ backend: createTwoLibraryBackend() });
  await user.press(screen.getByRole('button', { name: 'Family Photos, switch library' }));

  await user.press(screen.getByRole('button', { name: 'Change server' }));
  await user.press(await findCell('Home NAS'));
  await user.press(await screen.findByRole('button', { name: 'Scanned slides' }));

  expect(await findCell('Slide')).toBeOnTheScreen();
});

test('the tabs are in a container with the platform’s tab list role', async () => {
  await renderApp();

  const { role, accessibilityRole } = screen.getByRole('tab', { name: 'Folders' }).parent.props;

  expect(role ?? accessibilityRole).toBe(Platform.OS === 'ios' ? 'tabbar' : 'tablist');
});

test('the tab bar’s blur has the method and the mounted target that Android requires', async () => {
  const mountBlurView = jest.spyOn(BlurView.prototype, 'componentDidMount');

  await renderApp();

  const { blurMethod, blurTarget } = mountBlurView.mock.contexts[0].props;
  expect(blurMethod).toBe('dimezisBlurViewSdk31Plus');
  expect(blurTarget.current).not.toBeNull();
});

test('a page that arrives after a library switch is not shown', async () => {
  const backend = createTwoLibraryBackend();
  const releasePages = backend.holdResponses(ITEMS_ROUTE);
  const { user } = await renderApp({ backend, isTablet: true });
  await user.press(await screen.findByRole('radio', { name: 'Scanned slides' }));

  releasePages();

  await findCell('Slide');
  expect(queryCell('Trips')).toBeNull();
});
