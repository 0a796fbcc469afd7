import { View } from 'react-native';

import type { CellMetrics } from '@/services/grid/gridLayout';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

const KINDS = {
  folder: { icon: 'folder', noun: 'folder' },
  tag: { icon: 'pricetag', noun: 'tag' },
  playlist: { icon: 'albums', noun: 'album' },
} as const;

interface CoverCardProps {
  kind: keyof typeof KINDS;
  title: string;
  thumbPath: string | null;
  metrics: CellMetrics;
  onPress: () => void;
}

export function CoverCard({ kind, title, thumbPath, metrics, onPress }: CoverCardProps) {
  const { icon, noun } = KINDS[kind];

  return (
    <Touchable
      aria-label={`${title}, ${noun}`}
      onPress={onPress}
      style={[
        tw`overflow-hidden rounded-card bg-card`,
        { width: metrics.cellWidth, height: metrics.cellHeight },
      ]}
    >
      <View style={tw`flex-1 bg-raised`}>
        <Thumbnail path={thumbPath} size={metrics.cellWidth} fallbackIcon={`${icon}-outline`} />
      </View>
      <View style={tw`flex-row items-center gap-1.5 px-2.5 py-2`}>
        <Icon name={icon} size={15} color="secondary" />
        <AppText variant="label" isBold numberOfLines={1} style={tw`flex-1`}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}
