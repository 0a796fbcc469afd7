import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { getPageRequests, getVisibleTileLabels } from './support/grid';

/** Puts IMG_0061 first on screen. It starts a row at 2, 3 and 6 columns. */
async function openScrolledFolder(app: AppDriver) {
  await app.open();
  await app.openFolder('Camera Roll');
  await (await app.scrollToCell('IMG_0061')).evaluate(tile => tile.scrollIntoView());
  await expectFirstVisibleTile(app, 'IMG_0061');
}

async function expectFirstVisibleTile(app: AppDriver, title: string) {
  await expect.poll(async () => (await getVisibleTileLabels(app))[0]).toContain(title);
}

test('acceptance 4: a folder of 1,000 items loads 100 at a time as it scrolls', async ({ app }) => {
  const listFolderPages = () =>
    getPageRequests(app)
      .filter(url => url.searchParams.has('parent'))
      .map(url => Object.fromEntries(url.searchParams));
  await app.open();

  await app.openFolder('Camera Roll');
  await app.expectImage(app.getCell('IMG_0001'));
  expect(listFolderPages()).toMatchObject([{ start: '0', size: '100' }]);

  await app.expectImage(await app.scrollToCell('IMG_0110'));
  expect(listFolderPages().slice(1)).toMatchObject([{ start: '100', size: '100' }]);
});

test('the scroll position is kept on return from a folder', async ({ app }) => {
  await app.open();
  const card = await app.scrollToCell('Unsorted');
  const expectedBox = await card.boundingBox();

  await card.tap();
  await app.getButton('Back').tap();

  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test('a pinch changes the column count and keeps the first visible item', async ({
  app,
  touch,
}) => {
  await openScrolledFolder(app);

  await touch.pinch({ x: 195, y: 400 }, 100, 260);

  await expect(app.getCell('IMG_0061')).toHaveCSS('width', '194px');
  await expectFirstVisibleTile(app, 'IMG_0061');
});

test('a rotation keeps the first visible item', async ({ app, page }) => {
  await openScrolledFolder(app);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(app.getCell('IMG_0061')).toHaveCSS('width', '139px');
  await expectFirstVisibleTile(app, 'IMG_0061');
});

test('a server that goes offline leads to the Server Picker', async ({ app, page, plex }) => {
  await app.open();
  await expect(app.getCell('Beach days')).toBeVisible();
  await plex.updateServer({ online: false });

  await app.getCell('Beach days').tap();

  await expect(app.getHeading('Choose a server')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Server unreachable');
});
