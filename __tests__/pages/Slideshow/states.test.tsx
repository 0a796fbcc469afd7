import { act, screen } from '@testing-library/react-native';

import { buildClip, buildFolder, buildPhotos } from '@tests/support/builders';
import { advanceTime } from '@tests/support/device';
import { getActivePlayers } from '@tests/support/mocks/expoVideo';
import {
  getSlideTitle,
  renderSlideshow,
  renderSlideshowSource,
} from '@tests/support/slideshowPage';

const photos = buildPhotos(2);

test('progress shows until the first slide has loaded', async () => {
  const { services, startSlideshow } = await renderSlideshowSource({ items: photos });
  services.imageDecoder.setFault(photos[0], 'hang');

  await startSlideshow();

  expect(screen.getByRole('progressbar', { name: 'Starting slideshow…' })).toBeOnTheScreen();
});

test('a slide has a blurred copy of itself as its backdrop', async () => {
  await renderSlideshow({ items: photos.slice(0, 1) });

  const [backdrop] = screen
    .getByTestId('slide', { includeHiddenElements: true })
    .queryAll(element => element.props.blurRadius > 0);

  expect(new URL(backdrop.props.source[0].uri).searchParams.get('path')).toBe(photos[0].thumbPath);
});

test('"Play again" restarts a slideshow that has ended', async () => {
  const { press } = await renderSlideshow({ items: photos });
  await advanceTime(10_000);

  await press('Play again');

  expect(getSlideTitle()).toBe('Photo 0');
});

test('when every item fails the page says "Nothing could be shown"', async () => {
  const { services, startSlideshow } = await renderSlideshowSource({ items: photos });
  photos.forEach(photo => services.imageDecoder.setFault(photo, 'error'));

  await startSlideshow();

  expect(await screen.findByRole('heading', { name: 'Nothing could be shown' })).toBeOnTheScreen();
});

test('"Try again" loads the items that had failed', async () => {
  const { services, press, startSlideshow } = await renderSlideshowSource({ items: photos });
  photos.forEach(photo => services.imageDecoder.setFault(photo, 'error'));
  await startSlideshow();
  services.imageDecoder.clearFaults();

  await press('Try again');

  expect(getSlideTitle()).toBe('Photo 0');
});

test('a tree of empty folders says "Nothing here"', async () => {
  await renderSlideshow({ items: [buildFolder()] });

  expect(await screen.findByRole('heading', { name: 'Nothing here' })).toBeOnTheScreen();
});

test('losing the network holds the slide with "Reconnecting…"', async () => {
  const { services } = await renderSlideshow();

  await act(() => services.network.setState({ isOnline: false }));
  await advanceTime(20_000);

  expect(await screen.findByText('Reconnecting…')).toBeOnTheScreen();
  expect(getSlideTitle()).toBe('Photo 2');
});

test('an unreachable server before the first slide stays on the page with "Reconnecting…"', async () => {
  const { backend, startSlideshow } = await renderSlideshowSource();
  backend.faults.set('*', 'server_unreachable');

  await startSlideshow();

  expect(await screen.findByRole('heading', { name: 'Reconnecting…' })).toBeOnTheScreen();
});

test('a library that is removed mid-show says "No longer available"', async () => {
  const { backend } = await renderSlideshow();

  backend.faults.set('*', 'not_found');

  expect(await screen.findByRole('heading', { name: 'No longer available' })).toBeOnTheScreen();
});

test('a clip in a slideshow stores no resume position', async () => {
  const { services } = await renderSlideshow({ items: [buildClip()] });

  await advanceTime(20_000);

  expect(getActivePlayers()).toMatchObject([{ playing: true }]);
  expect(await services.database.getAllAsync('SELECT * FROM playback_positions', [])).toEqual([]);
});
