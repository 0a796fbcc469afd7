import type { LibraryScope, MediaItem } from '../api/types';

export type SaveFailure =
  | 'connection_lost'
  | 'server_failed'
  | 'item_missing'
  | 'download_forbidden'
  | 'conversion_failed'
  | 'storage_full'
  | 'permission_denied'
  | 'unsupported_format'
  | 'limit_reached'
  | 'interrupted'
  | 'unknown';

export type SaveScope = Pick<LibraryScope, 'accountUuid' | 'serverId'>;

export interface SaveJob extends SaveScope {
  id: number;
  item: MediaItem;
  /** `jpeg` is the server's conversion of a photo whose original the gallery refused. */
  format: 'original' | 'jpeg';
  state: 'queued' | 'downloading' | 'saved' | 'failed';
  error: SaveFailure | null;
  /** True when the job is `saved` and used one of the free saves. */
  countedFree: boolean;
  createdAt: string;
}

export interface SaveProgress {
  receivedBytes: number;
  totalBytes: number | null;
}
