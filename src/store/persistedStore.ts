import type { ZodType } from 'zod';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showToast } from '@/services/device/toast';

/**
 * Returns a store that holds what `storage` has under `name` and writes every change back.
 * Each field of `schema` needs a `catch` default, which replaces a missing or corrupt value.
 * A failed read rejects, because the defaults would overwrite a value that is still intact.
 */
export async function loadPersistedStore<State extends object>(
  name: string,
  storage: StateStorage,
  schema: ZodType<State>,
): Promise<StoreApi<State>> {
  const storedValue = await storage.getItem(name);

  async function writeItem(key: string, value: string): Promise<void> {
    try {
      await storage.setItem(key, value);
    } catch {
      showToast('error', 'Couldn’t store that on this device. Free up some space.');
    }
  }

  return createStore<State>()(
    persist(() => schema.parse({}), {
      name,
      version: 1,
      storage: createJSONStorage(() => ({
        ...storage,
        getItem: () => storedValue,
        setItem: writeItem,
      })),
      merge: (storedState, defaultState) => schema.safeParse(storedState).data ?? defaultState,
    }),
  );
}
