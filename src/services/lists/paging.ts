import maxBy from 'lodash/maxBy';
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
}

export interface MergedPages {
  total: number;
  folderCount: number;
  revision: string;
  itemsByIndex: Map<number, MediaItem>;
  /** Pages fetched before the list last changed. Their offsets may have shifted. */
  outdatedPageIndexes: number[];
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
 * refetched, without the items that a current page also holds.
 */
export function mergePages(pages: LoadedPage[]): MergedPages | undefined {
  const newestPage = maxBy(pages, page => page.fetchedAtMs);
  if (!newestPage) {
    return undefined;
  }
  const { total, folderCount, revision } = newestPage;
  const isCurrent = (page: LoadedPage) => page.revision === revision && page.total === total;
  const currentKeys = new Set(
    pages.filter(isCurrent).flatMap(page => page.items.map(item => item.ratingKey)),
  );

  const itemsByIndex = new Map<number, MediaItem>();
  for (const page of pages) {
    page.items.forEach((item, indexInPage) => {
      if (isCurrent(page) || !currentKeys.has(item.ratingKey)) {
        itemsByIndex.set(page.pageIndex * PAGE_SIZE + indexInPage, item);
      }
    });
  }

  const outdatedPageIndexes = pages.filter(page => !isCurrent(page)).map(page => page.pageIndex);
  return { total, folderCount, revision, itemsByIndex, outdatedPageIndexes };
}
