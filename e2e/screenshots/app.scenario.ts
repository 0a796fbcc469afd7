import { test } from './fixtures';

test('storage that cannot be read', async ({ app, captureScreen, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('storage is unreadable');
    };
  });
  await app.openSignedOut();

  await captureScreen('fatal-error', app.getHeading('Safelight ran into a problem'));
});

// At the phone sizes, this is a tablet's narrow split view.
test('tablet window', async ({ app, captureScreen }) => {
  await app.open({ isTablet: true });

  await captureScreen('tablet-window', app.getCell('Autumn walks'));
});
