import type { ConnectionMonitor } from './connectionMonitor';
import { preloadItem, type MediaBackend } from './slideMedia';
import type { Slide, SlideOutput } from './surface/types';
import { rejectAfterTimeout } from './timeout';
import type { MediaItem } from '../api/types';

export const LOAD_TIMEOUT_MS = 10_000;

export interface LoadedSlide {
  item: MediaItem;
  slide: Slide;
}

/** Decides, for an item that fails, between skipping it and loading it again after an outage. */
export class SlideLoader {
  /** The rating keys of clips that failed on screen, before the cause is known. */
  private readonly interruptedKeys = new Set<string>();
  /** These clips load but do not play, so loading them again would repeat the failure. */
  private readonly unplayableKeys = new Set<string>();

  constructor(
    private readonly backend: MediaBackend,
    private readonly connection: ConnectionMonitor,
    private readonly onSkip: () => void,
  ) {}

  /** Resolves to undefined when `item` is to be skipped. Aborting `signal` releases the slide. */
  async loadSlide(
    item: MediaItem,
    output: SlideOutput,
    signal: AbortSignal,
  ): Promise<LoadedSlide | undefined> {
    if (this.unplayableKeys.has(item.ratingKey)) {
      return undefined;
    }
    const checkForOutage = this.connection.watchForOutage(signal);
    const wasInterrupted = this.interruptedKeys.delete(item.ratingKey);
    const slide = wasInterrupted ? undefined : await this.tryPreload(item, output, signal);
    if (slide) {
      return { item, slide };
    }
    if (await checkForOutage()) {
      return this.loadSlide(item, output, signal);
    }
    if (wasInterrupted) {
      this.unplayableKeys.add(item.ratingKey);
    }
    this.onSkip();
    return undefined;
  }

  /** The next load of `item` skips it, unless the connection turns out to be down. */
  reportPlaybackFailure(item: MediaItem): void {
    this.interruptedKeys.add(item.ratingKey);
  }

  clearFailures(): void {
    this.unplayableKeys.clear();
  }

  private async tryPreload(
    item: MediaItem,
    output: SlideOutput,
    signal: AbortSignal,
  ): Promise<Slide | undefined> {
    signal.throwIfAborted();
    const attempt = new AbortController();
    signal.addEventListener('abort', () => attempt.abort());
    try {
      const pendingSlide = preloadItem(item, output, this.backend, attempt.signal);
      return await rejectAfterTimeout(pendingSlide, LOAD_TIMEOUT_MS);
    } catch {
      attempt.abort();
      return undefined;
    }
  }
}
