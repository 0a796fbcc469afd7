import { test } from './fixtures';
import { ITEMS_PATH, selectItems } from './steps';

const OTHER_TITLES = ['Harbor lights', 'Hills panorama', 'Sunset sail', 'Tall pines', 'Tulip rows'];

test('favorites', async ({ app, captureScreen, context, page, plex, touch }) => {
  await app.open();
  await selectItems(app, touch, 'Beach walk', ...OTHER_TITLES);
  await app.getButton('Add to favorites').tap();
  await app.openTab('Favorites');
  await captureScreen('favorites', app.getTiles());

  const [item] = await plex.send<{ ratingKey: string }[]>('GET', `${ITEMS_PATH}?title=Tall pines`);
  await plex.send('DELETE', `${ITEMS_PATH}/${item?.ratingKey}`);
  await page.reload();
  await app.openTab('Favorites');
  await captureScreen('favorites-unavailable', page.getByLabel(/, unavailable$/));

  await context.setOffline(true);
  await captureScreen('favorites-offline', page.getByRole('alert'));
});
