import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_GAP, PAGE_MARGIN, TILE_GAP } from '@/constants/layout';
import type { CellKind, CellMetrics } from '@/services/grid/gridLayout';
import { tw } from '@/styles/tw';

const ROW_STYLES = {
  card: { gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN },
  tile: { gap: TILE_GAP },
};

interface CellProps {
  kind: CellKind;
  metrics: CellMetrics;
}

export function CellRow({ kind, metrics, children }: CellProps & { children: ReactNode }) {
  return (
    <View style={[tw`flex-row bg-page`, ROW_STYLES[kind], { height: metrics.rowHeight }]}>
      {children}
    </View>
  );
}

/** A cell whose item has not loaded. */
export function PlaceholderCell({ kind, metrics }: CellProps) {
  const size = { width: metrics.cellWidth, height: metrics.cellHeight };

  if (kind === 'tile') {
    return <View style={[tw`bg-card`, size]} />;
  }
  return (
    <View style={[tw`overflow-hidden rounded-card bg-card`, size]}>
      <View style={tw`flex-1 bg-raised`} />
      <View style={tw`mx-2.5 my-3 h-3 w-3/5 rounded-badge bg-raised`} />
    </View>
  );
}
