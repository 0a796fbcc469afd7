/** A timeout that can be paused. */
export class Countdown {
  private onExpire?: () => void;
  private remainingMs = 0;
  private resumedAtMs = 0;
  private isPaused = false;
  private timer?: ReturnType<typeof setTimeout>;

  /** Replaces the running countdown, if any. */
  start(durationMs: number, onExpire: () => void): void {
    this.remainingMs = durationMs;
    this.onExpire = onExpire;
    this.updateTimer();
  }

  stop(): void {
    this.onExpire = undefined;
    this.updateTimer();
  }

  setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) {
      return;
    }
    if (isPaused) {
      this.remainingMs -= performance.now() - this.resumedAtMs;
    }
    this.isPaused = isPaused;
    this.updateTimer();
  }

  private updateTimer(): void {
    const { onExpire } = this;
    clearTimeout(this.timer);
    if (onExpire && !this.isPaused) {
      this.resumedAtMs = performance.now();
      this.timer = setTimeout(
        () => {
          this.onExpire = undefined;
          onExpire();
        },
        Math.max(0, this.remainingMs),
      );
    }
  }
}
