import { createStore } from 'zustand/vanilla';

import { isJobPending, markJobFailed } from './jobs';
import type { SaveJob, SaveScope } from './types';
import type { MediaItem } from '../api/types';
import {
  deleteUnsavedJobs,
  selectSaveTotals,
  selectUnsavedJobs,
  upsertSaveJobs,
} from '../database/saveJobs';
import type { Database } from '../database/types';
import type { ObservableValue } from '../device/observableValue';

interface JobState {
  /** Every account's unsaved jobs, and those saved since the app started, oldest first. */
  jobs: SaveJob[];
  freeSavesUsed: number;
}

export interface JobStore extends ObservableValue<JobState> {
  /** Returns a queued job with a new id. `putJobs` stores it. */
  createJob: (scope: SaveScope, item: MediaItem) => SaveJob;
  putJobs: (jobs: SaveJob[]) => Promise<void>;
  /** Ignores saved jobs, from which the free-save count is derived. */
  deleteJobs: (jobIds: number[]) => Promise<void>;
}

/**
 * The state changes synchronously, so two quick taps see each other's jobs. Writes to `database`
 * follow in order. Jobs that were pending when the app closed load as `interrupted`.
 */
export async function loadJobStore(
  database: Database,
  onWriteError: () => void,
): Promise<JobStore> {
  const [storedJobs, totals] = await Promise.all([
    selectUnsavedJobs(database),
    selectSaveTotals(database),
  ]);
  const store = createStore<JobState>(() => ({
    jobs: storedJobs.map(job => (isJobPending(job) ? markJobFailed(job, 'interrupted') : job)),
    freeSavesUsed: totals.freeSavesUsed,
  }));
  let { lastJobId } = totals;
  let lastWrite = Promise.resolve();

  function scheduleWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write).catch(onWriteError);
    return lastWrite;
  }

  return {
    ...store,
    createJob: ({ accountUuid, serverId }, item) => ({
      id: ++lastJobId,
      accountUuid,
      serverId,
      item,
      format: 'original',
      state: 'queued',
      error: null,
      countedFree: false,
      createdAt: new Date().toISOString(),
    }),
    putJobs(changedJobs) {
      store.setState(({ jobs, freeSavesUsed }) => ({
        jobs: mergeJobs(jobs, changedJobs),
        freeSavesUsed: freeSavesUsed + changedJobs.filter(job => job.countedFree).length,
      }));
      return scheduleWrite(() => upsertSaveJobs(database, changedJobs));
    },
    deleteJobs(jobIds) {
      const ids = new Set(jobIds);
      store.setState(({ jobs }) => ({
        jobs: jobs.filter(job => job.state === 'saved' || !ids.has(job.id)),
      }));
      return scheduleWrite(() => deleteUnsavedJobs(database, jobIds));
    },
  };
}

/** Replaces each of `jobs` that has the id of a changed job, and appends the other changed jobs. */
function mergeJobs(jobs: SaveJob[], changedJobs: SaveJob[]): SaveJob[] {
  const unmatchedJobs = new Map(changedJobs.map(job => [job.id, job]));
  const updatedJobs = jobs.map(job => {
    const changedJob = unmatchedJobs.get(job.id);
    unmatchedJobs.delete(job.id);
    return changedJob ?? job;
  });
  return updatedJobs.concat([...unmatchedJobs.values()]);
}
