import chunk from 'lodash/chunk';
import { FlatList } from 'react-native';

import { GridPage } from '@/components/GridPage';
import { useGridMetrics } from '@/components/MediaGrid/useGridMetrics';
import { useListWindowSize } from '@/components/MediaGrid/useListWindowSize';
import { PullToRefresh } from '@/components/PullToRefresh';
import { SectionTitle } from '@/components/SectionTitle';
import { StackHeader } from '@/components/StackHeader';
import { usePageInsets } from '@/hooks/useLayout';
import { useSearch } from '@/hooks/useSearch';
import { quoteQuery } from '@/services/search/searchText';
import type { PageProps } from '@/types/navigation';
import { formatCount } from '@/utils/format';

import { CollectionRow } from './CollectionRow';

const INITIAL_ROW_COUNT = 5;

/** Every collection that matches a query. The Search page beneath it keeps the results loaded. */
export function SearchCollectionsPage({ route }: PageProps<'SearchCollections'>) {
  const { query } = route.params;
  const { data, refetch } = useSearch(query);
  const collections = data?.collections ?? [];
  const metrics = useGridMetrics().card;
  const windowSize = useListWindowSize();
  const { bottom } = usePageInsets();

  return (
    <GridPage header={<StackHeader title={quoteQuery(query)} />}>
      <FlatList
        data={chunk(collections, metrics.columnCount)}
        renderItem={({ item }) => <CollectionRow collections={item} metrics={metrics} />}
        ListHeaderComponent={
          <SectionTitle title="Collections" detail={formatCount(collections.length)} />
        }
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={windowSize}
        contentContainerStyle={{ paddingBottom: bottom }}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
      />
    </GridPage>
  );
}
