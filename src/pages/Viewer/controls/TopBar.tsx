import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BarScrim } from '@/components/BarScrim';
import { IconButton } from '@/components/IconButton';
import { SavesIndicator } from '@/components/Saves/SavesIndicator';
import type { MediaItem } from '@/services/api/types';
import { tw } from '@/styles/tw';
import { formatDate } from '@/utils/format';

interface TopBarProps {
  item: MediaItem | undefined;
  positionText: string | undefined;
  onBack: () => void;
}

/** The heading is the date, or the title of an undated item. */
export function TopBar({ item, positionText, onBack }: TopBarProps) {
  const { top, left, right } = useSafeAreaInsets();
  const heading = item?.takenAt ? formatDate(item.takenAt) : item?.title;
  const subtitle = item?.takenAt ? item.title : undefined;

  return (
    <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <BarScrim edge="top" />
      <View style={tw`flex-row items-center gap-2 px-3.5 py-2`}>
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        <View style={tw`flex-1`}>
          {Boolean(heading) && (
            <AppText role="heading" isBold numberOfLines={2} style={tw`text-center`}>
              {heading}
            </AppText>
          )}
          <View style={tw`flex-row justify-center opacity-80`}>
            <AppText variant="caption" numberOfLines={1} style={tw`shrink`}>
              {subtitle}
            </AppText>
            <AppText variant="caption" style={tw`shrink-0`}>
              {subtitle && positionText ? ` · ${positionText}` : positionText}
            </AppText>
          </View>
        </View>
        <View style={tw`min-w-11`}>
          <SavesIndicator />
        </View>
      </View>
    </View>
  );
}
