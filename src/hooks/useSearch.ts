import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import { getLibraryQueryKey } from '@/services/api/queryClient';
import type { Schemas } from '@/services/api/types';

import { hasFailedWithoutData, retryFailedQueries, useRetainedError } from './useRetainedError';
import { useLibraryContext, type LibraryContext } from './useSelectedLibrary';

/** `query` is the one that produced the results. */
export type SearchResults = Schemas['SearchResults'] & { query: string };

export interface Search {
  results: SearchResults | undefined;
  /** True while the query loads and `results` are the previous query's. */
  hasPreviousResults: boolean;
  error: Error | undefined;
  retry: () => void;
  refresh: () => Promise<unknown>;
}

export function getSearchQuery({ api, scope }: LibraryContext, query: string) {
  const params = { path: { key: scope.libraryKey }, query: { serverId: scope.serverId, q: query } };

  return queryOptions({
    queryKey: [...getLibraryQueryKey(scope), 'search', query],
    async queryFn({ signal }): Promise<SearchResults> {
      const results = await unwrapResponse(api.GET('/libraries/{key}/search', { params, signal }));
      return { ...results, query };
    },
  });
}

/** An empty `query` has no results. */
export function useSearch(query: string): Search {
  const queryClient = useQueryClient();
  const searchQuery = getSearchQuery(useLibraryContext(), query);
  const isEnabled = query !== '';
  const result = useQuery({
    ...searchQuery,
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });
  const hasFailed = hasFailedWithoutData(result);

  return {
    results: hasFailed ? undefined : result.data,
    hasPreviousResults: result.isPlaceholderData && !hasFailed,
    error: useRetainedError(result.error ?? undefined, hasFailed),
    retry: () => retryFailedQueries(queryClient, searchQuery.queryKey),
    refresh: result.refetch,
  };
}
