import { useEffect, useState } from 'react';
import { AppState, Dimensions } from 'react-native';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibraryContext, useMediaAccess } from '@/hooks/useSelectedLibrary';
import { SlideshowPlayer } from '@/services/slideshow/player';
import type { PlayerDependencies } from '@/services/slideshow/playerTypes';
import { ViewSurface } from '@/services/slideshow/surface/viewSurface';
import type { RootRoutes } from '@/types/navigation';
import type { DisplaySize } from '@modules/external-display';

import { createPlayerRequests } from './playerRequests';
import { usePlayerOptions } from './usePlayerOptions';

/** Plays the route's list for as long as the page is mounted, on the phone or on the TV. */
export function useSlideshowPlayer(params: RootRoutes['Slideshow'], isOnTv: boolean) {
  const { externalDisplay, decodeImage } = useAppContainer().services;
  const dependencies = usePlayerDependencies(params);
  const options = usePlayerOptions(params.list);
  const [player] = useState(() => new SlideshowPlayer(dependencies, options));
  const [phoneSurface] = useState(() => {
    const { width, height } = getPixelSize('screen');
    return new ViewSurface(source => decodeImage(source, Math.max(width, height)));
  });

  useEffect(() => player.setOptions(options), [player, options]);

  useEffect(() => {
    const detachOutput = player.attachOutput({
      surface: isOnTv ? externalDisplay : phoneSurface,
      getPixelSize: () => (isOnTv && externalDisplay.getDisplay()) || getPixelSize('window'),
    });
    return () => {
      detachOutput();
      phoneSurface.releaseAllSlides();
    };
  }, [player, isOnTv, externalDisplay, phoneSurface]);

  usePauseWhenHidden(player);
  return { player, phoneSurface };
}

function usePlayerDependencies({ list, startIndex }: RootRoutes['Slideshow']): PlayerDependencies {
  const { analytics, queryClient, services } = useAppContainer();
  const context = useLibraryContext();
  const access = useMediaAccess();

  return {
    list,
    startIndex,
    ...createPlayerRequests(queryClient, context, access, services.network.getState),
    onSkip: () => analytics.trackError('slide_skipped'),
  };
}

function usePauseWhenHidden(player: SlideshowPlayer): void {
  const navigation = useAppNavigation();

  useEffect(
    () => navigation.addListener('blur', () => player.setPaused(true)),
    [navigation, player],
  );

  useEffect(() => {
    // `inactive` is ignored: iOS reports it for Control Center, where mirroring is turned on.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        player.setPaused(true);
      }
    });
    return () => subscription.remove();
  }, [player]);
}

function getPixelSize(area: 'window' | 'screen'): DisplaySize {
  const { width, height, scale } = Dimensions.get(area);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
