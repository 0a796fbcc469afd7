import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice, announced to screen readers when it appears. */
export function Banner({ icon, title, message, children, style }: BannerProps) {
  useAnnouncement(title ?? message);

  return (
    <View role="alert" style={[tw`flex-row gap-2.5 rounded-group bg-raised px-3 py-2.5`, style]}>
      <Icon name={icon} size={20} color="warning" />
      <View style={tw`flex-1 gap-0.5`}>
        {title !== undefined && <AppText isBold>{title}</AppText>}
        <AppText variant="label" color={title === undefined ? 'primary' : 'secondary'}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}
