import orderBy from 'lodash/orderBy';
import range from 'lodash/range';

import type { ItemPage, MediaItem } from '../api/types';

export const PAGE_SIZE = 100;

/** A page is requested once one of its items is within this many cells of the viewport. */
const PAGE_MARGIN_CELL_COUNT = 30;

/** Inclusive at both ends. */
export interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

export interface LoadedPage extends ItemPage {
  pageIndex: number;
  fetchedAtMs: number;
  /** The whole list, when it is split into pages on the device. */
  snapshot?: MediaItem[];
}

export interface MergedPages {
  total: number;
  folderCount: number;
  revision: string;
  itemsByIndex: Map<number, MediaItem>;
  /** Pages fetched before the list last changed. Their offsets may have shifted. */
  outdatedPages: Pick<LoadedPage, 'pageIndex' | 'fetchedAtMs'>[];
}

export function getPageIndex(itemIndex: number): number {
  return Math.floor(itemIndex / PAGE_SIZE);
}

export function getRequiredPageIndexes(
  { firstIndex, lastIndex }: IndexRange,
  total: number,
): number[] {
  return range(
    getPageIndex(Math.max(0, firstIndex - PAGE_MARGIN_CELL_COUNT)),
    getPageIndex(Math.min(total - 1, lastIndex + PAGE_MARGIN_CELL_COUNT)) + 1,
    1,
  );
}

/**
 * The most recently fetched page defines the list. An outdated page stays visible until it is
 * refetched, without the items that a newer page also holds.
 */
export function mergePages(pages: LoadedPage[]): MergedPages | undefined {
  const pagesByAge = orderBy(pages, page => page.fetchedAtMs, 'desc');
  const [newestPage] = pagesByAge;
  if (!newestPage) {
    return undefined;
  }
  const { total, folderCount, revision } = newestPage;
  const isCurrent = (page: LoadedPage) => page.revision === revision && page.total === total;

  const itemsByIndex = new Map<number, MediaItem>();
  const mergedKeys = new Set<string>();
  for (const page of pagesByAge) {
    page.items.forEach((item, indexInPage) => {
      // A current page keeps every item, because an album can hold the same one twice.
      if (isCurrent(page) || !mergedKeys.has(item.ratingKey)) {
        itemsByIndex.set(page.pageIndex * PAGE_SIZE + indexInPage, item);
        mergedKeys.add(item.ratingKey);
      }
    });
  }

  const outdatedPages = pages
    .filter(page => !isCurrent(page))
    .map(({ pageIndex, fetchedAtMs }) => ({ pageIndex, fetchedAtMs }));
  return { total, folderCount, revision, itemsByIndex, outdatedPages };
}
