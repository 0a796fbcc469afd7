import times from 'lodash/times';
import { useWindowDimensions, View } from 'react-native';

import type { CellKind } from '@/services/grid/gridLayout';
import { tw } from '@/styles/tw';

import { Skeleton } from '../Skeleton';
import { CellRow, PlaceholderCell } from './CellRow';
import { useGridMetrics } from './useGridMetrics';

export function GridSkeleton({ cellKind, width }: { cellKind: CellKind; width?: number }) {
  const gridMetrics = useGridMetrics(width);
  const metrics = gridMetrics[cellKind];
  const rowCount = Math.ceil(useWindowDimensions().height / metrics.rowHeight);

  return (
    <Skeleton style={tw`flex-1 overflow-hidden`}>
      <View style={[tw`justify-center px-4 pt-1`, { height: gridMetrics.titleHeight }]}>
        <View style={tw`h-4.5 w-28 rounded-card bg-card`} />
      </View>
      {times(rowCount, rowIndex => (
        <CellRow key={rowIndex} kind={cellKind} metrics={metrics}>
          {times(metrics.columnCount, columnIndex => (
            <PlaceholderCell key={columnIndex} kind={cellKind} metrics={metrics} />
          ))}
        </CellRow>
      ))}
    </Skeleton>
  );
}
