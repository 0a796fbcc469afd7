import {
  completePartialCounts,
  countLoadedItems,
  findMonthOfItem,
  fitCountsToTotal,
  formatMonth,
  indexMonths,
} from '@/services/timeline/months';
import { buildPhoto } from '@tests/support/builders';

const counts = [
  { year: 2024, month: 1, count: 2 },
  { year: 2023, month: 12, count: 1 },
  { year: null, month: null, count: 1 },
];
const items = ['2024-01-31', '2024-01-01', '2023-12-31', null].map(takenAt =>
  buildPhoto({ takenAt }),
);

test.each([
  [2024, 1, 'January 2024'],
  [1904, 12, 'December 1904'],
  [null, null, 'Undated'],
])('year %s and month %s read "%s"', (year, month, expectedText) => {
  expect(formatMonth({ year, month, count: 1 })).toBe(expectedText);
});

test('loaded items are counted by month', () => {
  expect(countLoadedItems([], index => items[index])).toEqual(counts);
});

test('counting continues inside a month whose first items are no longer loaded', () => {
  const getItem = (index: number) => (index > 0 ? items[index] : undefined);

  expect(countLoadedItems([{ year: 2024, month: 1, count: 1 }], getItem)).toEqual(counts);
});

test('counting stops at the first item that is not loaded', () => {
  const getItem = (index: number) => (index === 2 ? undefined : items[index]);

  expect(countLoadedItems([], getItem)).toEqual([counts[0]]);
});

test('the last partial count takes the uncounted items', () => {
  expect(completePartialCounts(counts, 100).map(month => month.count)).toEqual([2, 1, 97]);
});

test.each([
  [4, [2, 1, 1]],
  [9, [7, 1, 1]],
  [1, [1]],
  [0, []],
])('counts fitted to a total of %i are %j', (total, expectedCounts) => {
  expect(fitCountsToTotal(counts, total).map(month => month.count)).toEqual(expectedCounts);
});

test.each([
  [0, 2024],
  [1, 2024],
  [2, 2023],
  [3, null],
])('item %i is in a month of year %s', (itemIndex, expectedYear) => {
  expect(findMonthOfItem(indexMonths(counts), itemIndex)?.year).toBe(expectedYear);
});
