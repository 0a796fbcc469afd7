import { isTransientError } from '@/services/api/errors';

import type { LoadPage } from './types';

const MAX_FAILURE_COUNT = 2;

/** The page keeps failing while the server answers other requests, so reconnecting cannot fix it. */
export class UnreadablePageError extends Error {
  constructor(pageKey: string) {
    super(`page ${pageKey} failed ${MAX_FAILURE_COUNT} times while the server was reachable`);
    this.name = 'UnreadablePageError';
  }
}

/** Tells a page that the server cannot list from a lost connection. */
export class PageLoader {
  /** Consecutive failures outside an outage, by list and page index. */
  private readonly failureCounts = new Map<string, number>();

  constructor(
    private readonly requestPage: LoadPage,
    private readonly probeServer: () => Promise<unknown>,
  ) {}

  readonly loadPage: LoadPage = async (list, pageIndex) => {
    const pageKey = JSON.stringify([list, pageIndex]);
    const failureCount = this.failureCounts.get(pageKey) ?? 0;
    if (failureCount >= MAX_FAILURE_COUNT) {
      throw new UnreadablePageError(pageKey);
    }
    try {
      const page = await this.requestPage(list, pageIndex);
      this.failureCounts.delete(pageKey);
      return page;
    } catch (error) {
      if (isTransientError(error)) {
        // During an outage the probe rejects too, so the failure is not counted.
        await this.probeServer();
        this.failureCounts.set(pageKey, failureCount + 1);
      }
      throw error;
    }
  };

  clearFailures(): void {
    this.failureCounts.clear();
  }
}
