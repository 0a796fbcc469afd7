import clamp from 'lodash/clamp';
import times from 'lodash/times';

import type { TimelineMonth } from './months';

/** Splits `values` into at most `maxGroupCount` consecutive groups of nearly equal length. */
export function splitEvenly<Value>(values: Value[], maxGroupCount: number): Value[][] {
  const groupCount = Math.min(values.length, Math.max(1, maxGroupCount));
  const getStart = (groupIndex: number) => Math.floor((groupIndex * values.length) / groupCount);
  return times(groupCount, index => values.slice(getStart(index), getStart(index + 1)));
}

/** Returns the months of each group of years. The last group also takes the undated items. */
export function groupMonthsByYears(
  months: TimelineMonth[],
  yearGroups: number[][],
): TimelineMonth[][] {
  return yearGroups.map(years =>
    months.filter(({ year }) =>
      year === null ? years === yearGroups.at(-1) : years.includes(year),
    ),
  );
}

/** `position` runs from 0 to 1 along a track on which every group has the same length. */
export function findMonthAtPosition(
  monthGroups: TimelineMonth[][],
  position: number,
): TimelineMonth | undefined {
  const groupIndex = getIndexAtPosition(monthGroups.length, position);
  const months = monthGroups[groupIndex] ?? [];
  return months[getIndexAtPosition(months.length, position * monthGroups.length - groupIndex)];
}

/** A group of years shows `currentYear` if it holds it, and otherwise its newest year. */
export function getLabelYear(years: number[], currentYear: number | null | undefined): number {
  return years.find(year => year === currentYear) ?? Math.max(...years);
}

/** Returns the year after `year` in its group, wrapping around, so taps reach each of them. */
export function getNextYear(years: number[], year: number): number {
  return years[(years.indexOf(year) + 1) % years.length] ?? year;
}

function getIndexAtPosition(length: number, position: number): number {
  return clamp(Math.floor(position * length), 0, length - 1);
}
