import { View } from 'react-native';

import { tw } from '@/styles/tw';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface PickerCardProps {
  icon: IconName;
  title: string;
  badge?: 'Owned' | 'Shared';
  status?: { isOnline: boolean; text: string };
  onPress: () => void;
}

export function PickerCard({ icon, title, badge, status, onPress }: PickerCardProps) {
  return (
    <Touchable
      aria-label={[title, badge, status?.text].filter(Boolean).join(', ')}
      onPress={onPress}
      style={tw`min-h-19 flex-row items-center gap-3.5 rounded-group bg-card p-3.5`}
    >
      <View style={tw`h-12 w-12 items-center justify-center rounded-group bg-control`}>
        <Icon name={icon} size={24} color={status?.isOnline === false ? 'secondary' : 'primary'} />
      </View>
      <View style={tw`flex-1 gap-1`}>
        <View style={tw`flex-row items-center gap-2`}>
          <AppText isBold numberOfLines={2} style={tw`shrink`}>
            {title}
          </AppText>
          {badge && (
            <View
              style={tw.style(
                'rounded-badge px-1.5 py-px',
                badge === 'Owned' ? 'bg-accent' : 'bg-primary/15',
              )}
            >
              <AppText variant="caption" isBold>
                {badge}
              </AppText>
            </View>
          )}
        </View>
        {status && (
          <View style={tw`flex-row items-center gap-1.5`}>
            <View
              style={tw.style('h-2 w-2 rounded-full', status.isOnline ? 'bg-success' : 'bg-track')}
            />
            <AppText variant="caption" color="secondary" style={tw`shrink`}>
              {status.text}
            </AppText>
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}
