import type { Page } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import type { TouchDriver } from './support/touch';

const DOWNLOAD_PATH = 'download=1';

function getGalleryFileNames(page: Page): Promise<string[]> {
  return page.evaluate(() => window.preview.gallery.files.map(file => file.name));
}

/** Opens Camera Roll and saves its first `count` photos. */
async function openWithSavesUsed(app: AppDriver, touch: TouchDriver, page: Page, count: number) {
  await app.open({ settings: { tileSize: 'tiny' } });
  await app.openFolder('Camera Roll');
  await touch.longPress(await app.scrollToCell('IMG_0001'));
  for (let number = 2; number <= count; number++) {
    await page.getByLabel(`IMG_${String(number).padStart(4, '0')},`).dispatchEvent('click');
  }
  await app.getButton('Save').tap();
  await expect.poll(() => getGalleryFileNames(page)).toHaveLength(count);
}

async function saveFromGrid(app: AppDriver, touch: TouchDriver, title: string) {
  await touch.longPress(await app.scrollToCell(title));
  await app.getButton('Save').tap();
}

test('acceptance 7: the 25th save shows "0 free saves left" and the next opens Pro', async ({
  app,
  page,
  touch,
}) => {
  await openWithSavesUsed(app, touch, page, 24);
  await app.getCell('IMG_0025').tap();

  await app.getButton('Save').tap();
  await expect(page.getByText('0 free saves left', { exact: true })).toBeVisible();
  await app.getButton('Save').tap();

  await expect(app.getHeading('Safelight Pro')).toBeVisible();
  expect(await getGalleryFileNames(page)).toHaveLength(25);
});

test('acceptance 8: a save cut off by the network fails, is not counted and retries', async ({
  app,
  context,
  page,
  plex,
  touch,
}) => {
  await openWithSavesUsed(app, touch, page, 3);
  await plex.addFault({ kind: 'throttle', path: DOWNLOAD_PATH, bytesPerSecond: 1_000 });
  await saveFromGrid(app, touch, 'IMG_0020');
  await app.getButton('Saves, Saving 1').tap();
  await expect(page.getByText(/ of [\d.]+ [kM]B$/)).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Connection lost.', { exact: true })).toBeVisible();
  await expect(page.getByText('22 free saves left')).toBeVisible();

  await plex.clearFaults();
  await context.setOffline(false);
  await app.getButton('Retry, IMG_0020').tap();
  await expect(page.getByText('21 free saves left')).toBeVisible();
  expect(await getGalleryFileNames(page)).toHaveLength(4);
});

test('a touch passes through a toast', async ({ app, page, touch }) => {
  await app.open();
  await saveFromGrid(app, touch, 'Beach walk');

  await expect(page.getByText('Saved to your gallery')).toHaveCSS('pointer-events', 'none');
});

test('a clip is saved whole, under its own name', async ({ app, page, touch }) => {
  await app.open();
  const detailResponse = page.waitForResponse(/\/items\/\d+\?/);

  await saveFromGrid(app, touch, 'Sunset sail');

  const { fileName, fileSize } = await (await detailResponse).json();
  await expect
    .poll(() => page.evaluate(() => window.preview.gallery.files))
    .toEqual([{ name: fileName, size: fileSize }]);
});

test('a download that Plex cuts short is not saved', async ({ app, page, plex, touch }) => {
  await app.open();
  await plex.addFault({ kind: 'cut', path: DOWNLOAD_PATH });

  await saveFromGrid(app, touch, 'Beach walk');

  await expect(app.getButton('Saves, 1 save failed')).toBeVisible();
  expect(await getGalleryFileNames(page)).toEqual([]);
});

test('a RAW photo that the gallery refuses is saved as JPEG', async ({ app, page, touch }) => {
  await app.open();
  await app.openFolder('Unsorted', 'Originals');
  await saveFromGrid(app, touch, 'Tarn at dawn');
  await app.getButton('Saves, 1 save failed').tap();

  await app.getButton('Save as JPEG, Tarn at dawn').tap();

  await expect.poll(() => getGalleryFileNames(page)).toEqual([expect.stringMatching(/\.jpg$/)]);
});

test('a save interrupted by closing the app can be retried', async ({ app, page, plex, touch }) => {
  await app.open();
  await plex.addFault({ kind: 'hang', path: DOWNLOAD_PATH });
  const downloadRequest = page.waitForRequest(/download=true/);
  await saveFromGrid(app, touch, 'Beach walk');
  await downloadRequest;

  await page.reload();
  await plex.clearFaults();
  await app.getButton('Saves, 1 save failed').tap();
  await app.getButton('Retry, Beach walk').tap();

  await expect(page.getByText('24 free saves left')).toBeVisible();
});

test('a library without downloads says so before any prompt', async ({ app, page, touch }) => {
  await app.open({ serverName: 'Cottage', libraryTitle: 'Garden' });
  await app.openFolder('Harvest');

  await saveFromGrid(app, touch, 'Tomato glut');

  await expect(app.getHeading('Saving isn’t allowed here')).toBeVisible();
  expect(await page.evaluate(() => window.preview.gallery.permissionRequestCount)).toBe(0);
});
