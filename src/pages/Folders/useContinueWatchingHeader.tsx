import { useMemo } from 'react';

import { Carousel, getCarouselHeight } from '@/components/Carousel';
import { useFontScale } from '@/hooks/useLayout';
import { useUnfinishedClips } from '@/hooks/usePlaybackPositions';

import { UnfinishedClipCard } from './UnfinishedClipCard';

/** Returns the grid header with the clips left part-way, or undefined when there are none. */
export function useContinueWatchingHeader() {
  const positions = useUnfinishedClips();
  const height = getCarouselHeight(useFontScale());

  return useMemo(() => {
    if (!positions?.length) {
      return undefined;
    }
    const element = (
      <Carousel title="Continue watching">
        {positions.map(position => (
          <UnfinishedClipCard key={position.clip.ratingKey} position={position} />
        ))}
      </Carousel>
    );
    return { height, element };
  }, [positions, height]);
}
