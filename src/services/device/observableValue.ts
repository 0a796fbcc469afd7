import type { StoreApi } from 'zustand/vanilla';

/** The read-only side of a zustand store. Components read it with `useStore`. */
export type ObservableValue<Value> = Omit<StoreApi<Value>, 'setState'>;
