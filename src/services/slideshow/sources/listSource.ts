import type { MediaItem } from '@/services/api/types';
import type { ListDescriptor } from '@/services/lists/listDescriptor';
import { getPageIndex, PAGE_SIZE } from '@/services/lists/paging';

import { UnreadablePageError } from './pageLoader';
import type { ItemSource, LoadPage } from './types';

/** Resolves to undefined for the items of an unreadable page, so that they are skipped. */
export async function loadListItem(
  loadPage: LoadPage,
  list: ListDescriptor,
  listIndex: number,
): Promise<MediaItem | undefined> {
  try {
    const { items } = await loadPage(list, getPageIndex(listIndex));
    return items[listIndex % PAGE_SIZE];
  } catch (error) {
    if (error instanceof UnreadablePageError) {
      return undefined;
    }
    throw error;
  }
}

/** The photos and clips of one list, without its folders. */
export function createListSource(loadPage: LoadPage, list: ListDescriptor): ItemSource {
  let range: { offset: number; count: number } | undefined;

  /** Read once, because a permutation is valid for one count only. */
  async function loadRange() {
    if (!range) {
      const { total, folderCount } = await loadPage(list, 0);
      range = { offset: folderCount, count: total - folderCount };
    }
    return range;
  }

  return {
    getCount: () => range?.count,
    loadCount: async () => (await loadRange()).count,
    async loadItem(index) {
      const { offset, count } = await loadRange();
      return index < count ? loadListItem(loadPage, list, offset + index) : undefined;
    },
  };
}
