import { REQUEST_TIMEOUT_MS } from '@/services/api/client';
import type { DownloadRequest } from '@/services/device/downloader';
import { buildPhoto } from '@tests/support/builders';
import { FAKE_FILE_SIZE } from '@tests/support/fakeDownloader';
import { createSaveFixture, runQueue } from '@tests/support/saveFixture';

const RAW_PHOTO = buildPhoto({ title: 'Tarn', partPath: '/library/parts/7/1/file.CR3' });

function parseRequest(request: DownloadRequest | undefined) {
  const { pathname, searchParams } = new URL(request?.source.uri ?? '');
  return { pathname, ...Object.fromEntries(searchParams) };
}

test('the original is requested as a download', async () => {
  const { saveItems, downloader } = await createSaveFixture();
  const photo = buildPhoto();

  await saveItems(photo);

  expect(parseRequest(downloader.requests[0])).toEqual({
    pathname: '/stream',
    serverId: 'home',
    path: photo.partPath,
    download: 'true',
  });
});

test('"Save as JPEG" saves the largest conversion, with no thumbnail fallback', async () => {
  const { saveItems, queue, getJobIds, downloader, gallery } = await createSaveFixture();
  await saveItems(RAW_PHOTO);

  queue.retryJobs(getJobIds(), 'jpeg');
  await runQueue();

  expect(parseRequest(downloader.requests[1])).toEqual({
    pathname: '/image',
    serverId: 'home',
    path: RAW_PHOTO.partPath,
    w: '4096',
  });
  expect(gallery.files).toMatchObject([{ name: 'Tarn.jpg' }]);
});

test.each([
  ['shorter than Content-Length', { contentLength: 1000, bodySize: 999, fileSize: null }],
  ['shorter than the size in Plex', { contentLength: -1, bodySize: 999, fileSize: 1000 }],
  ['that is empty', { contentLength: -1, bodySize: 0, fileSize: null }],
])('a download %s is never saved', async (_description, { fileSize, ...response }) => {
  const { saveItems, getJobs, backend, downloader, gallery } = await createSaveFixture();
  const photo = buildPhoto();
  backend.details[photo.ratingKey] = { fileSize };
  Object.assign(downloader, response);

  await saveItems(photo);

  expect(gallery.files).toEqual([]);
  expect(getJobs()).toMatchObject([{ error: 'connection_lost' }]);
});

test('a complete file that shrank since Plex scanned it is saved', async () => {
  const { saveItems, backend, gallery } = await createSaveFixture();
  const photo = buildPhoto();
  backend.details[photo.ratingKey] = { fileSize: 2 * FAKE_FILE_SIZE };

  await saveItems(photo);

  expect(gallery.files).toHaveLength(1);
});

test.each([
  ['saved', buildPhoto(), FAKE_FILE_SIZE],
  ['refused by the gallery', RAW_PHOTO, FAKE_FILE_SIZE],
  ['truncated', buildPhoto(), 10],
])('the temporary file is removed when it is %s', async (_description, item, bodySize) => {
  const { saveItems, downloader } = await createSaveFixture();
  downloader.bodySize = bodySize;

  await saveItems(item);

  expect(downloader.requests).toHaveLength(1);
  expect(downloader.temporaryFileNames.size).toBe(0);
});

test.each([
  ['refused', 'connection_lost'],
  ['server_unreachable', 'server_failed'],
  ['proxy_error', 'server_failed'],
  ['not_found', 'item_missing'],
  ['forbidden', 'item_missing'],
] as const)('an item request that ends with %s fails as %s', async (fault, expectedFailure) => {
  const { saveItems, getJobs, backend } = await createSaveFixture();
  backend.faults.set('/items/{ratingKey}', fault);

  await saveItems(buildPhoto());

  expect(getJobs()).toMatchObject([{ state: 'failed', error: expectedFailure }]);
});

test('an item request that times out once is sent again', async () => {
  const { saveItems, backend, gallery } = await createSaveFixture();
  const releaseResponses = backend.holdResponses('/items/{ratingKey}');
  await saveItems(buildPhoto());

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  releaseResponses();
  await runQueue();

  expect(gallery.files).toHaveLength(1);
});
