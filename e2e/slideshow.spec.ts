import type { Page } from '@playwright/test';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { recordFrames } from './support/slideFrames';

/** Far below the 10 s load timeout that a stall on the corrupt file would take. */
const MAX_SLIDE_DURATION_MS = 5_000;

/** A screen reader keeps the controls on screen, however slowly the test runs. */
const PINNED_CONTROLS = { isScreenReaderEnabled: true };

function getSlide(page: Page, title: string) {
  return page.getByRole('img', { name: new RegExp(`^${title}`) });
}

async function playUnsortedFolder(app: AppDriver, title: string) {
  await app.openFolder('Unsorted', title);
  await app.getButton('Slideshow').tap();
}

test('acceptance 5: a corrupt file is skipped with no blank frame and no stall', async ({
  app,
  page,
}) => {
  await app.open({ settings: { slideshowIntervalSec: 2 } });
  await app.openFolder('Unsorted', 'Recovered');
  const recording = recordFrames(page, 'Recovered 5');

  await app.getButton('Slideshow').tap();

  const { changes, frameCount, blankFrameCount } = await recording;
  expect(changes.map(change => change.title)).toEqual([
    'Recovered 1',
    'Recovered 2',
    'Recovered 4',
    'Recovered 5',
  ]);
  expect(changes[2].timeMs - changes[1].timeMs).toBeLessThan(MAX_SLIDE_DURATION_MS);
  expect(frameCount).toBeGreaterThan(20);
  expect(blankFrameCount).toBe(0);
});

test('acceptance 6: the controls hide, a tap shows them and a swipe left advances one slide', async ({
  app,
  page,
  touch,
}) => {
  await app.open({ settings: { slideshowIntervalSec: 10 } });
  await playUnsortedFolder(app, 'Old camera');
  await expect(app.getButton('Pause')).toBeVisible();

  await expect(app.getButton('Pause')).toBeHidden();
  await getSlide(page, 'Road trip 1').tap();
  await app.getButton('Pause').tap();
  await touch.swipe({ x: 320, y: 400 }, { x: 80, y: 400 });

  await expect(page.getByText('2 of 8')).toBeVisible();
});

test('a clip that needs transcoding plays, and one that Plex refuses is skipped', async ({
  app,
  page,
}) => {
  await app.open(PINNED_CONTROLS);
  await playUnsortedFolder(app, 'Camcorder');
  await expect(getSlide(page, 'Boat trip')).toBeVisible();

  await app.getButton('Next slide').tap();

  await expect(getSlide(page, 'Cable car')).toBeVisible();
  await expect(getSlide(page, 'Feeding the ducks')).toBeVisible();
  await expect(app.getButton('Play again')).toBeVisible();
});

test('a backend restart holds the slide with "Reconnecting…" and skips nothing', async ({
  app,
  page,
  plex,
}) => {
  await app.open({ ...PINNED_CONTROLS, settings: { slideshowIntervalSec: 2 } });
  await app.openFolder('Camera Roll');
  await app.getButton('Slideshow').tap();
  const counter = page.getByText(/^\d+ of 1,000$/);
  await expect(counter).toBeVisible();

  await plex.setBackendState('stopped');
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await app.getButton('Pause').tap();
  const heldNumber = parseInt(await counter.innerText(), 10);
  await plex.setBackendState('up');

  await expect(counter).toHaveText(`${heldNumber + 1} of 1,000`);
  await expect(page.getByText('Reconnecting…')).toBeHidden();
});

test.describe('with a TV attached', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ ...PINNED_CONTROLS, settings: { slideshowIntervalSec: 10 } });
    await playUnsortedFolder(app, 'Old camera');
    await expect(getSlide(page, 'Road trip 1')).toBeVisible();
    await page.evaluate(() => window.preview.display.attach());
  });

  test('without Pro, "Show on TV" opens Pro and the TV keeps mirroring', async ({ app, page }) => {
    await app.getButton('Show on TV').tap();

    await expect(app.getHeading('Safelight Pro')).toBeVisible();
    await expect(page.getByTestId('fake-tv')).toHaveText('Mirroring the phone');
  });

  test.describe('and the trial started', () => {
    test.beforeEach(async ({ app }) => {
      for (const name of ['Show on TV', 'Try Pro free for 14 days', 'Done', 'Show on TV']) {
        await app.getButton(name).tap();
      }
      await expect(app.getButton('Showing on TV')).toBeVisible();
    });

    test('the TV shows only the photo, at full size, until the slideshow ends', async ({
      app,
      page,
    }) => {
      const tv = page.getByTestId('fake-tv');

      await app.expectImage(tv);
      await expect(tv).toHaveText('');
      // 1440 is the size step of the whole 1200 px photo; the phone's window takes 480.
      expect(app.apiRequests.map(url => url.searchParams.get('w'))).toContain('1440');

      await app.getButton('End slideshow').tap();
      await expect(tv).toHaveText('Mirroring the phone');
    });

    test('unplugging continues on the phone with the same slide', async ({ app, page }) => {
      await app.getButton('Next slide').tap();
      await expect(page.getByText('2 of 8')).toBeVisible();

      await page.evaluate(() => window.preview.display.detach());

      await expect(app.getButton('Show on TV')).toBeVisible();
      await app.expectImage(page.getByTestId('slide-photo'));
      await expect(getSlide(page, 'Road trip 2')).toBeVisible();
    });
  });
});
