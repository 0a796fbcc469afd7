import { CancelledError, type QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '@/constants/time';
import { getPageQuery } from '@/hooks/pageQuery';
import type { LibraryContext } from '@/hooks/useSelectedLibrary';
import { unwrapResponse } from '@/services/api/client';
import { isRecoverableError } from '@/services/api/errors';
import type { MediaAccess } from '@/services/api/mediaSources';
import type { NetworkState } from '@/services/device/network';
import type { ListDescriptor } from '@/services/lists/listDescriptor';
import type { LoadedPage } from '@/services/lists/paging';
import { openClipSession } from '@/services/playback/clipSession';
import type { PlayerDependencies } from '@/services/slideshow/playerTypes';

/** The player's access to the backend. */
export function createPlayerRequests(
  queryClient: QueryClient,
  context: LibraryContext,
  access: MediaAccess,
  getNetwork: () => NetworkState,
): Pick<PlayerDependencies, 'access' | 'loadPage' | 'probeServer' | 'openClip'> {
  return {
    access,
    loadPage: (list, pageIndex) => loadSlideshowPage(queryClient, context, list, pageIndex),
    probeServer: signal => probeLibrary(context, signal),
    openClip: request =>
      openClipSession({ ...request, api: context.api, access, network: getNetwork() }),
  };
}

/** Reads a page through the cache that grids and the Viewer use. */
async function loadSlideshowPage(
  queryClient: QueryClient,
  context: LibraryContext,
  list: ListDescriptor,
  pageIndex: number,
): Promise<LoadedPage> {
  const query = getPageQuery(context, list, pageIndex);
  let cachedPage: LoadedPage | undefined;
  try {
    cachedPage = await queryClient.query(query);
    // A stored page can be months old, and a folder's counts are read only once per slideshow.
    const isOutdated = list.kind === 'folder' && Date.now() - cachedPage.fetchedAtMs > MINUTE_MS;
    return isOutdated ? await queryClient.query({ ...query, staleTime: 0 }) : cachedPage;
  } catch (error) {
    // A grid that stops showing a page cancels the request that both were waiting for.
    if (error instanceof CancelledError && error.revert) {
      return loadSlideshowPage(queryClient, context, list, pageIndex);
    }
    if (cachedPage && isRecoverableError(error)) {
      return cachedPage;
    }
    throw error;
  }
}

/** The smallest request that reaches the library. It bypasses the query cache. */
function probeLibrary({ api, scope }: LibraryContext, signal?: AbortSignal) {
  const params = {
    path: { key: scope.libraryKey },
    query: { serverId: scope.serverId, start: 0, size: 1 },
  };
  return unwrapResponse(api.GET('/libraries/{key}/items', { params, signal }));
}
