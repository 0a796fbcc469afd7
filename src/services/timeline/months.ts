import findLast from 'lodash/findLast';
import sumBy from 'lodash/sumBy';

import { formatDate } from '@/utils/format';

import type { MediaItem, Schemas } from '../api/types';

export type MonthCount = Schemas['MonthCount'];

export interface TimelineMonth extends MonthCount {
  /** The list index of the month's newest item. */
  firstIndex: number;
}

export function formatMonth({ year, month }: MonthCount, template = 'MMMM YYYY'): string {
  return year === null ? 'Undated' : formatDate(`${year}-${month}-1`, template);
}

/**
 * Extends `counts` with the loaded items that follow the counted ones, up to the first item that is
 * not loaded. Returns `counts` itself when there are none.
 */
export function countLoadedItems(
  counts: MonthCount[],
  getItem: (index: number) => MediaItem | undefined,
): MonthCount[] {
  let index = sumBy(counts, 'count');
  if (!getItem(index)) {
    return counts;
  }

  const extendedCounts = counts.map(monthCount => ({ ...monthCount }));
  for (let item = getItem(index); item; item = getItem(++index)) {
    const [year = null, month = null] = item.takenAt?.split('-').map(Number) ?? [];
    const lastCount = extendedCounts.at(-1);
    if (lastCount?.year === year && lastCount.month === month) {
      lastCount.count += 1;
    } else {
      extendedCounts.push({ year, month, count: 1 });
    }
  }
  return extendedCounts;
}

/** Gives the uncounted items to the last counted month, whose end is not known yet. */
export function completePartialCounts(counts: MonthCount[], total: number): MonthCount[] {
  return fitCountsToTotal([...counts].reverse(), total).reverse();
}

/**
 * Makes `counts` add up to `total`. They differ from a library change until the counts are
 * refetched; the newest months take the difference, because that is where most changes are.
 */
export function fitCountsToTotal(counts: MonthCount[], total: number): MonthCount[] {
  let difference = total - sumBy(counts, 'count');

  return counts.flatMap(monthCount => {
    const count = Math.max(0, monthCount.count + difference);
    difference -= count - monthCount.count;
    return count > 0 ? [{ ...monthCount, count }] : [];
  });
}

export function indexMonths(counts: MonthCount[]): TimelineMonth[] {
  let nextIndex = 0;

  return counts.map(monthCount => {
    const firstIndex = nextIndex;
    nextIndex += monthCount.count;
    return { ...monthCount, firstIndex };
  });
}

export function findMonthOfItem(
  months: TimelineMonth[],
  itemIndex: number,
): TimelineMonth | undefined {
  return findLast(months, month => month.firstIndex <= itemIndex);
}
