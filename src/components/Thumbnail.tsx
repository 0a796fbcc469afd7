import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';
import { useAppContainer } from '@/hooks/useAppContainer';
import { useMediaAccess } from '@/hooks/useSelectedLibrary';
import { getThumbnailSource } from '@/services/api/mediaSources';
import { tw } from '@/styles/tw';

import { Icon, type IconName } from './Icon';

/**
 * While true, thumbnails that have not loaded cancel their requests. A phone loads a few images at
 * a time in request order, so they would delay the images that the user is waiting for.
 */
export const ThumbnailsPausedContext = createContext(false);

interface ThumbnailProps {
  path: string | null;
  /** The longer side of the parent view, in points. */
  size: number;
  /** Shown when there is no `path` or the image fails. `null` shows nothing. */
  fallbackIcon?: IconName | null;
}

/** Covers its parent view. */
export function Thumbnail({ path, size, fallbackIcon = 'image-outline' }: ThumbnailProps) {
  return path === null ? (
    <FallbackIcon name={fallbackIcon} />
  ) : (
    <RemoteThumbnail key={path} path={path} size={size} fallbackIcon={fallbackIcon} />
  );
}

function RemoteThumbnail({
  path,
  size,
  fallbackIcon,
}: Required<ThumbnailProps> & { path: string }) {
  const { ThumbnailImage } = useAppContainer().services;
  const access = useMediaAccess();
  const isMotionReduced = useReducedMotion();
  const [loadedSize, setLoadedSize] = useState<number>();
  const [failedSizes, setFailedSizes] = useState<number[]>([]);
  const retry = useCallback(() => setFailedSizes([]), []);
  // Offline, a pinch or a rotation needs a size that is not cached, so the loaded one stays.
  const shownSize = failedSizes.includes(size) ? (loadedSize ?? size) : size;
  const source = useMemo(
    () => getThumbnailSource(access, path, PixelRatio.getPixelSizeForLayoutSize(shownSize)),
    [access, path, shownSize],
  );

  if (failedSizes.includes(shownSize)) {
    return <FailedThumbnail icon={fallbackIcon} onRetry={retry} />;
  }
  // Reading the context conditionally keeps loaded thumbnails from re-rendering when it changes.
  if (loadedSize === undefined && use(ThumbnailsPausedContext)) {
    return null;
  }
  return (
    <ThumbnailImage
      alt=""
      source={source}
      cachePolicy="memory-disk"
      priority="low"
      transition={isMotionReduced ? 0 : durationsMs.control}
      onLoad={() => setLoadedSize(shownSize)}
      onError={() => setFailedSizes([...failedSizes, shownSize])}
      style={tw`absolute inset-0`}
    />
  );
}

/** Retries after any query succeeds, as one does on a refresh or a reconnect. */
function FailedThumbnail({ icon, onRetry }: { icon: IconName | null; onRetry: () => void }) {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual) {
          onRetry();
        }
      }),
    [queryClient, onRetry],
  );

  return <FallbackIcon name={icon} />;
}

function FallbackIcon({ name }: { name: IconName | null }) {
  if (name === null) {
    return null;
  }
  return (
    <View style={tw`absolute inset-0 items-center justify-center opacity-50`}>
      <Icon name={name} size={26} color="secondary" />
    </View>
  );
}
