import { queryOptions } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import differenceBy from 'lodash/differenceBy';

import { getFavoritesQuery } from '@/hooks/useFavorites';
import type { LibraryContext } from '@/hooks/useSelectedLibrary';
import { unwrapResponse } from '@/services/api/client';
import { getLibraryQueryKey } from '@/services/api/queryClient';
import type { MediaItem } from '@/services/api/types';
import { updateFavorites } from '@/services/database/favorites';

/** The backend's limit for `ratingKeys`. */
const BATCH_SIZE = 100;

/**
 * The rating keys of the favorites that Plex reports missing. Any failed request fails the whole
 * query, so it marks nothing. The reply also updates stored favorites, whose paths a scan can change.
 */
export function getUnavailableKeysQuery(context: LibraryContext) {
  const favoritesQuery = getFavoritesQuery(context);

  return queryOptions({
    queryKey: [...getLibraryQueryKey(context.scope), 'unavailableFavorites'],
    async queryFn({ client, signal }) {
      const favorites = await client.query(favoritesQuery);
      const existingItems = await fetchExistingItems(context, favorites, signal);
      const updatedCount = await updateFavorites(context.database, context.scope, existingItems);
      if (updatedCount > 0) {
        await client.invalidateQueries({ queryKey: favoritesQuery.queryKey });
      }
      return differenceBy(favorites, existingItems, 'ratingKey').map(item => item.ratingKey);
    },
  });
}

async function fetchExistingItems(
  { api, scope }: LibraryContext,
  items: MediaItem[],
  signal: AbortSignal,
): Promise<MediaItem[]> {
  const existingItems: MediaItem[] = [];
  for (const batch of chunk(items, BATCH_SIZE)) {
    const ratingKeys = batch.map(item => item.ratingKey).join(',');
    const params = { query: { serverId: scope.serverId, ratingKeys } };
    existingItems.push(...(await unwrapResponse(api.GET('/items', { params, signal }))));
  }
  return existingItems;
}
