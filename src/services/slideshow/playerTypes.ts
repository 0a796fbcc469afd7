import type { PlayOrder } from './ordering';
import type { MediaBackend } from './slideMedia';
import type { QueueStatus } from './slideQueue';
import type { MediaItem } from '../api/types';
import type { LoadPage, SlideshowList } from './sources/types';

export interface PlayerDependencies extends MediaBackend {
  list: SlideshowList;
  /** An index into `list`, folders included. */
  startIndex?: number;
  loadPage: LoadPage;
  probeServer: (signal?: AbortSignal) => Promise<unknown>;
  onSkip: () => void;
}

export interface PlayerOptions {
  order: PlayOrder;
  intervalMs: number;
  fadeMs: number;
  preloadCount: number;
  isLooping: boolean;
  isMuted: boolean;
}

export interface PlayerState extends QueueStatus {
  /** `unplayable`: every item failed, or there is none. `failed`: the list failed with `error`. */
  status: 'loading' | 'showing' | 'ended' | 'unplayable' | 'failed';
  error?: unknown;
  currentItem?: MediaItem;
  /** Increases with each slide shown, also when one item repeats. */
  shownCount: number;
  isPaused: boolean;
  isConnectionLost: boolean;
  /** The number of items found so far, while a folder tree is counted for shuffling. */
  foundItemCount?: number;
}

export const INITIAL_PLAYER_STATE: PlayerState = {
  status: 'loading',
  slideNumber: 1,
  total: undefined,
  upcomingItems: [],
  shownCount: 0,
  isWaiting: true,
  isPaused: false,
  isConnectionLost: false,
};
