import { Directory, File, Paths, type DownloadProgress } from 'expo-file-system';
import attempt from 'lodash/attempt';

import { isDiskFullError } from './diskSpace';
import { startStallDetector } from './stallDetector';
import type { MediaSource } from '../api/mediaSources';
import { getStatusFailure, SaveError } from '../saves/errors';
import type { SaveFailure } from '../saves/types';

export interface DownloadRequest {
  source: MediaSource;
  /** One path segment. */
  fileName: string;
  expectedBytes: number | null;
  signal: AbortSignal;
  /** `totalBytes` is -1 when the response has no Content-Length. */
  onProgress: (progress: DownloadProgress) => void;
}

export interface TemporaryFile {
  uri: string;
  name: string;
  size: number;
  /** Deletes the file and lets the system suspend an app that it woke for the download. */
  release: () => Promise<void>;
}

/** Holds one temporary file at a time. */
export interface Downloader {
  /** Rejects with a `SaveError`, also when `signal` aborts, and leaves no partial file. */
  downloadFile: (request: DownloadRequest) => Promise<TemporaryFile>;
  deleteTemporaryFiles: () => void;
}

const DIRECTORY_NAME = 'saves';

export const downloader: Downloader = { downloadFile, deleteTemporaryFiles };

async function downloadFile({
  source,
  fileName,
  expectedBytes,
  signal: requestSignal,
  onProgress,
}: DownloadRequest): Promise<TemporaryFile> {
  const uri = `${Paths.join(Paths.cache, DIRECTORY_NAME)}/${encodePathSegment(fileName)}`;
  const file = new File(uri);
  // When the backend stops, an iOS background download retries for days instead of failing.
  const stallDetector = startStallDetector();
  const signal = AbortSignal.any([requestSignal, stallDetector.signal]);
  // The task creates the directory. On iOS it continues while the app is suspended.
  const task = File.createDownloadTask(source.uri, file, {
    headers: source.headers,
    deferBackgroundSessionCompletion: true,
    signal,
    onProgress(progress) {
      stallDetector.reportProgress();
      onProgress(progress);
    },
  });

  try {
    // Android never settles a task that is cancelled between two reads.
    await Promise.race([task.downloadAsync(), rejectOnAbort(signal)]);
  } catch (cause) {
    deleteTemporaryFiles();
    task.release();
    throw new SaveError(diagnoseFailure(cause, expectedBytes ?? 0), { cause });
  } finally {
    stallDetector.stop();
  }

  return {
    uri,
    name: fileName,
    size: file.size,
    async release() {
      deleteTemporaryFiles();
      await task.acknowledgeBackgroundCompletionAsync();
      task.release();
    },
  };
}

function deleteTemporaryFiles(): void {
  // It throws when the directory is absent. After any other failure, the next call tries again.
  attempt(() => new Directory(Paths.cache, DIRECTORY_NAME).delete());
}

/** Android finds no media type for a URI whose file name has other punctuation than `_.-()%`. */
function encodePathSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

/** Both platforms report a response's status only in the error message. */
function diagnoseFailure(error: unknown, expectedBytes: number): SaveFailure {
  const status = /HTTP (\d{3})/.exec(String(error))?.[1];
  if (status) {
    return getStatusFailure(Number(status));
  }
  return isDiskFullError(error, expectedBytes) ? 'storage_full' : 'connection_lost';
}
