import { useEffect, useEffectEvent } from 'react';
import { useSharedValue, withDecay, withTiming, Easing } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/constants/theme';
import {
  addWithOverscroll,
  clampTransform,
  getDoubleTapTransform,
  getMaxTranslation,
  getPinchTransform,
  getZoomGeometry,
  IDENTITY_TRANSFORM,
  type Point,
  type Transform,
} from '@/services/viewer/zoom';

import { useViewport } from '../useViewport';
import type { PagerModel } from './usePager';

export const SETTLE_TIMING = { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) };

/**
 * The current photo's transform, and the worklets that change it. `onZoomChange` receives the index
 * of the zoomed page, or null.
 */
export function useZoom(
  { index, item, targetIndex }: PagerModel,
  onZoomChange: (zoomedIndex: number | null) => void,
) {
  const viewport = useViewport();
  const geometry = getZoomGeometry(item, viewport);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  /** The page that the transform applies to. It zooms out while the next page slides in. */
  const pageIndex = useSharedValue(index);
  const lastFocalPoint = useSharedValue<Point>({ x: 0, y: 0 });

  function getTransform(): Transform {
    'worklet';
    return pageIndex.get() === targetIndex.get()
      ? { scale: scale.get(), x: x.get(), y: y.get() }
      : IDENTITY_TRANSFORM;
  }

  function setTransform(transform: Transform) {
    'worklet';
    pageIndex.set(targetIndex.get());
    scale.set(transform.scale);
    x.set(transform.x);
    y.set(transform.y);
  }

  function animateTo(transform: Transform) {
    'worklet';
    scale.set(withTiming(transform.scale, SETTLE_TIMING));
    x.set(withTiming(transform.x, SETTLE_TIMING));
    y.set(withTiming(transform.y, SETTLE_TIMING));
    scheduleOnRN(onZoomChange, transform.scale > 1 ? pageIndex.get() : null);
  }

  function toggleAt(point: Point) {
    'worklet';
    const from = getTransform();
    setTransform(from);
    animateTo(getDoubleTapTransform(from, point, geometry));
  }

  function pinchBy(scaleChange: number, focalPoint: Point) {
    'worklet';
    lastFocalPoint.set(focalPoint);
    setTransform(getPinchTransform(getTransform(), scaleChange, focalPoint, geometry));
  }

  function panBy(change: Point, isBounded: boolean) {
    'worklet';
    const max = isBounded ? getMaxTranslation(scale.get(), geometry) : { x: Infinity, y: Infinity };
    x.set(addWithOverscroll(x.get(), change.x, -max.x, max.x));
    y.set(addWithOverscroll(y.get(), change.y, -max.y, max.y));
  }

  /** Returns to the limits. An axis that is within them keeps its `velocity`. */
  function settle(velocity: Point) {
    'worklet';
    const from = getTransform();
    const to = clampTransform(from, lastFocalPoint.get(), geometry);
    const max = getMaxTranslation(to.scale, geometry);
    animateTo(to);
    if (from.scale === to.scale && Math.abs(from.x) < max.x) {
      x.set(withDecay({ velocity: velocity.x, clamp: [-max.x, max.x] }));
    }
    if (from.scale === to.scale && Math.abs(from.y) < max.y) {
      y.set(withDecay({ velocity: velocity.y, clamp: [-max.y, max.y] }));
    }
  }

  const resetZoom = useEffectEvent(() => {
    if (scale.get() !== 1) {
      animateTo(IDENTITY_TRANSFORM);
    }
  });
  useEffect(() => resetZoom(), [index, item, viewport]);

  return {
    values: { scale, x, y, pageIndex },
    geometry,
    getTransform,
    toggleAt,
    pinchBy,
    panBy,
    settle,
  };
}
