import {
  ClipPlayback,
  SAVE_INTERVAL_MS,
  type PlaybackDependencies,
} from '@/services/playback/clipPlayback';
import { fakeVideo, getActivePlayers } from '@tests/support/mocks/expoVideo';

const waitForLoad = () => jest.advanceTimersByTimeAsync(50);

function createPlayback(storedPositionMs = 0) {
  const sessions: { isOpen: boolean; expire?: () => void }[] = [];
  const savedPositionsMs: number[] = [];
  const dependencies: PlaybackDependencies = {
    async openSession({ forceHls = false, onExpired }) {
      const session = { isOpen: true, expire: onExpired };
      const contentType = forceHls ? 'hls' : 'progressive';
      sessions.push(session);
      return {
        source: { uri: contentType, headers: {}, contentType },
        isTranscoded: forceHls,
        close: () => (session.isOpen = false),
      };
    },
    loadPositionMs: async () => storedPositionMs,
    savePosition: positionMs => savedPositionsMs.push(positionMs),
    onFailure: jest.fn(),
  };
  return { playback: new ClipPlayback(dependencies, 72_000), sessions, savedPositionsMs };
}

async function startPlayback({ storedPositionMs = 0, forceHls = false } = {}) {
  const fixture = createPlayback(storedPositionMs);
  await fixture.playback.open({ forceHls });
  await waitForLoad();
  return fixture;
}

test('the position is saved every 5 s of playback', async () => {
  const { savedPositionsMs } = await startPlayback();

  await jest.advanceTimersByTimeAsync(3 * SAVE_INTERVAL_MS);

  expect(savedPositionsMs.map(positionMs => Math.round(positionMs / 1000))).toEqual([5, 10, 15]);
});

test('closing before the clip is ready leaves the stored position unchanged', async () => {
  fakeVideo.getLoadStatus = () => 'loading';
  const { playback, savedPositionsMs } = await startPlayback({ storedPositionMs: 40_000 });

  playback.close();

  expect(savedPositionsMs).toEqual([]);
});

test('a session that opens after close() is closed without a player', async () => {
  const { playback, sessions } = createPlayback();

  const pendingOpen = playback.open();
  playback.close();
  await pendingOpen;

  expect(sessions).toMatchObject([{ isOpen: false }]);
  expect(fakeVideo.players).toEqual([]);
});

test('a clip paused while it opens does not start', async () => {
  const { playback } = createPlayback();
  await playback.open();

  playback.pause();
  await waitForLoad();

  expect(getActivePlayers()).toMatchObject([{ status: 'readyToPlay', playing: false }]);
});

test('failed direct play continues through the transcoder at the same position', async () => {
  await startPlayback({ storedPositionMs: 40_000 });
  await jest.advanceTimersByTimeAsync(2_000);

  getActivePlayers()[0]?.setStatus('error');
  await waitForLoad();

  expect(getActivePlayers()).toMatchObject([
    { source: { uri: 'hls' }, currentTime: 42, playing: true },
  ]);
});

test('a clip that also fails as a transcode ends with every session closed', async () => {
  fakeVideo.getLoadStatus = () => 'error';

  const { playback, sessions } = await startPlayback();

  expect(playback.store.getState().status).toBe('failed');
  expect(sessions).toMatchObject([{ isOpen: false }, { isOpen: false }]);
});

test('an expired transcode reopens at its position and stays paused', async () => {
  const { playback, sessions } = await startPlayback({ forceHls: true });
  playback.seekTo(20_000);
  playback.pause();

  sessions[0]?.expire?.();
  await waitForLoad();

  expect(sessions).toMatchObject([{ isOpen: false }, { isOpen: true }]);
  expect(getActivePlayers()).toMatchObject([{ currentTime: 20, playing: false }]);
});

test('play() after the end starts from 0', async () => {
  const { playback } = await startPlayback({ storedPositionMs: 66_000 });
  await jest.advanceTimersByTimeAsync(10_000);

  playback.play();

  expect(getActivePlayers()).toMatchObject([{ currentTime: 0, playing: true }]);
});

test.each([
  ['direct play previews each position', false, 30],
  ['a transcode does not seek', true, 0],
])('while scrubbing, %s', async (_description, forceHls, expectedSec) => {
  const { playback } = await startPlayback({ forceHls });

  playback.scrubTo(30_000);

  expect(getActivePlayers()).toMatchObject([{ currentTime: expectedSec, playing: false }]);
});

test('a pause by the system shows as paused', async () => {
  const { playback } = await startPlayback();

  getActivePlayers()[0]?.pause();

  expect(playback.store.getState().isPlaying).toBe(false);
});

test('a stall shows as buffering, not as paused', async () => {
  const { playback } = await startPlayback();

  getActivePlayers()[0]?.setStatus('loading');

  expect(playback.store.getState()).toMatchObject({ status: 'buffering', isPlaying: true });
});
