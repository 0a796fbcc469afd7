import { CoverCard } from '@/components/CoverCard';
import { CellRow } from '@/components/MediaGrid/CellRow';
import type { Schemas } from '@/services/api/types';
import type { CellMetrics } from '@/services/grid/gridLayout';

import { useOpenCollection } from './useOpenCollection';

interface CollectionRowProps {
  collections: Schemas['Collection'][];
  metrics: CellMetrics;
  onOpen?: () => void;
}

export function CollectionRow({ collections, metrics, onOpen }: CollectionRowProps) {
  const openCollection = useOpenCollection();

  return (
    <CellRow kind="card" metrics={metrics}>
      {collections.map(collection => (
        <CoverCard
          key={`${collection.kind}/${collection.key}`}
          kind={collection.kind}
          title={collection.title}
          thumbPath={collection.thumbPath}
          metrics={metrics}
          onPress={() => {
            onOpen?.();
            openCollection(collection);
          }}
        />
      ))}
    </CellRow>
  );
}
