import { act, fireEvent, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { showToast } from '@/services/device/toast';
import { buildFolder, buildPhoto } from '@tests/support/builders';
import { findCell, getGridImages } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';
import { openItem } from '@tests/support/viewer';

// Reanimated skips its own animations. These tests cover the ones that other libraries run.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

test('a folder and the Viewer open without a transition', async () => {
  const folder = buildFolder({ title: 'Trips' });
  await renderApp({ items: [folder, buildPhoto({ title: 'Beach', parentKey: folder.ratingKey })] });

  await fireEvent.press(await findCell('Trips'));
  await openItem('Beach');

  const stackScreens = screen.container.queryAll(({ props }) => props.stackPresentation);
  expect(stackScreens.map(({ props }) => props.stackAnimation)).toEqual(Array(4).fill('none'));
});

test('a thumbnail appears without a fade', async () => {
  await renderApp({ items: [buildPhoto({ title: 'Beach' })] });

  const [image] = getGridImages(await findCell('Beach'));

  expect(image.props.transition).toEqual({ duration: 0 });
});

test('a toast appears without a slide', async () => {
  await renderApp();
  const startTiming = jest.spyOn(Animated, 'timing');

  await act(() => showToast('success', 'Saved'));

  expect(startTiming.mock.lastCall?.[1]).toMatchObject({ toValue: 1, duration: 0 });
});
