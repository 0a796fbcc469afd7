import type { LoadedSlide } from './slideLoader';

interface Entry {
  controller: AbortController;
  isSettled: boolean;
  loadedSlide?: LoadedSlide;
}

interface BufferCallbacks {
  loadSlide: (position: number, signal: AbortSignal) => Promise<LoadedSlide | undefined>;
  onSettled: () => void;
  onError: (error: unknown) => void;
}

/** The slides that are loading, loaded or failed, by position. */
export class SlideBuffer {
  private readonly entries = new Map<number, Entry>();

  constructor(private readonly callbacks: BufferCallbacks) {}

  getSlide(position: number): LoadedSlide | undefined {
    return this.entries.get(position)?.loadedSlide;
  }

  hasFailed(position: number): boolean {
    const entry = this.entries.get(position);
    return entry?.isSettled === true && !entry.loadedSlide;
  }

  /** Has no effect on a position that the buffer holds. */
  async loadPosition(position: number): Promise<void> {
    if (this.entries.has(position)) {
      return;
    }
    const entry: Entry = { controller: new AbortController(), isSettled: false };
    const { signal } = entry.controller;
    this.entries.set(position, entry);
    try {
      entry.loadedSlide = await this.callbacks.loadSlide(position, signal);
      entry.isSettled = true;
      signal.throwIfAborted();
      this.callbacks.onSettled();
    } catch (error) {
      if (!signal.aborted) {
        this.callbacks.onError(error);
      }
    }
  }

  /** Cancels or releases every other position. */
  retainPositions(positions: (number | undefined)[]): void {
    for (const [position, { controller }] of this.entries) {
      if (!positions.includes(position)) {
        this.entries.delete(position);
        controller.abort();
      }
    }
  }

  /** Keeps only the slide at `position`, and moves it to `newPosition`. */
  rebaseOnSlide(position: number, newPosition: number): void {
    this.retainPositions([position]);
    const entry = this.entries.get(position);
    this.entries.clear();
    if (entry) {
      this.entries.set(newPosition, entry);
    }
  }
}
