import type { ClipEvent } from '@modules/external-display';

import { Countdown } from './countdown';
import type { Slide } from './surface/types';

export const STALL_TIMEOUT_MS = 10_000;

interface TimerCallbacks {
  /** Called when a photo appears, and whenever a clip's position advances. */
  onProgress: () => void;
  onFinish: () => void;
  /** Called when a clip reports an error, or does not advance for `STALL_TIMEOUT_MS`. */
  onFailure: () => void;
}

/** Decides when the slide on screen is over: a photo after its interval, a clip at its end. */
export class SlideTimer {
  private readonly countdown = new Countdown();
  private slide?: Slide;
  private clipPositionMs = 0;

  constructor(private readonly callbacks: TimerCallbacks) {}

  start(slide: Slide, intervalMs: number): void {
    this.slide = slide;
    this.clipPositionMs = 0;
    if (slide.kind === 'clip') {
      this.restartStallCountdown();
    } else {
      this.restartInterval(intervalMs);
      this.callbacks.onProgress();
    }
  }

  stop(): void {
    this.slide = undefined;
    this.countdown.stop();
  }

  setPaused(isPaused: boolean): void {
    this.countdown.setPaused(isPaused);
  }

  restartInterval(intervalMs: number): void {
    if (this.slide?.kind === 'photo') {
      this.countdown.start(intervalMs, () => this.endSlide(this.callbacks.onFinish));
    }
  }

  handleClipEvent(event: ClipEvent): void {
    if (event.slideId !== this.slide?.id) {
      return;
    }
    if (event.type === 'end') {
      this.endSlide(this.callbacks.onFinish);
    } else if (event.type === 'failure') {
      this.endSlide(this.callbacks.onFailure);
    } else if (event.positionMs !== this.clipPositionMs) {
      this.clipPositionMs = event.positionMs;
      this.restartStallCountdown();
      this.callbacks.onProgress();
    }
  }

  private restartStallCountdown(): void {
    this.countdown.start(STALL_TIMEOUT_MS, () => this.endSlide(this.callbacks.onFailure));
  }

  private endSlide(reportOutcome: () => void): void {
    this.stop();
    reportOutcome();
  }
}
