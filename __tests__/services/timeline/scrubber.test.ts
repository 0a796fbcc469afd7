import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { indexMonths } from '@/services/timeline/months';
import {
  findMonthAtPosition,
  getLabelYear,
  getNextYear,
  groupMonthsByYears,
  splitEvenly,
} from '@/services/timeline/scrubber';

const months = indexMonths([
  { year: 2076, month: 1, count: 1 },
  ...range(12, 0).map(month => ({ year: 2023, month, count: 5_000 })),
  { year: 1904, month: 1, count: 1 },
  { year: null, month: null, count: 3 },
]);
const monthGroups = groupMonthsByYears(months, [[2076], [2023], [1904]]);

test.each([
  [9, [[1], [2], [3], [4], [5]]],
  [
    2,
    [
      [1, 2],
      [3, 4, 5],
    ],
  ],
  [0, [[1, 2, 3, 4, 5]]],
])('five values in at most %i groups are %j', (maxGroupCount, expectedGroups) => {
  expect(splitEvenly([1, 2, 3, 4, 5], maxGroupCount)).toEqual(expectedGroups);
});

test('a drag along the track passes every month in order, then the undated items', () => {
  const passedMonths = range(132).map(y => findMonthAtPosition(monthGroups, y / 132));

  expect(uniq(passedMonths)).toEqual(months);
});

test('years 1904 and 2076 take as much of the track as any other year', () => {
  const positions = [0.32, 0.34, 0.66, 0.68];

  const years = positions.map(position => findMonthAtPosition(monthGroups, position)?.year);

  expect(years).toEqual([2076, 2023, 2023, 1904]);
});

test.each([
  [-0.5, months.at(0)],
  [1.5, months.at(-1)],
])('position %f, outside the track, is the nearest month', (position, expectedMonth) => {
  expect(findMonthAtPosition(monthGroups, position)).toBe(expectedMonth);
});

test.each([
  [2022, 2022],
  [1999, 2023],
  [undefined, 2023],
])('with %s on screen, the group 2023 to 2021 shows %i', (currentYear, expectedYear) => {
  expect(getLabelYear([2023, 2022, 2021], currentYear)).toBe(expectedYear);
});

test('the years of a group follow each other in a cycle', () => {
  const years = [2023, 2022, 2021];

  expect(years.map(year => getNextYear(years, year))).toEqual([2022, 2021, 2023]);
});
