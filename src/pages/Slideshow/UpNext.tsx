import times from 'lodash/times';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { CornerBadge } from '@/components/CornerBadge';
import type { MediaItem } from '@/services/api/types';
import { getItemLabel } from '@/services/lists/itemLabel';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import { tw } from '@/styles/tw';
import { formatDuration } from '@/utils/format';

import { SlidePreview } from './SlidePreview';

const SLOT_COUNT = 2;

/** The preloaded slides. Empty slots keep the layout still while they load. */
export function UpNext({ player }: { player: SlideshowPlayer }) {
  const items = useStore(player.store, state => state.upcomingItems);

  return (
    <View style={tw`gap-2`}>
      <AppText role="heading" isBold>
        Up next
      </AppText>
      <View style={tw`flex-row gap-3`}>
        {times(SLOT_COUNT, index => (
          <Slot key={index} item={items[index]} />
        ))}
      </View>
    </View>
  );
}

function Slot({ item }: { item: MediaItem | undefined }) {
  return (
    <View
      accessible={item !== undefined}
      aria-label={item && getItemLabel(item)}
      style={tw`aspect-video flex-1 overflow-hidden rounded-card bg-sheet`}
    >
      {item && <SlidePreview item={item} contentFit="cover" />}
      {item?.kind === 'clip' && (
        <CornerBadge
          icon="play"
          label={formatDuration(item.durationMs ?? 0)}
          style={tw`bottom-1.5 right-1.5`}
        />
      )}
    </View>
  );
}
