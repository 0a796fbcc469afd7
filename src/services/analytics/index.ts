import throttle from 'lodash/throttle';

import { unwrapResponse, type ApiClient } from '../api/client';
import { isTransientError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { ObservableValue } from '../device/observableValue';

export const FLUSH_INTERVAL_MS = 30_000;

/** The backend's limit per batch. Further events are dropped until the queue is sent. */
export const MAX_QUEUED_EVENT_COUNT = 100;

type AnalyticsEvent = Schemas['ScreenEvent'] | Schemas['ErrorEvent'];

export interface Analytics {
  trackScreen: (name: Schemas['ScreenName']) => void;
  trackError: (code: Schemas['ErrorEvent']['code']) => void;
  flush: () => Promise<void>;
}

/** `anonymousApi` must carry no credentials: events are not linked to the account. */
export function createAnalytics(
  anonymousApi: ApiClient,
  settings: ObservableValue<{ analyticsEnabled: boolean; analyticsId: string }>,
): Analytics {
  const queue: AnalyticsEvent[] = [];
  const scheduleFlush = throttle(flush, FLUSH_INTERVAL_MS, { leading: false });

  settings.subscribe(({ analyticsEnabled }) => {
    if (!analyticsEnabled) {
      queue.length = 0;
    }
  });

  function enqueueEvent(event: AnalyticsEvent): void {
    if (settings.getState().analyticsEnabled && queue.length < MAX_QUEUED_EVENT_COUNT) {
      queue.push(event);
      void scheduleFlush();
    }
  }

  async function flush(): Promise<void> {
    const events = queue.splice(0);
    if (events.length === 0) {
      return;
    }
    try {
      const body = { deviceId: settings.getState().analyticsId, events };
      await unwrapResponse(anonymousApi.POST('/events', { body }));
    } catch (error) {
      if (isTransientError(error)) {
        events.forEach(enqueueEvent);
      }
    }
  }

  return {
    trackScreen: name => enqueueEvent({ type: 'screen', name }),
    trackError: code => enqueueEvent({ type: 'error', code }),
    flush,
  };
}
