import isEqual from 'lodash/isEqual';

import type { GridLayout, GridRow } from './gridLayout';
import type { IndexRange } from '../lists/paging';

/** Native scroll offsets are rounded to pixels, so less than this much of a row is not visible. */
const MIN_VISIBLE_HEIGHT = 1;

export function getVisibleRange(
  layout: GridLayout,
  scrollOffset: number,
  viewportHeight: number,
): IndexRange {
  const firstRow = layout.getRowAtOffset(scrollOffset + MIN_VISIBLE_HEIGHT);
  const lastRow = layout.getRowAtOffset(scrollOffset + viewportHeight - MIN_VISIBLE_HEIGHT);
  return {
    firstIndex: firstRow.firstIndex,
    lastIndex: Math.max(firstRow.firstIndex, lastRow.firstIndex + lastRow.itemCount - 1),
  };
}

export interface Viewport {
  visibleRange: IndexRange;
  /** False after a jump in either direction, because the user then continues downward. */
  isScrollingUp: boolean;
}

/** Returns `viewport` itself when `visibleRange` is unchanged. */
export function moveViewport(viewport: Viewport, visibleRange: IndexRange): Viewport {
  const previousRange = viewport.visibleRange;
  if (isEqual(visibleRange, previousRange)) {
    return viewport;
  }
  const hasMovedUp =
    visibleRange.firstIndex < previousRange.firstIndex ||
    visibleRange.lastIndex < previousRange.lastIndex;
  return {
    visibleRange,
    isScrollingUp: hasMovedUp && visibleRange.lastIndex >= previousRange.firstIndex,
  };
}

/**
 * Returns the items that may request their thumbnails once mounted: the visible ones and, with
 * prefetching, those ahead. Rows behind the scroll direction would only delay them.
 */
export function getThumbnailRange(
  { visibleRange, isScrollingUp }: Viewport,
  isPrefetchAllowed: boolean,
): IndexRange {
  if (!isPrefetchAllowed) {
    return visibleRange;
  }
  return isScrollingUp
    ? { ...visibleRange, firstIndex: 0 }
    : { ...visibleRange, lastIndex: Infinity };
}

/** Returns the offset in `nextLayout` that keeps the first visible item where it was. */
export function getAnchoredOffset(
  previousLayout: GridLayout,
  nextLayout: GridLayout,
  scrollOffset: number,
): number {
  if (scrollOffset <= 0) {
    return scrollOffset;
  }
  const anchorIndex = previousLayout.getRowAtOffset(scrollOffset + MIN_VISIBLE_HEIGHT).firstIndex;
  const previousRow = previousLayout.getRowOfItem(anchorIndex);
  const indexShift = getSectionShift(previousLayout, nextLayout, previousRow);
  const nextRow = nextLayout.getRowOfItem(anchorIndex + indexShift);
  // Negative while a title or the header, whose height does not scale, is above the row.
  const hiddenHeight = scrollOffset - previousRow.offset;
  const scale = hiddenHeight > 0 ? nextRow.height / previousRow.height : 1;
  return Math.max(0, nextRow.offset + hiddenHeight * scale);
}

/** Returns the net number of items added before the row's section, or 0 if the section is gone. */
function getSectionShift(
  previousLayout: GridLayout,
  nextLayout: GridLayout,
  { section }: GridRow,
): number {
  const previousStart = previousLayout.findSectionStart(section.title) ?? 0;
  return (nextLayout.findSectionStart(section.title) ?? previousStart) - previousStart;
}
