import { useQuery } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import { REMOTE_QUERY_KEY } from '@/services/api/queryClient';

import { useAppContainer } from './useAppContainer';
import { useSession } from './useSession';

export function useServers() {
  const { api } = useAppContainer();
  const { accountUuid } = useSession();

  return useQuery({
    queryKey: [...REMOTE_QUERY_KEY, 'servers', accountUuid],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/servers', { signal })),
    staleTime: 0,
  });
}
