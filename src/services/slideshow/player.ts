import { createStore } from 'zustand/vanilla';

import { ConnectionMonitor } from './connectionMonitor';
import {
  INITIAL_PLAYER_STATE,
  type PlayerDependencies,
  type PlayerOptions,
  type PlayerState,
} from './playerTypes';
import { SequenceLoader, type Sequence } from './sequence';
import { SlideLoader, type LoadedSlide } from './slideLoader';
import { SlideQueue, type Direction } from './slideQueue';
import { SlideTimer } from './slideTimer';
import { PageLoader } from './sources/pageLoader';
import type { SlideOutput } from './surface/types';

/** Plays a list on one output at a time: the phone's screen or a TV. */
export class SlideshowPlayer {
  readonly store = createStore<PlayerState>(() => INITIAL_PLAYER_STATE);
  private readonly connection: ConnectionMonitor;
  private readonly pageLoader: PageLoader;
  private readonly sequenceLoader: SequenceLoader;
  private readonly slideLoader: SlideLoader;
  private readonly timer = new SlideTimer({
    onProgress: () => (this.hasPlayableItem = true),
    onFinish: () => this.handleSlideFinish(),
    onFailure: () => this.handleClipFailure(),
  });
  private queue?: SlideQueue;
  private output?: SlideOutput;
  /** Defined while a sequence is loading, and after `attachOutput`'s cleanup interrupts that. */
  private sequenceLoad?: AbortController;
  private hasPlayableItem = false;

  constructor(
    dependencies: PlayerDependencies,
    private options: PlayerOptions,
  ) {
    const { list, startIndex, loadPage, probeServer, onSkip } = dependencies;
    this.connection = new ConnectionMonitor(probeServer, isConnectionLost =>
      this.store.setState({ isConnectionLost }),
    );
    this.pageLoader = new PageLoader(loadPage, probeServer);
    this.sequenceLoader = new SequenceLoader(this.pageLoader.loadPage, list, startIndex);
    this.slideLoader = new SlideLoader(dependencies, this.connection, onSkip);
  }

  /**
   * Plays on `output` from the current slide. The returned function stops every timer and load and
   * releases every slide; call it before attaching another output.
   */
  attachOutput(output: SlideOutput): () => void {
    this.output = output;
    output.surface.setMuted(this.options.isMuted);
    output.surface.setPaused(this.store.getState().isPaused);
    const unsubscribe = output.surface.subscribeToClip(event => this.timer.handleClipEvent(event));
    this.queue?.update();
    if (!this.queue || this.sequenceLoad) {
      void this.loadSequence();
    }

    return () => {
      unsubscribe();
      this.stopPlayback();
      this.output = undefined;
    };
  }

  /** No option changes the current slide. */
  setOptions(options: PlayerOptions): void {
    const previousOptions = this.options;
    this.options = options;
    if (options.isMuted !== previousOptions.isMuted) {
      this.output?.surface.setMuted(options.isMuted);
    }
    if (options.intervalMs !== previousOptions.intervalMs) {
      this.timer.restartInterval(options.intervalMs);
    }
    if (options.order !== previousOptions.order) {
      void this.loadSequence();
    }
    if (this.output) {
      this.queue?.update();
    }
  }

  setPaused(isPaused: boolean): void {
    this.timer.setPaused(isPaused);
    this.output?.surface.setPaused(isPaused);
    this.store.setState({ isPaused });
  }

  step(direction: Direction): void {
    // An item that is stepped over has not failed.
    this.hasPlayableItem = true;
    this.queue?.step(direction);
  }

  /** Plays from the beginning, with a new permutation if shuffled. */
  restart(): void {
    this.discardQueue();
    this.hasPlayableItem = false;
    this.sequenceLoader.clearAnchors();
    this.pageLoader.clearFailures();
    this.slideLoader.clearFailures();
    this.timer.setPaused(false);
    this.store.setState({ status: 'loading', isPaused: false });
    void this.loadSequence();
  }

  private async loadSequence(): Promise<void> {
    this.sequenceLoad?.abort();
    this.sequenceLoad = new AbortController();
    const { signal } = this.sequenceLoad;
    const onProgress = (foundItemCount: number) => this.store.setState({ foundItemCount });
    try {
      const sequence = await this.connection.retryRequest(
        () => this.sequenceLoader.loadSequence(this.options.order, { signal, onProgress }),
        signal,
      );
      signal.throwIfAborted();
      this.sequenceLoad = undefined;
      this.store.setState({ foundItemCount: undefined });
      if (this.queue) {
        this.queue.replaceSequence(sequence);
      } else {
        this.queue = this.createQueue(sequence);
        this.queue.update();
      }
    } catch (error) {
      if (!signal.aborted) {
        this.failSlideshow(error);
      }
    }
  }

  private createQueue(initialSequence: Sequence): SlideQueue {
    return new SlideQueue(initialSequence, {
      getOptions: () => this.options,
      loadSlide: async (sequence, position, signal) => {
        const item = await this.connection.retryRequest(() => sequence.loadItem(position), signal);
        return item && this.output && this.slideLoader.loadSlide(item, this.output, signal);
      },
      onSlide: loadedSlide => this.showSlide(loadedSlide),
      onExhausted: () => this.endSlideshow(),
      onStatus: queueStatus => this.store.setState(queueStatus),
      onError: error => this.failSlideshow(error),
    });
  }

  private showSlide({ item, slide }: LoadedSlide): void {
    const { status, isPaused, shownCount } = this.store.getState();
    this.timer.start(slide, this.options.intervalMs);
    this.output?.surface.showSlide(slide, this.options.fadeMs);
    // Ending or failing pauses the surface without changing `isPaused`.
    if (status !== 'showing') {
      this.output?.surface.setPaused(isPaused);
    }
    this.store.setState({ status: 'showing', currentItem: item, shownCount: shownCount + 1 });
  }

  private handleSlideFinish(): void {
    this.hasPlayableItem = true;
    if (!this.store.getState().isWaiting) {
      this.step(1);
    }
  }

  private handleClipFailure(): void {
    const { currentItem, isWaiting } = this.store.getState();
    if (currentItem && !isWaiting) {
      this.slideLoader.reportPlaybackFailure(currentItem);
      this.queue?.reloadCurrentSlide();
    }
  }

  private endSlideshow(): void {
    this.timer.stop();
    this.output?.surface.setPaused(true);
    this.store.setState(
      this.hasPlayableItem ? { status: 'ended' } : { status: 'unplayable', currentItem: undefined },
    );
  }

  private failSlideshow(error: unknown): void {
    this.discardQueue();
    this.output?.surface.setPaused(true);
    this.store.setState({ status: 'failed', error, currentItem: undefined });
  }

  private discardQueue(): void {
    this.stopPlayback();
    this.queue = undefined;
    this.store.setState({ isWaiting: true, foundItemCount: undefined });
  }

  private stopPlayback(): void {
    this.timer.stop();
    this.sequenceLoad?.abort();
    this.queue?.releaseSlides();
  }
}
