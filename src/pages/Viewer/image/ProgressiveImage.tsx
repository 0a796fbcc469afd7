import { Image } from 'expo-image';
import { memo, useEffect, useEffectEvent, useMemo } from 'react';
import { PixelRatio, View } from 'react-native';

import { useMediaAccess } from '@/hooks/useSelectedLibrary';
import { getThumbnailSource } from '@/services/api/mediaSources';
import type { MediaItem } from '@/services/api/types';
import { isGif } from '@/services/viewer/itemTraits';
import { tw } from '@/styles/tw';

import { ScreenImage, ZoomImage } from './FullImages';
import type { ImageState, ImageStates } from './useImageStates';

interface ProgressiveImageProps {
  item: MediaItem;
  state: ImageState;
  /** The size of the grid's tiles, whose images are cached. */
  thumbnailSize: number;
  /** While false, the request for the screen-sized image is cancelled. A loaded one stays. */
  canLoad: boolean;
  isCurrent: boolean;
  isZoomed: boolean;
  onStateChange: ImageStates['updateState'];
}

/** Stacks the thumbnail, a screen-sized image and, while zoomed, the sharpest one. */
export const ProgressiveImage = memo(function ProgressiveImage({
  item,
  state: { status, hasThumbnail },
  thumbnailSize,
  canLoad,
  isCurrent,
  isZoomed,
  onStateChange,
}: ProgressiveImageProps) {
  const access = useMediaAccess();
  const { ratingKey, thumbPath } = item;
  const thumbnailPixelSize = PixelRatio.getPixelSizeForLayoutSize(thumbnailSize);
  const thumbnailSource = useMemo(
    () => (thumbPath ? getThumbnailSource(access, thumbPath, thumbnailPixelSize) : null),
    [access, thumbPath, thumbnailPixelSize],
  );
  const isLoaded = status === 'loaded';
  // The thumbnail would show through a GIF's transparent pixels.
  const needsThumbnail = !isLoaded || (hasThumbnail && !isGif(item));

  useEffect(() => () => onStateChange(ratingKey, null), [onStateChange, ratingKey]);

  const retryFailedPrefetch = useEffectEvent(() => {
    if (isCurrent && status === 'failed') {
      onStateChange(ratingKey, { status: 'loading' });
    }
  });
  useEffect(() => retryFailedPrefetch(), [isCurrent]);

  return (
    <View style={tw`absolute inset-0 items-center justify-center`}>
      {thumbnailSource && needsThumbnail && (
        <Image
          testID="thumbnail-image"
          accessibilityLabel=""
          source={thumbnailSource}
          contentFit="contain"
          cachePolicy="memory-disk"
          onLoad={() => onStateChange(ratingKey, { hasThumbnail: true })}
          style={tw`absolute inset-0`}
        />
      )}
      {(isLoaded || (status === 'loading' && canLoad)) && (
        <ScreenImage
          item={item}
          priority={isCurrent ? 'high' : 'normal'}
          onSettled={nextStatus => onStateChange(ratingKey, { status: nextStatus })}
        />
      )}
      {isLoaded && isZoomed && !isGif(item) && <ZoomImage item={item} />}
    </View>
  );
});
