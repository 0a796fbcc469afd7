import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { palette } from '@/constants/theme';
import { formatMonth, type TimelineMonth } from '@/services/timeline/months';
import { tw } from '@/styles/tw';

const TOOLTIP_HEIGHT = 40;

interface MonthTooltipProps {
  month: TimelineMonth;
  touchY: SharedValue<number>;
}

/** Follows the finger, far enough from the rail that the finger does not cover it. */
export function MonthTooltip({ month, touchY }: MonthTooltipProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: touchY.get() - TOOLTIP_HEIGHT / 2 }],
  }));

  return (
    <Animated.View
      testID="scrubber-tooltip"
      style={[
        tw`mr-4 justify-center rounded-full bg-primary px-4`,
        { height: TOOLTIP_HEIGHT, boxShadow: `0 2px 10px ${palette.scrim}` },
        positionStyle,
      ]}
    >
      <AppText color="page" isBold numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {formatMonth(month)}
      </AppText>
    </Animated.View>
  );
}
