import { Image } from 'expo-image';
import { memo, useEffect, useMemo, useState } from 'react';
import { PixelRatio, View } from 'react-native';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useMediaAccess } from '@/hooks/useSelectedLibrary';
import {
  getFullImageSource,
  getOriginalSource,
  getThumbnailSource,
} from '@/services/api/mediaSources';
import type { MediaItem } from '@/services/api/types';
import { getScreenPixelSize, getZoomPixelSize } from '@/services/viewer/imageSizes';
import { isGif } from '@/services/viewer/itemTraits';
import { getFittedSize } from '@/services/viewer/zoom';
import { tw } from '@/styles/tw';

import { useViewport } from '../useViewport';
import type { ImageState, ImageStates } from './useImageStates';

/** The native disk caches ignore `Cache-Control`, so they would keep a fallback image as final. */
const FULL_IMAGE_CACHE_POLICY = 'memory';

interface ProgressiveImageProps {
  item: MediaItem;
  state: ImageState;
  /** The size of the grid's tiles, whose images are cached. */
  thumbnailSize: number;
  /** While false, the request for the screen-sized image is cancelled. A loaded one stays. */
  canLoad: boolean;
  isZoomed: boolean;
  onStateChange: ImageStates['updateState'];
}

/** Stacks the thumbnail, a screen-sized image and, while zoomed, the sharpest one. */
export const ProgressiveImage = memo(function ProgressiveImage({
  item,
  state: { status, hasThumbnail },
  thumbnailSize,
  canLoad,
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
          onSettled={nextStatus => onStateChange(ratingKey, { status: nextStatus })}
        />
      )}
      {isLoaded && isZoomed && !isGif(item) && <ZoomImage item={item} />}
    </View>
  );
});

interface ScreenImageProps {
  item: MediaItem;
  onSettled: (status: 'loaded' | 'failed') => void;
}

/** A GIF loads its original, because a conversion is a still. The still is its fallback. */
function ScreenImage({ item, onSettled }: ScreenImageProps) {
  const access = useMediaAccess();
  const { analytics } = useAppContainer();
  const [hasOriginalFailed, setHasOriginalFailed] = useState(false);
  const originalPath = isGif(item) && !hasOriginalFailed ? item.partPath : null;
  const { width } = getScreenPixelSize(item, useViewport(), PixelRatio.get());
  const source = useMemo(
    () =>
      originalPath
        ? getOriginalSource(access, originalPath)
        : getFullImageSource(access, item, width),
    [access, item, originalPath, width],
  );

  function handleError() {
    if (originalPath) {
      setHasOriginalFailed(true);
    } else {
      analytics.trackError('image_failed');
      onSettled('failed');
    }
  }

  return (
    <Image
      testID="screen-image"
      accessibilityLabel=""
      source={source}
      contentFit="contain"
      cachePolicy={FULL_IMAGE_CACHE_POLICY}
      priority="high"
      onLoad={() => onSettled('loaded')}
      onError={handleError}
      style={tw`absolute inset-0`}
    />
  );
}

/**
 * expo-image downscales a bitmap to its view's size, so this view is laid out at the zoomed size
 * and scaled down. Unlike `allowDownscaling={false}`, that also bounds a fallback original.
 */
function ZoomImage({ item }: { item: MediaItem }) {
  const access = useMediaAccess();
  const fittedSize = getFittedSize(item, useViewport());
  const { width, height } = getZoomPixelSize(item);
  const source = useMemo(() => getFullImageSource(access, item, width), [access, item, width]);
  const enlargement =
    Math.min(width / fittedSize.width, height / fittedSize.height) / PixelRatio.get();

  if (enlargement <= 1) {
    return null;
  }
  return (
    <Image
      testID="zoom-image"
      accessibilityLabel=""
      source={source}
      contentFit="contain"
      cachePolicy={FULL_IMAGE_CACHE_POLICY}
      priority="high"
      style={{
        width: fittedSize.width * enlargement,
        height: fittedSize.height * enlargement,
        transform: [{ scale: 1 / enlargement }],
      }}
    />
  );
}
