import { ActivityIndicator, View } from 'react-native';

import { palette } from '@/constants/theme';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_STYLES = { primary: tw`bg-accent`, secondary: tw`bg-control`, text: undefined };

const SHAPE_STYLES = {
  block: tw`min-h-13 rounded-group px-4 py-2`,
  pill: tw`min-h-11 rounded-full px-6 py-2`,
  chip: tw`min-h-9 rounded-full px-3.5 py-1`,
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_STYLES;
  /** A `chip` is drawn 36 pt high inside a 44 pt touch target. */
  shape?: keyof typeof SHAPE_STYLES;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  shape = 'pill',
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[tw`min-h-11 justify-center`, style]}
      {...touchableProps}
    >
      <View
        style={[
          tw`flex-row items-center justify-center gap-1.5`,
          SHAPE_STYLES[shape],
          VARIANT_STYLES[variant],
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={palette.primary} style={tw`mr-1`} />}
        {icon && !isBusy && <Icon name={icon} size={16} />}
        <AppText
          variant={shape === 'block' ? 'body' : 'label'}
          isBold
          style={tw`shrink text-center`}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
