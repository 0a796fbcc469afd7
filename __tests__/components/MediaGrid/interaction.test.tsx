import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { openTab, pressButton, selectTile } from '@tests/support/browsing';
import { buildPhoto, buildPhotos } from '@tests/support/builders';
import { advanceTime, setWindow } from '@tests/support/device';
import {
  findCell,
  getGridImages,
  getScrollCommands,
  getTileTitles,
  PHONE_GRID,
  scrollGridToItem,
} from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';
import { listRenderedTiles } from '@tests/support/renderedTiles';

async function renderGrid() {
  const app = await renderApp({ items: buildPhotos(200) });
  await findCell('Photo 0');
  return app;
}

async function pinchGrid(scale: number) {
  await act(() => fireGestureHandler(getByGestureTestId('grid-pinch'), [{ scale: 1 }, { scale }]));
  await advanceTime(10);
}

test('a pinch changes the tile size, which is remembered after a restart', async () => {
  const { restartApp } = await renderGrid();

  await pinchGrid(1.5);
  await restartApp();

  expect(await findCell('Photo 0')).toHaveStyle({ width: 194 });
});

test.each([
  ['a pinch', () => pinchGrid(1.5), { columnCount: 2, rowHeight: 196 }],
  ['a rotation', () => setWindow({ width: 844, height: 390 }), { columnCount: 6, rowHeight: 141 }],
])('%s keeps the first visible item', async (_case, changeLayout, { columnCount, rowHeight }) => {
  await renderGrid();
  await scrollGridToItem(60);

  await changeLayout();

  expect(getScrollCommands()).toEqual([PHONE_GRID.titleHeight + (60 / columnCount) * rowHeight]);
});

test('the scroll position is kept on return from another tab', async () => {
  await renderGrid();
  await scrollGridToItem(150);

  await openTab('Search');
  await openTab('Folders');

  expect(getTileTitles()).toContain('Photo 150');
  expect(getScrollCommands()).toEqual([]);
});

test('the placeholder of a malformed row cannot be selected', async () => {
  await renderApp({ items: [buildPhoto({ ratingKey: 'placeholder-0', title: '' })] });

  await selectTile('Untitled');

  expect(await findCell('Untitled')).not.toBeSelected();
});

test('selecting a tile re-renders only that tile', async () => {
  await renderGrid();

  expect(await listRenderedTiles(() => selectTile('Photo 4'))).toEqual(['Photo 4']);
});

test('adding a favorite re-renders only its tile', async () => {
  await renderGrid();
  await selectTile('Photo 4');

  expect(await listRenderedTiles(() => pressButton('Add to favorites'))).toEqual(['Photo 4']);
  expect(await findCell('Photo 4')).toHaveAccessibleName('Photo 4, 2 July 2023, favorite');
});

test('a pinch that the system cancels keeps the tile size', async () => {
  await renderGrid();
  const events = [{ scale: 1 }, { scale: 1.5 }, { scale: 1.5, state: State.CANCELLED }];

  await act(() => fireGestureHandler(getByGestureTestId('grid-pinch'), events));
  await advanceTime(10);

  expect(await findCell('Photo 0')).toHaveStyle({ height: 129 });
});

test('a tile keeps its loaded thumbnail when the size after a pinch fails to load', async () => {
  await renderGrid();
  const [image] = getGridImages(await findCell('Photo 0'));
  const loadedSource = image.props.source;
  await fireEvent(image, 'load', { nativeEvent: {} });
  await pinchGrid(1.5);

  await fireEvent(image, 'error', { nativeEvent: { error: 'offline' } });

  const images = getGridImages(await findCell('Photo 0'));
  expect(images.map(({ props }) => props.source)).toEqual([loadedSource]);
});

test('the scroll indicator ends above the tab bar', async () => {
  await renderGrid();

  const { scrollIndicatorInsets } = screen.getByTestId('media-grid').props;

  expect(scrollIndicatorInsets).toEqual({ bottom: TAB_BAR_HEIGHT });
});
