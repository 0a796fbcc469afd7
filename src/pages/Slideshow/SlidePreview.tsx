import { Image, type ImageContentFit } from 'expo-image';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';
import { useMediaAccess } from '@/hooks/useSelectedLibrary';
import { getThumbnailSource } from '@/services/api/mediaSources';
import type { MediaItem } from '@/services/api/types';
import { tw } from '@/styles/tw';

/** One size for every preview, so an "Up next" image is cached when its turn comes. */
const PREVIEW_PIXEL_SIZE = 720;

interface SlidePreviewProps {
  item: MediaItem;
  contentFit: ImageContentFit;
}

/** A small copy of a slide that is on the TV. It fills its parent view. */
export function SlidePreview({ item: { thumbPath }, contentFit }: SlidePreviewProps) {
  const access = useMediaAccess();
  const isMotionReduced = useReducedMotion();
  const source = useMemo(
    () => (thumbPath ? getThumbnailSource(access, thumbPath, PREVIEW_PIXEL_SIZE) : null),
    [access, thumbPath],
  );

  return (
    <Image
      alt=""
      source={source}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      transition={isMotionReduced ? 0 : durationsMs.control}
      style={tw`absolute inset-0`}
    />
  );
}
