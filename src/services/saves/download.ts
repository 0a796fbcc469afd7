import { SaveError } from './errors';
import { getSaveFileName } from './fileName';
import type { SaveJob, SaveProgress } from './types';
import { unwrapResponse, type ApiClient } from '../api/client';
import { isTransientError } from '../api/errors';
import {
  getFullImageSource,
  getOriginalSource,
  MAX_IMAGE_WIDTH,
  type MediaAccess,
} from '../api/mediaSources';
import type { Schemas } from '../api/types';
import type { Downloader, TemporaryFile } from '../device/downloader';

interface DownloadContext {
  api: ApiClient;
  downloader: Downloader;
  access: MediaAccess;
  signal: AbortSignal;
  onProgress: (progress: SaveProgress) => void;
}

/** Returns the complete file of `job`. The caller must release it. */
export async function downloadJobFile(
  job: SaveJob,
  { api, downloader, access, signal, onProgress }: DownloadContext,
): Promise<TemporaryFile> {
  const { format } = job;
  const detail = await fetchItemDetail(api, job, signal);
  const { partPath } = detail;

  // Without `thumbPath`, a failed conversion is an error instead of a thumbnail.
  const source =
    format === 'jpeg'
      ? getFullImageSource(access, { ...detail, thumbPath: null }, MAX_IMAGE_WIDTH)
      : partPath && getOriginalSource(access, partPath, { isDownload: true });
  if (!partPath || !source) {
    throw new SaveError('item_missing');
  }

  let expectedBytes = format === 'original' ? detail.fileSize : null;
  const file = await downloader.downloadFile({
    source,
    fileName: getSaveFileName({ ...detail, partPath }, format),
    expectedBytes,
    signal,
    onProgress({ bytesWritten, totalBytes }) {
      // Content-Length is newer than `fileSize`. The final event repeats `bytesWritten` instead.
      if (totalBytes > bytesWritten) {
        expectedBytes = totalBytes;
      }
      onProgress({ receivedBytes: bytesWritten, totalBytes: expectedBytes });
    },
  });

  if (file.size === 0 || file.size < (expectedBytes ?? 0)) {
    await file.release();
    throw new SaveError('connection_lost');
  }
  return file;
}

/** Bypasses the query cache: `partPath` and `fileSize` change when the file is edited. */
function fetchItemDetail(
  api: ApiClient,
  { item, serverId }: SaveJob,
  signal: AbortSignal,
): Promise<Schemas['ItemDetail']> {
  const params = { path: { ratingKey: item.ratingKey }, query: { serverId } };
  const sendRequest = () => unwrapResponse(api.GET('/items/{ratingKey}', { params, signal }));

  // One retry, because a request that iOS suspends with the app fails when the app resumes.
  return sendRequest().catch((error: unknown) =>
    isTransientError(error) && !signal.aborted ? sendRequest() : Promise.reject(error),
  );
}
