import { useEffect, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { tw } from '@/styles/tw';
import { formatDuration } from '@/utils/format';

const THUMB_SIZE = 14;
const ACCESSIBILITY_STEP_MS = 10_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  isEnabled: boolean;
  /** Called while a finger drags the thumb. */
  onScrub: (positionMs: number) => void;
  onSeek: (positionMs: number) => void;
}

export function SeekBar({ positionMs, durationMs, isEnabled, onScrub, onSeek }: SeekBarProps) {
  const [barWidth, setBarWidth] = useState(0);
  const trackWidth = Math.max(1, barWidth - THUMB_SIZE);
  const thumbPositionMs = useSharedValue(positionMs);
  const isTouched = useSharedValue(false);

  useEffect(() => {
    if (!isTouched.get()) {
      thumbPositionMs.set(positionMs);
    }
  }, [isTouched, thumbPositionMs, positionMs]);

  function moveThumbTo(x: number) {
    'worklet';
    thumbPositionMs.set(clamp((x - THUMB_SIZE / 2) / trackWidth, 0, 1) * durationMs);
  }

  // `onBegin` and `onFinalize` also run for a tap, which never activates the pan.
  const pan = usePanGesture({
    testID: 'seek-pan',
    enabled: isEnabled,
    minDistance: 1,
    onBegin: ({ x }) => {
      'worklet';
      isTouched.set(true);
      moveThumbTo(x);
    },
    onUpdate: ({ x }) => {
      'worklet';
      moveThumbTo(x);
      scheduleOnRN(onScrub, thumbPositionMs.get());
    },
    onFinalize: () => {
      'worklet';
      isTouched.set(false);
      scheduleOnRN(onSeek, thumbPositionMs.get());
    },
  });

  const fillStyle = useAnimatedStyle(() => ({
    width: durationMs > 0 ? Math.min(1, thumbPositionMs.get() / durationMs) * trackWidth : 0,
  }));

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const stepMs = actionName === 'increment' ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS;
    onSeek(clamp(positionMs + stepMs, 0, durationMs));
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-disabled={!isEnabled}
        aria-valuetext={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
        style={[tw`h-11 flex-1 justify-center`, { paddingHorizontal: THUMB_SIZE / 2 }]}
      >
        <View style={tw`h-1 flex-row items-center rounded-full bg-track`}>
          <Animated.View style={[tw`h-1 rounded-full bg-accent`, fillStyle]} />
          <View
            style={[
              tw`rounded-full`,
              isEnabled ? tw`bg-primary` : tw`bg-secondary`,
              { width: THUMB_SIZE, height: THUMB_SIZE, marginLeft: -THUMB_SIZE / 2 },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
