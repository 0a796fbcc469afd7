import { clamp } from 'react-native-reanimated';

import { getMaxTranslation, type Point, type Transform, type ZoomGeometry } from './zoom';
import type { IndexRange } from '../lists/paging';

/** In points per second. */
const MIN_FLING_VELOCITY = 400;
const MIN_PAGE_CHANGE_FRACTION = 1 / 3;
const MIN_VERTICAL_SWIPE_DISTANCE = 90;
const FULL_DISMISS_DISTANCE = 320;
const CONTROLS_FADE_DISTANCE = 60;
const EDGE_TOLERANCE = 1;

/** `pan` moves a zoomed photo, `dismiss` closes the Viewer and `info` opens the Info sheet. */
export type DragMode = 'page' | 'pan' | 'dismiss' | 'info';

/** Classifies a drag by its first `movement`. A zoomed photo pages only from its edge. */
export function getDragMode(movement: Point, zoom: Transform, geometry: ZoomGeometry): DragMode {
  'worklet';
  const isHorizontal = Math.abs(movement.x) >= Math.abs(movement.y);
  if (zoom.scale > 1) {
    const maxX = getMaxTranslation(zoom.scale, geometry).x;
    const isAtEdge = zoom.x * Math.sign(movement.x) >= maxX - EDGE_TOLERANCE;
    return isHorizontal && isAtEdge ? 'page' : 'pan';
  }
  if (isHorizontal) {
    return 'page';
  }
  return movement.y > 0 ? 'dismiss' : 'info';
}

/** Returns the sign of a completed swipe, or 0 for one that is too short or is flung back. */
function getSwipeDirection(translation: number, velocity: number, minDistance: number): number {
  'worklet';
  const isComplete =
    Math.abs(velocity) >= MIN_FLING_VELOCITY
      ? velocity * translation > 0
      : Math.abs(translation) >= minDistance;
  return isComplete ? Math.sign(translation) : 0;
}

/** Returns 1 for a completed swipe down, -1 for one up, and otherwise 0. */
export function getVerticalSwipeDirection(translationY: number, velocityY: number): number {
  'worklet';
  return getSwipeDirection(translationY, velocityY, MIN_VERTICAL_SWIPE_DISTANCE);
}

export function getIndexAfterSwipe(
  index: number,
  { translationX, velocityX }: { translationX: number; velocityX: number },
  pageWidth: number,
  { firstIndex, lastIndex }: IndexRange,
): number {
  'worklet';
  const minDistance = pageWidth * MIN_PAGE_CHANGE_FRACTION;
  const direction = getSwipeDirection(translationX, velocityX, minDistance);
  return clamp(index - direction, firstIndex, lastIndex);
}

/** Returns 0 at rest and 1 once the backdrop is fully transparent. */
export function getDismissProgress(translationY: number): number {
  'worklet';
  return clamp(translationY / FULL_DISMISS_DISTANCE, 0, 1);
}

/** The controls fade out at the start of a drag to close. */
export function getControlsOpacity(translationY: number): number {
  'worklet';
  return 1 - clamp(translationY / CONTROLS_FADE_DISTANCE, 0, 1);
}
