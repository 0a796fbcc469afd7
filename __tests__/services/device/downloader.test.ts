import { Directory, DownloadTask, File, Paths } from 'expo-file-system';

import { downloader, type DownloadRequest } from '@/services/device/downloader';
import { DOWNLOAD_STALL_TIMEOUT_MS } from '@/services/device/stallDetector';
import { getSaveFileName } from '@/services/saves/fileName';

const createTask = jest.spyOn(File, 'createDownloadTask');
const acknowledgeCompletion = jest
  .spyOn(DownloadTask.prototype, 'acknowledgeBackgroundCompletionAsync')
  .mockResolvedValue();

/** The task writes four bytes to the preset's file system, then settles as `getOutcome` does. */
function mockNativeDownload(getOutcome: () => Promise<unknown> = () => Promise.resolve()) {
  jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockImplementation(async () => {
    const file = createTask.mock.lastCall?.[1] as File;
    file.create({ intermediates: true });
    await file.write('data');
    await getOutcome();
    return file;
  });
}

function downloadFile(overrides: Partial<DownloadRequest> = {}) {
  return downloader.downloadFile({
    source: { uri: 'https://backend.test/stream', headers: { Authorization: 'Bearer token-1' } },
    fileName: 'Beach.jpg',
    expectedBytes: 4,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

function hasTemporaryFiles() {
  return new Directory(Paths.cache, 'saves').exists;
}

afterEach(downloader.deleteTemporaryFiles);

test('the request carries the headers and defers background completion', async () => {
  mockNativeDownload();

  await downloadFile();

  expect(createTask.mock.lastCall?.[2]).toMatchObject({
    headers: { Authorization: 'Bearer token-1' },
    deferBackgroundSessionCompletion: true,
  });
});

test('a file named "../a b/é:1.JPG" stays inside the cache directory', async () => {
  mockNativeDownload();
  const original = { fileName: '../a b/é:1.JPG', title: '', partPath: '' };

  const file = await downloadFile({ fileName: getSaveFileName(original, 'original') });

  expect(file.uri).toBe(`${Paths.cache.uri}saves/_a%20b_%C3%A9_1.JPG`);
});

test('punctuation in a name is percent-encoded', async () => {
  mockNativeDownload();

  const file = await downloadFile({ fileName: "Theo's #1 [50%]!.jpg" });

  expect(file.uri).toMatch(/\/Theo%27s%20%231%20%5B50%25%5D%21\.jpg$/);
});

test('the result has the size of the written file', async () => {
  mockNativeDownload();

  expect((await downloadFile()).size).toBe(4);
  expect(hasTemporaryFiles()).toBe(true);
});

test('releasing the file deletes it and acknowledges the background download', async () => {
  mockNativeDownload();
  const file = await downloadFile();

  await file.release();

  expect(hasTemporaryFiles()).toBe(false);
  expect(acknowledgeCompletion).toHaveBeenCalled();
});

test.each([
  ['Unable to download a file: server returned HTTP 403', 'download_forbidden'],
  ['Unable to download a file: HTTP 404', 'item_missing'],
  ['Unable to download a file: HTTP 422', 'conversion_failed'],
  ['Unable to download a file: HTTP 502', 'server_failed'],
  ['Unable to download a file: write failed: ENOSPC (No space left on device)', 'storage_full'],
  ['Unable to download a file: unexpected end of stream', 'connection_lost'],
])('"%s" fails as %s and leaves no file', async (message, failure) => {
  mockNativeDownload(() => Promise.reject(new Error(message)));

  await expect(downloadFile()).rejects.toMatchObject({ failure });
  expect(hasTemporaryFiles()).toBe(false);
});

test('a localized error for a file larger than the free space fails as storage_full', async () => {
  mockNativeDownload(() => Promise.reject(new Error('Le disque est plein')));

  await expect(downloadFile({ expectedBytes: Paths.availableDiskSpace })).rejects.toMatchObject({
    failure: 'storage_full',
  });
});

test('an abort ends a native task that never settles, and leaves no file', async () => {
  const controller = new AbortController();
  mockNativeDownload(() => new Promise(() => controller.abort()));

  await expect(downloadFile({ signal: controller.signal })).rejects.toThrow('connection_lost');
  expect(hasTemporaryFiles()).toBe(false);
});

describe('a native task that never settles', () => {
  function startEndlessDownload() {
    const onFailure = jest.fn();
    mockNativeDownload(() => Promise.withResolvers().promise);
    downloadFile().catch(onFailure);
    return onFailure;
  }

  test('fails after the stall timeout', async () => {
    const onFailure = startEndlessDownload();

    await jest.advanceTimersByTimeAsync(DOWNLOAD_STALL_TIMEOUT_MS);

    expect(onFailure.mock.lastCall).toMatchObject([{ failure: 'connection_lost' }]);
  });

  test('continues while it reports progress', async () => {
    const onFailure = startEndlessDownload();
    await jest.advanceTimersByTimeAsync(0.75 * DOWNLOAD_STALL_TIMEOUT_MS);

    createTask.mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 1, totalBytes: 4 });
    await jest.advanceTimersByTimeAsync(0.75 * DOWNLOAD_STALL_TIMEOUT_MS);

    expect(onFailure).not.toHaveBeenCalled();
  });
});
