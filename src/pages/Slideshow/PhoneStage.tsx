import { useState } from 'react';

import { SlideStage } from '@/components/SlideStage';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import type { ViewSurface } from '@/services/slideshow/surface/viewSurface';

import { SlidePreview } from './SlidePreview';

interface PhoneStageProps {
  player: SlideshowPlayer;
  surface: ViewSurface;
}

/** After a TV is unplugged, the remote's cached preview shows until the slide has loaded here. */
export function PhoneStage({ player, surface }: PhoneStageProps) {
  const [initialItem] = useState(player.store.getState().currentItem);

  return (
    <>
      {initialItem && <SlidePreview item={initialItem} contentFit="contain" />}
      <SlideStage surface={surface} />
    </>
  );
}
