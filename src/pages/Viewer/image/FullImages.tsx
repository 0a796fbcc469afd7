import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useMediaAccess } from '@/hooks/useSelectedLibrary';
import { getFullImageSource, getOriginalSource } from '@/services/api/mediaSources';
import type { MediaItem } from '@/services/api/types';
import { getScreenPixelSize, getZoomPixelSize } from '@/services/viewer/imageSizes';
import { isGif } from '@/services/viewer/itemTraits';
import { getFittedSize } from '@/services/viewer/zoom';
import { tw } from '@/styles/tw';

import { useViewport } from '../useViewport';

/** The native disk caches ignore `Cache-Control`, so they would keep a fallback image as final. */
const FULL_IMAGE_CACHE_POLICY = 'memory';

interface ScreenImageProps {
  item: MediaItem;
  priority: 'high' | 'normal';
  onSettled: (status: 'loaded' | 'failed') => void;
}

/** A GIF loads its original, because a conversion is a still. The still is its fallback. */
export function ScreenImage({ item, priority, onSettled }: ScreenImageProps) {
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
      priority={priority}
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
export function ZoomImage({ item }: { item: MediaItem }) {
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
