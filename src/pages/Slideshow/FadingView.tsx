import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';
import { tw } from '@/styles/tw';

interface FadingViewProps {
  isVisible: boolean;
  /** Called when a touch starts anywhere inside the view. */
  onInteraction?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** While hidden, it takes no touches and screen readers skip it. */
export function FadingView({ isVisible, onInteraction, style, children }: FadingViewProps) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: durationsMs.control }),
  }));

  function observeTouch(): boolean {
    onInteraction?.();
    return false;
  }

  return (
    <Animated.View
      aria-hidden={!isVisible}
      onStartShouldSetResponderCapture={observeTouch}
      style={[!isVisible && tw`pointer-events-none`, style, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}
