import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './device';

/** In `PHONE_WINDOW` with medium tiles. */
export const PHONE_GRID = { columnCount: 3, rowHeight: 131, titleHeight: 46, viewportHeight: 655 };

/** Sends the native events of a scroll, which Jest has no layout engine to produce. */
export async function scrollGridToOffset(offset: number) {
  const grid = screen.getByTestId('media-grid');
  const layoutMeasurement = { width: 390, height: PHONE_GRID.viewportHeight };
  const contentSize = { width: 390, height: grid.props.data.height };

  await fireEvent(grid, 'layout', { nativeEvent: { layout: layoutMeasurement } });
  await fireEvent(grid, 'contentSizeChange', contentSize.width, contentSize.height);
  await fireEvent.scroll(grid, {
    timeStamp: 0,
    nativeEvent: { contentOffset: { x: 0, y: offset }, contentSize, layoutMeasurement },
  });
  await advanceTime(100);
}

/** For a grid of one section of tiles: puts the row of `itemIndex` at the top. */
export function scrollGridToItem(itemIndex: number) {
  const { columnCount, rowHeight, titleHeight } = PHONE_GRID;
  return scrollGridToOffset(titleHeight + Math.floor(itemIndex / columnCount) * rowHeight);
}

/** Finds a tile or a card by its item's title. */
export function findCell(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^${title}, `) });
}
