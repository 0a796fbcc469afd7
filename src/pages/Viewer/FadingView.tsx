import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';

/** While hidden, its children stay mounted but receive no touch or screen-reader focus. */
export function FadingView({ isVisible, style, ...viewProps }: ViewProps & { isVisible: boolean }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: durationsMs.control }),
  }));

  return (
    <Animated.View
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}
      style={[style, fadeStyle]}
      {...viewProps}
    />
  );
}
