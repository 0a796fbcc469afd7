import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/constants/theme';
import { useSetting } from '@/hooks/useSetting';
import { playSelectionHaptic } from '@/services/device/haptics';
import { getTileSizeAfterPinch } from '@/services/grid/cellMetrics';
import { tw } from '@/styles/tw';

const MIN_PREVIEW_SCALE = 0.85;
const MAX_PREVIEW_SCALE = 1.3;

/** Scales the grid under the fingers, then changes the stored tile size when they lift. */
export function PinchToResize({ children }: { children: ReactElement }) {
  const [tileSize, setTileSize] = useSetting('tileSize');
  const previewScale = useSharedValue(1);
  const previewStyle = useAnimatedStyle(() => ({ transform: [{ scale: previewScale.get() }] }));

  function applyPinch(pinchScale: number) {
    const nextTileSize = getTileSizeAfterPinch(tileSize, pinchScale);
    if (nextTileSize !== tileSize) {
      playSelectionHaptic();
      setTileSize(nextTileSize);
    }
  }

  const pinch = usePinchGesture({
    testID: 'grid-pinch',
    onUpdate: ({ scale }) => {
      'worklet';
      previewScale.set(clamp(scale, MIN_PREVIEW_SCALE, MAX_PREVIEW_SCALE));
    },
    onDeactivate: ({ scale, canceled }) => {
      'worklet';
      previewScale.set(withTiming(1, { duration: durationsMs.control }));
      if (!canceled) {
        scheduleOnRN(applyPinch, scale);
      }
    },
  });

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <View collapsable={false} style={tw`flex-1 overflow-hidden`}>
        <Animated.View style={[tw`flex-1`, previewStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
