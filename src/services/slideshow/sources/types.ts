import type { ItemPage, MediaItem } from '@/services/api/types';
import type { ListDescriptor } from '@/services/lists/listDescriptor';

/** What a slideshow plays. `days` joins the lists of several calendar `dates`, newest first. */
export type SlideshowList = ListDescriptor | { kind: 'days'; dates: string[] };

export type LoadPage = (list: ListDescriptor, pageIndex: number) => Promise<ItemPage>;

export interface CountRequest {
  signal: AbortSignal;
  /** Called with the number of items found so far, while folders remain to be read. */
  onProgress: (itemCount: number) => void;
}

/** The photos and clips of a slideshow in display order, fetched by index. */
export interface ItemSource {
  /** Returns undefined until enough pages have been read to know it. */
  getCount: () => number | undefined;
  loadCount: (request: CountRequest) => Promise<number>;
  /** Resolves to undefined past the end, after which `getCount` is defined. */
  loadItem: (index: number) => Promise<MediaItem | undefined>;
}
