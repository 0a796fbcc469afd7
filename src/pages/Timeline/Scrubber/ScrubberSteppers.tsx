import { View, type AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { findMonthOfItem, formatMonth } from '@/services/timeline/months';
import { tw } from '@/styles/tw';

import type { ScrubberProps } from './types';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The scrubber for screen readers. It precedes the grid, which is too long to swipe past. */
export function ScrubberSteppers({
  years,
  months,
  selectedYear,
  firstVisibleIndex,
  onSelectYear,
  onSelectMonth,
}: ScrubberProps) {
  const visibleMonth = useStore(firstVisibleIndex, index => findMonthOfItem(months, index));

  return (
    <View style={tw`flex-row flex-wrap gap-2 px-4 pb-2`}>
      <Stepper
        label="Year"
        options={[undefined, ...years]}
        value={selectedYear}
        formatOption={year => String(year ?? 'All years')}
        onChange={onSelectYear}
      />
      {visibleMonth && (
        <Stepper
          label="Month"
          options={months}
          value={visibleMonth}
          formatOption={formatMonth}
          onChange={onSelectMonth}
        />
      )}
    </View>
  );
}

interface StepperProps<Option> {
  label: string;
  /** Newest first, so an increment moves toward the start. */
  options: Option[];
  value: Option;
  formatOption: (option: Option) => string;
  onChange: (option: Option) => void;
}

function Stepper<Option>({ label, options, value, formatOption, onChange }: StepperProps<Option>) {
  function stepValue({ nativeEvent }: AccessibilityActionEvent) {
    const index = options.indexOf(value) + (nativeEvent.actionName === 'increment' ? -1 : 1);
    if (index >= 0 && index < options.length) {
      onChange(options[index] as Option);
    }
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={formatOption(value)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepValue}
      style={tw`min-h-11 flex-row items-center gap-1.5 rounded-full bg-control px-4`}
    >
      <AppText variant="label" isBold>
        {formatOption(value)}
      </AppText>
      <Icon name="chevron-expand" size={16} color="secondary" />
    </View>
  );
}
