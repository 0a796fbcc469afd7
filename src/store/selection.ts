import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaItem } from '@/services/api/types';

interface SelectionState {
  /** Keyed by rating key, in the order of selection. */
  selectedItems: ReadonlyMap<string, MediaItem>;
  toggleItem: (item: MediaItem) => void;
  clearSelection: () => void;
}

export type SelectionStore = StoreApi<SelectionState>;

export function createSelectionStore(): SelectionStore {
  return createStore<SelectionState>(set => ({
    selectedItems: new Map(),
    toggleItem: item =>
      set(state => {
        const selectedItems = new Map(state.selectedItems);
        if (!selectedItems.delete(item.ratingKey)) {
          selectedItems.set(item.ratingKey, item);
        }
        return { selectedItems };
      }),
    clearSelection: () => set({ selectedItems: new Map() }),
  }));
}
