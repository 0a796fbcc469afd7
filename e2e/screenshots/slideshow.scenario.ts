import { test } from './fixtures';
import { closeSheet, ITEMS_PATH, pauseSlideshow } from './steps';

const OPEN_OPTIONS = { settings: { slideshowIntervalSec: 10 } } as const;

test('slideshow', async ({ app, captureScreen, page }) => {
  await app.open(OPEN_OPTIONS);
  await app.openFolder('Trips', 'Dolomites');
  await app.getButton('Slideshow').tap();
  await pauseSlideshow(page);
  await captureScreen('slideshow', app.getButton('Play'));

  await app.getButton('Slideshow options').tap();
  await captureScreen('slideshow-options', app.getHeading('Slideshow options'));

  await closeSheet(page);
  for (const name of ['Show on TV', 'Try Pro free for 14 days', 'Done', 'Show on TV']) {
    await app.getButton(name).tap();
  }
  await captureScreen('slideshow-connect-tv', app.getHeading('Connect a TV'));

  await page.evaluate(() => window.preview.display.attach());
  await app.expectImage(page.getByTestId('fake-tv'));
  await captureScreen('slideshow-tv-remote', app.getButton('Showing on TV'));
});

test('slideshow start and end', async ({ app, captureScreen, page, plex }) => {
  await plex.send('POST', ITEMS_PATH, { folder: 'Attic/Prints', items: [{ title: 'Print' }] });
  await plex.send('POST', ITEMS_PATH, {
    folder: 'Attic/Negatives',
    items: [{ title: 'Negative', corrupt: true }],
  });
  await app.open(OPEN_OPTIONS);
  await app.openFolder('Attic', 'Prints');
  await plex.addFault({ kind: 'hang', path: '^/photo/' });
  await app.getButton('Slideshow').tap();
  await captureScreen('slideshow-loading', page.getByRole('progressbar'));

  await plex.clearFaults();
  await page.getByLabel('2 seconds').dispatchEvent('click');
  await captureScreen('slideshow-ended', app.getButton('Play again'));

  await app.getButton('Done').tap();
  await app.getButton('Back').tap();
  await app.openFolder('Negatives');
  await app.getButton('Slideshow').tap();
  await captureScreen('slideshow-error', app.getHeading('Nothing could be shown'));
});

test('slideshow offline', async ({ app, captureScreen, context, page }) => {
  await app.open({
    settings: { slideshowIntervalSec: 2, slideshowShowsDate: true },
  });
  await app.openFolder('Beach days');
  await app.getButton('Slideshow').tap();
  await page.getByTestId('current-slide').waitFor();

  await context.setOffline(true);
  await captureScreen('slideshow-offline', page.getByText('Reconnecting…'));
});
