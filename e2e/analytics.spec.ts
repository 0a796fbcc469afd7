import type { Page } from '@playwright/test';

import { FLUSH_INTERVAL_MS } from '@/services/analytics';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

async function browsePastFlushInterval(app: AppDriver, page: Page) {
  await app.openTab('Folders');
  await app.openFolder('Beach days');
  await page.clock.fastForward(2 * FLUSH_INTERVAL_MS);
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.open();
});

test('acceptance 12: with statistics off, no analytics request is sent', async ({ app, page }) => {
  await app.openTab('Settings');
  await page.getByRole('switch', { name: 'Share anonymous statistics' }).tap();
  const firstRequestIndex = app.apiRequests.length;

  await browsePastFlushInterval(app, page);
  await app.getButton('Back').tap();
  await app.openFolder('Autumn walks');

  const paths = app.apiRequests.slice(firstRequestIndex).map(url => url.pathname);
  expect(paths).toContainEqual(expect.stringMatching(/\/items$/));
  expect(paths).not.toContain('/events');
});

test('with statistics on, the backend accepts a batch without credentials', async ({
  app,
  page,
}) => {
  const eventsResponse = page.waitForResponse(`${app.apiUrl}/events`);

  await browsePastFlushInterval(app, page);

  const response = await eventsResponse;
  expect(response.status()).toBe(204);
  expect(await response.request().allHeaders()).not.toHaveProperty('authorization');
});
