import { useStore } from 'zustand';

import { isPrefetchAllowed } from '@/services/prefetchPolicy';

import { useAppContainer } from './useAppContainer';
import { useSetting } from './useSetting';

export function useIsOnline(): boolean {
  return useStore(useAppContainer().services.network, network => network.isOnline);
}

export function useIsPrefetchAllowed(): boolean {
  const [prefetchOnCellular] = useSetting('prefetchOnCellular');
  return useStore(useAppContainer().services.network, network =>
    isPrefetchAllowed(network, prefetchOnCellular),
  );
}
