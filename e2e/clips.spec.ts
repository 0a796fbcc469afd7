import { expect } from './support/fixtures';
import type { PlexControl } from './support/plexControl';
import { test } from './support/viewerDriver';

async function getTranscodes(plex: PlexControl): Promise<string[]> {
  return (await plex.send<{ transcodes: string[] }>('GET', '/servers/Home NAS')).transcodes;
}

test.beforeEach(({ app }) => app.open());

test('acceptance 9: a clip closed at 40 s resumes at about 40 s', async ({ page, viewer }) => {
  await viewer.open('Sunset sail');
  await viewer.seekToFraction(39 / 72);
  await viewer.playUntil(40);
  await viewer.close();

  await viewer.open('Sunset sail');

  await expect(page.getByText(/^Resumed at 0:(39|40|41)$/)).toBeVisible();
  const positionSec = await viewer.getPositionSec();
  expect(positionSec).toBeGreaterThan(38);
  expect(positionSec).toBeLessThan(46);
  await expect.poll(() => viewer.getPositionSec()).toBeGreaterThan(positionSec);
});

test('an AVI clip seeks and resumes through the transcoder', async ({ app, page, viewer }) => {
  await app.openFolder('Unsorted', 'Camcorder');
  await viewer.open('Boat trip');
  await expect(viewer.video).toHaveAttribute('src', /master\.m3u8$/);
  await viewer.seekToFraction(12 / 20);
  await expect.poll(() => viewer.getPositionSec(), { timeout: 5_000 }).toBeGreaterThan(11);
  await viewer.playUntil(13);
  await viewer.close();

  await viewer.open('Boat trip');

  await expect(page.getByText(/^Resumed at 0:1[2-4]$/)).toBeVisible();
  expect(await viewer.getPositionSec()).toBeGreaterThan(11);
});

test('closing the Viewer stops the transcode', async ({ app, plex, viewer }) => {
  await app.openFolder('Unsorted', 'Camcorder');
  await viewer.open('Boat trip');
  await expect.poll(() => viewer.getPositionSec()).toBeGreaterThan(0);
  expect(await getTranscodes(plex)).toHaveLength(1);

  await viewer.close();

  await expect.poll(() => getTranscodes(plex)).toEqual([]);
});

test('a clip that Plex cannot convert says so', async ({ app, page, viewer }) => {
  await app.openFolder('Unsorted', 'Camcorder');

  await viewer.open('Damaged tape');

  await expect(page.getByText(/^Plex couldn’t convert it/)).toBeVisible();
});
