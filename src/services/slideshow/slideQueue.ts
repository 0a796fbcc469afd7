import compact from 'lodash/compact';

import type { Sequence } from './sequence';
import { SlideBuffer } from './slideBuffer';
import type { LoadedSlide } from './slideLoader';
import type { MediaItem } from '../api/types';

/** Preloading looks past failed items only this far, so a paused slideshow stops loading. */
const MAX_LOOKAHEAD_COUNT = 12;

/** The position of a slide that stays on screen without being found in a new sequence. */
const POSITION_BEFORE_START = -1;

export type Direction = 1 | -1;

interface Target {
  position: number;
  direction: Direction;
  skippedCount: number;
}

export interface QueueStatus {
  /** Counts from 1. */
  slideNumber: number;
  total: number | undefined;
  /** The preloaded items, in order. */
  upcomingItems: MediaItem[];
  /** True while a slide is due and has not loaded. */
  isWaiting: boolean;
}

interface QueueCallbacks {
  getOptions: () => { isLooping: boolean; preloadCount: number };
  loadSlide: (
    sequence: Sequence,
    position: number,
    signal: AbortSignal,
  ) => Promise<LoadedSlide | undefined>;
  onSlide: (loadedSlide: LoadedSlide) => void;
  /** Called when no slide after the current one can be shown. */
  onExhausted: () => void;
  onStatus: (status: QueueStatus) => void;
  onError: (error: unknown) => void;
}

/** Moves through a sequence. It preloads ahead, skips failures and yields only loaded slides. */
export class SlideQueue {
  private readonly buffer: SlideBuffer;
  private currentPosition?: number;
  /** The position that becomes current once its slide has loaded. */
  private target?: Target;

  constructor(
    private sequence: Sequence,
    private readonly callbacks: QueueCallbacks,
  ) {
    this.target = createTarget(sequence.anchorPosition ?? 0);
    this.buffer = new SlideBuffer({
      loadSlide: (position, signal) => callbacks.loadSlide(this.sequence, position, signal),
      onSettled: () => this.update(),
      onError: callbacks.onError,
    });
  }

  /** Keeps the current slide, and continues from it in the order of `sequence`. */
  replaceSequence(sequence: Sequence): void {
    const { currentPosition, target } = this;
    this.sequence = sequence;
    if (currentPosition === undefined || target?.position === currentPosition) {
      this.currentPosition = undefined;
      this.buffer.retainPositions([]);
      this.target = createTarget(sequence.anchorPosition ?? 0);
    } else {
      this.currentPosition = sequence.anchorPosition ?? POSITION_BEFORE_START;
      this.buffer.rebaseOnSlide(currentPosition, this.currentPosition);
      if (target) {
        this.moveTarget({ ...target, position: this.currentPosition, skippedCount: 0 });
      }
    }
    this.update();
  }

  /** Repeated calls add up, also while a slide is loading. */
  step(direction: Direction): void {
    const position = this.target?.position ?? this.currentPosition ?? 0;
    this.moveTarget({ position, direction, skippedCount: 0 });
    this.update();
  }

  /** Releases every slide. The next `update` loads and yields the current position again. */
  releaseSlides(): void {
    this.buffer.retainPositions([]);
    this.target ??= createTarget(this.getPositionInSequence());
  }

  /** Loads the current slide again, or skips it if that fails. Preloaded slides are kept. */
  reloadCurrentSlide(): void {
    this.buffer.retainPositions(this.getUpcomingPositions());
    this.target = createTarget(this.getPositionInSequence());
    this.update();
  }

  /** Yields the target if it has loaded, then starts the loads that are due. */
  update(): void {
    while (this.target && this.buffer.hasFailed(this.target.position)) {
      this.moveTarget({ ...this.target, skippedCount: this.target.skippedCount + 1 });
    }
    const loadedSlide = this.target && this.buffer.getSlide(this.target.position);
    if (this.target && loadedSlide) {
      this.currentPosition = this.target.position;
      this.target = undefined;
      if (this.currentPosition !== POSITION_BEFORE_START) {
        this.sequence.setAnchor(this.currentPosition);
      }
      this.callbacks.onSlide(loadedSlide);
    }

    const upcomingPositions = this.getUpcomingPositions();
    this.buffer.retainPositions([
      this.currentPosition,
      this.target?.position,
      ...upcomingPositions,
    ]);
    // A slide that is due does not share the connection with new preloads.
    for (const position of this.target ? [this.target.position] : upcomingPositions) {
      void this.buffer.loadPosition(position);
    }
    this.callbacks.onStatus({
      slideNumber: this.getPositionInSequence() + 1,
      total: this.sequence.getCount(),
      upcomingItems: compact(upcomingPositions.map(next => this.buffer.getSlide(next)?.item)),
      isWaiting: this.target !== undefined,
    });
  }

  private getPositionInSequence(): number {
    return Math.max(0, this.currentPosition ?? 0);
  }

  /** Targets the position after `from`. Stepping back from the first slide shows it again. */
  private moveTarget(from: Target): void {
    const hasTriedEveryItem = from.skippedCount > (this.sequence.getCount() ?? Infinity);
    const position = hasTriedEveryItem
      ? undefined
      : this.getAdjacentPosition(from.position, from.direction);

    if (position !== undefined) {
      this.target = { ...from, position };
    } else if (from.direction === -1 && !hasTriedEveryItem) {
      this.target = createTarget(from.position + from.skippedCount);
    } else {
      this.target = undefined;
      this.callbacks.onExhausted();
    }
  }

  private getAdjacentPosition(position: number, direction: Direction): number | undefined {
    const count = this.sequence.getCount();
    const adjacentPosition = position + direction;
    if (adjacentPosition >= 0 && adjacentPosition < (count ?? Infinity)) {
      return adjacentPosition;
    }
    if (!count || !this.callbacks.getOptions().isLooping) {
      return undefined;
    }
    return direction === 1 ? 0 : count - 1;
  }

  /** Returns the next `preloadCount` positions that have not failed, and the failures between. */
  private getUpcomingPositions(): number[] {
    const positions: number[] = [];
    const origin = this.target?.position ?? this.currentPosition;
    let remainingCount = this.callbacks.getOptions().preloadCount;

    while (origin !== undefined && remainingCount > 0 && positions.length < MAX_LOOKAHEAD_COUNT) {
      const position = this.getAdjacentPosition(positions.at(-1) ?? origin, 1);
      if (position === undefined || position === origin || positions.includes(position)) {
        break;
      }
      positions.push(position);
      remainingCount -= this.buffer.hasFailed(position) ? 0 : 1;
    }
    return positions;
  }
}

function createTarget(position: number): Target {
  return { position, direction: 1, skippedCount: 0 };
}
