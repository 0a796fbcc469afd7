import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Page } from '@/components/Page';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { MediaItem } from '@/services/api/types';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import { tw } from '@/styles/tw';
import { formatDate, formatTitle } from '@/utils/format';

import { SlideGestures } from './SlideGestures';
import { SlidePreview } from './SlidePreview';
import { SlideProgress } from './SlideProgress';
import { StatusPill } from './StatusPill';
import { UpNext } from './UpNext';

/** In a shorter upright window, "Up next" would leave the preview no room. */
const MIN_HEIGHT_FOR_UP_NEXT = 740;

interface TvRemoteProps {
  player: SlideshowPlayer;
  header: ReactNode;
  panel: ReactNode;
}

/** What the phone shows while the slides are on a TV. */
export function TvRemote({ player, header, panel }: TvRemoteProps) {
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const item = useStore(player.store, state => state.currentItem);
  const isLandscape = width > height;
  useAnnouncement('Showing on TV');

  return (
    <Page>
      {header}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          tw`w-full grow self-center px-4 py-3`,
          isLandscape ? tw`flex-row gap-6` : tw`gap-3`,
        ]}
      >
        <View style={[tw`min-h-32 gap-3`, isLandscape ? tw`flex-3` : tw`flex-1`]}>
          <View style={tw`flex-1 overflow-hidden rounded-group bg-card`}>
            {item && <SlidePreview item={item} contentFit="cover" />}
            <SlideGestures player={player} />
            <StatusPill player={player} />
          </View>
          <SlideProgress player={player} />
        </View>
        <View style={[tw`justify-center gap-4`, isLandscape && tw`flex-2`]}>
          {item && <ItemSummary item={item} />}
          {(isLandscape || height >= MIN_HEIGHT_FOR_UP_NEXT) && <UpNext player={player} />}
        </View>
      </ScrollView>
      <View style={[tw`gap-2 px-4 pt-1`, { paddingBottom: bottom + 8 }]}>
        {panel}
        <AppText variant="caption" color="secondary" style={tw`text-center`}>
          Keep Safelight open while the slideshow plays.
        </AppText>
      </View>
    </Page>
  );
}

function ItemSummary({ item: { title, takenAt } }: { item: MediaItem }) {
  return (
    <View accessible>
      <AppText variant="section" numberOfLines={1}>
        {formatTitle(title)}
      </AppText>
      <AppText variant="label" color="secondary">
        {takenAt ? formatDate(takenAt) : 'Undated'}
      </AppText>
    </View>
  );
}
