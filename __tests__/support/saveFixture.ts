import { createStore } from 'zustand/vanilla';

import { createApiClient } from '@/services/api/client';
import type { MediaItem } from '@/services/api/types';
import type { Database } from '@/services/database/types';
import { loadJobStore } from '@/services/saves/jobStore';
import { loadSaveQueue } from '@/services/saves/saveQueue';

import { buildPhotos, SCOPE } from './builders';
import { createMigratedDatabase } from './database';
import { FakeBackend } from './fakeBackend';
import { createFakeServices } from './fakeServices';

export async function insertFreeSaves(database: Database, count: number) {
  const { createJob, putJobs } = await loadJobStore(database, jest.fn());
  await putJobs(
    buildPhotos(count).map(item => ({
      ...createJob(SCOPE, item),
      state: 'saved',
      countedFree: true,
    })),
  );
}

/** Lets the queue run until it is empty or a download is held. */
export function runQueue() {
  return jest.advanceTimersByTimeAsync(10);
}

/** The save queue without React, on real SQLite and fakes of the device and the backend. */
export async function createSaveFixture({ freeSavesUsed = 0, isPro = false } = {}) {
  const backend = new FakeBackend();
  const services = createFakeServices(backend);
  const dependencies = {
    services,
    api: createApiClient(services.apiUrl, services.fetch),
    database: await createMigratedDatabase(),
    analytics: { trackError: jest.fn() },
    session: createStore<{ session: FakeBackend['account'] | null }>(() => ({
      session: backend.account,
    })),
    isPro: jest.fn(() => isPro),
    onDrained: jest.fn(),
  };
  await insertFreeSaves(dependencies.database, freeSavesUsed);

  /** Each call loads a new queue from the same device, as a restart does. */
  async function loadQueue() {
    const queue = await loadSaveQueue(dependencies);
    const getJobs = () => queue.jobStore.getState().jobs;
    return {
      queue,
      getJobs,
      getJobIds: () => getJobs().map(job => job.id),
      getFreeSavesUsed: () => queue.jobStore.getState().freeSavesUsed,
      async saveItems(...items: MediaItem[]) {
        backend.items.push(...items);
        const rejectedItems = queue.enqueueItems(SCOPE, items);
        await runQueue();
        return rejectedItems;
      },
    };
  }

  return { ...services, ...dependencies, ...(await loadQueue()), backend, loadQueue };
}
