import { DAY_MS } from '@/constants/time';

import { expect, test } from './support/fixtures';

test('acceptance 10: 15 days after the trial began, the tier is free with no charge', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openTab('Settings');
  await app.getCell('Safelight Pro').tap();
  await app.getButton('Try Pro free for 14 days').tap();
  await app.getButton('Done').tap();
  await expect(app.getButton('Safelight Pro, Trial · 14 days left')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 15 * DAY_MS);
  await page.reload();
  await app.openTab('Settings');

  await app.getButton('Safelight Pro, Free plan · 25 free saves left').tap();
  await expect(page.getByText('Your trial has ended, with no charge.')).toBeVisible();
  await expect(app.getButton('Try Pro free for 14 days')).toBeHidden();
  expect(await page.evaluate(() => window.preview.billing.getPurchase())).toBeNull();
});
