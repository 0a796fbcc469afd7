import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import { REMOTE_QUERY_KEY } from '@/services/api/queryClient';

import { useAppContainer } from './useAppContainer';
import { useSession } from './useSession';

export function useLibraries(serverId: string, options: { staleTime?: number } = {}) {
  const { api } = useAppContainer();
  const { accountUuid } = useSession();

  return useQuery({
    queryKey: [...REMOTE_QUERY_KEY, 'libraries', accountUuid, serverId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/servers/{id}/libraries', { params: { path: { id: serverId } }, signal }),
      ),
    ...options,
  });
}
