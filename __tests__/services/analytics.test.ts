import times from 'lodash/times';
import { createStore } from 'zustand/vanilla';

import { createAnalytics, FLUSH_INTERVAL_MS, MAX_QUEUED_EVENT_COUNT } from '@/services/analytics';
import { createApiClient } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { FakeBackend } from '@tests/support/fakeBackend';

function createFixture() {
  const backend = new FakeBackend();
  const settings = createStore(() => ({ analyticsEnabled: true, analyticsId: 'device-1' }));
  const api = createApiClient('https://backend.test', backend.fetch);
  const getBatches = () =>
    backend.getRequests('/events').map(request => request.body as Schemas['EventBatch']);
  return { analytics: createAnalytics(api, settings), backend, settings, getBatches };
}

function waitForFlush() {
  return jest.advanceTimersByTimeAsync(FLUSH_INTERVAL_MS);
}

test('events are sent as one batch with the device id', async () => {
  const { analytics, getBatches } = createFixture();

  analytics.trackScreen('Folders');
  analytics.trackError('timeout');
  await waitForFlush();

  expect(getBatches()).toEqual([
    {
      deviceId: 'device-1',
      events: [
        { type: 'screen', name: 'Folders' },
        { type: 'error', code: 'timeout' },
      ],
    },
  ]);
});

test('an empty queue sends no request', async () => {
  const { analytics, getBatches } = createFixture();

  await analytics.flush();

  expect(getBatches()).toEqual([]);
});

test('events tracked while statistics are off are never sent', async () => {
  const { analytics, settings, getBatches } = createFixture();
  settings.setState({ analyticsEnabled: false });

  analytics.trackScreen('Folders');
  settings.setState({ analyticsEnabled: true });
  await waitForFlush();

  expect(getBatches()).toEqual([]);
});

test('turning statistics off drops the queued events', async () => {
  const { analytics, settings, getBatches } = createFixture();
  analytics.trackScreen('Folders');

  settings.setState({ analyticsEnabled: false });
  settings.setState({ analyticsEnabled: true });
  await waitForFlush();

  expect(getBatches()).toEqual([]);
});

test('a batch stays within the backend’s limit', async () => {
  const { analytics, getBatches } = createFixture();

  times(MAX_QUEUED_EVENT_COUNT + 1, () => analytics.trackError('image_failed'));
  await waitForFlush();

  expect(getBatches().map(batch => batch.events.length)).toEqual([MAX_QUEUED_EVENT_COUNT]);
});

test.each([
  ['refused', 2],
  ['invalid_request', 1],
] as const)('a batch that ends with %s is sent %i times in all', async (fault, expectedCount) => {
  const { analytics, backend, getBatches } = createFixture();
  backend.faults.set('/events', fault);
  analytics.trackScreen('Folders');
  await waitForFlush();

  backend.faults.clear();
  await jest.advanceTimersByTimeAsync(3 * FLUSH_INTERVAL_MS);

  expect(getBatches()).toHaveLength(expectedCount);
});

test('a batch that fails after statistics were turned off is not sent again', async () => {
  const { analytics, backend, settings, getBatches } = createFixture();
  backend.faults.set('/events', 'refused');
  const releaseResponses = backend.holdResponses('/events');
  analytics.trackScreen('Folders');
  await waitForFlush();

  settings.setState({ analyticsEnabled: false });
  releaseResponses();
  await jest.advanceTimersByTimeAsync(3 * FLUSH_INTERVAL_MS);

  expect(getBatches()).toHaveLength(1);
});
