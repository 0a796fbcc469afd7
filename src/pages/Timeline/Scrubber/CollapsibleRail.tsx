import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { Touchable } from '@/components/Touchable';
import { durationsMs } from '@/constants/theme';
import { useAppContainer } from '@/hooks/useAppContainer';
import { tw } from '@/styles/tw';

import { LABEL_HEIGHT } from './RailLabels';
import type { ScrubberProps } from './types';

export const COLLAPSE_TIMEOUT_MS = 2_500;

const COLLAPSED_WIDTH = 5;
const EXPANDED_WIDTH = 52;

interface CollapsibleRailProps extends Pick<ScrubberProps, 'selectedYear' | 'firstVisibleIndex'> {
  /** The label that the collapsed rail marks. */
  thumbIndex: number;
  isDragging: boolean;
  children: ReactNode;
}

/** A slim rail over the photos that widens to show its labels while touched or scrolling. */
export function CollapsibleRail({
  thumbIndex,
  isDragging,
  selectedYear,
  firstVisibleIndex,
  children,
}: CollapsibleRailProps) {
  const isScreenReaderEnabled = useStore(useAppContainer().services.isScreenReaderEnabled);
  const [isIdle, setIsIdle] = useState(false);
  const scheduleCollapse = useDebouncedCallback(() => setIsIdle(true), COLLAPSE_TIMEOUT_MS);
  const expandRail = useCallback(() => {
    setIsIdle(false);
    scheduleCollapse();
  }, [scheduleCollapse]);

  useFocusEffect(expandRail);
  useEffect(() => firstVisibleIndex.subscribe(expandRail), [firstVisibleIndex, expandRail]);
  // A drag suspends the timeout. Its end, or a tap on a year, restarts it.
  useEffect(() => {
    if (isDragging) {
      return expandRail;
    }
    scheduleCollapse();
  }, [isDragging, selectedYear, expandRail, scheduleCollapse]);

  const isExpanded = !isIdle || isDragging || isScreenReaderEnabled;
  const expansion = useDerivedValue(() =>
    withTiming(isExpanded ? 1 : 0, { duration: durationsMs.control }),
  );
  const railStyle = useAnimatedStyle(() => ({
    width: interpolate(expansion.get(), [0, 1], [COLLAPSED_WIDTH, EXPANDED_WIDTH]),
  }));
  const labelsStyle = useAnimatedStyle(() => ({ opacity: expansion.get() }));
  const thumbStyle = useAnimatedStyle(() => ({ opacity: 1 - expansion.get() }));

  return (
    <View style={tw`min-w-6 items-end pr-1`}>
      <Animated.View style={[tw`items-center overflow-hidden rounded-full bg-track`, railStyle]}>
        <Animated.View
          style={[
            tw`absolute rounded-full bg-accent`,
            { top: thumbIndex * LABEL_HEIGHT, width: COLLAPSED_WIDTH, height: LABEL_HEIGHT },
            thumbStyle,
          ]}
        />
        <Animated.View
          aria-hidden={!isExpanded}
          style={[tw`bg-page/85`, { width: EXPANDED_WIDTH }, labelsStyle]}
        >
          {children}
        </Animated.View>
      </Animated.View>
      <Touchable
        aria-label="Show years"
        aria-hidden={isExpanded}
        pointerEvents={isExpanded ? 'none' : 'auto'}
        onPress={expandRail}
        style={tw`absolute inset-0`}
      />
    </View>
  );
}
