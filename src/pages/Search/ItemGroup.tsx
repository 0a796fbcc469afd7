import range from 'lodash/range';
import { useCallback, useMemo } from 'react';

import { LazyItem } from '@/components/LazyScrollView';
import { ItemRow } from '@/components/MediaGrid/ItemRow';
import { useGridMetrics } from '@/components/MediaGrid/useGridMetrics';
import { SectionTitle } from '@/components/SectionTitle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFavoriteKeys } from '@/hooks/useFavorites';
import type { SearchResults } from '@/hooks/useSearch';
import type { ListDescriptor } from '@/services/lists/listDescriptor';
import { formatMatchCount, quoteQuery, SEARCH_GROUP_TITLES } from '@/services/search/searchText';

import { SectionAction } from './SectionAction';

const PREVIEW_ROW_COUNT = 2;

interface ItemGroupProps {
  group: 'photos' | 'clips';
  results: SearchResults;
  onOpen: () => void;
}

/** The first rows of the matching photos or clips. */
export function ItemGroup({ group, results, onOpen }: ItemGroupProps) {
  const { query, [group]: items } = results;
  const navigation = useAppNavigation();
  const favoriteKeys = useFavoriteKeys();
  const metrics = useGridMetrics().tile;
  const { columnCount, cellWidth } = metrics;
  const previewCount = Math.min(items.length, PREVIEW_ROW_COUNT * columnCount);
  const list = useMemo<ListDescriptor>(() => ({ kind: 'search', query, group }), [query, group]);

  const openItem = useCallback(
    (index: number) => {
      onOpen();
      navigation.navigate('Viewer', { list, index, thumbnailSize: cellWidth });
    },
    [onOpen, navigation, list, cellWidth],
  );

  function openAll() {
    onOpen();
    navigation.navigate('Collection', { title: quoteQuery(query), list });
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={SEARCH_GROUP_TITLES[group]} detail={formatMatchCount(items.length)}>
        {items.length > previewCount && (
          <SectionAction text="See all" subject={group} onPress={openAll} />
        )}
      </SectionTitle>
      {range(0, previewCount, columnCount).map(firstIndex => (
        <LazyItem key={firstIndex}>
          <ItemRow
            kind="tile"
            getItem={index => items[index]}
            firstIndex={firstIndex}
            itemCount={Math.min(columnCount, previewCount - firstIndex)}
            metrics={metrics}
            favoriteKeys={favoriteKeys}
            onOpenItem={openItem}
          />
        </LazyItem>
      ))}
    </>
  );
}
