import { View } from 'react-native';

import { palette, type PaletteColor } from '@/constants/theme';
import { tw } from '@/styles/tw';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: PaletteColor;
  /** `null` draws the icon without its circle. */
  background?: PaletteColor | null;
}

export function IconButton({
  icon,
  label,
  color,
  background = 'control',
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[tw`h-11 w-11 p-0.5`, style]} {...touchableProps}>
      <View
        style={[
          tw`flex-1 items-center justify-center rounded-full`,
          background && { backgroundColor: palette[background] },
        ]}
      >
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}
