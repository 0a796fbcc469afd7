import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getDragMode, getVerticalSwipeDirection, type DragMode } from '@/services/viewer/drag';
import type { Point } from '@/services/viewer/zoom';

import type { PagerModel } from './usePager';
import { SETTLE_TIMING, useZoom } from './useZoom';

const DOUBLE_TAP_MAX_DELAY_MS = 250;
const TAP_MAX_DISTANCE = 10;
/** Measured from the first tap, so it allows for the second landing elsewhere. */
const DOUBLE_TAP_MAX_DISTANCE = 40;
const ZERO_VECTOR: Point = { x: 0, y: 0 };

interface GestureCallbacks {
  onTap: () => void;
  onSwipeUp: () => void;
  onDismiss: () => void;
  onZoomChange: (zoomedIndex: number | null) => void;
}

export type PagerGestures = ReturnType<typeof usePagerGestures>;

/** Paging, zooming and dragging to close. Only the callbacks leave the UI thread. */
export function usePagerGestures(
  pager: PagerModel,
  { onTap, onSwipeUp, onDismiss, onZoomChange }: GestureCallbacks,
) {
  // A worklet copies every object that it references, so only the required members are named.
  const { position, pageStride, dragBy, finishSwipe } = pager;
  const zoom = useZoom(pager, onZoomChange);
  const canZoom = pager.item?.kind === 'photo';
  const dragMode = useSharedValue<DragMode | null>(null);
  const dragOrigin = useSharedValue(ZERO_VECTOR);
  const isPinching = useSharedValue(false);
  const dismissX = useSharedValue(0);
  const dismissY = useSharedValue(0);

  function cancelSwipe() {
    'worklet';
    finishSwipe({ translationX: 0, velocityX: 0 });
    dismissX.set(withTiming(0, SETTLE_TIMING));
    dismissY.set(withTiming(0, SETTLE_TIMING));
  }

  const pan = usePanGesture({
    testID: 'viewer-pan',
    averageTouches: true,
    onBegin: ({ x, y }) => {
      'worklet';
      dragOrigin.set({ x, y });
    },
    onActivate: ({ x, y }) => {
      'worklet';
      const movement = { x: x - dragOrigin.get().x, y: y - dragOrigin.get().y };
      dragMode.set(
        isPinching.get() ? 'pan' : getDragMode(movement, zoom.getTransform(), zoom.geometry),
      );
    },
    onUpdate: ({ changeX, changeY, translationX, translationY }) => {
      'worklet';
      const mode = dragMode.get();
      if (mode === 'page') {
        dragBy(changeX);
      } else if (mode === 'pan') {
        zoom.panBy({ x: changeX, y: changeY }, !isPinching.get());
      } else if (mode === 'dismiss') {
        dismissX.set(translationX);
        dismissY.set(translationY);
      }
    },
    onDeactivate: ({ translationX, translationY, velocityX, velocityY, canceled }) => {
      'worklet';
      const mode = dragMode.get();
      const direction = canceled ? 0 : getVerticalSwipeDirection(translationY, velocityY);
      dragMode.set(null);
      if (isPinching.get()) {
        return;
      }
      if (mode === 'pan') {
        zoom.settle({ x: velocityX, y: velocityY });
      } else if (mode === 'page' && !canceled) {
        finishSwipe({ translationX, velocityX });
      } else if (mode === 'dismiss' && direction > 0) {
        dismissY.set(withTiming(zoom.geometry.viewport.height, SETTLE_TIMING));
        scheduleOnRN(onDismiss);
      } else {
        cancelSwipe();
      }
      if (mode === 'info' && direction < 0) {
        scheduleOnRN(onSwipeUp);
      }
    },
  });

  // The pinch only scales; the simultaneous pan follows the fingers. The last to end settles.
  const pinch = usePinchGesture({
    testID: 'viewer-pinch',
    enabled: canZoom,
    onActivate: () => {
      'worklet';
      isPinching.set(true);
      if (dragMode.get() !== null) {
        cancelSwipe();
        dragMode.set('pan');
      }
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.pinchBy(scaleChange, { x: focalX, y: focalY });
    },
    onDeactivate: () => {
      'worklet';
      isPinching.set(false);
      if (dragMode.get() === null) {
        zoom.settle(ZERO_VECTOR);
      }
    },
  });

  const doubleTap = useTapGesture({
    testID: 'viewer-double-tap',
    enabled: canZoom,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MAX_DELAY_MS,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      zoom.toggleAt({ x, y });
    },
  });

  const tap = useTapGesture({
    testID: 'viewer-tap',
    maxDistance: TAP_MAX_DISTANCE,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onTap);
    },
  });

  return {
    gesture: useCompetingGestures(
      useSimultaneousGestures(pan, pinch),
      useExclusiveGestures(doubleTap, tap),
    ),
    motion: { position, pageStride, zoom: zoom.values, dismissX, dismissY },
    geometry: zoom.geometry,
    toggleZoomAt: canZoom ? zoom.toggleAt : undefined,
  };
}
