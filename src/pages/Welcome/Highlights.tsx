import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { tw } from '@/styles/tw';

const HIGHLIGHTS = [
  {
    icon: 'images-outline',
    title: 'Folders and a timeline',
    detail: 'Every year is one tap away.',
  },
  {
    icon: 'play-circle-outline',
    title: 'Slideshows that keep going',
    detail: 'A folder, a year or everything.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Read-only',
    detail: 'Nothing on your server changes.',
  },
] as const;

export function Highlights() {
  return (
    <View style={tw`max-w-full gap-4 self-center`}>
      {HIGHLIGHTS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={tw`flex-row items-center gap-3`}>
          <View style={tw`h-11 w-11 items-center justify-center rounded-group bg-card`}>
            <Icon name={icon} size={24} color="highlight" />
          </View>
          <View style={tw`shrink`}>
            <AppText isBold>{title}</AppText>
            <AppText variant="label" color="secondary">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
