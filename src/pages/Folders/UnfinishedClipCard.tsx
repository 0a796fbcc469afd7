import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CardCaption } from '@/components/Carousel';
import { CornerBadge } from '@/components/CornerBadge';
import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSavePosition } from '@/hooks/usePlaybackPositions';
import type { PlaybackPosition } from '@/services/database/playbackPositions';
import { tw } from '@/styles/tw';
import { formatDuration } from '@/utils/format';

const CARD_WIDTH = 160;

export function UnfinishedClipCard({ position }: { position: PlaybackPosition }) {
  const navigation = useAppNavigation();
  const savePosition = useSavePosition();
  const { clip, positionMs, durationMs } = position;
  const remainingText = `${formatDuration(durationMs - positionMs)} left`;

  function openClip() {
    const list = { kind: 'item', ratingKey: clip.ratingKey } as const;
    navigation.navigate('Viewer', { list, index: 0, thumbnailSize: CARD_WIDTH });
  }

  return (
    <View style={[tw`overflow-hidden rounded-card bg-card`, { width: CARD_WIDTH }]}>
      <Touchable
        aria-label={`Resume ${clip.title}, ${remainingText}`}
        onPress={openClip}
        style={tw`flex-1 justify-end`}
      >
        <Thumbnail path={clip.thumbPath} size={CARD_WIDTH} fallbackIcon="videocam-outline" />
        <CornerBadge icon="play" label={remainingText} style={tw`left-1.5 top-2`} />
        <CardCaption style={tw`px-2 pb-1`}>
          <AppText variant="caption" isBold numberOfLines={1}>
            {clip.title}
          </AppText>
        </CardCaption>
        <View style={tw`h-[3px] flex-row bg-raised`}>
          <View style={[tw`bg-accent`, { width: (CARD_WIDTH * positionMs) / durationMs }]} />
        </View>
      </Touchable>
      <Touchable
        aria-label={`Remove ${clip.title} from Continue watching`}
        onPress={() => savePosition({ ...position, positionMs: 0 })}
        style={tw`absolute right-0 top-0 h-11 w-11 items-end p-1.5`}
      >
        <View style={tw`h-5.5 w-5.5 items-center justify-center rounded-full bg-scrim`}>
          <Icon name="close" size={14} />
        </View>
      </Touchable>
    </View>
  );
}
