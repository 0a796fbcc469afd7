import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useSetting } from '@/hooks/useSetting';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import { tw } from '@/styles/tw';

/** A bar that fills during a photo's interval or a clip's duration. */
export function SlideProgress({ player }: { player: SlideshowPlayer }) {
  const { currentItem, shownCount, isPaused, status } = useStore(player.store);
  const [intervalSec] = useSetting('slideshowIntervalSec');
  const isMotionReduced = useReducedMotion();
  const durationMs = currentItem?.durationMs ?? intervalSec * 1000;

  if (isMotionReduced) {
    return null;
  }
  return (
    <View style={tw`h-0.75 overflow-hidden rounded-full bg-track`}>
      <ProgressFill
        key={`${shownCount}:${durationMs}`}
        durationMs={durationMs}
        isRunning={status === 'showing' && !isPaused}
      />
    </View>
  );
}

function ProgressFill({ durationMs, isRunning }: { durationMs: number; isRunning: boolean }) {
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const duration = (1 - progress.get()) * durationMs;
    progress.set(withTiming(1, { duration, easing: Easing.linear }));
    return () => cancelAnimation(progress);
  }, [progress, durationMs, isRunning]);

  return <Animated.View style={[tw`flex-1 bg-accent`, { transformOrigin: 'left' }, fillStyle]} />;
}
