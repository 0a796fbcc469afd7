import type { ZodType } from 'zod';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * Returns a store that holds what `storage` has under `name` and writes every change back.
 * Each field of `schema` needs a `catch` default, which replaces a missing or corrupt value.
 */
export async function loadPersistedStore<State extends object>(
  name: string,
  storage: StateStorage,
  schema: ZodType<State>,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (storedState, defaultState) => schema.safeParse(storedState).data ?? defaultState,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
