import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import differenceBy from 'lodash/differenceBy';

import type { MediaItem } from '@/services/api/types';
import { deleteFavorites, insertFavorites, selectFavorites } from '@/services/database/favorites';
import { playSelectionHaptic } from '@/services/device/haptics';
import { showToast } from '@/services/device/toast';

import { useLibraryContext, type LibraryContext } from './useSelectedLibrary';

const NO_KEYS: ReadonlySet<string> = new Set();

interface FavoriteChange {
  items: MediaItem[];
  isFavorite: boolean;
}

export function getFavoritesQuery({ database, scope }: LibraryContext) {
  return queryOptions({
    queryKey: ['favorites', scope],
    queryFn: () => selectFavorites(database, scope),
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** The rating keys of the selected library's favorites. */
export function useFavoriteKeys(): ReadonlySet<string> {
  const query = getFavoritesQuery(useLibraryContext());
  return useQuery({ ...query, select: collectRatingKeys }).data ?? NO_KEYS;
}

export function useChangeFavorites(): (change: FavoriteChange) => void {
  const context = useLibraryContext();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ items, isFavorite }: FavoriteChange) =>
      isFavorite
        ? insertFavorites(context.database, context.scope, items)
        : deleteFavorites(context.database, context.scope, items),
    onMutate: playSelectionHaptic,
    onSuccess: (_result, change) =>
      queryClient.setQueryData(
        getFavoritesQuery(context).queryKey,
        favorites => favorites && applyChange(favorites, change),
      ),
    onError: () => showToast('error', 'Couldn’t update your favorites. Free up some space.'),
  }).mutate;
}

/** Mirrors the SQL statement, so a change does not reload every favorite. */
function applyChange(favorites: MediaItem[], { items, isFavorite }: FavoriteChange): MediaItem[] {
  return isFavorite
    ? [...differenceBy(items, favorites, 'ratingKey').reverse(), ...favorites]
    : differenceBy(favorites, items, 'ratingKey');
}

function collectRatingKeys(items: MediaItem[]): ReadonlySet<string> {
  return new Set(items.map(item => item.ratingKey));
}
