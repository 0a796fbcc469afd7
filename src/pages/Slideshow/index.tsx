import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useStore } from 'zustand';

import { EscapeView } from '@/components/EscapeView';
import { isDatedList } from '@/services/slideshow/sequence';
import type { PageProps } from '@/types/navigation';

import { ConnectTvSheet } from './ConnectTvSheet';
import { ControlPanel } from './ControlPanel';
import { EndPanel } from './EndPanel';
import { NoSlideView } from './NoSlideView';
import { OptionsSheet } from './OptionsSheet';
import { PhoneOverlay } from './PhoneOverlay';
import { PhoneStage } from './PhoneStage';
import { SlideshowHeader } from './SlideshowHeader';
import { TvRemote } from './TvRemote';
import { useSlideshowPlayer } from './useSlideshowPlayer';
import { useTvPresentation } from './useTvPresentation';

export function SlideshowPage({ route: { params } }: PageProps<'Slideshow'>) {
  const tv = useTvPresentation();
  const { player, phoneSurface } = useSlideshowPlayer(params, tv.isPresenting);
  const status = useStore(player.store, state => state.status);
  const isPaused = useStore(player.store, state => state.isPaused);
  const hasSlide = useStore(player.store, state => state.currentItem !== undefined);
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const isInProgress = status === 'loading' || status === 'showing';
  // Locking the phone can freeze the TV, so a paused presentation keeps it awake too.
  const shouldStayAwake = isInProgress && (!isPaused || tv.isPresenting);

  const header = <SlideshowHeader title={params.title} player={player} tv={tv} />;
  const panel =
    status === 'ended' ? (
      <EndPanel onPlayAgain={() => player.restart()} />
    ) : (
      <ControlPanel player={player} onOpenOptions={() => setIsOptionsOpen(true)} />
    );

  return (
    <EscapeView>
      {!tv.isPresenting && <PhoneStage player={player} surface={phoneSurface} />}
      {!hasSlide && <NoSlideView player={player} header={header} />}
      {hasSlide && tv.isPresenting && <TvRemote player={player} header={header} panel={panel} />}
      {hasSlide && !tv.isPresenting && (
        <PhoneOverlay
          player={player}
          header={header}
          panel={panel}
          isSheetOpen={isOptionsOpen || tv.isAwaitingDisplay}
        />
      )}
      {isOptionsOpen && (
        <OptionsSheet isDated={isDatedList(params.list)} onClosed={() => setIsOptionsOpen(false)} />
      )}
      {tv.isAwaitingDisplay && <ConnectTvSheet onClosed={tv.stop} />}
      {shouldStayAwake && <KeepAwake />}
    </EscapeView>
  );
}

function KeepAwake() {
  // Deactivation rejects on Android once the activity is destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
