import { fireEvent, screen } from '@testing-library/react-native';

import { getHeadings, pressButton, renderTab, selectTile } from '@tests/support/browsing';
import { buildFolder, buildPhoto } from '@tests/support/builders';
import { pressAndroidBack } from '@tests/support/device';
import { findCell } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

// The iOS module ignores its listeners, so both presets use Android's.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const items = [buildFolder({ title: 'Trips' }), buildPhoto({ title: 'Beach' })];

test('back leaves a folder', async () => {
  await renderApp({ items });
  await fireEvent.press(await findCell('Trips'));

  await pressAndroidBack();

  expect(getHeadings()[0]).toBe('Folders');
});

test('back on another tab returns to Folders', async () => {
  await renderTab('Search');

  await pressAndroidBack();

  expect(screen.getByRole('tab', { name: 'Folders' })).toBeSelected();
});

test('back clears the year filter before it leaves the Timeline', async () => {
  await renderTab('Timeline', { items });
  await pressButton('2023');

  await pressAndroidBack();

  expect(getHeadings()[0]).toBe('Timeline');
});

test('back ends a selection before it clears the year filter', async () => {
  await renderTab('Timeline', { items });
  await pressButton('2023');
  await selectTile('Beach');

  await pressAndroidBack();

  expect(getHeadings()[0]).toBe('2023');
});
