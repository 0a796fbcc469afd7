type SortOrder = 'asc' | 'desc';

/** A list that the backend serves page by page. */
export type PagedListDescriptor =
  | { kind: 'folder'; parentKey?: string; order: SortOrder }
  | { kind: 'timeline'; year?: number }
  | { kind: 'day'; date: string }
  | { kind: 'tag'; key: string }
  | { kind: 'playlist'; key: string };

/** A list that is loaded whole and split into pages on the device. */
export type UnpagedListDescriptor =
  | { kind: 'search'; query: string; group: 'photos' | 'clips' | 'all' }
  | { kind: 'favorites' }
  | { kind: 'item'; ratingKey: string };

/** Identifies a list in the selected library. Routes carry this in place of items. */
export type ListDescriptor = PagedListDescriptor | UnpagedListDescriptor;
