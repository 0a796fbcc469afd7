import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './device';
import { findCell } from './grid';
import { renderApp } from './renderApp';

/** Long enough for a fake clip to load, and shorter than one of its time updates. */
const SETTLE_DURATION_MS = 50;

type ImageLayer = 'thumbnail' | 'screen' | 'zoom';

export async function openItem(title: string) {
  await fireEvent.press(await findCell(title));
  await advanceTime(SETTLE_DURATION_MS);
}

/** Renders the app, then opens the top-level item named `title` in the Viewer. */
export async function renderViewer(title: string, options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openItem(title);
  return app;
}

export function getPager() {
  return screen.getByRole('adjustable', { name: 'Photos and clips' });
}

/** Returns the current item's label and position, such as "Beach, 2 July 2023, 1 of 2". */
export function getPagerText(): string {
  return getPager().props['aria-valuetext'];
}

/** Sends the events of a whole gesture: `beginEvent` first, and `event` for every later state. */
export async function performGesture(testId: string, event = {}, beginEvent = event) {
  const gesture = createGestureController(testId);
  await act(() => {
    gesture.begin(beginEvent);
    gesture.activate(event);
    gesture.update(event);
    gesture.end(event);
  });
  await advanceTime(SETTLE_DURATION_MS);
}

export function dragPager({ x = 0, y = 0 }) {
  const event = { x, y, translationX: x, translationY: y, velocityX: 0, velocityY: 0 };
  return performGesture('viewer-pan', event, { x: 0, y: 0 });
}

export const swipeLeft = () => dragPager({ x: -300 });
export const swipeRight = () => dragPager({ x: 300 });
export const closeViewer = () => dragPager({ y: 200 });

export function getImage(layer: ImageLayer) {
  return within(screen.getByTestId('current-page')).getByTestId(`${layer}-image`);
}

export function getImageUrl(image: ReturnType<typeof getImage>): URL {
  return new URL(image.props.source[0].uri);
}

/** Returns the `path` of each screen-sized image that is loading or loaded, in list order. */
export function getRequestedPaths() {
  return screen
    .queryAllByTestId('screen-image')
    .map(image => getImageUrl(image).searchParams.get('path'));
}

export async function settleImage(layer: ImageLayer, outcome: 'load' | 'error') {
  await fireEvent(getImage(layer), outcome, { nativeEvent: {} });
}
