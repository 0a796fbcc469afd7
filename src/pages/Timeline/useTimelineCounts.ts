import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLibraryContext } from '@/hooks/useSelectedLibrary';
import { unwrapResponse } from '@/services/api/client';
import { getLibraryQueryKey } from '@/services/api/queryClient';

/** Each count is undefined until it has loaded. `today` is a calendar date. */
export function useTimelineCounts(revision: string | undefined, today: string) {
  const { api, scope } = useLibraryContext();
  const params = { path: { key: scope.libraryKey }, query: { serverId: scope.serverId } };
  const dayParams = { ...params, query: { ...params.query, date: today } };

  return {
    yearCounts: useRevisionQuery(['years'], revision, signal =>
      unwrapResponse(api.GET('/libraries/{key}/years', { params, signal })),
    ),
    monthCounts: useRevisionQuery(['months'], revision, signal =>
      unwrapResponse(api.GET('/libraries/{key}/months', { params, signal })),
    ),
    anniversaries: useRevisionQuery(['onThisDay', today], revision, signal =>
      unwrapResponse(api.GET('/libraries/{key}/on-this-day', { params: dayParams, signal })),
    ),
  };
}

/**
 * Caches a response until `revision` changes, and keeps returning it while it is refetched. It waits
 * for a `revision`, so counting never competes with the first page on a slow server. The revision is
 * not part of the key: during a Plex scan, each new key would abort the request in progress.
 */
function useRevisionQuery<Body>(
  keySuffix: string[],
  revision: string | undefined,
  fetchBody: (signal: AbortSignal) => Promise<Body>,
): Body | undefined {
  const { scope } = useLibraryContext();
  const { data, isSuccess, isFetching, refetch } = useQuery({
    queryKey: [...getLibraryQueryKey(scope), ...keySuffix],
    queryFn: async ({ signal }) => ({ revision, body: await fetchBody(signal) }),
    enabled: revision !== undefined,
    staleTime: Infinity,
  });

  const needsRefetch =
    isSuccess && !isFetching && revision !== undefined && data.revision !== revision;
  useEffect(() => {
    if (needsRefetch) {
      void refetch();
    }
  }, [needsRefetch, revision, refetch]);

  return data?.body;
}
