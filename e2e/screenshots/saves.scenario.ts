import range from 'lodash/range';

import { test } from './fixtures';
import { closeSheet, selectItems } from './steps';

const DOWNLOAD_PATH = 'download=1';

test('save prompts and queue', async ({ app, captureScreen, page, plex, touch }) => {
  await app.open();
  await selectItems(app, touch, 'Beach walk');
  await page.evaluate(() => window.preview.gallery.outcome.setState('permission_denied'));
  await app.getButton('Save').tap();
  await captureScreen('saves-permission', app.getButton('Open settings'));

  await closeSheet(page);
  await page.evaluate(() => window.preview.gallery.outcome.setState('success'));
  await app.getButton('Save').tap();
  await captureScreen('saves-toast', page.getByText(/^Saved/));

  await selectItems(app, touch, 'Beach walk', 'Harbor lights', 'Sunset sail', 'Tall pines');
  await app.getButton('Save').tap();
  await captureScreen('saves-repeat', app.getHeading('Save again?'));

  await plex.addFault({ kind: 'cut', path: DOWNLOAD_PATH, byteCount: 100, times: 1 });
  await plex.addFault({ kind: 'throttle', path: DOWNLOAD_PATH, bytesPerSecond: 400_000 });
  await app.getButton('Save 3 new items').tap();
  await captureScreen('saves-indicator', app.getCell('Saves'));

  await app.getCell('Saves').tap();
  await captureScreen('saves-queue', page.getByText(/^[\d.]+ MB of /));
});

test('free saves used up', async ({ app, captureScreen, page, touch }) => {
  await app.open({ settings: { tileSize: 'tiny' } });
  await app.openFolder('Camera Roll');
  await selectItems(app, touch, 'IMG_0001');
  for (const number of range(2, 27)) {
    await page.getByLabel(`IMG_${String(number).padStart(4, '0')},`).dispatchEvent('click');
  }
  await captureScreen('folders-tiny-tiles', app.getHeading('26 selected'));

  await app.getButton('Save').tap();
  await captureScreen('pro-limit-reached', page.getByText('You’ve used your 25 free saves'));
});

test('downloads not allowed', async ({ app, captureScreen, viewer }) => {
  await app.open({ serverName: 'Cottage', libraryTitle: 'Garden' });
  await app.openFolder('Harvest');
  await viewer.open('Tomato glut');

  await app.getButton('Save').tap();
  await captureScreen('saves-not-allowed', app.getHeading('Saving isn’t allowed here'));
});
