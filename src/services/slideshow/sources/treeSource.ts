import sumBy from 'lodash/sumBy';

import { isGoneError } from '@/services/api/errors';
import type { ItemPage, MediaItem } from '@/services/api/types';
import type { ListDescriptor } from '@/services/lists/listDescriptor';
import { PAGE_SIZE } from '@/services/lists/paging';

import { loadListItem } from './listSource';
import { UnreadablePageError } from './pageLoader';
import type { CountRequest, ItemSource, LoadPage } from './types';

const MAX_CONCURRENT_READS = 6;
const EMPTY_PAGE: ItemPage = { total: 0, folderCount: 0, revision: '', items: [] };

/** The subfolders of `list` from `pageIndex` on, followed by its own items. */
interface UnreadSegment {
  kind: 'unread';
  list: ListDescriptor;
  pageIndex: number;
}

/** The `count` photos and clips that start at `offset` in `list`. */
interface ItemSegment {
  kind: 'items';
  list: ListDescriptor;
  offset: number;
  count: number;
}

type Segment = UnreadSegment | ItemSegment;

/** Each of `roots` with its subfolders, depth first. A list is read when an index reaches it. */
export function createTreeSource(loadPage: LoadPage, roots: ListDescriptor[]): ItemSource {
  const segments = roots.map<Segment>(list => ({ kind: 'unread', list, pageIndex: 0 }));

  const getUnreadSegments = () => segments.filter(segment => segment.kind === 'unread');
  const countReadItems = () =>
    sumBy(segments, segment => (segment.kind === 'items' ? segment.count : 0));

  /** A subfolder that is unreadable, or was removed after its parent was read, is empty. */
  async function loadFolderPage(list: ListDescriptor, pageIndex: number): Promise<ItemPage> {
    try {
      return await loadPage(list, pageIndex);
    } catch (error) {
      if (!roots.includes(list) && (error instanceof UnreadablePageError || isGoneError(error))) {
        return EMPTY_PAGE;
      }
      throw error;
    }
  }

  async function readSegment(segment: UnreadSegment): Promise<void> {
    const page = await loadFolderPage(segment.list, segment.pageIndex);
    const segmentIndex = segments.indexOf(segment);
    // A concurrent call may have replaced the segment already.
    if (segmentIndex >= 0) {
      segments.splice(segmentIndex, 1, ...splitSegment(segment, page));
    }
  }

  async function loadItem(index: number): Promise<MediaItem | undefined> {
    let match = findSegment(segments, index);
    while (match?.segment.kind === 'unread') {
      await readSegment(match.segment);
      match = findSegment(segments, index);
    }
    if (match?.segment.kind !== 'items') {
      return undefined;
    }
    const { list, offset } = match.segment;
    return loadListItem(loadFolderPage, list, offset + match.indexInSegment);
  }

  async function loadCount({ signal, onProgress }: CountRequest): Promise<number> {
    while (getUnreadSegments().length > 0) {
      signal.throwIfAborted();
      if (segments.length > 1) {
        onProgress(countReadItems());
      }
      await Promise.all(getUnreadSegments().slice(0, MAX_CONCURRENT_READS).map(readSegment));
    }
    return countReadItems();
  }

  return {
    getCount: () => (getUnreadSegments().length > 0 ? undefined : countReadItems()),
    loadCount,
    loadItem,
  };
}

/** Returns the segment that holds `index`, or the first unread segment before it. */
function findSegment(segments: Segment[], index: number) {
  let indexInSegment = index;
  for (const segment of segments) {
    if (segment.kind === 'unread' || indexInSegment < segment.count) {
      return { segment, indexInSegment };
    }
    indexInSegment -= segment.count;
  }
  return undefined;
}

function splitSegment(
  { list, pageIndex }: UnreadSegment,
  { items, total, folderCount }: ItemPage,
): Segment[] {
  const subfolders = items
    .filter(item => item.kind === 'folder')
    .map<Segment>(({ ratingKey }) => ({
      kind: 'unread',
      list: { ...list, parentKey: ratingKey },
      pageIndex: 0,
    }));
  const remainder: Segment =
    folderCount > (pageIndex + 1) * PAGE_SIZE
      ? { kind: 'unread', list, pageIndex: pageIndex + 1 }
      : { kind: 'items', list, offset: folderCount, count: total - folderCount };
  return [...subfolders, remainder];
}
