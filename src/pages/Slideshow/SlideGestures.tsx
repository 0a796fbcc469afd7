import { Pressable, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { getItemLabel } from '@/services/lists/itemLabel';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import { tw } from '@/styles/tw';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

/** A short flick counts with the distance that it would cover in this time. */
const FLICK_PROJECTION_SEC = 0.1;

interface SlideGesturesProps {
  player: SlideshowPlayer;
  onTap?: () => void;
}

/** Covers a slide. It steps on a swipe, and names the slide for screen readers. */
export function SlideGestures({ player, onTap }: SlideGesturesProps) {
  const item = useStore(player.store, state => state.currentItem);
  const swipe = usePanGesture({
    testID: 'slide-swipe',
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * FLICK_PROJECTION_SEC;
      if (!canceled && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        player.step(distance < 0 ? 1 : -1);
      }
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={tw`absolute inset-0`}>
        <Pressable
          testID="current-slide"
          role="img"
          aria-label={item && getItemLabel(item)}
          onPress={onTap}
          style={tw`flex-1`}
        />
      </View>
    </GestureDetector>
  );
}
