import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';
import { useIsPrefetchAllowed } from '@/hooks/useNetwork';
import { useSetting } from '@/hooks/useSetting';
import type { PlayerOptions } from '@/services/slideshow/playerTypes';
import { isDatedList } from '@/services/slideshow/sequence';
import type { SlideshowList } from '@/services/slideshow/sources/types';

/** Derives the player's options from the stored settings, the network and Reduce Motion. */
export function usePlayerOptions(list: SlideshowList): PlayerOptions {
  const [intervalSec] = useSetting('slideshowIntervalSec');
  const [isShuffled] = useSetting('slideshowShuffle');
  const [isOldestFirst] = useSetting('slideshowOldestFirst');
  const [isLooping] = useSetting('slideshowLoop');
  const [isMuted] = useSetting('slideshowMuted');
  const preloadCount = useIsPrefetchAllowed() ? 2 : 1;
  const fadeMs = useReducedMotion() ? 0 : durationsMs.crossFade;
  const unshuffledOrder = isOldestFirst && isDatedList(list) ? 'oldestFirst' : 'display';
  const order = isShuffled ? 'shuffled' : unshuffledOrder;

  return useMemo(
    () => ({ order, intervalMs: intervalSec * 1000, fadeMs, preloadCount, isLooping, isMuted }),
    [order, intervalSec, fadeMs, preloadCount, isLooping, isMuted],
  );
}
