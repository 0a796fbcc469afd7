import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { tw } from '@/styles/tw';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && tw`opacity-60`, disabled && tw`opacity-40`]}
      {...pressableProps}
    />
  );
}
