import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import range from 'lodash/range';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { VirtualizedList } from 'react-native';

import { useFavoriteKeys } from '@/hooks/useFavorites';
import { usePageInsets } from '@/hooks/useLayout';
import type { MediaList } from '@/hooks/useMediaList';
import type { MediaItem } from '@/services/api/types';
import {
  createGridLayout,
  type GridLayout,
  type GridRow,
  type GridSection,
} from '@/services/grid/gridLayout';
import type { IndexRange } from '@/services/lists/paging';

import type { MediaTileProps } from '../MediaTile';
import { PullToRefresh } from '../PullToRefresh';
import { SectionTitle } from '../SectionTitle';
import { ThumbnailsPausedContext } from '../Thumbnail';
import { ItemRow } from './ItemRow';
import { PinchToResize } from './PinchToResize';
import { RetryCell } from './RetryCell';
import { useGridMetrics } from './useGridMetrics';
import { useGridViewport } from './useGridViewport';
import { useListWindowSize } from './useListWindowSize';
import { useViewerLink } from './useViewerLink';

export interface GridHandle {
  scrollToItem: (index: number) => void;
}

export interface VirtualGridProps {
  ref?: Ref<GridHandle>;
  list: MediaList;
  /** Must be memoized, and the item counts must add up to `list.total`. */
  sections: GridSection[];
  /** Scrolls with the rows. Its `height` must be exact, because no row is measured. */
  header?: { height: number; element: ReactElement };
  /** Defaults to the page's width. */
  width?: number;
  /** While true, no page or thumbnail is requested. */
  isLoadingPaused?: boolean;
  showsScrollIndicator?: boolean;
  Tile?: ComponentType<MediaTileProps>;
  onOpenFolder?: (folder: MediaItem) => void;
  onVisibleRangeChange?: (range: IndexRange) => void;
}

export function VirtualGrid({
  ref,
  list,
  sections,
  header,
  width,
  isLoadingPaused = false,
  showsScrollIndicator = true,
  Tile,
  onOpenFolder,
  onVisibleRangeChange,
}: VirtualGridProps) {
  const { descriptor, loadRange } = list;
  const isFocused = useIsFocused();
  const windowSize = useListWindowSize();
  const bottomInset = usePageInsets().bottom;
  const favoriteKeys = useFavoriteKeys();

  const metrics = useGridMetrics(width, list.total);
  const headerHeight = header?.height;
  const layout = useMemo(
    () => createGridLayout(sections, metrics, headerHeight),
    [sections, metrics, headerHeight],
  );
  const { listRef, viewportHeight, visibleRange, scrollHandlers, scrollToItem, revealItem } =
    useGridViewport(layout);
  const openViewer = useViewerLink(descriptor, metrics.tile.cellWidth, revealItem);
  useImperativeHandle(ref, () => ({ scrollToItem }));
  useScrollToTop(listRef);

  useEffect(() => onVisibleRangeChange?.(visibleRange), [onVisibleRangeChange, visibleRange]);
  useEffect(() => {
    if (!isLoadingPaused) {
      loadRange(visibleRange);
    }
  }, [isLoadingPaused, loadRange, visibleRange]);

  const retryRowOffset = findRetryRow(list, layout, visibleRange)?.offset;
  const renderRow = useCallback(
    ({ item: row }: { item: GridRow }) => {
      if (row.kind === 'title') {
        return <SectionTitle title={row.section.title} detail={row.section.detail} />;
      }
      if (row.offset === retryRowOffset) {
        return <RetryCell height={row.height} onRetry={list.retryFailedPages} />;
      }
      return (
        <ItemRow
          kind={row.kind}
          getItem={list.getItem}
          firstIndex={row.firstIndex}
          itemCount={row.itemCount}
          metrics={metrics[row.kind]}
          favoriteKeys={favoriteKeys}
          Tile={Tile}
          onOpenItem={openViewer}
          onOpenFolder={onOpenFolder}
        />
      );
    },
    [list, metrics, favoriteKeys, retryRowOffset, Tile, openViewer, onOpenFolder],
  );

  return (
    <ThumbnailsPausedContext value={isLoadingPaused || !isFocused}>
      <PinchToResize>
        <VirtualizedList
          ref={listRef}
          testID="media-grid"
          data={layout}
          getItemCount={getRowCount}
          getItem={getRow}
          getItemLayout={getRowLayout}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          ListHeaderComponent={header?.element}
          initialNumToRender={Math.ceil(viewportHeight / metrics.tile.rowHeight) + 1}
          windowSize={windowSize}
          scrollEventThrottle={16}
          showsVerticalScrollIndicator={showsScrollIndicator}
          contentContainerStyle={{ paddingBottom: bottomInset }}
          refreshControl={<PullToRefresh onRefresh={list.refresh} />}
          {...scrollHandlers}
        />
      </PinchToResize>
    </ThumbnailsPausedContext>
  );
}

/** Returns the first visible row that starts in a failed page, skipping a partly hidden row. */
function findRetryRow(
  list: MediaList,
  layout: GridLayout,
  { firstIndex, lastIndex }: IndexRange,
): GridRow | undefined {
  const failedRows = range(firstIndex, lastIndex + 1)
    .filter(list.hasFailed)
    .map(layout.getRowOfItem);
  return (
    failedRows.find(row => row.firstIndex > firstIndex && list.hasFailed(row.firstIndex)) ??
    failedRows[0]
  );
}

const getRowCount = (layout: GridLayout) => layout.rowCount;
const getRow = (layout: GridLayout, rowIndex: number) => layout.getRow(rowIndex);
const getRowKey = (_row: GridRow, rowIndex: number) => String(rowIndex);

function getRowLayout(layout: GridLayout, index: number) {
  const { offset, height } = layout.getRow(index);
  return { index, offset, length: height };
}
