import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ViewSurface } from '@/services/slideshow/surface/viewSurface';
import { tw } from '@/styles/tw';

import { StageLayer } from './StageLayer';

/** Draws the slides of `surface` over its parent view. */
export const SlideStage = memo(function SlideStage({ surface }: { surface: ViewSurface }) {
  const { layers, visibleIds, fadeMs } = useStore(surface.store);

  return (
    <View aria-hidden style={tw`pointer-events-none absolute inset-0 overflow-hidden`}>
      {layers.map(layer => (
        <StageLayer
          key={layer.slide.id}
          layer={layer}
          isVisible={visibleIds.includes(layer.slide.id)}
          fadeMs={fadeMs}
        />
      ))}
    </View>
  );
});
