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
  const { upcomingItems, slideNumber, total } = useStore(player.store);
  const isLastSlide = upcomingItems.length === 0 && slideNumber === total;

  return (
    <View style={tw`gap-2`}>
      <AppText role="heading" isBold>
        Up next
      </AppText>
      <View style={tw`flex-row gap-3`}>
        {times(SLOT_COUNT, index => (
          <View key={index} style={tw`aspect-video flex-1`}>
            {upcomingItems[index] && <UpcomingCard item={upcomingItems[index]} />}
          </View>
        ))}
        {isLastSlide && (
          <View style={tw`absolute inset-0 items-center justify-center rounded-card bg-sheet`}>
            <AppText variant="label" color="secondary">
              No more slides
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

function UpcomingCard({ item }: { item: MediaItem }) {
  return (
    <View
      accessible
      aria-label={getItemLabel(item)}
      style={tw`flex-1 overflow-hidden rounded-card bg-card`}
    >
      <SlidePreview item={item} contentFit="cover" />
      {item.kind === 'clip' && (
        <CornerBadge
          icon="play"
          label={formatDuration(item.durationMs ?? 0)}
          style={tw`bottom-1.5 right-1.5`}
        />
      )}
    </View>
  );
}
