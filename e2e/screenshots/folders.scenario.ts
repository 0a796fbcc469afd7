import { test } from './fixtures';
import { closeSheet, selectItems } from './steps';

test('folders', async ({ app, captureScreen, page, plex, touch }) => {
  await app.open();
  await captureScreen('folders', app.getCell('Autumn walks'));

  // A tablet lists its libraries in the sidebar.
  const librarySwitcher = app.getButton('Family Photos, switch library');
  if (await librarySwitcher.isVisible()) {
    await librarySwitcher.tap();
    await captureScreen('folders-library-sheet', page.getByLabel('Scanned slides'));
    await closeSheet(page);
  }

  await app.openFolder('Celebrations');
  await captureScreen('folders-subfolder', app.getCell('Birthdays'));

  await app.getButton('Back').tap();
  await selectItems(app, touch, 'Beach walk', 'Harbor lights', 'Sunset sail');
  await captureScreen('folders-selection', app.getHeading('3 selected'));

  await app.getButton('Cancel selection').tap();
  await app.openFolder('Unsorted', 'To print');
  await captureScreen('folders-empty', app.getHeading('Nothing here'));

  await app.getButton('Back').tap();
  await plex.updateServer({ online: false });
  await (await app.scrollToCell('Recovered')).tap();
  await captureScreen('servers-unreachable', app.getCell('Home NAS'));
});

test('failed page', async ({ app, captureScreen, page }) => {
  await page.route(/\/items\?.*start=100&/, route => route.abort());
  await app.open();
  await app.openFolder('Camera Roll');

  await app.scrollToCell('IMG_0100');
  await app.scrollGridBy(100);
  await captureScreen('folders-retry-cell', app.getButton('Retry'));
});
