import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { advanceTime } from './device';
import type { FakeBackend } from './fakeBackend';

export const ITEMS_ROUTE = '/libraries/{key}/items';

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

export function queryCell(title: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${title}, `) });
}

/** The mounted photo and clip tiles of the page in front. */
export function getTiles() {
  return screen.queryAllByLabelText(/, (\d+ \w+ \d{4}|undated)/);
}

export function getTileTitles(): string[] {
  return getTiles().map(
    ({ props }) => (props.accessibilityLabel ?? props['aria-label']).split(', ')[0],
  );
}

/** The mounted images of the grid or a cell. Each is a request, or a read of the image cache. */
export function getGridImages(container = screen.getByTestId('media-grid')) {
  return container.queryAll(element => element.type.includes('ExpoImage'));
}

/** The `start` parameter of each page request, in order. */
export function getPageStarts(backend: FakeBackend): number[] {
  return backend.getRequests(ITEMS_ROUTE).map(request => Number(request.parameters.start));
}

/** The offset of each scroll command that the app sent to a native view, in order. */
export function getScrollCommands(): number[] {
  const { scrollTo } = (ScrollView as unknown as { prototype: { scrollTo: jest.Mock } }).prototype;
  return scrollTo.mock.calls.map(([{ y }]) => y);
}

/** Answers the last scroll command with the events that the native view would send. */
export function applyScrollCommand() {
  return scrollGridToOffset(getScrollCommands().at(-1) ?? 0);
}
