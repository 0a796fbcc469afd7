import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useSavePosition } from '@/hooks/usePlaybackPositions';
import { useLibraryContext } from '@/hooks/useSelectedLibrary';
import { getErrorCode } from '@/services/api/errors';
import type { MediaItem } from '@/services/api/types';
import { selectPositionMs } from '@/services/database/playbackPositions';
import { ClipPlayback } from '@/services/playback/clipPlayback';
import { openClipSession } from '@/services/playback/clipSession';

/** Plays `clip` while the Viewer is focused, and pauses it when the app leaves the foreground. */
export function useClipPlayback(clip: MediaItem | undefined): ClipPlayback | undefined {
  const container = useAppContainer();
  const { scope } = useLibraryContext();
  const savePosition = useSavePosition();

  const playback = useMemo(() => {
    if (!clip) {
      return undefined;
    }
    const { api, database, analytics, session, services } = container;
    const { ratingKey } = clip;
    // The token is read per request, so its renewal does not restart the clip.
    const getAccess = () => ({
      apiUrl: services.apiUrl,
      serverId: scope.serverId,
      token: session.getState().session?.token ?? '',
    });

    return new ClipPlayback(
      {
        openSession: options =>
          openClipSession({
            api,
            access: getAccess(),
            network: services.network.getState(),
            ratingKey,
            ...options,
          }),
        loadPositionMs: () => selectPositionMs(database, scope, ratingKey),
        savePosition: (positionMs, durationMs) => savePosition({ clip, positionMs, durationMs }),
        onFailure: error => analytics.trackError(getErrorCode(error) ?? 'playback_failed'),
      },
      clip.durationMs ?? 0,
    );
  }, [clip, container, scope, savePosition]);

  useFocusEffect(
    useCallback(() => {
      if (!playback) {
        return undefined;
      }
      void playback.open();
      const subscription = AppState.addEventListener('change', appState => {
        if (appState !== 'active') {
          playback.pause();
        }
      });
      return () => {
        subscription.remove();
        playback.close();
      };
    }, [playback]),
  );

  return playback;
}
