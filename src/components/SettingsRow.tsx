import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { palette } from '@/constants/theme';
import { useSetting } from '@/hooks/useSetting';
import type { Settings } from '@/store/settings';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TRACK_COLORS = { false: palette.track, true: palette.accent };

type BooleanSetting = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? Key : never;
}[keyof Settings];

interface RowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Moves below `label` when both do not fit on one line. */
  value?: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function SettingsRow({ icon, label, value, children, ...touchableProps }: RowProps) {
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      style={tw`min-h-13 flex-row items-center gap-3 px-3.5 py-2`}
      {...touchableProps}
    >
      <Icon name={icon} size={20} color="secondary" />
      <View style={tw`flex-1 flex-row flex-wrap justify-between gap-x-3`}>
        <AppText style={tw`max-w-full`}>{label}</AppText>
        {value !== undefined && (
          <AppText color="secondary" numberOfLines={1} style={tw`max-w-full`}>
            {value}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

export function LinkRow(rowProps: RowProps) {
  return (
    <SettingsRow {...rowProps}>
      <View style={tw`-ml-1.5`}>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
    </SettingsRow>
  );
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ setting, ...rowProps }: RowProps & { setting: BooleanSetting }) {
  const [isOn, setIsOn] = useSetting(setting);

  return (
    <SettingsRow role="switch" aria-checked={isOn} onPress={() => setIsOn(!isOn)} {...rowProps}>
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch
          value={isOn}
          color={palette.primary}
          thumbColor={palette.primary}
          trackColor={TRACK_COLORS}
          ios_backgroundColor={palette.raised}
        />
      </View>
    </SettingsRow>
  );
}
