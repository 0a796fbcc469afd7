import dayjs from 'dayjs';
import compact from 'lodash/compact';
import { useMemo, useState } from 'react';

import { useMediaList, type MediaList } from '@/hooks/useMediaList';
import type { GridSection } from '@/services/grid/gridLayout';
import {
  completePartialCounts,
  countLoadedItems,
  fitCountsToTotal,
  formatMonth,
  indexMonths,
  type MonthCount,
} from '@/services/timeline/months';
import { formatQuantity } from '@/utils/format';

import { useTimelineCounts } from './useTimelineCounts';

const NO_COUNTS: MonthCount[] = [];

/** The timeline of `year`, or of all years. `years` and `months` are empty until they are counted. */
export function useTimeline(year: number | undefined) {
  const list = useMediaList(useMemo(() => ({ kind: 'timeline', year }), [year]));
  const { total = 0, revision } = list;
  const today = dayjs().format('YYYY-MM-DD');
  const { yearCounts, monthCounts, anniversaries } = useTimelineCounts(revision, today);

  const years = useMemo(() => compact(yearCounts?.map(count => count.year)), [yearCounts]);
  const months = useMemo(() => {
    const counts = monthCounts?.filter(count => year === undefined || count.year === year);
    return indexMonths(fitCountsToTotal(counts ?? [], total));
  }, [monthCounts, year, total]);

  const partialCounts = usePartialCounts(list, `${year}/${revision}`, months.length === 0);
  const sections = useMemo(
    () =>
      months.length > 0
        ? months.map(month => createSection(month, formatQuantity(month.count, 'item')))
        : completePartialCounts(partialCounts, total).map(month => createSection(month)),
    [months, partialCounts, total],
  );

  return { list, sections, years, months, anniversaries };
}

/**
 * Counts the months of the items loaded so far, which gives them the rows that the exact counts will.
 * The result accumulates, because `list` drops the pages that leave the screen.
 */
function usePartialCounts(list: MediaList, resetKey: string, isEnabled: boolean): MonthCount[] {
  const [stored, setStored] = useState({ resetKey, counts: NO_COUNTS });
  const storedCounts = stored.resetKey === resetKey ? stored.counts : NO_COUNTS;
  const counts = isEnabled ? countLoadedItems(storedCounts, list.getItem) : storedCounts;

  if (counts !== storedCounts) {
    setStored({ resetKey, counts });
  }
  return counts;
}

function createSection(month: MonthCount, detail?: string): GridSection {
  return { cellKind: 'tile', itemCount: month.count, title: formatMonth(month), detail };
}
