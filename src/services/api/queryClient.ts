import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '@/constants/time';

import { isRecoverableError, isTransientError } from './errors';
import type { LibraryScope } from './types';
import type { QueryStorage } from '../database/queryStorage';

const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 600;
export const RECOVERY_INTERVAL_MS = 10_000;

/** Queries under this key are persisted. Raise the version when a response's shape changes. */
export const REMOTE_QUERY_KEY = ['remote', 'v1'] as const;

const LIBRARY_QUERY_KEY = [...REMOTE_QUERY_KEY, 'library'] as const;

export function getLibraryQueryKey(scope: LibraryScope) {
  return [...LIBRARY_QUERY_KEY, scope] as const;
}

export function createQueryClient(
  storage: QueryStorage,
  onError: (error: Error) => void,
): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    // Offline, a query reads the device or fails at once; it is never left paused.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });

  queryClient.setQueryDefaults(REMOTE_QUERY_KEY, {
    persister: experimental_createQueryPersister({
      storage,
      maxAge: Infinity,
      refetchOnRestore: 'always',
    }).persisterFn,
    staleTime: MINUTE_MS,
    gcTime: MINUTE_MS / 2,
    refetchOnReconnect: 'always',
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && isTransientError(error) && onlineManager.isOnline(),
    retryDelay: RETRY_DELAY_MS,
  });
  queryClient.setQueryDefaults(LIBRARY_QUERY_KEY, {
    refetchInterval: ({ state }) =>
      isRecoverableError(state.error) && onlineManager.isOnline() && RECOVERY_INTERVAL_MS,
  });
  return queryClient;
}
