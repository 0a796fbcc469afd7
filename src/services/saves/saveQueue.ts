import keyBy from 'lodash/keyBy';
import { createStore } from 'zustand/vanilla';

import { downloadJobFile } from './download';
import { getSaveFailure, SaveError } from './errors';
import { FREE_SAVE_LIMIT, isJobFailed, isJobPending, markJobFailed } from './jobs';
import { loadJobStore, type JobStore } from './jobStore';
import type { SaveJob, SaveProgress, SaveScope } from './types';
import type { Analytics } from '../analytics';
import type { ApiClient } from '../api/client';
import type { MediaItem } from '../api/types';
import type { Database } from '../database/types';
import type { ObservableValue } from '../device/observableValue';
import type { Services } from '../types';

interface SaveQueueDependencies {
  services: Pick<Services, 'apiUrl' | 'downloader' | 'gallery' | 'network'>;
  api: ApiClient;
  database: Database;
  analytics: Pick<Analytics, 'trackError'>;
  session: ObservableValue<{ session: { accountUuid: string; token: string } | null }>;
  isPro: () => boolean;
  /** Called when no job is left to run, with the jobs that finished since the last call. */
  onDrained: (finishedJobs: SaveJob[]) => void;
}

export async function loadSaveQueue(dependencies: SaveQueueDependencies): Promise<SaveQueue> {
  const { services, database, analytics } = dependencies;
  services.downloader.deleteTemporaryFiles();
  const jobStore = await loadJobStore(database, () => analytics.trackError('storage_failed'));
  return new SaveQueue(jobStore, dependencies);
}

/** Saves one item at a time, which leaves a slow server's bandwidth for browsing. */
export class SaveQueue {
  /** Of the job that is downloading. It is apart from the jobs, so it re-renders one row. */
  readonly progress = createStore<SaveProgress | null>(() => null);
  private activeRun: { jobId: number; controller: AbortController } | null = null;
  private finishedJobs: SaveJob[] = [];

  constructor(
    readonly jobStore: JobStore,
    private readonly dependencies: SaveQueueDependencies,
  ) {
    dependencies.session.subscribe(({ session }, { session: previousSession }) => {
      if (session?.accountUuid !== previousSession?.accountUuid) {
        this.interruptPendingJobs();
      }
    });
    // An iOS background download would wait for a connection instead of failing.
    dependencies.services.network.subscribe(({ isOnline }) => {
      if (!isOnline) {
        this.activeRun?.controller.abort();
      }
    });
  }

  /** Returns how many more jobs the tier allows. Each pending job reserves a free save. */
  getCapacity(): number {
    return Math.max(0, this.getRemainingSaveCount() - this.getJobs().filter(isJobPending).length);
  }

  /** Returns those of `items` that have no pending job. */
  excludePendingItems(scope: SaveScope, items: MediaItem[]): MediaItem[] {
    const pendingJobs = this.indexJobs(scope, isJobPending);
    return items.filter(item => !pendingJobs[item.ratingKey]);
  }

  /** Returns the items that the free-save limit rejected. An item's failed job is replaced. */
  enqueueItems(scope: SaveScope, items: MediaItem[]): MediaItem[] {
    const failedJobs = this.indexJobs(scope, isJobFailed);
    const jobs = this.excludePendingItems(scope, items).map(
      item => failedJobs[item.ratingKey] ?? this.jobStore.createJob(scope, item),
    );
    return this.enqueueJobs(jobs);
  }

  /** Returns the items that the free-save limit rejected. */
  retryJobs(jobIds: number[], format?: SaveJob['format']): MediaItem[] {
    const ids = new Set(jobIds);
    const failedJobs = this.getJobs().filter(job => ids.has(job.id) && isJobFailed(job));
    return this.enqueueJobs(failedJobs.map(job => ({ ...job, format: format ?? job.format })));
  }

  /** Cancels pending jobs and dismisses failed ones. A gallery write that has begun completes. */
  removeJobs(jobIds: number[]): void {
    void this.jobStore.deleteJobs(jobIds);
    if (this.activeRun && jobIds.includes(this.activeRun.jobId)) {
      this.activeRun.controller.abort();
    }
  }

  private getJobs(): SaveJob[] {
    return this.jobStore.getState().jobs;
  }

  private getRemainingSaveCount(): number {
    return this.dependencies.isPro()
      ? Infinity
      : FREE_SAVE_LIMIT - this.jobStore.getState().freeSavesUsed;
  }

  private indexJobs({ accountUuid, serverId }: SaveScope, isIncluded: (job: SaveJob) => boolean) {
    const jobs = this.getJobs().filter(
      job => job.accountUuid === accountUuid && job.serverId === serverId && isIncluded(job),
    );
    return keyBy(jobs, job => job.item.ratingKey);
  }

  private enqueueJobs(jobs: SaveJob[]): MediaItem[] {
    const capacity = this.getCapacity();
    void this.jobStore.putJobs(
      jobs.slice(0, capacity).map(job => ({ ...job, state: 'queued', error: null })),
    );
    if (!this.activeRun) {
      void this.runNextJob();
    }
    return jobs.slice(capacity).map(job => job.item);
  }

  private interruptPendingJobs(): void {
    const pendingJobs = this.getJobs().filter(isJobPending);
    void this.jobStore.putJobs(pendingJobs.map(job => markJobFailed(job, 'interrupted')));
    this.finishedJobs = [];
    this.activeRun?.controller.abort();
  }

  private async runNextJob(): Promise<void> {
    const job = this.getJobs().find(({ state }) => state === 'queued');
    if (!job) {
      this.dependencies.onDrained(this.finishedJobs.splice(0));
      return;
    }
    const controller = new AbortController();
    this.activeRun = { jobId: job.id, controller };
    this.progress.setState(null);
    try {
      await this.saveJob(job, controller.signal);
    } catch (error) {
      await this.recordFailure(job, error);
    }
    this.activeRun = null;
    void this.runNextJob();
  }

  private async saveJob(job: SaveJob, signal: AbortSignal): Promise<void> {
    const { services, api, session, isPro } = this.dependencies;
    // Pro may have ended while the job was queued.
    if (this.getRemainingSaveCount() <= 0) {
      throw new SaveError('limit_reached');
    }
    const wasPro = isPro();
    const token = session.getState().session?.token ?? '';
    await this.jobStore.putJobs([{ ...job, state: 'downloading' }]);

    const file = await downloadJobFile(job, {
      api,
      downloader: services.downloader,
      access: { apiUrl: services.apiUrl, token, serverId: job.serverId },
      signal,
      onProgress: this.progress.setState,
    });
    try {
      await services.gallery.addFile(file);
      await this.finishJob({ ...job, state: 'saved', countedFree: !wasPro && !isPro() });
    } finally {
      await file.release();
    }
  }

  private async recordFailure(job: SaveJob, error: unknown): Promise<void> {
    // A cancelled or interrupted job has its outcome already.
    if (this.getJobs().some(current => current.id === job.id && isJobPending(current))) {
      this.dependencies.analytics.trackError('save_failed');
      await this.finishJob(markJobFailed(job, getSaveFailure(error)));
    }
  }

  private finishJob(job: SaveJob): Promise<void> {
    this.finishedJobs.push(job);
    return this.jobStore.putJobs([job]);
  }
}
