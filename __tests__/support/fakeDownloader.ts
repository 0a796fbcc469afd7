import type { Downloader, DownloadRequest } from '@/services/device/downloader';
import { SaveError } from '@/services/saves/errors';
import type { SaveFailure } from '@/services/saves/types';

export const FAKE_FILE_SIZE = 50_000_000;

export class FakeDownloader implements Downloader {
  readonly requests: DownloadRequest[] = [];
  readonly temporaryFileNames = new Set<string>();
  /** -1 is a response without the header. */
  contentLength = FAKE_FILE_SIZE;
  bodySize = FAKE_FILE_SIZE;
  private nextFailure: SaveFailure | null = null;
  private gate: Promise<void> | null = null;

  failNextDownload(failure: SaveFailure = 'connection_lost') {
    this.nextFailure = failure;
  }

  /** Holds downloads at half of the body until the returned function is called. */
  holdDownloads(): () => void {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.gate = promise;
    return resolve;
  }

  /** Lets new downloads finish. Those already held never settle, as in a killed process. */
  abandonHeldDownloads() {
    this.gate = null;
  }

  deleteTemporaryFiles = () => this.temporaryFileNames.clear();

  downloadFile = async (request: DownloadRequest) => {
    const { fileName: name, signal, onProgress } = request;
    const size = this.bodySize;
    const release = async () => void this.temporaryFileNames.delete(name);
    this.requests.push(request);
    this.temporaryFileNames.add(name);

    onProgress({ bytesWritten: size / 2, totalBytes: this.contentLength });
    if (!signal.aborted) {
      const aborted = new Promise(resolve => signal.addEventListener('abort', resolve));
      await Promise.race([this.gate, aborted]);
    }

    const failure = signal.aborted ? 'connection_lost' : this.nextFailure;
    this.nextFailure = null;
    if (failure) {
      await release();
      throw new SaveError(failure);
    }
    onProgress({ bytesWritten: size, totalBytes: size });
    return { uri: `file:///cache/saves/${name}`, name, size, release };
  };
}
