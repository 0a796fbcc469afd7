import type { ReactElement } from 'react';

import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { useUnreachableRedirect } from '@/hooks/useUnreachableRedirect';
import { isGoneError } from '@/services/api/errors';
import type { CellKind } from '@/services/grid/gridLayout';

import { ErrorState } from '../ErrorState';
import { GridSkeleton } from './GridSkeleton';
import { VirtualGrid, type VirtualGridProps } from './VirtualGrid';

interface MediaGridProps extends VirtualGridProps {
  emptyState: ReactElement;
  skeletonCellKind?: CellKind;
}

/** A list as a grid, with its loading, error and empty states. It needs a `GridPage` ancestor. */
export function MediaGrid({ emptyState, skeletonCellKind = 'tile', ...gridProps }: MediaGridProps) {
  const { list, width } = gridProps;
  const { server } = useSelectedLibrary();
  useUnreachableRedirect(list.error);

  if (list.error && (list.total === undefined || isGoneError(list.error))) {
    return <ErrorState error={list.error} server={server} onRetry={list.retryFailedPages} />;
  }
  if (list.total === undefined) {
    return <GridSkeleton cellKind={skeletonCellKind} width={width} />;
  }
  return list.total === 0 ? emptyState : <VirtualGrid {...gridProps} />;
}
