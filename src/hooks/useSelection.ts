import { createContext, use } from 'react';

import type { SelectionStore } from '@/store/selection';

export const SelectionContext = createContext<SelectionStore | null>(null);

export function useSelectionStore(): SelectionStore {
  const store = use(SelectionContext);
  if (!store) {
    throw new Error('useSelectionStore requires a GridPage ancestor');
  }
  return store;
}
