import type { SaveFailure, SaveJob } from './types';

export const FREE_SAVE_LIMIT = 25;

export function isJobPending({ state }: SaveJob): boolean {
  return state === 'queued' || state === 'downloading';
}

export function isJobFailed({ state }: SaveJob): boolean {
  return state === 'failed';
}

export function markJobFailed(job: SaveJob, error: SaveFailure): SaveJob {
  return { ...job, state: 'failed', error };
}

export function canSaveAsJpeg({ item, format, error }: SaveJob): boolean {
  return error === 'unsupported_format' && item.kind === 'photo' && format === 'original';
}
