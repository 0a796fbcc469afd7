import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import type { PaletteColor } from '@/constants/theme';
import { tw } from '@/styles/tw';

interface NoticeCardProps {
  icon: IconName;
  iconColor?: PaletteColor;
  title: string;
  detail: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function NoticeCard({
  icon,
  iconColor = 'secondary',
  title,
  detail,
  children,
}: NoticeCardProps) {
  return (
    <View style={tw`flex-row items-center gap-3 rounded-group bg-card px-3.5 py-3`}>
      <Icon name={icon} size={26} color={iconColor} />
      <View accessible style={tw`flex-1`}>
        <AppText isBold>{title}</AppText>
        <AppText variant="label" color="secondary">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}
