import { act, fireEvent, screen } from '@testing-library/react-native';

import { AUTO_HIDE_DELAY_MS } from '@/pages/Viewer/controls/useControlsVisibility';
import { selectPositionMs } from '@/services/database/playbackPositions';
import { tw } from '@/styles/tw';
import { buildClip, buildPhoto, SCOPE } from '@tests/support/builders';
import { advanceTime, setAppState, setWindow } from '@tests/support/device';
import { FakeBackend } from '@tests/support/fakeBackend';
import { fakeVideo, getActivePlayers } from '@tests/support/mocks/expoVideo';
import {
  closeViewer,
  getRequestedPaths,
  openItem,
  performGesture,
  renderViewer,
  swipeLeft,
} from '@tests/support/viewer';

const waterfall = buildClip({ title: 'Waterfall' });
const waves = buildClip({ title: 'Waves' });
const items = [buildPhoto({ title: 'Beach' }), waterfall, waves];

/** Gives the 72 s clip's track a width of 72 points, so one point is one second. */
async function seekTo(positionSec: number) {
  const seekBar = screen.getByRole('adjustable', { name: 'Position' });
  await fireEvent(seekBar, 'layout', { nativeEvent: { layout: { width: 7 + 72 + 7 } } });
  await performGesture('seek-pan', { x: 7 + positionSec });
}

async function reopenClipClosedAt(positionSec: number) {
  const app = await renderViewer('Waterfall', { items });
  await seekTo(positionSec);
  await closeViewer();
  await openItem('Waterfall');
  return app;
}

test('a photo next to a clip creates no player, which could interrupt other audio', async () => {
  await renderViewer('Beach', { items });

  expect(fakeVideo.players).toEqual([]);
});

test('the poster shows through the video until its first frame', async () => {
  fakeVideo.getLoadStatus = () => 'loading';
  await renderViewer('Waterfall', { items });
  expect(getRequestedPaths()).toEqual([waterfall.thumbPath]);
  expect(screen.getByTestId('video-surface')).not.toHaveStyle(tw`bg-page`);

  await act(() => getActivePlayers()[0]?.setStatus('readyToPlay'));

  expect(screen.getByTestId('video-surface')).toHaveStyle(tw`bg-page`);
});

test.each([
  [36, 36],
  [68, 0],
])('a 72 s clip closed at %i s plays from %i s', async (closedAtSec, expectedSec) => {
  await reopenClipClosedAt(closedAtSec);

  expect(getActivePlayers()).toMatchObject([{ playing: true, currentTime: expectedSec }]);
});

test('"Start over" returns a resumed clip to its start', async () => {
  await reopenClipClosedAt(36);
  expect(screen.getByText('Resumed at 0:36')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Start over' }));

  expect(getActivePlayers()).toMatchObject([{ playing: true, currentTime: 0 }]);
});

test('Pause stops the player and offers Play', async () => {
  const { user } = await renderViewer('Waterfall', { items });

  await user.press(screen.getByRole('button', { name: 'Pause' }));

  expect(getActivePlayers()).toMatchObject([{ playing: false }]);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('swiping to the next clip leaves one player, which stays muted', async () => {
  const { user } = await renderViewer('Waterfall', { items });
  await user.press(screen.getByRole('button', { name: 'Mute' }));

  await swipeLeft();

  expect(getActivePlayers()).toMatchObject([
    { source: { uri: expect.stringContaining(String(waves.partPath)) }, muted: true },
  ]);
});

test('backgrounding pauses the clip and stores its position', async () => {
  const { services } = await renderViewer('Waterfall', { items });
  await seekTo(18);

  await setAppState('background');

  expect(getActivePlayers()).toMatchObject([{ playing: false }]);
  expect(await selectPositionMs(services.database, SCOPE, waterfall.ratingKey)).toBe(18_000);
});

test('rotation keeps the player and its position', async () => {
  await renderViewer('Waterfall', { items });
  await seekTo(18);

  await setWindow({ width: 844, height: 390 });

  expect(fakeVideo.players).toMatchObject([{ playing: true, currentTime: 18 }]);
});

test('starting a slideshow releases the player of the Viewer', async () => {
  const { user } = await renderViewer('Waterfall', { items });

  await user.press(screen.getByRole('button', { name: 'Slideshow' }));

  expect(fakeVideo.players[0]).toMatchObject({ isReleased: true });
});

test.each([
  ['hide during playback', false, 0],
  ['stay during playback with a screen reader', true, 1],
])('the controls %s', async (_description, isScreenReaderEnabled, expectedCount) => {
  const { services } = await renderViewer('Waterfall', { items });
  await act(() => services.isScreenReaderEnabled.setState(isScreenReaderEnabled));

  await advanceTime(AUTO_HIDE_DELAY_MS);

  expect(screen.queryAllByRole('button', { name: 'Pause' })).toHaveLength(expectedCount);
});

test('Retry plays a clip that Plex had failed to convert', async () => {
  const backend = new FakeBackend({ items });
  backend.faults.set('/items/{ratingKey}/playback', 'transcode_unavailable');
  const { user } = await renderViewer('Waterfall', { backend });
  await screen.findByText(/^Plex couldn’t convert it/);
  backend.faults.clear();

  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime(100);

  expect(getActivePlayers()).toMatchObject([{ playing: true }]);
});
