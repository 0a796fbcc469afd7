import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { describeError } from '@/services/api/errorText';
import type { MediaItem } from '@/services/api/types';
import type { ClipPlayback } from '@/services/playback/clipPlayback';
import { isPlaceholderItem } from '@/services/viewer/itemTraits';
import { tw } from '@/styles/tw';

import { ActionPill } from '../ActionPill';
import { FailureMessage } from './FailureMessage';
import { LoadingIndicator } from './LoadingIndicator';
import { useFailureText } from './useFailureText';
import { PlayButton } from '../clip/PlayButton';
import type { ImageStates } from '../image/useImageStates';
import type { PagerModel } from '../pager/usePager';

/** Keeps a notice below the top bar. */
const NOTICE_TOP_OFFSET = 72;

interface ItemStatusProps {
  pager: PagerModel;
  images: ImageStates;
  playback: ClipPlayback | undefined;
  areControlsVisible: boolean;
}

/** What lies over the current page: a spinner, a failure, a clip's play button or nothing. */
export function ItemStatus({ pager, images, playback, areControlsVisible }: ItemStatusProps) {
  const { list, index, item } = pager;
  const { server } = useSelectedLibrary();

  if (!item) {
    return list.hasFailed(index) ? (
      <FailureMessage text={describeError(list.error, server)} onRetry={list.retryFailedPages} />
    ) : (
      <LoadingIndicator />
    );
  }
  if (item.kind === 'clip') {
    return (
      playback && (
        <ClipStatus clip={item} playback={playback} areControlsVisible={areControlsVisible} />
      )
    );
  }

  const { status, hasThumbnail } = images.getState(item);
  if (status === 'failed') {
    const retry = isPlaceholderItem(item)
      ? list.refresh
      : () => images.updateState(item.ratingKey, { status: 'loading' });
    return <ItemFailure item={item} hasPreview={hasThumbnail} onRetry={retry} />;
  }
  return status === 'loading' && !hasThumbnail && <LoadingIndicator />;
}

interface ClipStatusProps {
  clip: MediaItem;
  playback: ClipPlayback;
  areControlsVisible: boolean;
}

function ClipStatus({ clip, playback, areControlsVisible }: ClipStatusProps) {
  const error = useStore(playback.store, state => state.error);

  return error ? (
    <ItemFailure item={clip} error={error} onRetry={() => void playback.open()} />
  ) : (
    <PlayButton playback={playback} areControlsVisible={areControlsVisible} />
  );
}

interface ItemFailureProps {
  item: MediaItem;
  error?: unknown;
  /** True when the thumbnail is on screen, which the message must not cover. */
  hasPreview?: boolean;
  onRetry: () => void;
}

/** Also retries when the device reconnects. */
function ItemFailure({ item, error, hasPreview = false, onRetry }: ItemFailureProps) {
  const text = useFailureText(item, error);
  const top = useSafeAreaInsets().top + NOTICE_TOP_OFFSET;

  useEffect(() => onlineManager.subscribe(isOnline => isOnline && onRetry()), [onRetry]);

  if (!text) {
    return !hasPreview && <LoadingIndicator />;
  }
  if (!hasPreview) {
    return <FailureMessage text={text} onRetry={onRetry} />;
  }
  return (
    <View pointerEvents="box-none" style={[tw`absolute inset-x-0`, { top }]}>
      <ActionPill
        message={`${text.title}. This is a preview.`}
        actionLabel="Retry"
        onPress={onRetry}
      />
    </View>
  );
}
