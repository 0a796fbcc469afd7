import { useEffect, useReducer, useState } from 'react';
import { useStore } from 'zustand';

import { useAppContainer } from '@/hooks/useAppContainer';
import type { SlideshowPlayer } from '@/services/slideshow/player';

const HIDE_DELAY_MS = 3_000;

/** The controls hide by themselves only during playback, and never with a screen reader. */
export function useControlsVisibility(player: SlideshowPlayer, isSheetOpen: boolean) {
  const isScreenReaderEnabled = useStore(useAppContainer().services.isScreenReaderEnabled);
  const isShowing = useStore(player.store, state => state.status === 'showing');
  const isPaused = useStore(player.store, state => state.isPaused);
  const [isRevealed, setIsRevealed] = useState(true);
  const [interactionCount, postponeHiding] = useReducer((count: number) => count + 1, 0);
  const isPinned = isScreenReaderEnabled || isSheetOpen || !isShowing;

  useEffect(() => {
    if (isPinned || isPaused || !isRevealed) {
      return undefined;
    }
    const timer = setTimeout(() => setIsRevealed(false), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPinned, isPaused, isRevealed, interactionCount]);

  useEffect(
    () =>
      player.store.subscribe((state, previousState) => {
        if (state.isPaused !== previousState.isPaused || state.status !== previousState.status) {
          setIsRevealed(true);
        }
      }),
    [player],
  );

  return {
    isVisible: isPinned || isRevealed,
    toggleVisibility: () => setIsRevealed(!isRevealed),
    postponeHiding,
  };
}
