import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { advanceTime, setAppState } from '@tests/support/device';
import {
  getSlideTitle,
  renderSlideshow,
  renderSlideshowSource,
  swipeSlide,
} from '@tests/support/slideshowPage';

jest.mock('expo-keep-awake');
jest.mock('expo-navigation-bar');
jest.mock('expo-status-bar');

const DEFAULT_INTERVAL_MS = 4_000;

const queryPauseButton = () => screen.queryByRole('button', { name: 'Pause' });

test('the header counts the slides', async () => {
  const { press } = await renderSlideshow();

  await press('Next slide');

  expect(screen.getByText('2 of 20')).toBeOnTheScreen();
});

test('the controls hide after 3 s', async () => {
  await renderSlideshow();

  await advanceTime(2_700);
  expect(queryPauseButton()).toBeOnTheScreen();
  await advanceTime(300);
  expect(queryPauseButton()).toBeNull();
});

test('the system bars hide with the controls', async () => {
  await renderSlideshow();

  await advanceTime(3_000);

  expect(jest.mocked(StatusBar).mock.lastCall?.[0].hidden).toBe(true);
  expect(jest.mocked(NavigationBar).mock.lastCall?.[0].hidden).toBe(true);
});

test('touching a control restarts the 3 s', async () => {
  await renderSlideshow();
  await advanceTime(2_000);

  await fireEvent(screen.getByRole('switch', { name: 'Loop' }), 'startShouldSetResponderCapture');
  await advanceTime(2_000);

  expect(queryPauseButton()).toBeOnTheScreen();
});

test('a tap on the slide shows hidden controls', async () => {
  const { press } = await renderSlideshow();
  await advanceTime(3_000);

  await press('Photo 0, 2 July 2023', 'img');

  expect(queryPauseButton()).toBeOnTheScreen();
});

test('the controls stay while a screen reader is on', async () => {
  const { services } = await renderSlideshow();

  await act(() => services.isScreenReaderEnabled.setState(true));
  await advanceTime(10_000);

  expect(queryPauseButton()).toBeOnTheScreen();
});

test('swipe, button and timer follow one permutation, which Previous retraces', async () => {
  const { press } = await renderSlideshow({
    settings: { slideshowShuffle: true, slideshowIntervalSec: 2 },
  });
  const collectTitles = async (actions: (() => Promise<void>)[]) => {
    const titles = [getSlideTitle()];
    for (const runAction of actions) {
      await runAction();
      titles.push(getSlideTitle());
    }
    return titles;
  };

  const forwardTitles = await collectTitles([
    () => swipeSlide(-120),
    () => press('Next slide'),
    () => advanceTime(2_000),
  ]);
  const backwardTitles = await collectTitles([
    () => press('Previous slide'),
    () => swipeSlide(120),
    () => press('Previous slide'),
  ]);

  expect(new Set(forwardTitles).size).toBe(4);
  expect(backwardTitles).toEqual(forwardTitles.toReversed());
});

test('choosing an interval changes the time per photo', async () => {
  const { press } = await renderSlideshow();

  await press('2 seconds', 'radio');
  await advanceTime(DEFAULT_INTERVAL_MS);

  expect(getSlideTitle()).toBe('Photo 2');
});

test('choices are remembered after a restart', async () => {
  const { press, restartApp, startSlideshow } = await renderSlideshow();
  await press('6 seconds', 'radio');
  await press('Shuffle', 'switch');
  await press('Loop', 'switch');

  await restartApp();
  await startSlideshow();

  expect(screen.getByRole('radio', { name: '6 seconds' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Shuffle' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Loop' })).toBeChecked();
});

test('"Show dates" keeps a caption on screen after the controls hide', async () => {
  const { press } = await renderSlideshow();

  await press('Slideshow options');
  await press('Show dates', 'switch');
  await press('Close');
  await advanceTime(3_000);

  expect(screen.getByText('2 July 2023')).toBeOnTheScreen();
});

test('a folder does not offer "Oldest first"', async () => {
  const { press } = await renderSlideshow();

  await press('Slideshow options');

  expect(screen.getByRole('switch', { name: 'Mute clips' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Oldest first' })).toBeNull();
});

test.each([
  [{ isMetered: true }, false, 1],
  [{ isLowDataMode: true }, false, 1],
  [{ isMetered: true }, true, 2],
])(
  'on network %j with prefetchOnCellular %s, %i slides preload',
  async (network, prefetchOnCellular, expectedCount) => {
    const { services, startSlideshow } = await renderSlideshowSource({
      settings: { prefetchOnCellular },
    });
    await act(() => services.network.setState(network));

    await startSlideshow();

    expect(services.imageDecoder.requestedUrls).toHaveLength(1 + expectedCount);
  },
);

test('backgrounding pauses the slideshow and shows "Play"', async () => {
  await renderSlideshow();
  await advanceTime(3_000);

  await setAppState('background');
  await advanceTime(MINUTE_MS);

  expect(getSlideTitle()).toBe('Photo 0');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('the screen stays awake only while the slideshow plays', async () => {
  let isAwake = false;
  jest.mocked(useKeepAwake).mockImplementation(function useFakeKeepAwake() {
    useEffect(() => {
      isAwake = true;
      return () => void (isAwake = false);
    }, []);
  });
  const { press } = await renderSlideshow();
  expect(isAwake).toBe(true);

  await press('Pause');

  expect(isAwake).toBe(false);
});
