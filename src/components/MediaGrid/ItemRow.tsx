import range from 'lodash/range';
import { memo, type ComponentType } from 'react';

import type { MediaItem } from '@/services/api/types';
import type { CellKind, CellMetrics } from '@/services/grid/gridLayout';

import { CoverCard } from '../CoverCard';
import { MediaTile, type MediaTileProps } from '../MediaTile';
import { CellRow, PlaceholderCell } from './CellRow';

interface ItemRowProps {
  kind: CellKind;
  getItem: (index: number) => MediaItem | undefined;
  firstIndex: number;
  itemCount: number;
  metrics: CellMetrics;
  favoriteKeys: ReadonlySet<string>;
  Tile?: ComponentType<MediaTileProps>;
  onOpenItem: (index: number) => void;
  onOpenFolder?: (folder: MediaItem) => void;
}

export const ItemRow = memo(function ItemRow({
  kind,
  getItem,
  firstIndex,
  itemCount,
  metrics,
  favoriteKeys,
  Tile = MediaTile,
  onOpenItem,
  onOpenFolder,
}: ItemRowProps) {
  function renderCell(index: number) {
    const item = getItem(index);
    if (!item) {
      return <PlaceholderCell key={index} kind={kind} metrics={metrics} />;
    }
    if (item.kind === 'folder') {
      return (
        <CoverCard
          key={index}
          kind="folder"
          title={item.title}
          thumbPath={item.thumbPath}
          metrics={metrics}
          onPress={() => onOpenFolder?.(item)}
        />
      );
    }
    return (
      <Tile
        key={index}
        item={item}
        index={index}
        metrics={metrics}
        isFavorite={favoriteKeys.has(item.ratingKey)}
        onOpen={onOpenItem}
      />
    );
  }

  return (
    <CellRow kind={kind} metrics={metrics}>
      {range(firstIndex, firstIndex + itemCount).map(renderCell)}
    </CellRow>
  );
});
