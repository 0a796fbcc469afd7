import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MediaList } from '@/hooks/useMediaList';
import type { IndexRange } from '@/services/lists/paging';
import { getIndexAfterSwipe } from '@/services/viewer/drag';
import { addWithOverscroll } from '@/services/viewer/zoom';
import { formatCount } from '@/utils/format';

import { useViewport } from '../useViewport';
import { useCurrentItem } from './useCurrentItem';

const PAGE_GAP = 24;
const PAGE_SPRING = { mass: 1, stiffness: 400, damping: 40, overshootClamping: true };

export type PagerModel = ReturnType<typeof usePager>;

/**
 * The position in `list`, and the worklets that change it. The position is a fractional index, not
 * a scroll offset, so no layout grows with the list.
 */
export function usePager(list: MediaList, range: IndexRange, initialIndex: number) {
  const { index, item, hasShifted, acceptShift, selectIndex } = useCurrentItem(
    list,
    range,
    initialIndex,
  );
  const position = useSharedValue(index);
  /** The UI thread's copy of `index`, which is ahead of it during fast swipes. */
  const targetIndex = useSharedValue(index);
  const pageStride = useViewport().width + PAGE_GAP;
  const { loadRange } = list;

  useEffect(() => loadRange({ firstIndex: index, lastIndex: index }), [loadRange, index]);

  const followShift = useEffectEvent(() => {
    position.set(index);
    targetIndex.set(index);
    acceptShift();
  });
  useLayoutEffect(() => {
    if (hasShifted) {
      followShift();
    }
  }, [hasShifted]);

  function jumpTo(nextIndex: number) {
    'worklet';
    if (
      nextIndex !== targetIndex.get() &&
      nextIndex >= range.firstIndex &&
      nextIndex <= range.lastIndex
    ) {
      position.set(nextIndex);
      targetIndex.set(nextIndex);
      scheduleOnRN(selectIndex, nextIndex);
    }
  }

  function dragBy(changeX: number) {
    'worklet';
    const { firstIndex, lastIndex } = range;
    position.set(addWithOverscroll(position.get(), -changeX / pageStride, firstIndex, lastIndex));
  }

  function finishSwipe(swipe: { translationX: number; velocityX: number }) {
    'worklet';
    const nextIndex = getIndexAfterSwipe(targetIndex.get(), swipe, pageStride, range);
    position.set(
      withSpring(nextIndex, { ...PAGE_SPRING, velocity: -swipe.velocityX / pageStride }),
    );
    if (nextIndex !== targetIndex.get()) {
      targetIndex.set(nextIndex);
      scheduleOnRN(selectIndex, nextIndex);
    }
  }

  return {
    list,
    range,
    index,
    item,
    positionText: getPositionText(index, range),
    position,
    targetIndex,
    pageStride,
    jumpTo,
    dragBy,
    finishSwipe,
  };
}

/** Returns "14 of 212", or undefined for a single item. */
function getPositionText(index: number, { firstIndex, lastIndex }: IndexRange): string | undefined {
  return firstIndex === lastIndex
    ? undefined
    : `${formatCount(index - firstIndex + 1)} of ${formatCount(lastIndex - firstIndex + 1)}`;
}
