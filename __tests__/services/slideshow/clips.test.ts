import { MINUTE_MS } from '@/constants/time';
import { STALL_TIMEOUT_MS } from '@/services/slideshow/slideTimer';
import { buildClip, buildPhoto } from '@tests/support/builders';
import { fakeVideo, getActivePlayers } from '@tests/support/mocks/expoVideo';
import { advanceTimers, INTERVAL_MS, startPlayer } from '@tests/support/slideshowPlayer';

const CLIP_DURATION_MS = 30_000;

const clip = buildClip({ title: 'Clip' });
const items = [buildPhoto({ title: 'First' }), clip, buildPhoto({ title: 'Last' })];

beforeEach(() => {
  fakeVideo.durationSec = CLIP_DURATION_MS / 1000;
});

/** Returns one second into the clip. */
async function playUntilClip() {
  const fixture = await startPlayer(items);
  await advanceTimers(INTERVAL_MS + 1_000);
  return { ...fixture, videoPlayer: getActivePlayers()[0] };
}

test('a clip between photos plays to its end', async () => {
  const { shownTitles } = await playUntilClip();

  await advanceTimers(CLIP_DURATION_MS - 2_000);
  expect(shownTitles).toEqual(['First', 'Clip']);
  await advanceTimers(1_000);
  expect(shownTitles).toEqual(['First', 'Clip', 'Last']);
});

test('a preloaded clip does not play before its turn', async () => {
  await startPlayer(items);

  await advanceTimers(INTERVAL_MS - 1);

  expect(getActivePlayers()).toMatchObject([{ status: 'readyToPlay', currentTime: 0 }]);
});

test('a slideshow of photos creates no video player, which could interrupt music', async () => {
  await startPlayer([buildPhoto(), buildPhoto()]);

  await advanceTimers(MINUTE_MS);

  expect(fakeVideo.players).toEqual([]);
});

test('stepping away from a clip pauses it', async () => {
  const { videoPlayer, step } = await playUntilClip();

  await step(1);

  expect(videoPlayer.playing).toBe(false);
});

test('stepping past the only clip before it starts ends the slideshow normally', async () => {
  const { getState, step } = await startPlayer([clip]);

  await step(1);

  expect(getState().status).toBe('ended');
});

test('a paused clip is not treated as stalled', async () => {
  const { player, videoPlayer, shownTitles } = await playUntilClip();

  player.setPaused(true);
  await advanceTimers(MINUTE_MS);

  expect(videoPlayer.playing).toBe(false);
  expect(shownTitles).toEqual(['First', 'Clip']);
});

test('muting applies to the clip that is playing', async () => {
  const { videoPlayer, changeOptions } = await playUntilClip();

  await changeOptions({ isMuted: true });

  expect(videoPlayer).toMatchObject({ muted: true, playing: true });
});

test('changing the order does not interrupt a clip', async () => {
  const { videoPlayer, changeOptions } = await playUntilClip();
  const { currentTime } = videoPlayer;

  await changeOptions({ order: 'shuffled' });
  await advanceTimers(5_000);

  expect(videoPlayer.currentTime).toBe(currentTime + 5);
});

test('a loop of one clip restarts it', async () => {
  const { shownTitles } = await startPlayer([clip], { isLooping: true });

  await advanceTimers(2.5 * CLIP_DURATION_MS);

  expect(shownTitles).toEqual(['Clip', 'Clip', 'Clip']);
});

test.each(['error', 'loading'] as const)(
  'a clip whose status stays %s is skipped',
  async status => {
    fakeVideo.getLoadStatus = () => status;
    const { shownTitles } = await startPlayer(items);

    await advanceTimers(MINUTE_MS);

    expect(shownTitles).toEqual(['First', 'Last']);
  },
);

test('a clip that stalls is skipped after the stall timeout', async () => {
  const { videoPlayer, shownTitles } = await playUntilClip();

  videoPlayer.setStatus('loading');

  await advanceTimers(STALL_TIMEOUT_MS - 1);
  expect(shownTitles).toEqual(['First', 'Clip']);
  await advanceTimers(1);
  expect(shownTitles).toEqual(['First', 'Clip', 'Last']);
});

test('a clip that fails during an outage plays again afterwards', async () => {
  const { backend, videoPlayer, shownTitles } = await playUntilClip();
  backend.faults.set('*', 'refused');
  videoPlayer.setStatus('error');
  await advanceTimers(MINUTE_MS);

  backend.faults.clear();
  await advanceTimers(MINUTE_MS);

  expect(shownTitles).toEqual(['First', 'Clip', 'Clip', 'Last']);
});

test('a loop of a clip that loads but never plays is unplayable', async () => {
  const { getState } = await startPlayer([clip], { isLooping: true });
  await advanceTimers(20);

  getActivePlayers()[0].setStatus('error');
  await advanceTimers(MINUTE_MS);

  expect(getState().status).toBe('unplayable');
});

describe('a clip that the device cannot play directly', () => {
  beforeEach(() => {
    fakeVideo.getLoadStatus = uri => (uri.endsWith('.m3u8') ? 'readyToPlay' : 'error');
  });

  test('plays transcoded', async () => {
    const { videoPlayer } = await playUntilClip();

    expect(videoPlayer).toMatchObject({ playing: true, source: { contentType: 'hls' } });
  });

  test('has its transcode stopped when its slide is over', async () => {
    const { backend, step } = await playUntilClip();

    await step(1);

    expect(backend.getRequests('/stream/{transcodeId}/stop')).toHaveLength(1);
  });
});
