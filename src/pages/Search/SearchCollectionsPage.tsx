import chunk from 'lodash/chunk';
import { FlatList } from 'react-native';

import { GridPage } from '@/components/GridPage';
import { useGridMetrics } from '@/components/MediaGrid/useGridMetrics';
import { PullToRefresh } from '@/components/PullToRefresh';
import { SectionTitle } from '@/components/SectionTitle';
import { StackHeader } from '@/components/StackHeader';
import { usePageInsets, useScrollIndicatorProps } from '@/hooks/useLayout';
import { useIsPrefetchAllowed } from '@/hooks/useNetwork';
import { useSearch } from '@/hooks/useSearch';
import { formatMatchCount, quoteQuery } from '@/services/search/searchText';
import type { PageProps } from '@/types/navigation';

import { CollectionRow } from './CollectionRow';

const INITIAL_ROW_COUNT = 5;

/** Every collection that matches a query. The Search page beneath it keeps the results loaded. */
export function SearchCollectionsPage({ route }: PageProps<'SearchCollections'>) {
  const { query } = route.params;
  const { results, refresh } = useSearch(query);
  const collections = results?.collections ?? [];
  const metrics = useGridMetrics().card;
  const isPrefetchAllowed = useIsPrefetchAllowed();
  const { bottom } = usePageInsets();
  const scrollIndicatorProps = useScrollIndicatorProps();

  return (
    <GridPage header={<StackHeader title={quoteQuery(query)} />}>
      <FlatList
        data={chunk(collections, metrics.columnCount)}
        renderItem={({ item }) => <CollectionRow collections={item} metrics={metrics} />}
        ListHeaderComponent={
          <SectionTitle title="Collections" detail={formatMatchCount(collections.length)} />
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={isPrefetchAllowed ? 3 : 1.25}
        contentContainerStyle={{ paddingBottom: bottom }}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        {...scrollIndicatorProps}
      />
    </GridPage>
  );
}
