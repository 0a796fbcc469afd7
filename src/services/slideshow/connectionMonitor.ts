import { rejectAfterTimeout } from './timeout';
import { isRecoverableError } from '../api/errors';

export const RECONNECT_INTERVAL_MS = 2_000;
const PROBE_TIMEOUT_MS = 10_000;

/** Tells a bad file from a lost connection: on a phone, image and video errors carry no cause. */
export class ConnectionMonitor {
  private isLost = false;
  private recoveryCount = 0;

  /** `probeServer` sends an uncached JSON request that reaches the Plex server. */
  constructor(
    private readonly probeServer: (signal: AbortSignal) => Promise<unknown>,
    private readonly onChange: (isLost: boolean) => void,
  ) {}

  /** Repeats `request` while it fails with an `ApiError` that a reconnection can fix. */
  async retryRequest<Value>(request: () => Promise<Value>, signal: AbortSignal): Promise<Value> {
    for (let attempt = 0; ; attempt++) {
      signal.throwIfAborted();
      try {
        const value = await request();
        // A first attempt proves nothing, because a cache may have answered it.
        if (attempt > 0) {
          this.setLost(false);
        }
        return value;
      } catch (error) {
        if (signal.aborted || !isRecoverableError(error)) {
          throw error;
        }
        this.setLost(true);
        await new Promise(resolve => setTimeout(resolve, RECONNECT_INTERVAL_MS));
      }
    }
  }

  /**
   * Returns a function to call after a failure. It waits until the server answers, then resolves
   * to whether the connection was down at any time since this call.
   */
  watchForOutage(signal: AbortSignal): () => Promise<boolean> {
    const initialRecoveryCount = this.recoveryCount;
    const probe = () => rejectAfterTimeout(this.probeServer(signal), PROBE_TIMEOUT_MS);

    return async () => {
      await this.retryRequest(probe, signal);
      this.setLost(false);
      return this.recoveryCount > initialRecoveryCount;
    };
  }

  private setLost(isLost: boolean): void {
    if (isLost !== this.isLost) {
      this.isLost = isLost;
      this.recoveryCount += isLost ? 0 : 1;
      this.onChange(isLost);
    }
  }
}
