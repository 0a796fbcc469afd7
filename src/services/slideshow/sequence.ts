import {
  createShuffledOrdering,
  loadOldestFirstOrdering,
  type Ordering,
  type PlayOrder,
} from './ordering';
import type { MediaItem } from '../api/types';
import { createListSource } from './sources/listSource';
import { createTreeSource } from './sources/treeSource';
import type { CountRequest, ItemSource, LoadPage, SlideshowList } from './sources/types';

const DATED_LIST_KINDS: SlideshowList['kind'][] = ['timeline', 'day', 'days', 'tag', 'playlist'];

/** The items of a slideshow in the order in which they play. */
export interface Sequence {
  /** The position of the item that its source last showed, or of the item to start from. */
  anchorPosition: number | undefined;
  getCount: () => number | undefined;
  loadItem: (position: number) => Promise<MediaItem | undefined>;
  /** Records the item on screen, from which a sequence in another order continues. */
  setAnchor: (position: number) => void;
}

/** Returns true for the lists that are sorted newest first. */
export function isDatedList({ kind }: SlideshowList): boolean {
  return DATED_LIST_KINDS.includes(kind);
}

/** Builds the sequence of one list in any order. */
export class SequenceLoader {
  private readonly orderedSource: ItemSource;
  private readonly shuffledSource: ItemSource;
  private readonly anchorIndexes = new Map<ItemSource, number>();

  /** With `startIndex`, a folder plays what the Viewer pages through: no subfolders. */
  constructor(
    private readonly loadPage: LoadPage,
    private readonly list: SlideshowList,
    private startIndex?: number,
  ) {
    const isFolderTree = list.kind === 'folder' && startIndex === undefined;
    this.orderedSource = createSource(loadPage, list, isFolderTree);
    // The timeline has the same items as the library's tree, and one request gives its count.
    this.shuffledSource =
      isFolderTree && list.parentKey === undefined
        ? createListSource(loadPage, { kind: 'timeline' })
        : this.orderedSource;
  }

  async loadSequence(order: PlayOrder, request: CountRequest): Promise<Sequence> {
    const source = order === 'shuffled' ? this.shuffledSource : this.orderedSource;
    if (this.startIndex !== undefined) {
      const { list, startIndex } = this;
      const folderCount = list.kind === 'folder' ? (await this.loadPage(list, 0)).folderCount : 0;
      this.anchorIndexes.set(source, startIndex - folderCount);
      this.startIndex = undefined;
    }
    const { getIndex, anchorPosition } = await this.loadOrdering(source, order, request);

    return {
      anchorPosition,
      getCount: source.getCount,
      loadItem: position => source.loadItem(getIndex(position)),
      setAnchor: position => this.anchorIndexes.set(source, getIndex(position)),
    };
  }

  /** The next sequence starts from its beginning. */
  clearAnchors(): void {
    this.anchorIndexes.clear();
  }

  /** Reads the anchor last, because the slideshow goes on while counts load. */
  private async loadOrdering(
    source: ItemSource,
    order: PlayOrder,
    request: CountRequest,
  ): Promise<{ getIndex: Ordering; anchorPosition?: number }> {
    if (order === 'display') {
      return { getIndex: position => position, anchorPosition: this.anchorIndexes.get(source) };
    }
    const count = await source.loadCount(request);
    if (order === 'shuffled') {
      const anchorIndex = this.anchorIndexes.get(source);
      const getIndex = createShuffledOrdering(count, anchorIndex);
      return anchorIndex === undefined ? { getIndex } : { getIndex, anchorPosition: 0 };
    }
    const getIndex = await loadOldestFirstOrdering(source, count);
    const anchorIndex = this.anchorIndexes.get(source);
    return anchorIndex === undefined
      ? { getIndex }
      : { getIndex, anchorPosition: getIndex(anchorIndex) };
  }
}

function createSource(loadPage: LoadPage, list: SlideshowList, isFolderTree: boolean): ItemSource {
  if (list.kind === 'days') {
    const dayLists = list.dates.map(date => ({ kind: 'day', date }) as const);
    return createTreeSource(loadPage, dayLists);
  }
  return isFolderTree ? createTreeSource(loadPage, [list]) : createListSource(loadPage, list);
}
