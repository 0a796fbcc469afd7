import { screen } from '@testing-library/react-native';

import type { MediaItem } from '@/services/api/types';
import { insertFavorites, selectFavorites } from '@/services/database/favorites';
import {
  getHeadings,
  getViewerPager,
  openTab,
  pressButton,
  renderTab,
  selectTile,
  setNetwork,
} from '@tests/support/browsing';
import { buildClip, buildPhoto, buildPhotos, SCOPE } from '@tests/support/builders';
import { advanceTime } from '@tests/support/device';
import { getTileTitles } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

const beach = buildPhoto({ title: 'Beach' });
const snow = buildPhoto({ title: 'Snow' });
const waterfall = buildClip({ title: 'Waterfall' });

/** Starts on Folders with `favorites` stored, oldest first, and `items` on the server. */
async function renderWithFavorites(favorites: MediaItem[], items = favorites) {
  const app = await renderApp({ items });
  await insertFavorites(app.services.database, SCOPE, favorites);
  await app.restartApp();
  return app;
}

test('without favorites, the page leads to the timeline', async () => {
  await renderTab('Favorites', { items: [beach] });
  expect(getHeadings()).toEqual(['Favorites', 'No favorites yet']);

  await pressButton('Browse the timeline');

  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
});

test('a favorite added on another tab appears first', async () => {
  await renderWithFavorites([beach], [beach, snow]);
  await openTab('Favorites');
  await openTab('Folders');

  await selectTile('Snow');
  await pressButton('Add to favorites');
  await openTab('Favorites');

  expect(getTileTitles()).toEqual(['Snow', 'Beach']);
});

test('favorites are listed after an offline cold start', async () => {
  const { services, restartApp } = await renderWithFavorites([beach, waterfall]);
  await setNetwork(services, { isOnline: false });

  await restartApp();
  await openTab('Favorites');

  expect(getTileTitles()).toEqual(['Waterfall', 'Beach']);
  expect(screen.queryByText('Unavailable')).toBeNull();
});

test('a favorite opens in the Viewer without the server', async () => {
  const { services } = await renderWithFavorites([beach, snow]);
  await setNetwork(services, { isOnline: false });
  await openTab('Favorites');

  await pressButton('Beach, 2 July 2023');

  expect(getViewerPager()).toHaveAccessibilityValue({ text: 'Beach, 2 July 2023, 2 of 2' });
});

test('an item unfavorited in the Viewer stays until the Viewer closes', async () => {
  await renderWithFavorites([beach, snow]);
  await openTab('Favorites');
  await pressButton('Snow, 2 July 2023');

  await pressButton('Favorite');
  expect(getViewerPager()).toHaveAccessibilityValue({ text: 'Snow, 2 July 2023, 1 of 2' });

  await pressButton('Back');
  expect(getTileTitles()).toEqual(['Beach']);
});

test('a favorite that Plex reports missing is "Unavailable" and can be removed', async () => {
  await renderWithFavorites([beach, snow], [snow]);
  await openTab('Favorites');
  expect(screen.getByLabelText('Beach, 2 July 2023, unavailable')).toBeOnTheScreen();

  await pressButton('Remove Beach');

  expect(getTileTitles()).toEqual(['Snow']);
});

test('"Remove all unavailable" keeps the available favorites', async () => {
  const { services } = await renderWithFavorites([beach, snow, waterfall], [snow]);
  await openTab('Favorites');

  await pressButton('Remove all unavailable');

  expect(await selectFavorites(services.database, SCOPE)).toEqual([snow]);
  expect(screen.queryByText('Remove all unavailable')).toBeNull();
});

test.each(['upstream_timeout', 'server_unreachable'] as const)(
  'a check that fails with %s marks and removes nothing',
  async fault => {
    const { backend } = await renderWithFavorites([beach], []);
    backend.faults.set('/items', fault);

    await openTab('Favorites');
    await advanceTime(5_000);

    expect(screen.getByRole('button', { name: 'Beach, 2 July 2023' })).toBeOnTheScreen();
  },
);

test('favorites are checked in batches of 100', async () => {
  const { backend } = await renderWithFavorites(buildPhotos(150));

  await openTab('Favorites');

  const batches = backend.getRequests('/items').map(request => request.parameters.ratingKeys);
  expect(batches.map(batch => batch?.split(',').length)).toEqual([100, 50]);
});

test('a favorite that changed on the server is updated', async () => {
  await renderWithFavorites([beach], [{ ...beach, title: 'Renamed' }]);

  await openTab('Favorites');

  expect(getTileTitles()).toEqual(['Renamed']);
});
