import { usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/constants/theme';
import { playSelectionHaptic } from '@/services/device/haptics';
import { CELL_STRIDE } from '@/services/viewer/filmstripLayout';

import type { PagerModel } from '../pager/usePager';

const DECELERATION = 0.994;

/** The strip follows the pager, except during a drag and its momentum, when the pager follows. */
export function useFilmstripScrub(
  { position, range, jumpTo }: PagerModel,
  onScrubbingChange: (isScrubbing: boolean) => void,
) {
  const { firstIndex, lastIndex } = range;
  const isScrubbing = useSharedValue(false);
  const scrubPosition = useSharedValue(0);
  const stripPosition = useDerivedValue(() =>
    isScrubbing.get() ? scrubPosition.get() : position.get(),
  );

  useAnimatedReaction(
    () => (isScrubbing.get() ? Math.round(scrubPosition.get()) : null),
    (index, previousIndex) => {
      if (index !== null && index !== previousIndex) {
        jumpTo(index);
        scheduleOnRN(playSelectionHaptic);
      }
    },
  );

  function endScrub(hasFinished?: boolean) {
    'worklet';
    if (hasFinished) {
      isScrubbing.set(false);
      scheduleOnRN(onScrubbingChange, false);
    }
  }

  function snapToCell(hasFinished?: boolean) {
    'worklet';
    if (hasFinished) {
      const index = Math.round(scrubPosition.get());
      scrubPosition.set(withTiming(index, { duration: durationsMs.control }, endScrub));
    }
  }

  const gesture = usePanGesture({
    testID: 'filmstrip-pan',
    onActivate: () => {
      'worklet';
      scrubPosition.set(stripPosition.get());
      isScrubbing.set(true);
      scheduleOnRN(onScrubbingChange, true);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      scrubPosition.set(clamp(scrubPosition.get() - changeX / CELL_STRIDE, firstIndex, lastIndex));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      scrubPosition.set(
        withDecay(
          {
            velocity: -velocityX / CELL_STRIDE,
            deceleration: DECELERATION,
            clamp: [firstIndex, lastIndex],
          },
          snapToCell,
        ),
      );
    },
  });

  return { gesture, stripPosition };
}
