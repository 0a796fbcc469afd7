import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import { getLibraryQueryKey } from '@/services/api/queryClient';
import type { Schemas } from '@/services/api/types';

import { useLibraryContext, type LibraryContext } from './useSelectedLibrary';

/** `query` is the one that produced the results. */
export type SearchResults = Schemas['SearchResults'] & { query: string };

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

/** Returns the previous query's results while `query` loads. An empty `query` has no results. */
export function useSearch(query: string) {
  const isEnabled = query !== '';

  return useQuery({
    ...getSearchQuery(useLibraryContext(), query),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });
}
