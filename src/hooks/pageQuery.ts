import { queryOptions, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { unwrapResponse } from '@/services/api/client';
import { getLibraryQueryKey } from '@/services/api/queryClient';
import type { MediaItem } from '@/services/api/types';
import type {
  ListDescriptor,
  PagedListDescriptor,
  UnpagedListDescriptor,
} from '@/services/lists/listDescriptor';
import { PAGE_SIZE, type LoadedPage } from '@/services/lists/paging';

import { getFavoritesQuery } from './useFavorites';
import { getItemDetailQuery } from './useItemDetail';
import { getSearchQuery } from './useSearch';
import type { LibraryContext } from './useSelectedLibrary';

/** The key prefix of all pages of `list`. */
export function getListQueryKey({ scope }: LibraryContext, list: ListDescriptor): QueryKey {
  return isUnpaged(list) ? ['slices', scope, list] : [...getLibraryQueryKey(scope), 'pages', list];
}

/** One page of any list. Grids, the Viewer and slideshows share pages through this query. */
export function getPageQuery(context: LibraryContext, list: ListDescriptor, pageIndex: number) {
  const queryKey: QueryKey = [...getListQueryKey(context, list), pageIndex];

  if (isUnpaged(list)) {
    return queryOptions({
      queryKey,
      queryFn: ({ client }) => loadSlice(client, context, list, pageIndex),
      // A slice stays unchanged while observed, unless it is invalidated.
      staleTime: Infinity,
      gcTime: 0,
      structuralSharing: false,
    });
  }

  const start = pageIndex * PAGE_SIZE;
  const { api, scope } = context;
  const params = {
    path: { key: scope.libraryKey },
    query: { serverId: scope.serverId, start, size: PAGE_SIZE, ...getListFilter(list) },
  };
  return queryOptions({
    queryKey,
    async queryFn({ signal }): Promise<LoadedPage> {
      const page = await unwrapResponse(api.GET('/libraries/{key}/items', { params, signal }));
      return { ...page, pageIndex, fetchedAtMs: Date.now() };
    },
  });
}

/** Refetches the library's observed queries, then cuts an unpaged `list` from the new data. */
export async function refreshList(
  client: QueryClient,
  context: LibraryContext,
  list: ListDescriptor,
): Promise<void> {
  await client.invalidateQueries({ queryKey: getLibraryQueryKey(context.scope) });
  if (isUnpaged(list)) {
    await client.invalidateQueries({ queryKey: getListQueryKey(context, list) });
  }
}

function isUnpaged(list: ListDescriptor): list is UnpagedListDescriptor {
  return list.kind === 'search' || list.kind === 'favorites' || list.kind === 'item';
}

function getListFilter(list: PagedListDescriptor) {
  switch (list.kind) {
    case 'folder':
      return { parent: list.parentKey, order: list.order };
    case 'timeline':
      return { view: 'timeline' as const, year: list.year };
    case 'day':
      return { date: list.date };
    case 'tag':
      return { tag: list.key };
    case 'playlist':
      return { playlist: list.key };
  }
}

/** Every slice is cut from the first one's snapshot, so a later change never shifts its offsets. */
async function loadSlice(
  client: QueryClient,
  context: LibraryContext,
  list: UnpagedListDescriptor,
  pageIndex: number,
): Promise<LoadedPage> {
  const firstPage = pageIndex > 0 ? await client.query(getPageQuery(context, list, 0)) : undefined;
  const snapshot = firstPage?.snapshot ?? (await loadUnpagedList(client, context, list));

  return {
    items: snapshot.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
    total: snapshot.length,
    folderCount: 0,
    revision: '',
    pageIndex,
    fetchedAtMs: Date.now(),
    snapshot,
  };
}

/** Prefers cached data of any age, so indexes match the results that the user saw. */
async function loadUnpagedList(
  client: QueryClient,
  context: LibraryContext,
  list: UnpagedListDescriptor,
): Promise<MediaItem[]> {
  switch (list.kind) {
    case 'favorites':
      return client.query(getFavoritesQuery(context));
    case 'item':
      return [
        await client.query({ ...getItemDetailQuery(context, list.ratingKey), staleTime: 'static' }),
      ];
    case 'search': {
      const results = await client.query({
        ...getSearchQuery(context, list.query),
        staleTime: 'static',
      });
      return list.group === 'all' ? [...results.photos, ...results.clips] : results[list.group];
    }
  }
}
