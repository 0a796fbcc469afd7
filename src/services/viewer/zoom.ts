import { clamp } from 'react-native-reanimated';

import { MAX_IMAGE_WIDTH } from '../api/mediaSources';
import type { MediaItem } from '../api/types';

const DEFAULT_MAX_SCALE = 4;
const MIN_DOUBLE_TAP_SCALE = 2.5;
/** The factor by which a pinch can exceed either scale limit until the fingers lift. */
const PINCH_OVERSHOOT = 1.5;
/** The fraction of a finger's movement that applies beyond a bound. */
const OVERSCROLL_FACTOR = 0.3;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A scale about the viewport's centre, followed by a translation in points. */
export interface Transform extends Point {
  scale: number;
}

export interface ZoomGeometry {
  viewport: Size;
  /** The photo's size at scale 1. */
  content: Size;
  maxScale: number;
}

export const IDENTITY_TRANSFORM: Transform = { scale: 1, x: 0, y: 0 };

type PixelSize = Pick<MediaItem, 'width' | 'height'>;

/** Returns the largest size of `item` inside `viewport`, or `viewport` if its size is unknown. */
export function getFittedSize(item: PixelSize | undefined, viewport: Size): Size {
  if (!item?.width || !item.height) {
    return viewport;
  }
  const scale = Math.min(viewport.width / item.width, viewport.height / item.height);
  return { width: item.width * scale, height: item.height * scale };
}

/** A large photo zooms until one pixel of its sharpest image covers one point. */
export function getZoomGeometry(item: PixelSize | undefined, viewport: Size): ZoomGeometry {
  const content = getFittedSize(item, viewport);
  const pixelWidth = Math.min(item?.width ?? 0, MAX_IMAGE_WIDTH);
  return { viewport, content, maxScale: Math.max(DEFAULT_MAX_SCALE, pixelWidth / content.width) };
}

/** Returns the translation on each axis at which the photo's edge meets the viewport's. */
export function getMaxTranslation(scale: number, { viewport, content }: ZoomGeometry): Point {
  'worklet';
  return {
    x: Math.max(0, (content.width * scale - viewport.width) / 2),
    y: Math.max(0, (content.height * scale - viewport.height) / 2),
  };
}

/** Adds `change` to `value`, damped when the sum is outside `min` to `max`. */
export function addWithOverscroll(value: number, change: number, min: number, max: number): number {
  'worklet';
  const sum = value + change;
  return sum < min || sum > max ? value + change * OVERSCROLL_FACTOR : sum;
}

/** Keeps the part of the photo at `focalPoint`, in viewport coordinates, where it is. */
function scaleAround(from: Transform, scale: number, focalPoint: Point, viewport: Size): Transform {
  'worklet';
  const ratio = scale / from.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return { scale, x: focalX + (from.x - focalX) * ratio, y: focalY + (from.y - focalY) * ratio };
}

export function getPinchTransform(
  from: Transform,
  scaleChange: number,
  focalPoint: Point,
  { viewport, maxScale }: ZoomGeometry,
): Transform {
  'worklet';
  const scale = clamp(from.scale * scaleChange, 1 / PINCH_OVERSHOOT, maxScale * PINCH_OVERSHOOT);
  return scaleAround(from, scale, focalPoint, viewport);
}

/** Returns the transform nearest to `from` whose scale and translation are within their limits. */
export function clampTransform(
  from: Transform,
  focalPoint: Point,
  geometry: ZoomGeometry,
): Transform {
  'worklet';
  if (from.scale <= 1) {
    return IDENTITY_TRANSFORM;
  }
  const scale = Math.min(from.scale, geometry.maxScale);
  const { x, y } = scaleAround(from, scale, focalPoint, geometry.viewport);
  const max = getMaxTranslation(scale, geometry);
  return { scale, x: clamp(x, -max.x, max.x), y: clamp(y, -max.y, max.y) };
}

/** Zooms out from any zoom. Otherwise zooms in on `tapPoint`, far enough to fill the viewport. */
export function getDoubleTapTransform(
  from: Transform,
  tapPoint: Point,
  geometry: ZoomGeometry,
): Transform {
  'worklet';
  if (from.scale > 1) {
    return IDENTITY_TRANSFORM;
  }
  const { viewport, content, maxScale } = geometry;
  const coverScale = Math.max(viewport.width / content.width, viewport.height / content.height);
  const scale = clamp(coverScale, MIN_DOUBLE_TAP_SCALE, maxScale);
  return clampTransform(scaleAround(from, scale, tapPoint, viewport), tapPoint, geometry);
}
