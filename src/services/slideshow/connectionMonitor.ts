import { rejectAfterTimeout } from './timeout';
import { isRecoverableError } from '../api/errors';

export const RECONNECT_INTERVAL_MS = 2_000;
const PROBE_TIMEOUT_MS = 10_000;

/** Tells a bad file from a lost connection: on a phone, image and video errors carry no cause. */
export class ConnectionMonitor {
  /** The requests whose last attempt failed. The connection is lost while there is one. */
  private readonly failingRequests = new Set<() => Promise<unknown>>();
  private recoveryCount = 0;

  /** `probeServer` sends an uncached JSON request that reaches the Plex server. */
  constructor(
    private readonly probeServer: (signal: AbortSignal) => Promise<unknown>,
    private readonly onChange: (isLost: boolean) => void,
  ) {}

  /** Repeats `request` while it fails with an `ApiError` that a reconnection can fix. */
  async retryRequest<Value>(request: () => Promise<Value>, signal: AbortSignal): Promise<Value> {
    try {
      const value = await this.repeatUntilSuccess(request, signal);
      if (this.failingRequests.has(request)) {
        this.recoveryCount += 1;
      }
      return value;
    } finally {
      if (this.failingRequests.delete(request)) {
        this.onChange(this.failingRequests.size > 0);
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
      return this.recoveryCount > initialRecoveryCount;
    };
  }

  private async repeatUntilSuccess<Value>(
    request: () => Promise<Value>,
    signal: AbortSignal,
  ): Promise<Value> {
    while (true) {
      signal.throwIfAborted();
      try {
        return await request();
      } catch (error) {
        if (signal.aborted || !isRecoverableError(error)) {
          throw error;
        }
      }
      this.failingRequests.add(request);
      this.onChange(true);
      await new Promise(resolve => setTimeout(resolve, RECONNECT_INTERVAL_MS));
    }
  }
}
