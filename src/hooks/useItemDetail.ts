import { queryOptions } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import { getLibraryQueryKey } from '@/services/api/queryClient';

import type { LibraryContext } from './useSelectedLibrary';

export function getItemDetailQuery({ api, scope }: LibraryContext, ratingKey: string) {
  const params = { path: { ratingKey }, query: { serverId: scope.serverId } };

  return queryOptions({
    queryKey: [...getLibraryQueryKey(scope), 'item', ratingKey],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/items/{ratingKey}', { params, signal })),
  });
}
