import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Viewport } from '@/services/grid/viewport';

import { ThumbnailsPausedContext } from '../Thumbnail';

interface ThumbnailsPausedProviderProps {
  viewportStore: StoreApi<Viewport>;
  selectIsPaused: (viewport: Viewport) => boolean;
  children: ReactNode;
}

/** Subscribes to the viewport by itself, so a scroll does not re-render the whole grid. */
export function ThumbnailsPausedProvider({
  viewportStore,
  selectIsPaused,
  children,
}: ThumbnailsPausedProviderProps) {
  const isPaused = useStore(viewportStore, selectIsPaused);

  return <ThumbnailsPausedContext value={isPaused}>{children}</ThumbnailsPausedContext>;
}
