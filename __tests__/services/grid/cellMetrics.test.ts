import {
  getCardMetrics,
  getTileMetrics,
  getTileSizeAfterPinch,
  TILE_SIZES,
} from '@/services/grid/cellMetrics';

test.each([320, 390, 440])('a phone %i wide has 5, 4, 3 or 2 columns', width => {
  expect(TILE_SIZES.map(size => getTileMetrics(width, size).columnCount)).toEqual([5, 4, 3, 2]);
});

test.each([560, 750, 856, 1106])('medium tiles of a grid %i wide are 130 to 160 wide', width => {
  const { cellWidth } = getTileMetrics(width, 'medium');

  expect(cellWidth).toBeGreaterThanOrEqual(130);
  expect(cellWidth).toBeLessThanOrEqual(160);
});

test.each([390, 1106])('1,000,000 large tiles in a grid %i wide fit 32-bit offsets', width => {
  const { columnCount, rowHeight } = getTileMetrics(width, 'large', 1_000_000);

  expect((1_000_000 / columnCount) * rowHeight).toBeLessThan(2 ** 24);
});

test('a card grows by one line of its label at 200% text', () => {
  expect(getCardMetrics(390, 2).cellHeight - getCardMetrics(390, 1).cellHeight).toBe(20);
});

test.each([
  [1.1, 'medium'],
  [1.5, 'large'],
  [9, 'large'],
  [0.7, 'small'],
  [0.4, 'tiny'],
  [0, 'tiny'],
])('a pinch to scale %f makes medium tiles %s', (scale, expectedSize) => {
  expect(getTileSizeAfterPinch('medium', scale)).toBe(expectedSize);
});
