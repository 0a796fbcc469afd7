import { expect, test } from './support/fixtures';

const ITEMS_PATH = '/servers/Home NAS/libraries/Family Photos/items';

test.beforeEach(async ({ app, touch }) => {
  await app.open();
  await touch.longPress(await app.scrollToCell('Beach walk'));
  await app.getButton('Add to favorites').tap();
  await expect(app.getButton(/^Beach walk, .*, favorite$/)).toBeVisible();
});

test('a cold start without the backend shows visited pages and favorites', async ({
  app,
  page,
  plex,
}) => {
  await plex.setBackendState('stopped');

  await page.reload();

  await expect(app.getCell('Camera Roll')).toBeVisible();
  await app.openTab('Favorites');
  await expect(app.getCell('Beach walk')).toBeVisible();
});

test('a favorite that is removed from Plex is "Unavailable"', async ({ app, page, plex }) => {
  const [item] = await plex.send<{ ratingKey: string }[]>('GET', `${ITEMS_PATH}?title=Beach walk`);
  await plex.send('DELETE', `${ITEMS_PATH}/${item?.ratingKey}`);

  await app.openTab('Favorites');

  await expect(page.getByLabel(/^Beach walk, .*, unavailable$/)).toBeVisible();
});
