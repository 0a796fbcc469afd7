import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { useAppContainer } from '@/hooks/useAppContainer';
import type { ClipPlayback, PlaybackState } from '@/services/playback/clipPlayback';

export const AUTO_HIDE_DELAY_MS = 4_000;

/** A tap toggles the controls, and a playing clip hides them. A screen reader keeps them shown. */
export function useControlsVisibility(playback: ClipPlayback | undefined) {
  const isScreenReaderEnabled = useStore(useAppContainer().services.isScreenReaderEnabled);
  const [isVisible, setIsVisible] = useState(true);

  const restartHideTimer = useDebouncedCallback(() => {
    if (playback && isAdvancing(playback.store.getState())) {
      setIsVisible(false);
    }
  }, AUTO_HIDE_DELAY_MS);

  useEffect(
    () =>
      playback?.store.subscribe((state, previousState) => {
        if (isAdvancing(state) && !isAdvancing(previousState)) {
          restartHideTimer();
        } else if (isStopped(state) && !isStopped(previousState)) {
          setIsVisible(true);
        }
      }),
    [playback, restartHideTimer],
  );

  return {
    isVisible: isVisible || isScreenReaderEnabled,
    setIsVisible,
    restartHideTimer: () => restartHideTimer(),
    toggle() {
      setIsVisible(current => !current);
      restartHideTimer();
    },
  };
}

function isAdvancing({ isPlaying, isScrubbing, status }: PlaybackState): boolean {
  return isPlaying && !isScrubbing && status === 'ready';
}

function isStopped({ isPlaying, status }: PlaybackState): boolean {
  return status === 'failed' || (!isPlaying && status !== 'opening');
}
