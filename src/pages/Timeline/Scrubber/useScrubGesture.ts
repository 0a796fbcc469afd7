import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDebouncedCallback } from 'use-debounce';

import { playSelectionHaptic } from '@/services/device/haptics';
import type { TimelineMonth } from '@/services/timeline/months';

/** A finger that stays on one month this long is resting, not scrubbing. */
export const SCRUB_IDLE_TIMEOUT_MS = 500;

/** A shorter movement is a tap on a year. */
const MIN_DRAG_DISTANCE = 8;

interface ScrubOptions {
  railHeight: number;
  /** `y` is measured from the top of the rail. */
  findMonth: (y: number) => TimelineMonth | undefined;
  onSelectMonth: (month: TimelineMonth) => void;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

export function useScrubGesture({
  railHeight,
  findMonth,
  onSelectMonth,
  onScrubbingChange,
}: ScrubOptions) {
  const touchY = useSharedValue(0);
  const [touchedMonth, setTouchedMonth] = useState<TimelineMonth>();
  const scheduleIdle = useDebouncedCallback(() => onScrubbingChange(false), SCRUB_IDLE_TIMEOUT_MS);

  // An effect, so touch events that queue up behind a slow render cause one jump, not several.
  const followTouch = useEffectEvent(() => {
    if (touchedMonth) {
      onSelectMonth(touchedMonth);
      playSelectionHaptic();
    }
  });
  useLayoutEffect(() => followTouch(), [touchedMonth]);

  function moveTouch(y: number) {
    const month = findMonth(y);
    // Loading pauses in the render before the jump, so a month that is passed requests no page.
    if (month !== touchedMonth) {
      onScrubbingChange(true);
      scheduleIdle();
    }
    setTouchedMonth(month);
  }

  function endTouch() {
    onScrubbingChange(false);
    setTouchedMonth(undefined);
  }

  const trackTouch = ({ y }: { y: number }) => {
    'worklet';
    touchY.set(clamp(y, 0, railHeight));
    scheduleOnRN(moveTouch, y);
  };

  const gesture = usePanGesture({
    testID: 'scrubber-pan',
    activeOffsetY: [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE],
    onActivate: trackTouch,
    onUpdate: trackTouch,
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(endTouch);
    },
  });

  return { gesture, touchY, touchedMonth };
}
