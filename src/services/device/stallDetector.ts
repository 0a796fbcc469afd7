/** Equal to the read timeout of a download on Android. */
export const DOWNLOAD_STALL_TIMEOUT_MS = 60_000;
const TICK_INTERVAL_MS = 5_000;

interface StallDetector {
  /** Aborts once the app has run for `DOWNLOAD_STALL_TIMEOUT_MS` without `reportProgress`. */
  signal: AbortSignal;
  reportProgress: () => void;
  stop: () => void;
}

/** Counts ticks instead of elapsed time, because a suspended app receives no progress events. */
export function startStallDetector(): StallDetector {
  const controller = new AbortController();
  let idleMs = 0;
  const timer = setInterval(() => {
    idleMs += TICK_INTERVAL_MS;
    if (idleMs >= DOWNLOAD_STALL_TIMEOUT_MS) {
      controller.abort();
    }
  }, TICK_INTERVAL_MS);

  return {
    signal: controller.signal,
    reportProgress: () => (idleMs = 0),
    stop: () => clearInterval(timer),
  };
}
