import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { buildPhotos } from '@tests/support/builders';
import { advanceTime, setWindow } from '@tests/support/device';
import { renderSlideshow, showOnTv } from '@tests/support/slideshowPage';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));

test('the end of the slideshow is announced', async () => {
  await renderSlideshow({ items: buildPhotos(1) });

  await advanceTime(5_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That’s the last one');
});

test('a lost connection is announced', async () => {
  const { services } = await renderSlideshow();

  await act(() => services.network.setState({ isOnline: false }));
  await advanceTime(20_000);
  await screen.findByText('Reconnecting…');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Reconnecting…');
});

test('the move to a TV is announced', async () => {
  await showOnTv();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Showing on TV');
});

test('the escape gesture ends the slideshow', async () => {
  await renderSlideshow();

  await fireEvent(screen.getByTestId('escape-view'), 'accessibilityEscape');

  expect(screen.queryByRole('button', { name: 'End slideshow' })).toBeNull();
});

test('the view that handles the escape gesture is not flattened', async () => {
  await renderSlideshow();

  expect(screen.getByTestId('escape-view')).toHaveProp('collapsable', false);
});

test('with text at 200%, "Show on TV" is an icon that keeps its label', async () => {
  await renderSlideshow();

  await setWindow({ fontScale: 2 });

  expect(screen.getByRole('button', { name: 'Show on TV' })).not.toHaveTextContent(/Show on TV/);
});

test.each([
  [true, 0],
  [false, 500],
])('with Reduce Motion %s, slides cross-fade for %i ms', async (isReduced, expectedFadeMs) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced);

  const { services } = await showOnTv();

  expect(services.externalDisplay.store.getState().fadeMs).toBe(expectedFadeMs);
});
