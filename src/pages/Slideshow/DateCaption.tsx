import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { useSetting } from '@/hooks/useSetting';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import { tw } from '@/styles/tw';
import { formatDate } from '@/utils/format';

export function DateCaption({ player }: { player: SlideshowPlayer }) {
  const [showsDate] = useSetting('slideshowShowsDate');
  const takenAt = useStore(player.store, state => state.currentItem?.takenAt);

  if (!showsDate || !takenAt) {
    return null;
  }
  return (
    <View pointerEvents="none" style={tw`self-center rounded-full bg-scrim px-3.5 py-1.5`}>
      <AppText variant="label" isBold>
        {formatDate(takenAt)}
      </AppText>
    </View>
  );
}
