import { queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import { getLibraryQueryKey } from '@/services/api/queryClient';

import type { LibraryContext } from './useSelectedLibrary';

export function getSearchQuery({ api, scope }: LibraryContext, query: string) {
  const params = { path: { key: scope.libraryKey }, query: { serverId: scope.serverId, q: query } };

  return queryOptions({
    queryKey: [...getLibraryQueryKey(scope), 'search', query],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/libraries/{key}/search', { params, signal })),
  });
}
