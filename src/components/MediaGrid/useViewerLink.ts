import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { useAppContainer } from '@/hooks/useAppContainer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ListDescriptor } from '@/services/lists/listDescriptor';

/** Returns the function that opens the Viewer, and calls `revealItem` as the Viewer moves. */
export function useViewerLink(
  list: ListDescriptor,
  thumbnailSize: number,
  revealItem: (index: number) => void,
): (index: number) => void {
  const navigation = useAppNavigation();
  const { viewerPosition } = useAppContainer();
  const onViewerMove = useEffectEvent(revealItem);

  useEffect(
    () =>
      viewerPosition.subscribe(position => {
        if (position && isEqual(position.list, list)) {
          onViewerMove(position.index);
        }
      }),
    [viewerPosition, list],
  );

  return useCallback(
    (index: number) => navigation.navigate('Viewer', { list, index, thumbnailSize }),
    [navigation, list, thumbnailSize],
  );
}
