import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { playSelectionHaptic } from '@/services/device/haptics';
import { formatMonth, type TimelineMonth } from '@/services/timeline/months';
import { getLabelYear, getNextYear } from '@/services/timeline/scrubber';
import { tw } from '@/styles/tw';

import type { ScrubberProps } from './types';

export const LABEL_HEIGHT = 44;

const LABEL_STYLE = [tw`items-center justify-center`, { height: LABEL_HEIGHT }];
const OMITTED_YEARS_DOT_STYLE = tw`absolute bottom-2.25 h-0.75 w-0.75 rounded-full bg-primary/60`;

interface YearButtonsProps extends Pick<ScrubberProps, 'selectedYear' | 'onSelectYear'> {
  /** One group for each button. A group has several years when there is no room for all. */
  yearGroups: number[][];
  /** The year on screen or under the finger. */
  currentYear: number | null | undefined;
  isDragging: boolean;
}

export function YearButtons({
  yearGroups,
  selectedYear,
  currentYear,
  isDragging,
  onSelectYear,
}: YearButtonsProps) {
  const isAllActive = selectedYear === undefined && !isDragging;

  function selectYear(year: number | undefined) {
    playSelectionHaptic();
    onSelectYear(year);
  }

  return (
    <>
      <Touchable
        aria-label="All"
        aria-selected={selectedYear === undefined}
        onPress={() => selectYear(undefined)}
        style={LABEL_STYLE}
      >
        <RailLabel text="All" isActive={isAllActive} />
      </Touchable>
      {yearGroups.map((years, groupIndex) => {
        const year = getLabelYear(years, currentYear);
        const isCurrent = year === currentYear;
        return (
          <Touchable
            key={groupIndex}
            aria-label={String(year)}
            aria-selected={year === selectedYear}
            onPress={() => selectYear(year === selectedYear ? getNextYear(years, year) : year)}
            style={LABEL_STYLE}
          >
            <RailLabel
              text={String(year)}
              isActive={isCurrent && !isAllActive}
              isCurrent={isCurrent}
            />
            {years.length > 1 && <View style={OMITTED_YEARS_DOT_STYLE} />}
          </Touchable>
        );
      })}
    </>
  );
}

interface MonthLabelsProps {
  monthGroups: TimelineMonth[][];
  touchedMonth: TimelineMonth;
}

/** Covers the year buttons during a drag through a single year. */
export function MonthLabels({ monthGroups, touchedMonth }: MonthLabelsProps) {
  return (
    <View style={tw`absolute inset-0`}>
      <View style={LABEL_STYLE}>
        <RailLabel text={String(touchedMonth.year)} isActive={false} isCurrent />
      </View>
      {monthGroups.map((months, groupIndex) => {
        const isActive = months.includes(touchedMonth);
        const month = isActive ? touchedMonth : months[0];
        return (
          <View key={groupIndex} style={tw`flex-1 items-center justify-center`}>
            {month && <RailLabel text={formatMonth(month, 'MMM')} isActive={isActive} />}
          </View>
        );
      })}
    </View>
  );
}

interface RailLabelProps {
  text: string;
  isActive: boolean;
  isCurrent?: boolean;
}

function RailLabel({ text, isActive, isCurrent = false }: RailLabelProps) {
  return (
    <View
      style={[
        tw`h-8 w-11 items-center justify-center rounded-full`,
        isCurrent && tw`bg-control`,
        isActive && tw`bg-accent`,
      ]}
    >
      <AppText variant="caption" isBold numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}
