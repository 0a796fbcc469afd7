import { useCallback, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type VirtualizedListInstance,
} from 'react-native';
import { createStore } from 'zustand';

import { usePageInsets } from '@/hooks/useLayout';
import type { GridLayout } from '@/services/grid/gridLayout';
import {
  getAnchoredOffset,
  getVisibleRange,
  moveViewport,
  type Viewport,
} from '@/services/grid/viewport';

/** Tracks which items are visible, and keeps the first of them in place when `layout` changes. */
export function useGridViewport(layout: GridLayout) {
  const listRef = useRef<VirtualizedListInstance>(null);
  const scrollOffsetRef = useRef(0);
  const pendingOffsetRef = useRef<number | null>(null);
  const previousLayoutRef = useRef(layout);
  const bottomInset = usePageInsets().bottom;
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);
  const [viewportStore] = useState(() =>
    createStore<Viewport>(() => ({
      visibleRange: getVisibleRange(layout, 0, viewportHeight),
      isScrollingUp: false,
    })),
  );

  const trackOffset = useCallback(
    (offset: number) => {
      scrollOffsetRef.current = offset;
      const range = getVisibleRange(layout, offset, viewportHeight);
      viewportStore.setState(current => moveViewport(current, range));
    },
    [layout, viewportHeight, viewportStore],
  );

  function scrollToOffset(unclampedOffset: number) {
    const offset = Math.max(
      0,
      Math.min(unclampedOffset, layout.height + bottomInset - viewportHeight),
    );
    listRef.current?.scrollToOffset({ offset, animated: false });
    trackOffset(offset);
  }

  /** Puts the item's row at the top, below the title and the header that directly precede it. */
  function scrollToItem(itemIndex: number) {
    const row = layout.getRowOfItem(itemIndex);
    const rowAbove = layout.getRowAtOffset(row.offset - 1);
    const topRow = rowAbove.kind === 'title' ? rowAbove : row;
    scrollToOffset(row.firstIndex === 0 ? 0 : topRow.offset);
  }

  /** Centres the item's row unless it is fully visible. */
  function revealItem(itemIndex: number) {
    const row = layout.getRowOfItem(itemIndex);
    const rowTop = row.offset - scrollOffsetRef.current;
    const maxRowTop = viewportHeight - bottomInset - row.height;
    if (rowTop < 0 || rowTop > maxRowTop) {
      scrollToOffset(row.offset - maxRowTop / 2);
    }
  }

  const restoreAnchor = useEffectEvent(() => {
    const previousLayout = previousLayoutRef.current;
    const offset = getAnchoredOffset(previousLayout, layout, scrollOffsetRef.current);
    previousLayoutRef.current = layout;
    if (Math.abs(offset - scrollOffsetRef.current) < 1) {
      trackOffset(offset);
    } else {
      pendingOffsetRef.current = layout.height > previousLayout.height ? offset : null;
      scrollToOffset(offset);
    }
  });
  useLayoutEffect(() => restoreAnchor(), [layout, viewportHeight]);

  const scrollHandlers = {
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      // A hidden screen reports a height of 0.
      if (nativeEvent.layout.height > 0) {
        setViewportHeight(nativeEvent.layout.height);
      }
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      trackOffset(nativeEvent.contentOffset.y);
    },
    // The native view clamps a scroll command that arrives before its content has grown.
    onContentSizeChange() {
      if (pendingOffsetRef.current !== null) {
        scrollToOffset(pendingOffsetRef.current);
        pendingOffsetRef.current = null;
      }
    },
  };

  return { listRef, viewportHeight, viewportStore, scrollHandlers, scrollToItem, revealItem };
}
