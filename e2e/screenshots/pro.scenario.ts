import { DAY_MS } from '@/constants/time';

import { test } from './fixtures';

// A tap would scroll its target into view, and the page's top out of a small screen.
test('pro', async ({ app, captureScreen, page }) => {
  await app.open();
  await app.openTab('Settings');
  await page.evaluate(() => window.preview.billing.outcome.setState('store_unavailable'));
  await app.getCell('Safelight Pro').tap();
  await captureScreen('pro-no-store', page.getByText('Store unavailable'));

  await page.evaluate(() => window.preview.billing.outcome.setState('failed'));
  await app.getButton('Check the store again').dispatchEvent('click');
  await captureScreen('pro-free', app.getCell('Buy once'));

  await app.getCell('Buy once').dispatchEvent('click');
  await captureScreen('pro-error', page.getByRole('alert'));

  await page.evaluate(() => window.preview.billing.outcome.setState('success'));
  await app.getButton('Try Pro free for 14 days').tap();
  await captureScreen('pro-trial', app.getButton('Done'));

  await page.clock.setSystemTime(Date.now() + 15 * DAY_MS);
  await page.reload();
  await app.openTab('Settings');
  await app.getCell('Safelight Pro').tap();
  await app.getCell('Yearly').waitFor();
  await captureScreen('pro-trial-ended', page.getByText(/^Your trial has ended/));

  await app.getCell('Yearly').dispatchEvent('click');
  await captureScreen('pro-yearly', page.getByText(/^The yearly plan renews/));

  await app.getCell('Buy once').dispatchEvent('click');
  await captureScreen('pro-lifetime', page.getByText(/^Bought once/));

  await app.getButton('Done').tap();
  await captureScreen('settings-pro', app.getHeading('Settings'));
});
