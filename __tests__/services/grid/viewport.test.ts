import { createGridLayout } from '@/services/grid/gridLayout';
import {
  getAnchoredOffset,
  getThumbnailRange,
  getVisibleRange,
  moveViewport,
} from '@/services/grid/viewport';

import { buildMetrics, buildSection } from './builders';

const sections = [buildSection('July', 30), buildSection('June', 300)];
const layout = createGridLayout(sections, buildMetrics(3));
const offsetOfItem90 = layout.getRowOfItem(90).offset;

test('partly visible rows are in the visible range', () => {
  expect(getVisibleRange(layout, offsetOfItem90 + 50, 200)).toEqual({
    firstIndex: 90,
    lastIndex: 98,
  });
});

test('an offset rounded down to a pixel does not make the row above visible', () => {
  expect(getVisibleRange(layout, offsetOfItem90 - 0.4, 200).firstIndex).toBe(90);
});

test.each([
  ['a scroll down', 303, { firstIndex: 303, lastIndex: Infinity }],
  ['a scroll up', 297, { firstIndex: 0, lastIndex: 311 }],
  ['a jump up', 90, { firstIndex: 90, lastIndex: Infinity }],
])('after %s to item %i, the thumbnails of %o may load', (_case, firstIndex, expectedRange) => {
  const viewport = { visibleRange: { firstIndex: 300, lastIndex: 314 }, isScrollingUp: false };

  const nextViewport = moveViewport(viewport, { firstIndex, lastIndex: firstIndex + 14 });

  expect(getThumbnailRange(nextViewport, true)).toEqual(expectedRange);
});

test.each([2, 5, 6])('a change to %i columns keeps the first visible item', columnCount => {
  const nextLayout = createGridLayout(sections, buildMetrics(columnCount));

  const offset = getAnchoredOffset(layout, nextLayout, offsetOfItem90);

  expect(offset).toBe(nextLayout.getRowOfItem(90).offset);
});

test.each([
  ['a scrolled grid keeps its rows in place', 500, 650],
  ['a grid scrolled within its first title keeps its rows in place', 10, 160],
  ['a grid at the top reveals it', 0, 0],
])('when a header arrives, %s', (_case, offset, expectedOffset) => {
  const nextLayout = createGridLayout(sections, buildMetrics(3), 150);

  expect(getAnchoredOffset(layout, nextLayout, offset)).toBe(expectedOffset);
});

test('items added in an earlier section leave the same items visible', () => {
  const nextLayout = createGridLayout([buildSection('August', 20), ...sections], buildMetrics(3));

  const offset = getAnchoredOffset(layout, nextLayout, offsetOfItem90);

  expect(offset).toBe(nextLayout.getRowOfItem(110).offset);
});

test('a section that disappears leaves the same index visible', () => {
  const nextLayout = createGridLayout([buildSection('May', 330)], buildMetrics(3));

  const offset = getAnchoredOffset(layout, nextLayout, offsetOfItem90);

  expect(offset).toBe(nextLayout.getRowOfItem(90).offset);
});
