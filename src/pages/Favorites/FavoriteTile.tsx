import { createContext, memo, use } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MediaTile, type MediaTileProps } from '@/components/MediaTile';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { useChangeFavorites } from '@/hooks/useFavorites';
import { getItemLabel } from '@/services/lists/itemLabel';
import { tw } from '@/styles/tw';

/** A smaller tile has room only for the status and the button. */
const MIN_DETAILED_TILE_HEIGHT = 120;

const CAPTION_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

export const UnavailableKeysContext = createContext<ReadonlySet<string>>(new Set());

/** Shows no heart, because every tile of the page would have one. */
export const FavoriteTile = memo(function FavoriteTile(tileProps: MediaTileProps) {
  return use(UnavailableKeysContext).has(tileProps.item.ratingKey) ? (
    <UnavailableTile {...tileProps} />
  ) : (
    <MediaTile {...tileProps} isFavorite={false} />
  );
});

function UnavailableTile({ item, metrics: { cellWidth, cellHeight } }: MediaTileProps) {
  const changeFavorites = useChangeFavorites();
  const isDetailed = cellHeight >= MIN_DETAILED_TILE_HEIGHT;

  return (
    <View style={[tw`bg-raised`, { width: cellWidth, height: cellHeight }]}>
      <Thumbnail path={item.thumbPath} size={cellWidth} fallbackIcon={null} />
      <View style={tw`absolute inset-0 items-center justify-center bg-sheet/85 px-0.5 pt-1.5`}>
        {isDetailed && <Icon name="alert-circle-outline" color="secondary" />}
        <View accessible aria-label={`${getItemLabel(item)}, unavailable`} style={tw`self-stretch`}>
          <AppText {...CAPTION_PROPS} isBold adjustsFontSizeToFit style={tw`text-center`}>
            Unavailable
          </AppText>
          {isDetailed && (
            <AppText {...CAPTION_PROPS} color="secondary" style={tw`px-2 text-center`}>
              {item.title}
            </AppText>
          )}
        </View>
        <Touchable
          aria-label={`Remove ${item.title}`}
          onPress={() => changeFavorites({ items: [item], isFavorite: false })}
          style={tw`h-11 w-full max-w-19 shrink justify-center`}
        >
          <View style={tw`items-center rounded-full bg-control py-1.5`}>
            <AppText {...CAPTION_PROPS} isBold adjustsFontSizeToFit>
              Remove
            </AppText>
          </View>
        </Touchable>
      </View>
    </View>
  );
}
