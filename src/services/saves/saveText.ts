import { formatFileSize } from '@/utils/fileSize';
import { formatCount, formatQuantity } from '@/utils/format';

import { isJobFailed, isJobPending } from './jobs';
import type { SaveFailure, SaveJob, SaveProgress } from './types';
import { showToast } from '../device/toast';

export const FAILURE_MESSAGES: Record<SaveFailure, string> = {
  connection_lost: 'Connection lost.',
  server_failed: 'The server didn’t answer.',
  item_missing: 'No longer on Plex.',
  download_forbidden: 'The owner doesn’t allow downloads.',
  conversion_failed: 'Plex couldn’t make a JPEG of it.',
  storage_full: 'This device’s storage is full.',
  permission_denied: 'Allow photo access in system settings.',
  unsupported_format: 'Your gallery doesn’t accept this format.',
  limit_reached: 'No free saves left.',
  interrupted: 'Interrupted before it finished.',
  unknown: 'Something went wrong.',
};

export function describeFreeSaves(remainingCount: number): string {
  return `${formatQuantity(remainingCount, 'free save')} left`;
}

/** Returns "31.2 MB of 50 MB", or "31.2 MB" when `totalBytes` is unknown. */
export function describeProgress({ receivedBytes, totalBytes }: SaveProgress): string {
  const receivedSize = formatFileSize(receivedBytes);
  return totalBytes === null ? receivedSize : `${receivedSize} of ${formatFileSize(totalBytes)}`;
}

/** Returns "Saving 3 · 1 failed", or null when no job is pending or failed. */
export function summarizeJobs(jobs: SaveJob[]): string | null {
  const pendingCount = jobs.filter(isJobPending).length;
  const failedCount = jobs.filter(isJobFailed).length;
  if (pendingCount === 0) {
    return failedCount > 0 ? `${formatQuantity(failedCount, 'save')} failed` : null;
  }
  const failedSuffix = failedCount > 0 ? ` · ${formatCount(failedCount)} failed` : '';
  return `Saving ${formatCount(pendingCount)}${failedSuffix}`;
}

/** Shows one toast for the whole batch, which screen readers announce. */
export function showSaveResults(finishedJobs: SaveJob[]): void {
  const failedJobs = finishedJobs.filter(isJobFailed);
  const firstFailure = failedJobs[0]?.error;
  const isBatch = finishedJobs.length > 1;
  const itemCount = formatQuantity(finishedJobs.length, 'item');

  if (firstFailure) {
    const subject = isBatch ? ` ${formatCount(failedJobs.length)} of ${itemCount}` : '';
    showToast('error', `Couldn’t save${subject}. ${FAILURE_MESSAGES[firstFailure]}`);
  } else if (finishedJobs.length > 0) {
    showToast('success', isBatch ? `Saved ${itemCount} to your gallery` : 'Saved to your gallery');
  }
}
