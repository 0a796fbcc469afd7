import noop from 'lodash/noop';

import type { Downloader } from '@/services/device/downloader';
import { getStatusFailure, SaveError } from '@/services/saves/errors';

/** Reads the whole response and keeps only its size: the preview has no file system. */
export const browserDownloader: Downloader = {
  deleteTemporaryFiles: noop,
  async downloadFile({ source, fileName, signal, onProgress }) {
    try {
      const response = await fetch(source.uri, {
        headers: source.headers,
        cache: 'no-store',
        signal,
      });
      if (!response.ok) {
        throw new SaveError(getStatusFailure(response.status));
      }
      const totalBytes = Number(response.headers.get('Content-Length') ?? -1);
      let bytesWritten = 0;
      await response.body?.pipeTo(
        new WritableStream({
          write(chunk) {
            bytesWritten += chunk.byteLength;
            onProgress({ bytesWritten, totalBytes });
          },
        }),
      );
      return { uri: source.uri, name: fileName, size: bytesWritten, release: async () => noop() };
    } catch (cause) {
      throw cause instanceof SaveError ? cause : new SaveError('connection_lost', { cause });
    }
  },
};
