import type { Page } from '@playwright/test';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { getPageRequests, getVisibleTileLabels } from './support/grid';
import type { PlexControl } from './support/plexControl';
import { getCenter, type TouchDriver } from './support/touch';

/** Eight photos in each of nine fixed years, from 1964 to 1987. */
const SLIDES = 'Scanned slides';

function addItems(plex: PlexControl, libraryTitle: string, items: object[]) {
  return plex.send('POST', `/servers/Home NAS/libraries/${libraryTitle}/items`, { items });
}

async function openTimeline(app: AppDriver, libraryTitle: string) {
  await app.open({ libraryTitle });
  await app.openTab('Timeline');
  await expect(
    app
      .getGrid()
      .getByText(/^[\d,]+ items?$/)
      .first(),
  ).toBeVisible({ timeout: 40_000 });
}

/** Retries, because the rail can collapse between the two taps. */
async function tapYear(app: AppDriver, year: number) {
  await expect(async () => {
    if (await app.getButton('Show years').isVisible()) {
      await app.getButton('Show years').tap();
    }
    await app.getButton(String(year)).tap({ timeout: 2_000 });
  }).toPass();
}

/** Leaves the finger down, below the rail. */
async function dragToOldestMonth(page: Page, touch: TouchDriver) {
  const { y } = await getCenter(page.getByTestId('scrubber'));
  await touch.drag([
    { x: 378, y },
    { x: 378, y: 830 },
  ]);
}

test('acceptance 3: tapping a year in the scrubber shows only that year', async ({ app }) => {
  await openTimeline(app, SLIDES);

  await tapYear(app, 1975);

  await expect(app.getHeading('1975')).toBeVisible();
  await expect(app.getButton(/, \d+ \w+ 1975$/)).toHaveCount(8);
  await expect(app.getTiles()).toHaveCount(8);
});

test('a jump to the oldest month of 250,000 items needs at most 2 page requests', async ({
  app,
  page,
  plex,
  touch,
}) => {
  await plex.addSyntheticLibrary({
    title: 'Archive',
    itemCount: 250_000,
    firstYear: 2006,
    lastYear: 2025,
  });
  await page.clock.install();
  await openTimeline(app, 'Archive');
  // With a running clock, a slow machine's gaps between touch events count as a resting finger.
  await page.clock.pauseAt(Date.now() + 10_000);
  app.apiRequests.length = 0;

  await dragToOldestMonth(page, touch);
  await expect(page.getByTestId('scrubber-tooltip')).toHaveText('January 2006');
  await touch.release();
  await page.clock.resume();

  await expect(app.getHeading('January 2006')).toBeInViewport();
  await app.expectImage(app.getButton(/, 31 January 2006/).first());
  expect(getPageRequests(app).length).toBeLessThanOrEqual(2);
});

for (const [offset, timezoneId] of [
  ['UTC−12', 'Etc/GMT+12'],
  ['UTC+14', 'Pacific/Kiritimati'],
]) {
  test.describe(`at ${offset}`, () => {
    test.use({ timezoneId });

    test('a photo dated 31 December keeps its day, month and year', async ({ app, plex }) => {
      await addItems(plex, SLIDES, [{ title: 'Countdown', takenAt: '2023-12-31T23:30:00' }]);
      await openTimeline(app, SLIDES);

      await tapYear(app, 2023);

      await expect(app.getHeading('2023')).toBeVisible();
      await expect(app.getHeading('December 2023')).toBeVisible();
      await expect(app.getButton('Countdown, 31 December 2023')).toBeVisible();
    });
  });
}

test('a photo taken at midnight on 1 January counts once', async ({ app, plex }) => {
  await addItems(plex, SLIDES, [
    { title: 'Countdown', takenAt: '2023-12-31T23:59:59' },
    { title: 'Fireworks', takenAt: '2024-01-01T00:00:00' },
  ]);

  await openTimeline(app, SLIDES);

  await expect(app.getGrid()).toContainText(/January 2024\s*1 item\s*December 2023\s*1 item/);
});

test('a year with only clips is listed', async ({ app, plex }) => {
  const clip = { title: 'First steps', takenAt: '1999-06-05T10:00:00', copyOf: 'Sunset sail' };
  await addItems(plex, 'Family Photos', [clip]);
  await openTimeline(app, 'Family Photos');

  await tapYear(app, 1999);

  await expect(app.getButton('First steps, 5 June 1999, clip, 1:12')).toBeVisible();
});

test('years 1904 and 2076 leave the scrubber usable', async ({ app, page, plex, touch }) => {
  await addItems(plex, SLIDES, [
    { title: 'Early clock', takenAt: '1904-01-01T12:00:00' },
    { title: 'Late clock', takenAt: '2076-11-29T12:00:00' },
  ]);
  await openTimeline(app, SLIDES);

  await dragToOldestMonth(page, touch);

  const years = [2076, 1987, 1984, 1981, 1978, 1975, 1972, 1969, 1967, 1964, 1904];
  await expect(page.getByTestId('scrubber').getByRole('button')).toHaveText([
    'All',
    ...years.map(String),
  ]);
  await expect(app.getButton('Early clock, 1 January 1904')).toBeInViewport();
});

test('20,000 items with one date continue across pages with no gap or duplicate', async ({
  app,
  plex,
}) => {
  await plex.addSyntheticLibrary({ title: 'Import', itemCount: 20_000, singleDate: '2020-02-29' });
  await openTimeline(app, 'Import');

  await app.getGrid().evaluate(grid => grid.scrollBy({ top: grid.scrollHeight / 2 - 400 }));

  await expect(app.getCell('IMG_0010000')).toBeVisible();
  await expect(app.getCell('IMG_0010001')).toBeVisible();
  const labels = await getVisibleTileLabels(app);
  const numbers = labels.sort().map(label => Number(/\d+/.exec(label)));
  expect(numbers).toEqual(range(Math.min(...numbers), Math.max(...numbers) + 1));
});

test('a library that grows during a scroll shows no duplicate and catches up', async ({
  app,
  plex,
}) => {
  await plex.addSyntheticLibrary({ title: 'Import', itemCount: 500, singleDate: '2020-02-29' });
  await openTimeline(app, 'Import');
  await addItems(plex, 'Import', [{ title: 'Added', takenAt: '2024-02-29T10:00:00' }]);

  await app.scrollGridBy(4_100);

  await expect(app.getCell('Added')).toBeAttached();
  await expect(app.getHeading('February 2024')).toBeAttached();
  const labels = await getVisibleTileLabels(app);
  expect(labels.length).toBeGreaterThanOrEqual(15);
  expect(labels).toEqual(uniq(labels));
});
