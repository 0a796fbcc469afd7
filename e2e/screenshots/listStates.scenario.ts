import { expect, test } from './fixtures';

test('loading and errors', async ({ app, captureScreen, page }) => {
  const skeleton = page.getByRole('progressbar');
  const responseStatus = Promise.withResolvers<number>();
  await page.route(/\/libraries\/\d+\//, async route =>
    route.fulfill({ status: await responseStatus.promise }),
  );
  await app.open();
  await captureScreen('folders-loading', skeleton);
  await app.openTab('Timeline');
  await captureScreen('timeline-loading', skeleton);
  await app.openTab('Search');
  await page.getByRole('searchbox').fill('lake');
  await captureScreen('search-loading', skeleton);

  responseStatus.resolve(500);
  for (const tabName of ['Search', 'Timeline', 'Folders']) {
    await app.openTab(tabName);
    await captureScreen(`${tabName.toLowerCase()}-error`, app.getButton('Try again'));
  }
});

test('offline', async ({ app, captureScreen, context }) => {
  await app.open();
  await app.expectImage(app.getCell('Beach days'));

  await context.setOffline(true);
  await captureScreen('folders-offline', app.getCell('Beach days'));

  await app.openTab('Timeline');
  await captureScreen('timeline-offline', app.getHeading('No connection'));
});

test('empty library', async ({ app, captureScreen, plex }) => {
  await plex.addSyntheticLibrary({ title: 'New library', itemCount: 0 });
  await app.open({ libraryTitle: 'New library' });
  await expect(app.getHeading('Folders')).toBeVisible();

  await app.openTab('Timeline');
  await captureScreen('timeline-empty', app.getHeading('No photos yet'));

  await app.openTab('Favorites');
  await captureScreen('favorites-empty', app.getHeading('No favorites yet'));
});
