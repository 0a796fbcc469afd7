import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getListQueryKey } from '@/hooks/pageQuery';
import { getFavoritesQuery } from '@/hooks/useFavorites';
import { useMediaList } from '@/hooks/useMediaList';
import { useLibraryContext } from '@/hooks/useSelectedLibrary';
import type { ListDescriptor } from '@/services/lists/listDescriptor';

import { getUnavailableKeysQuery } from './unavailableKeysQuery';

const FAVORITES: ListDescriptor = { kind: 'favorites' };

export function useFavoriteList() {
  const context = useLibraryContext();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const list = useMediaList(FAVORITES);
  const favorites = useQuery(getFavoritesQuery(context)).data;
  const reportedKeys = useQuery({ ...getUnavailableKeysQuery(context), enabled: isFocused }).data;

  // The list follows changes only while focused, so the Viewer keeps an item that is unfavorited.
  useEffect(() => {
    if (isFocused) {
      void queryClient.invalidateQueries({ queryKey: getListQueryKey(context, FAVORITES) });
    }
  }, [isFocused, favorites, queryClient, context]);

  const unavailableKeys = useMemo(() => new Set(reportedKeys), [reportedKeys]);
  const unavailableItems = useMemo(
    () => favorites?.filter(item => unavailableKeys.has(item.ratingKey)) ?? [],
    [favorites, unavailableKeys],
  );

  return { list, unavailableKeys, unavailableItems };
}
