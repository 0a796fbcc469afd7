import { createStore } from 'zustand/vanilla';

import { createAnalytics } from '@/services/analytics';
import { createApiClient } from '@/services/api/client';
import { getErrorCode } from '@/services/api/errors';
import { createQueryClient } from '@/services/api/queryClient';
import { migrateDatabase } from '@/services/database/migrate';
import { MIGRATIONS } from '@/services/database/migrations';
import { createQueryStorage } from '@/services/database/queryStorage';
import { clearImageCache } from '@/services/device/imageCache';
import type { ListDescriptor } from '@/services/lists/listDescriptor';
import { loadSaveQueue } from '@/services/saves/saveQueue';
import { showSaveResults } from '@/services/saves/saveText';
import type { Services } from '@/services/types';

import { loadEntitlementStore } from './entitlement';
import { loadSessionStore } from './session';
import { createSessionActions, type SessionActions } from './sessionActions';
import { loadSettingsStore } from './settings';
import { createUnreachableStore } from './unreachable';

export type AppContainer = Awaited<ReturnType<typeof loadAppContainer>>;

/** Builds the app's long-lived objects from what the device has stored. It sends no request. */
export async function loadAppContainer(services: Services) {
  const [database, session, settings, entitlement] = await Promise.all([
    services.openDatabase('safelight.db'),
    loadSessionStore(services),
    loadSettingsStore(services),
    loadEntitlementStore(services),
  ]);
  await migrateDatabase(database, MIGRATIONS);

  const anonymousApi = createApiClient(services.apiUrl, services.fetch);
  const api = createApiClient(services.apiUrl, services.fetch, {
    getToken: () => session.getState().session?.token,
    onUnauthorized: () => void sessionActions.clearSession(),
  });
  const analytics = createAnalytics(anonymousApi, settings);

  const queryStorage = createQueryStorage(database);
  const queryClient = createQueryClient(queryStorage, error =>
    analytics.trackError(getErrorCode(error) ?? 'storage_failed'),
  );

  async function clearStoredCaches(): Promise<void> {
    await Promise.all([queryStorage.clear(), clearImageCache()]);
  }

  async function clearCaches(): Promise<void> {
    queryClient.clear();
    await clearStoredCaches().catch(() => analytics.trackError('storage_failed'));
  }

  const sessionActions: SessionActions = createSessionActions({
    api,
    session,
    settings,
    clearCaches,
  });

  const saveQueue = await loadSaveQueue({
    services,
    api,
    database,
    analytics,
    session,
    isPro: () => entitlement.getState().entitlement.tier !== 'free',
    onDrained: showSaveResults,
  });

  return {
    services,
    database,
    api,
    anonymousApi,
    analytics,
    queryClient,
    clearStoredCaches,
    /** Also drops the queries in memory, so no page may be mounted. It never rejects. */
    clearCaches,
    session,
    sessionActions,
    settings,
    entitlement,
    saveQueue,
    isServerUnreachable: createUnreachableStore(api, settings),
    /** The item that the Viewer shows. The grid of the same list keeps it on screen. */
    viewerPosition: createStore<{ list: ListDescriptor; index: number } | null>(() => null),
  };
}
