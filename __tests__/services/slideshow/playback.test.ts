import times from 'lodash/times';

import { MINUTE_MS } from '@/constants/time';
import type { PlayerOptions } from '@/services/slideshow/playerTypes';
import { buildClip, buildPhoto, buildPhotos } from '@tests/support/builders';
import { fakeVideo, getActivePlayers } from '@tests/support/mocks/expoVideo';
import { advanceTimers, getTitles, INTERVAL_MS, startPlayer } from '@tests/support/slideshowPlayer';

const TIMELINE = { kind: 'timeline' } as const;

describe('timing', () => {
  test.each([2_000, 4_000, 6_000, 10_000])('a photo stays for exactly %i ms', async intervalMs => {
    const { shownTitles } = await startPlayer(buildPhotos(3), { intervalMs });

    await advanceTimers(intervalMs - 1);
    expect(shownTitles).toEqual(['Photo 0']);
    await advanceTimers(1);
    expect(shownTitles).toEqual(['Photo 0', 'Photo 1']);
  });

  test('a paused photo keeps the rest of its interval', async () => {
    const { player, shownTitles } = await startPlayer(buildPhotos(3));
    await advanceTimers(INTERVAL_MS - 500);

    player.setPaused(true);
    await advanceTimers(MINUTE_MS);
    player.setPaused(false);
    await advanceTimers(500);

    expect(shownTitles).toEqual(['Photo 0', 'Photo 1']);
  });

  test('stepping while paused stays paused', async () => {
    const { player, shownTitles, step } = await startPlayer(buildPhotos(3));
    player.setPaused(true);

    await step(1);
    await advanceTimers(MINUTE_MS);

    expect(shownTitles).toEqual(['Photo 0', 'Photo 1']);
  });

  test.each([1, 2])('%i slides are preloaded', async preloadCount => {
    const { decoder } = await startPlayer(buildPhotos(10), { preloadCount });

    expect(decoder.requestedUrls).toHaveLength(1 + preloadCount);
  });

  test('steps faster than loading add up', async () => {
    const { player, getState } = await startPlayer(buildPhotos(10));

    times(6, () => player.step(1));
    await advanceTimers(0);

    expect(getState().currentItem?.title).toBe('Photo 6');
  });
});

describe('the ends of the list', () => {
  test('without loop the slideshow ends on the last slide', async () => {
    const { getState } = await startPlayer(buildPhotos(2));

    await advanceTimers(MINUTE_MS);

    expect(getState()).toMatchObject({ status: 'ended', currentItem: { title: 'Photo 1' } });
  });

  test('restart plays from the first item, not from startIndex', async () => {
    const { player, shownTitles } = await startPlayer(buildPhotos(2), { startIndex: 1 });
    await advanceTimers(MINUTE_MS);

    player.restart();
    await advanceTimers(MINUTE_MS);

    expect(shownTitles).toEqual(['Photo 1', 'Photo 0', 'Photo 1']);
  });

  test.each([
    [1, ['Photo 0', 'Photo 0', 'Photo 0', 'Photo 0']],
    [2, ['Photo 0', 'Photo 1', 'Photo 0', 'Photo 1']],
    [3, ['Photo 0', 'Photo 1', 'Photo 2', 'Photo 0']],
  ])('a loop of %i wraps around', async (count, expectedTitles) => {
    const { shownTitles } = await startPlayer(buildPhotos(count), { isLooping: true });

    await advanceTimers(3 * INTERVAL_MS);

    expect(shownTitles).toEqual(expectedTitles);
  });

  test.each([
    [false, 'Photo 0'],
    [true, 'Photo 4'],
  ])(
    'with isLooping %s, Previous on the first slide shows %s',
    async (isLooping, expectedTitle) => {
      const { getState, step } = await startPlayer(buildPhotos(5), { isLooping });

      await step(-1);

      expect(getState().currentItem?.title).toBe(expectedTitle);
    },
  );
});

describe('changing options', () => {
  test.each<Partial<PlayerOptions>>([
    { order: 'shuffled' },
    { order: 'oldestFirst' },
    { intervalMs: 10_000 },
    { isLooping: true },
    { isMuted: true },
  ])('%j keeps the current slide', async changes => {
    const { shownTitles, changeOptions } = await startPlayer(buildPhotos(9), { list: TIMELINE });
    await advanceTimers(INTERVAL_MS);

    await changeOptions(changes);

    expect(shownTitles).toEqual(['Photo 0', 'Photo 1']);
  });

  test('turning shuffle on plays every other item once', async () => {
    const photos = buildPhotos(10);
    const { shownTitles, changeOptions } = await startPlayer(photos, { list: TIMELINE });

    await changeOptions({ order: 'shuffled' });
    await advanceTimers(MINUTE_MS);

    expect(shownTitles.toSorted()).toEqual(getTitles(photos));
  });

  test('turning shuffle off continues after the current item', async () => {
    const { shownTitles, changeOptions } = await startPlayer(buildPhotos(20), {
      order: 'shuffled',
      startIndex: 7,
    });

    await changeOptions({ order: 'display' });
    await advanceTimers(INTERVAL_MS);

    expect(shownTitles).toEqual(['Photo 7', 'Photo 8']);
  });

  test('turning shuffle off in the whole library returns to where display order stopped', async () => {
    const { getState, changeOptions, step } = await startPlayer(buildPhotos(20));
    await step(1);
    await changeOptions({ order: 'shuffled' });
    await step(1);

    await changeOptions({ order: 'display' });
    await step(1);

    expect(getState().currentItem?.title).toBe('Photo 2');
  });

  test('turning oldest first on continues towards newer items', async () => {
    const { shownTitles, changeOptions } = await startPlayer(buildPhotos(20), {
      list: TIMELINE,
      startIndex: 7,
    });

    await changeOptions({ order: 'oldestFirst' });
    await advanceTimers(INTERVAL_MS);

    expect(shownTitles).toEqual(['Photo 7', 'Photo 6']);
  });
});

describe('resources', () => {
  test('images, players and cached pages stay bounded over 5,000 slides', async () => {
    fakeVideo.durationSec = INTERVAL_MS / 1000;
    const items = times(5_100, index => (index % 50 === 0 ? buildClip() : buildPhoto()));
    const { decoder, queryClient, shownTitles } = await startPlayer(items);

    await advanceTimers(5_000 * INTERVAL_MS);

    expect(shownTitles.length).toBeGreaterThanOrEqual(5_000);
    expect(decoder.heldImages.size + getActivePlayers().length).toBeLessThanOrEqual(4);
    expect(queryClient.getQueryCache().getAll().length).toBeLessThanOrEqual(2);
  });

  test('detaching the output releases every image and player', async () => {
    const { decoder, stop } = await startPlayer([buildPhoto(), buildClip(), buildPhoto()]);

    stop();
    await advanceTimers(MINUTE_MS);

    expect(decoder.heldImages.size).toBe(0);
    expect(getActivePlayers()).toEqual([]);
  });

  test('another output continues with the current slide', async () => {
    const { shownTitles, start, stop } = await startPlayer(buildPhotos(3));
    await advanceTimers(INTERVAL_MS);

    stop();
    await start();
    await advanceTimers(MINUTE_MS);

    expect(shownTitles).toEqual(['Photo 0', 'Photo 1', 'Photo 1', 'Photo 2']);
  });
});
