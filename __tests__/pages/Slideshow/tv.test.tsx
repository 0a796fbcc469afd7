import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { advanceTime, setAppState } from '@tests/support/device';
import type { FakeServices } from '@tests/support/fakeServices';
import {
  getSlideTitle,
  renderSlideshow,
  renderWithTv,
  showOnTv,
} from '@tests/support/slideshowPage';

const isPresenting = ({ externalDisplay }: FakeServices) =>
  externalDisplay.connection.getState().isPresenting;

test('without Pro, "Show on TV" opens Pro and leaves the TV mirroring', async () => {
  const { services, press } = await renderWithTv({ isPro: false });

  await press('Show on TV');

  expect(await screen.findByRole('heading', { name: 'Safelight Pro' })).toBeOnTheScreen();
  expect(isPresenting(services)).toBe(false);
});

test('with Pro, a connected TV mirrors until "Show on TV" is pressed', async () => {
  const { services, press } = await renderWithTv();
  expect(isPresenting(services)).toBe(false);

  await press('Show on TV');

  expect(isPresenting(services)).toBe(true);
});

test('the remote keeps its controls, lists what is next and says to keep the app open', async () => {
  await showOnTv();

  await advanceTime(5_000);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(screen.getByText('Photo 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 2, 2 July 2023')).toBeOnTheScreen();
  expect(screen.getByText(/^Keep Safelight open/)).toBeOnTheScreen();
});

test('images are requested at the size step that covers the TV', async () => {
  const { services } = await showOnTv();

  expect(services.imageDecoder.requestedUrls.at(-1)?.searchParams.get('w')).toBe('4096');
});

test('without a display, "Show on TV" explains how to connect one', async () => {
  const { press } = await renderSlideshow({ isPro: true });

  await press('Show on TV');

  expect(screen.getByRole('heading', { name: 'Connect a TV' })).toBeOnTheScreen();
});

test('connecting a display while the instructions are open starts the presentation', async () => {
  const { services, press } = await renderSlideshow({ isPro: true });
  await press('Show on TV');

  await act(() => services.externalDisplay.attach());

  expect(await screen.findByRole('button', { name: 'Showing on TV' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Connect a TV' })).toBeNull();
});

test('unplugging continues the slideshow on the phone', async () => {
  const { services } = await showOnTv();
  await advanceTime(4_000);

  await act(() => services.externalDisplay.detach());
  await advanceTime(4_000);

  expect(screen.queryByText('Up next')).toBeNull();
  expect(getSlideTitle()).toBe('Photo 2');
});

test.each(['End slideshow', 'Showing on TV'])('"%s" restores mirroring', async buttonName => {
  const { services, press } = await showOnTv();

  await press(buttonName);

  expect(isPresenting(services)).toBe(false);
});

test('the end of the trial restores mirroring', async () => {
  const { services } = await showOnTv();

  jest.setSystemTime(Date.now() + 15 * DAY_MS);
  await setAppState('active');

  expect(isPresenting(services)).toBe(false);
});

test('a display that rejects the window leaves the slideshow on the phone, with a message', async () => {
  const { services, press } = await renderWithTv();
  jest.spyOn(services.externalDisplay, 'startPresentation').mockRejectedValue(new Error('refused'));

  await press('Show on TV');

  expect(await screen.findByText(/^Couldn’t show this on the TV/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show on TV' })).toBeOnTheScreen();
});
