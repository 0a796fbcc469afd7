import range from 'lodash/range';

import { createGridLayout } from '@/services/grid/gridLayout';

import { buildMetrics, buildSection } from './builders';

const layout = createGridLayout(
  [buildSection('Folders', 3, 'card'), buildSection('Empty', 0), buildSection('Photos', 7)],
  buildMetrics(3),
  150,
);

test('rows follow the header without gaps, and an empty section has none', () => {
  const rows = range(layout.rowCount).map(layout.getRow);

  expect(rows.map(row => [row.kind, row.offset, row.firstIndex, row.itemCount])).toEqual([
    ['title', 150, 0, 0],
    ['card', 190, 0, 2],
    ['card', 390, 2, 1],
    ['title', 590, 3, 0],
    ['tile', 630, 3, 3],
    ['tile', 730, 6, 3],
    ['tile', 830, 9, 1],
  ]);
  expect(layout.height).toBe(930);
});

test.each([
  [0, 190],
  [3, 630],
  [8, 730],
  [500, 830],
])('item %i is in the row at offset %i', (itemIndex, expectedOffset) => {
  expect(layout.getRowOfItem(itemIndex).offset).toBe(expectedOffset);
});

test.each([
  [-80, 150],
  [729, 630],
  [730, 730],
  [5_000, 830],
])('offset %i is nearest to the row at offset %i', (offset, expectedOffset) => {
  expect(layout.getRowAtOffset(offset).offset).toBe(expectedOffset);
});

test('the rows of 20,000 items with one date hold each index once', () => {
  const longLayout = createGridLayout([buildSection('July 2023', 20_000)], buildMetrics(3));

  const indexes = range(longLayout.rowCount)
    .map(longLayout.getRow)
    .flatMap(row => range(row.firstIndex, row.firstIndex + row.itemCount));

  expect(indexes).toEqual(range(20_000));
});
