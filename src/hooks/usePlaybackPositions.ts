import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deletePosition,
  selectUnfinishedClips,
  upsertPosition,
  type PlaybackPosition,
} from '@/services/database/playbackPositions';
import { getResumePositionMs } from '@/services/playback/resumePosition';

import { useAppContainer } from './useAppContainer';
import { useLibraryContext, type LibraryContext } from './useSelectedLibrary';

function getUnfinishedClipsQuery({ database, scope }: LibraryContext) {
  return queryOptions({
    queryKey: ['unfinishedClips', scope],
    queryFn: () => selectUnfinishedClips(database, scope),
    staleTime: Infinity,
  });
}

export function useUnfinishedClips(): PlaybackPosition[] | undefined {
  return useQuery(getUnfinishedClipsQuery(useLibraryContext())).data;
}

/** A position that would resume from 0 deletes the stored one. */
export function useSavePosition(): (position: PlaybackPosition) => void {
  const context = useLibraryContext();
  const { analytics } = useAppContainer();
  const queryClient = useQueryClient();
  const { database, scope } = context;

  return useMutation({
    mutationFn: (position: PlaybackPosition) =>
      getResumePositionMs(position.positionMs, position.durationMs) > 0
        ? upsertPosition(database, scope, position)
        : deletePosition(database, scope, position.clip.ratingKey),
    onSuccess: () => queryClient.invalidateQueries(getUnfinishedClipsQuery(context)),
    onError: () => analytics.trackError('storage_failed'),
  }).mutate;
}
