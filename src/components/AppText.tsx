import type { Ref } from 'react';
import { Text, type TextInstance, type TextProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/layout';
import { palette, typeScale, type PaletteColor } from '@/constants/theme';
import { tw } from '@/styles/tw';

interface AppTextProps extends TextProps {
  ref?: Ref<TextInstance>;
  variant?: keyof typeof typeScale;
  color?: PaletteColor;
  isBold?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primary',
  isBold,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typeScale[variant], { color: palette[color] }, isBold && tw`font-semibold`, style]}
      {...textProps}
    />
  );
}
