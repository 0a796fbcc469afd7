import { View, type StyleProp, type ViewStyle } from 'react-native';

import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface CornerBadgeProps {
  label: string;
  icon?: IconName;
  /** The corner's offsets. */
  style: StyleProp<ViewStyle>;
}

/** A short label over a picture. The picture's own accessibility label repeats it. */
export function CornerBadge({ label, icon, style }: CornerBadgeProps) {
  return (
    <View
      style={[tw`absolute flex-row items-center gap-1 rounded-badge bg-scrim px-1.5 py-px`, style]}
    >
      {icon && <Icon name={icon} size={10} />}
      <AppText variant="caption" isBold maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}
