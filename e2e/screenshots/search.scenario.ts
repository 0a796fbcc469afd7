import { test } from './fixtures';

test('search', async ({ app, captureScreen, page }) => {
  const searchField = page.getByRole('searchbox');
  await app.open({ settings: { recentSearches: ['sunset', 'Maya', 'Christmas Eve'] } });
  await app.openTab('Search');
  await captureScreen('search-recent', app.getHeading('Recent searches'));

  await app.getButton('Clear recent searches').tap();
  await captureScreen('search-start', app.getHeading('Find any photo'));

  await searchField.fill('zeppelin');
  await captureScreen('search-empty', app.getHeading('No matches'));

  await searchField.fill('lake');
  await captureScreen('search', app.getHeading('Collections'));

  await app.getButton('lake, tag').tap();
  await captureScreen('search-collection', app.getGrid().getByRole('button'));
});

test('all search results', async ({ app, captureScreen, page }) => {
  await app.open();
  await app.openTab('Search');
  await page.getByRole('searchbox').fill('a');

  await app.getButton('See all collections').tap();
  await captureScreen('search-all-collections', app.getButton('Back'));

  await app.getButton('Back').tap();
  await app.getButton(/^See all photos/i).dispatchEvent('click');
  await captureScreen('search-all-photos', app.getGrid().getByRole('button'));
});
