import { useGridMetrics } from '@/components/MediaGrid/useGridMetrics';
import { SectionTitle } from '@/components/SectionTitle';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { SearchResults } from '@/hooks/useSearch';
import { formatMatchCount } from '@/services/search/searchText';

import { CollectionRow } from './CollectionRow';
import { SectionAction } from './SectionAction';

interface CollectionGroupProps {
  results: SearchResults;
  onOpen: () => void;
}

/** The first row of the matching folders, tags and albums. */
export function CollectionGroup({ results: { query, collections }, onOpen }: CollectionGroupProps) {
  const navigation = useAppNavigation();
  const metrics = useGridMetrics().card;

  function openAll() {
    onOpen();
    navigation.navigate('SearchCollections', { query });
  }

  if (collections.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Collections" detail={formatMatchCount(collections.length)}>
        {collections.length > metrics.columnCount && (
          <SectionAction text="See all" subject="collections" onPress={openAll} />
        )}
      </SectionTitle>
      <CollectionRow
        collections={collections.slice(0, metrics.columnCount)}
        metrics={metrics}
        onOpen={onOpen}
      />
    </>
  );
}
