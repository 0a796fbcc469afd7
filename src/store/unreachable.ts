import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/services/api/client';

import type { SettingsStore } from './settings';

/** Set when a list on screen fails with `server_unreachable`; reset when the server answers. */
export function createUnreachableStore(api: ApiClient, settings: SettingsStore): StoreApi<boolean> {
  const isServerUnreachable = createStore(() => false);

  api.use({
    onResponse({ params, response }) {
      if (
        response.ok &&
        params.query?.serverId === settings.getState().librarySelection?.server.id
      ) {
        isServerUnreachable.setState(false);
      }
    },
  });
  return isServerUnreachable;
}
