import { useState } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useHasSidebar, usePageInsets } from '@/hooks/useLayout';
import { findMonthOfItem } from '@/services/timeline/months';
import { findMonthAtPosition, groupMonthsByYears, splitEvenly } from '@/services/timeline/scrubber';
import { tw } from '@/styles/tw';

import { CollapsibleRail } from './CollapsibleRail';
import { MonthTooltip } from './MonthTooltip';
import { LABEL_HEIGHT, MonthLabels, YearButtons } from './RailLabels';
import type { ScrubberProps } from './types';
import { useScrubGesture } from './useScrubGesture';

export const SCRUBBER_WIDTH = 64;

/** The rail of years. A tap filters to a year, and a drag jumps to a month of the list on screen. */
export function Scrubber({
  years,
  months,
  selectedYear,
  firstVisibleIndex,
  onSelectYear,
  onSelectMonth,
  onScrubbingChange,
}: ScrubberProps & { onScrubbingChange: (isScrubbing: boolean) => void }) {
  const hasOwnColumn = useHasSidebar();
  const { bottom } = usePageInsets();
  const [availableHeight, setAvailableHeight] = useState(useWindowDimensions().height / 2);
  const visibleYear = useStore(firstVisibleIndex, index => findMonthOfItem(months, index)?.year);

  // The first label is "All"; the track that maps to months is the rest of the rail.
  const yearGroups = splitEvenly(years, Math.floor(availableHeight / LABEL_HEIGHT) - 1);
  const trackHeight = yearGroups.length * LABEL_HEIGHT;
  const monthGroups =
    selectedYear === undefined
      ? groupMonthsByYears(months, yearGroups)
      : splitEvenly(months, yearGroups.length);

  const { gesture, touchY, touchedMonth } = useScrubGesture({
    railHeight: LABEL_HEIGHT + trackHeight,
    findMonth: y => findMonthAtPosition(monthGroups, (y - LABEL_HEIGHT) / trackHeight),
    onSelectMonth,
    onScrubbingChange,
  });
  const currentYear = selectedYear ?? (touchedMonth ? touchedMonth.year : visibleYear);

  function measureArea({ nativeEvent }: LayoutChangeEvent) {
    // A hidden screen reports a height of 0.
    if (nativeEvent.layout.height > 0) {
      setAvailableHeight(nativeEvent.layout.height);
    }
  }

  const showsMonths = touchedMonth !== undefined && selectedYear !== undefined;
  const labels = (
    <View>
      {/* The buttons stay mounted, because unmounting the touched view can cancel the drag. */}
      <View collapsable={false} style={showsMonths && tw`opacity-0`}>
        <YearButtons
          yearGroups={yearGroups}
          selectedYear={selectedYear}
          currentYear={currentYear}
          isDragging={touchedMonth !== undefined}
          onSelectYear={onSelectYear}
        />
      </View>
      {showsMonths && <MonthLabels monthGroups={monthGroups} touchedMonth={touchedMonth} />}
    </View>
  );

  return (
    <View
      testID="scrubber-area"
      pointerEvents="box-none"
      onLayout={measureArea}
      style={[tw`absolute inset-0 my-1 items-end justify-center`, { bottom }]}
    >
      <View pointerEvents="box-none" style={tw`flex-row items-start`}>
        {touchedMonth && <MonthTooltip month={touchedMonth} touchY={touchY} />}
        <GestureDetector gesture={gesture}>
          <View testID="scrubber" collapsable={false}>
            {hasOwnColumn ? (
              <View style={{ width: SCRUBBER_WIDTH }}>{labels}</View>
            ) : (
              <CollapsibleRail
                thumbIndex={1 + findGroupIndex(yearGroups, currentYear)}
                isDragging={touchedMonth !== undefined}
                selectedYear={selectedYear}
                firstVisibleIndex={firstVisibleIndex}
              >
                {labels}
              </CollapsibleRail>
            )}
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

/** A null `year` stands for the undated items, which belong to the last group. */
function findGroupIndex(yearGroups: number[][], year: number | null | undefined): number {
  if (year === null) {
    return yearGroups.length - 1;
  }
  return year === undefined ? 0 : yearGroups.findIndex(years => years.includes(year));
}
