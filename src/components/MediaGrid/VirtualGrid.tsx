import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import range from 'lodash/range';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import { View, VirtualizedList } from 'react-native';
import { useStore } from 'zustand';

import { useFavoriteKeys } from '@/hooks/useFavorites';
import { usePageInsets, useScrollIndicatorProps } from '@/hooks/useLayout';
import type { MediaList } from '@/hooks/useMediaList';
import { useIsPrefetchAllowed } from '@/hooks/useNetwork';
import type { MediaItem } from '@/services/api/types';
import {
  createGridLayout,
  type GridLayout,
  type GridRow,
  type GridSection,
} from '@/services/grid/gridLayout';
import { getThumbnailRange, type Viewport } from '@/services/grid/viewport';
import type { IndexRange } from '@/services/lists/paging';
import { tw } from '@/styles/tw';

import type { MediaTileProps } from '../MediaTile';
import { PullToRefresh } from '../PullToRefresh';
import { SectionTitle } from '../SectionTitle';
import { GridSkeleton } from './GridSkeleton';
import { ItemRow } from './ItemRow';
import { PinchToResize } from './PinchToResize';
import { RetryCell } from './RetryCell';
import { ThumbnailsPausedProvider } from './ThumbnailsPausedProvider';
import { useGridMetrics } from './useGridMetrics';
import { useGridViewport } from './useGridViewport';
import { useViewerLink } from './useViewerLink';

/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 3;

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
  const isPrefetchAllowed = useIsPrefetchAllowed();
  const bottomInset = usePageInsets().bottom;
  const scrollIndicatorProps = useScrollIndicatorProps();
  const favoriteKeys = useFavoriteKeys();

  const metrics = useGridMetrics(width, list.total);
  const headerHeight = header?.height;
  const layout = useMemo(
    () => createGridLayout(sections, metrics, headerHeight),
    [sections, metrics, headerHeight],
  );
  const { listRef, viewportHeight, viewportStore, scrollHandlers, scrollToItem, revealItem } =
    useGridViewport(layout);
  const openViewer = useViewerLink(descriptor, metrics.tile.cellWidth, revealItem);
  useImperativeHandle(ref, () => ({ scrollToItem }));
  useScrollToTop(listRef);

  const followViewport = useEffectEvent(({ visibleRange }: Viewport) => {
    onVisibleRangeChange?.(visibleRange);
    if (!isLoadingPaused) {
      loadRange(visibleRange);
    }
  });
  useEffect(() => {
    followViewport(viewportStore.getState());
    return viewportStore.subscribe(viewport => followViewport(viewport));
  }, [viewportStore, isLoadingPaused, loadRange]);

  function areThumbnailsPaused(viewport: Viewport, itemIndex: number) {
    const { firstIndex, lastIndex } = getThumbnailRange(viewport, isPrefetchAllowed);
    return isLoadingPaused || !isFocused || itemIndex < firstIndex || itemIndex > lastIndex;
  }

  const retryRowOffset = useStore(
    viewportStore,
    ({ visibleRange }) => findRetryRow(list, layout, visibleRange)?.offset,
  );

  function renderRow({ item: row }: { item: GridRow }) {
    if (row.kind === 'title') {
      return (
        <View style={tw`bg-page`}>
          <SectionTitle title={row.section.title} detail={row.section.detail} />
        </View>
      );
    }
    if (row.offset === retryRowOffset) {
      return <RetryCell height={row.height} onRetry={list.retryFailedPages} />;
    }
    return (
      <ThumbnailsPausedProvider
        viewportStore={viewportStore}
        selectIsPaused={viewport => areThumbnailsPaused(viewport, row.firstIndex)}
      >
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
      </ThumbnailsPausedProvider>
    );
  }

  return (
    // Each row has its own value; this one applies to the header.
    <ThumbnailsPausedProvider
      viewportStore={viewportStore}
      selectIsPaused={viewport => areThumbnailsPaused(viewport, 0)}
    >
      {/* Rows mount a frame after a jump. This shows in their place, so scrubbing does not flash. */}
      {isLoadingPaused && (
        <View aria-hidden style={tw`absolute inset-0`}>
          <GridSkeleton cellKind="tile" width={width} />
        </View>
      )}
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
          ListHeaderComponentStyle={tw`bg-page`}
          ListFooterComponent={<View />}
          ListFooterComponentStyle={[tw`grow bg-page`, { minHeight: bottomInset }]}
          initialNumToRender={Math.ceil(viewportHeight / metrics.tile.rowHeight) + 1}
          windowSize={WINDOW_SIZE}
          scrollEventThrottle={16}
          showsVerticalScrollIndicator={showsScrollIndicator}
          contentContainerStyle={tw`grow`}
          refreshControl={<PullToRefresh onRefresh={list.refresh} />}
          {...scrollIndicatorProps}
          {...scrollHandlers}
        />
      </PinchToResize>
    </ThumbnailsPausedProvider>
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
