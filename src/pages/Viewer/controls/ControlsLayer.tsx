import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getControlsOpacity } from '@/services/viewer/drag';
import { tw } from '@/styles/tw';

import { FadingView } from '../FadingView';

interface ControlsLayerProps {
  isVisible: boolean;
  dismissY: SharedValue<number>;
  onTouch: () => void;
  /** The top bar and the bottom bar. */
  children: ReactNode;
}

export function ControlsLayer({ isVisible, dismissY, onTouch, children }: ControlsLayerProps) {
  const dismissStyle = useAnimatedStyle(() => ({ opacity: getControlsOpacity(dismissY.get()) }));

  return (
    <Animated.View pointerEvents="box-none" style={[tw`absolute inset-0`, dismissStyle]}>
      <FadingView isVisible={isVisible} onTouchStart={onTouch} style={tw`flex-1 justify-between`}>
        {children}
      </FadingView>
    </Animated.View>
  );
}
