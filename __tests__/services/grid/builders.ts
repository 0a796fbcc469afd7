import type { CellKind, GridMetrics, GridSection } from '@/services/grid/gridLayout';

export function buildSection(
  title: string,
  itemCount: number,
  cellKind: CellKind = 'tile',
): GridSection {
  return { title, itemCount, cellKind };
}

/** A grid 300 wide without gaps. Titles are 40 high and card rows 200. */
export function buildMetrics(columnCount: number): GridMetrics {
  const tileSide = 300 / columnCount;
  return {
    titleHeight: 40,
    tile: { columnCount, cellWidth: tileSide, cellHeight: tileSide, rowHeight: tileSide },
    card: { columnCount: 2, cellWidth: 150, cellHeight: 200, rowHeight: 200 },
  };
}
