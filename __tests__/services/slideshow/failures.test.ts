import { MINUTE_MS } from '@/constants/time';
import { RECONNECT_INTERVAL_MS } from '@/services/slideshow/connectionMonitor';
import { LOAD_TIMEOUT_MS } from '@/services/slideshow/slideLoader';
import { buildPhoto, buildPhotos } from '@tests/support/builders';
import {
  advanceTimers,
  createPlayerFixture,
  getTitles,
  INTERVAL_MS,
  startPlayer,
} from '@tests/support/slideshowPlayer';

const photos = buildPhotos(8);

describe('a bad file', () => {
  test('is skipped without delaying the next slide', async () => {
    const { shownTitles } = await startPlayer(photos, { corruptItems: photos.slice(1, 5) });

    await advanceTimers(INTERVAL_MS);

    expect(shownTitles).toEqual(['Photo 0', 'Photo 5']);
  });

  test('is reported once', async () => {
    const { dependencies } = await startPlayer(photos, { corruptItems: photos.slice(3, 4) });

    await advanceTimers(MINUTE_MS);

    expect(dependencies.onSkip).toHaveBeenCalledTimes(1);
  });

  test('that never loads holds the current slide until the timeout', async () => {
    const { shownTitles } = await startPlayer(photos, { hangingItems: photos.slice(1, 2) });

    await advanceTimers(LOAD_TIMEOUT_MS - 1);
    expect(shownTitles).toEqual(['Photo 0']);
    await advanceTimers(1);
    expect(shownTitles).toEqual(['Photo 0', 'Photo 2']);
  });

  test('without any path is skipped', async () => {
    const placeholder = buildPhoto({ thumbPath: null, partPath: null });

    const { shownTitles } = await startPlayer([placeholder, ...photos]);

    expect(shownTitles).toEqual(['Photo 0']);
  });

  test('is stepped over backwards', async () => {
    const { shownTitles, step } = await startPlayer(photos, {
      startIndex: 3,
      corruptItems: photos.slice(1, 3),
    });

    await step(-1);

    expect(shownTitles).toEqual(['Photo 3', 'Photo 0']);
  });

  test('at the start leaves Previous on the first good slide', async () => {
    const { getState, step } = await startPlayer(photos, { corruptItems: photos.slice(0, 2) });

    await step(-1);

    expect(getState()).toMatchObject({ currentItem: { title: 'Photo 2' }, isWaiting: false });
  });

  test('at the end ends the slideshow on the last good slide', async () => {
    const { getState } = await startPlayer(photos, { corruptItems: photos.slice(6) });

    await advanceTimers(MINUTE_MS);

    expect(getState()).toMatchObject({ status: 'ended', currentItem: { title: 'Photo 5' } });
  });

  test.each([false, true])('in every position is unplayable with isLooping %s', async isLooping => {
    const { getState } = await startPlayer(photos, { corruptItems: photos, isLooping });

    expect(getState().status).toBe('unplayable');
  });
});

describe('a lost connection', () => {
  const OUTAGES = ['refused', 'proxy_error', 'server_unreachable', 'upstream_timeout'] as const;

  test.each(OUTAGES)('(%s) holds the last preloaded slide', async fault => {
    const { backend, getState } = await startPlayer(photos);

    backend.faults.set('*', fault);
    await advanceTimers(5 * MINUTE_MS);

    expect(getState()).toMatchObject({
      currentItem: { title: 'Photo 2' },
      isWaiting: true,
      isConnectionLost: true,
    });
  });

  test.each(OUTAGES)('(%s) skips nothing once it returns', async fault => {
    const { backend, shownTitles, getState } = await startPlayer(photos);
    backend.faults.set('*', fault);
    await advanceTimers(MINUTE_MS);

    backend.faults.clear();
    await advanceTimers(MINUTE_MS);

    expect(shownTitles).toEqual(getTitles(photos));
    expect(getState().isConnectionLost).toBe(false);
  });

  test('is also detected when requests hang', async () => {
    const { backend, dependencies, getState } = await startPlayer(photos, {
      hangingItems: photos.slice(3),
    });

    backend.holdResponses('*');
    await advanceTimers(MINUTE_MS);

    expect(getState().isConnectionLost).toBe(true);
    expect(dependencies.onSkip).not.toHaveBeenCalled();
  });

  test('before the first page starts the slideshow once it returns', async () => {
    const { backend, getState, start } = await createPlayerFixture(photos, { order: 'shuffled' });
    backend.faults.set('*', 'server_unreachable');
    await start();

    backend.faults.clear();
    await advanceTimers(RECONNECT_INTERVAL_MS);

    expect(getState()).toMatchObject({ status: 'showing', isConnectionLost: false });
  });

  test('is no longer probed after the output is detached', async () => {
    const { backend, stop } = await startPlayer(photos);
    backend.faults.set('*', 'refused');
    await advanceTimers(MINUTE_MS);
    const requestCount = backend.requests.length;

    stop();
    await advanceTimers(MINUTE_MS);

    expect(backend.requests).toHaveLength(requestCount);
  });
});

test('a removed share fails the slideshow instead of skipping through the library', async () => {
  const { backend, dependencies, getState } = await startPlayer(photos);

  backend.faults.set('*', 'forbidden');
  await advanceTimers(MINUTE_MS);

  expect(getState()).toMatchObject({ status: 'failed', error: { code: 'forbidden' } });
  expect(dependencies.onSkip).not.toHaveBeenCalled();
});
