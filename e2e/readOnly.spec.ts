import { expect } from './support/fixtures';
import { test } from './support/viewerDriver';

/** Proves that the tour reached each part of Plex's API. */
const EXPECTED_PATH_PATTERNS = [
  /^\/library\/sections\/\d+\/all$/,
  /^\/library\/sections\/\d+\/search$/,
  /^\/library\/metadata\/\d+$/,
  /^\/library\/parts\//,
  /^\/playlists\/\d+\/items$/,
  /^\/photo\/:\/transcode$/,
  /^\/video\/:\/transcode\/universal\/start/,
];

test('acceptance 11: a tour of every feature sends Plex only allowlisted GETs', async ({
  app,
  page,
  plex,
  viewer,
}) => {
  test.slow();
  await app.open({ libraryTitle: null, isScreenReaderEnabled: true });

  await test.step('choose a library', async () => {
    await app.getCell('Home NAS').tap();
    await app.getButton('Family Photos').tap();
  });
  await test.step('favorite, save and inspect a photo', async () => {
    await viewer.open('Beach walk');
    await page.getByLabel('Favorite', { exact: true }).tap();
    await app.getButton('Save').tap();
    await expect(page.getByText('24 free saves left', { exact: true })).toBeVisible();
    await app.getButton('Info').tap();
    await expect(page.getByText('Apple iPhone 13')).toBeVisible();
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    await viewer.close();
  });
  await test.step('play a clip directly and through the transcoder', async () => {
    await viewer.open('Sunset sail');
    await expect.poll(() => viewer.getPositionSec()).toBeGreaterThan(0);
    await viewer.close();
    await app.openTab('Folders');
    await app.openFolder('Unsorted', 'Camcorder');
    await viewer.open('Boat trip');
    await expect.poll(() => viewer.getPositionSec()).toBeGreaterThan(0);
    await viewer.close();
  });
  await test.step('search and open an album', async () => {
    await app.openTab('Search');
    await page.getByRole('searchbox').fill('best of');
    await app.getCell('Best of our trips').tap();
    await app.expectImage(app.getTiles().first());
  });
  await test.step('open the favorites', async () => {
    await app.openTab('Favorites');
    await app.expectImage(app.getCell('Beach walk'));
  });
  await test.step('play the timeline', async () => {
    await app.openTab('Timeline');
    await expect(app.getHeading('On this day')).toBeVisible();
    await app.getButton('Slideshow').tap();
    await expect(page.getByText(/^\d of [\d,]+$/)).toBeVisible();
  });

  const { requests, violations } = await plex.getRequestLog();
  expect(violations).toEqual([]);
  expect(requests.filter(({ method }) => method !== 'GET')).toMatchObject([
    { target: 'plex.tv', method: 'POST', path: '/api/v2/pins' },
  ]);
  expect(requests.map(({ path }) => path)).toEqual(
    expect.arrayContaining(EXPECTED_PATH_PATTERNS.map(pattern => expect.stringMatching(pattern))),
  );
});
