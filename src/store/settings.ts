import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { TILE_SIZES } from '@/services/grid/cellMetrics';
import type { Services } from '@/services/types';

import { loadPersistedStore } from './persistedStore';

const librarySelectionSchema = z.object({
  server: z.object({ id: z.string(), name: z.string(), owned: z.boolean() }),
  library: z.object({ key: z.string(), title: z.string(), canDownload: z.boolean() }),
});

const settingsSchema = z.object({
  librarySelection: librarySelectionSchema.nullable().catch(null),
  recentSearches: z.array(z.string()).catch([]),
  folderOrder: z.enum(['asc', 'desc']).catch('asc'),
  tileSize: z.enum(TILE_SIZES).catch('medium'),
  prefetchOnCellular: z.boolean().catch(false),
  analyticsEnabled: z.boolean().catch(true),
  analyticsId: z.string().catch(''),
  slideshowIntervalSec: z.literal([2, 4, 6, 10]).catch(4),
  slideshowShuffle: z.boolean().catch(false),
  slideshowLoop: z.boolean().catch(false),
  slideshowMuted: z.boolean().catch(false),
  slideshowShowsDate: z.boolean().catch(false),
  slideshowOldestFirst: z.boolean().catch(false),
});

export type LibrarySelection = z.infer<typeof librarySelectionSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = StoreApi<Settings>;

export async function loadSettingsStore({ createRandomId }: Services): Promise<SettingsStore> {
  const store = await loadPersistedStore('settings', AsyncStorage, settingsSchema);
  if (!store.getState().analyticsId) {
    store.setState({ analyticsId: createRandomId() });
  }
  return store;
}
