import { test } from './fixtures';
import { closeSheet } from './steps';

test('settings', async ({ app, captureScreen, page }) => {
  await app.open();
  await app.openTab('Settings');
  await captureScreen('settings', app.getHeading('Settings'));

  await app.getCell('Photo size').tap();
  await captureScreen('settings-photo-size', app.getHeading('Photo size'));

  await closeSheet(page);
  await app.getButton('Saves').tap();
  await captureScreen('saves-empty', page.getByText('No saves in progress'));

  await closeSheet(page);
  await app.getCell('Sign out').tap();
  await captureScreen('settings-sign-out', app.getHeading('Sign out?'));

  await closeSheet(page);
  await app.getButton('Clear cache').tap();
  await captureScreen('settings-toast', page.getByText('Cache cleared'));
});
