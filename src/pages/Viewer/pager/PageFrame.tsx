import type { ReactNode } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { getControlsOpacity, getDismissProgress } from '@/services/viewer/drag';
import { tw } from '@/styles/tw';

import type { PagerGestures } from './usePagerGestures';

const DISMISSED_SCALE = 0.65;

interface PageFrameProps {
  index: number;
  motion: PagerGestures['motion'];
  children: ReactNode;
}

/** Positions the page of `index`, and zooms or drags its content. */
export function PageFrame({ index, motion, children }: PageFrameProps) {
  const { zoom, dismissX, dismissY } = motion;
  const offsetStyle = usePageOffsetStyle(index, motion);
  const contentStyle = useAnimatedStyle(() => {
    const isZoomed = zoom.pageIndex.get() === index;
    const dismissProgress = getDismissProgress(dismissY.get());
    const dismissScale = interpolate(dismissProgress, [0, 1], [1, DISMISSED_SCALE]);
    return {
      transform: [
        { translateX: dismissX.get() + (isZoomed ? zoom.x.get() : 0) },
        { translateY: dismissY.get() + (isZoomed ? zoom.y.get() : 0) },
        { scale: dismissScale * (isZoomed ? zoom.scale.get() : 1) },
      ],
    };
  });

  return (
    <Animated.View style={[tw`absolute inset-0 overflow-hidden`, offsetStyle]}>
      <Animated.View style={[tw`flex-1`, contentStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}

/** Centres buttons and messages that move with a page. Touches beside them reach the pager. */
export function PageOverlay({ index, motion, children }: PageFrameProps) {
  const { dismissY } = motion;
  const offsetStyle = usePageOffsetStyle(index, motion);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: getControlsOpacity(dismissY.get()) }));

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[tw`absolute inset-0 items-center justify-center`, offsetStyle, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}

function usePageOffsetStyle(index: number, { position, pageStride }: PagerGestures['motion']) {
  return useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageStride }],
  }));
}
