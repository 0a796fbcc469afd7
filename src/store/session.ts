import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/types';

import { loadPersistedStore } from './persistedStore';

const sessionSchema = z.object({
  token: z.string(),
  accountUuid: z.string(),
  username: z.string(),
  signedInAt: z.iso.datetime(),
  tokenIssuedAt: z.iso.datetime(),
});

const sessionStateSchema = z.object({
  session: sessionSchema.nullable().catch(null),
  /** Identifies this installation to Plex. It outlives sign-out, so Plex lists one device. */
  clientId: z.string().catch(''),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionStore = StoreApi<z.infer<typeof sessionStateSchema>>;

export async function loadSessionStore({
  secureStorage,
  createRandomId,
}: Services): Promise<SessionStore> {
  const store = await loadPersistedStore('session', secureStorage, sessionStateSchema);
  if (!store.getState().clientId) {
    store.setState({ clientId: createRandomId() });
  }
  return store;
}
