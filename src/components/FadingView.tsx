import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';

interface FadingViewProps {
  isVisible: boolean;
  /** Called when a touch starts on any child. */
  onInteraction?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Only its children take touches. While hidden, they take none and screen readers skip them. */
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
      pointerEvents={isVisible ? 'box-none' : 'none'}
      onStartShouldSetResponderCapture={observeTouch}
      style={[style, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}
