import { useQuery } from '@tanstack/react-query';

import { getItemDetailQuery } from '@/hooks/useItemDetail';
import { useLibraryContext, useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { getErrorCode } from '@/services/api/errors';
import { describeError, type ErrorText } from '@/services/api/errorText';
import type { MediaItem } from '@/services/api/types';
import { isPlaceholderItem } from '@/services/viewer/itemTraits';

const PHOTO_FAILURE: ErrorText = {
  title: 'Can’t show this photo',
  message: 'The file may be damaged, or in a format that Plex can’t read.',
};

const CLIP_FAILURE: ErrorText = {
  title: 'Can’t play this clip',
  message: 'The file may be damaged, or the connection may be too slow.',
};

const TRANSCODE_FAILURE: ErrorText = {
  title: CLIP_FAILURE.title,
  message: 'Plex couldn’t convert it to a format that this device can play.',
};

/**
 * An image or a player reports no cause. Without an API `error`, a request for the item's details
 * tells a bad file from a removed item or a lost connection. Returns undefined during that request.
 */
export function useFailureText(item: MediaItem, error?: unknown): ErrorText | undefined {
  const { server } = useSelectedLibrary();
  const errorCode = getErrorCode(error);
  const { error: detailError, isFetching } = useQuery({
    ...getItemDetailQuery(useLibraryContext(), item.ratingKey),
    enabled: errorCode === undefined && !isPlaceholderItem(item),
    staleTime: 0,
    retry: false,
    refetchInterval: false,
    refetchOnWindowFocus: false,
  });

  if (errorCode === 'transcode_unavailable') {
    return TRANSCODE_FAILURE;
  }
  if (isFetching) {
    return undefined;
  }
  const cause = errorCode ? error : detailError;
  if (cause) {
    return describeError(cause, server);
  }
  return item.kind === 'clip' ? CLIP_FAILURE : PHOTO_FAILURE;
}
