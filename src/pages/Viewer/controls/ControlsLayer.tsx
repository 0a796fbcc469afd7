import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { FadingView } from '@/components/FadingView';
import { getControlsOpacity } from '@/services/viewer/drag';
import { tw } from '@/styles/tw';

interface ControlsLayerProps {
  isVisible: boolean;
  dismissY: SharedValue<number>;
  onInteraction: () => void;
  /** The top bar and the bottom bar. */
  children: ReactNode;
}

export function ControlsLayer({
  isVisible,
  dismissY,
  onInteraction,
  children,
}: ControlsLayerProps) {
  const dismissStyle = useAnimatedStyle(() => ({ opacity: getControlsOpacity(dismissY.get()) }));

  return (
    <Animated.View pointerEvents="box-none" style={[tw`absolute inset-0`, dismissStyle]}>
      <FadingView
        isVisible={isVisible}
        onInteraction={onInteraction}
        style={tw`flex-1 justify-between`}
      >
        {children}
      </FadingView>
    </Animated.View>
  );
}
