import Ionicons from '@expo/vector-icons/Ionicons';

import { palette, type PaletteColor } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
