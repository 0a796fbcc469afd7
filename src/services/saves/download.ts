import { SaveError } from './errors';
import { getSaveFileName } from './fileName';
import type { SaveJob, SaveProgress } from './types';
import { unwrapResponse, type ApiClient } from '../api/client';
import {
  getFullImageSource,
  getOriginalSource,
  MAX_IMAGE_WIDTH,
  type MediaAccess,
} from '../api/mediaSources';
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
  { item, serverId, format }: SaveJob,
  { api, downloader, access, signal, onProgress }: DownloadContext,
): Promise<TemporaryFile> {
  // Never a cached detail: `partPath` and `fileSize` change when the file is edited.
  const params = { path: { ratingKey: item.ratingKey }, query: { serverId } };
  const detail = await unwrapResponse(api.GET('/items/{ratingKey}', { params, signal }));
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
