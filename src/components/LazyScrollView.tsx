import { createContext, use, useState, type Ref } from 'react';
import {
  ScrollView,
  View,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';

import { useIsPrefetchAllowed } from '@/hooks/useNetwork';

import { ThumbnailsPausedContext } from './Thumbnail';

interface Point {
  x: number;
  y: number;
}

/** The viewport's bottom right corner in content coordinates. Null when any item may load. */
const LoadLimitContext = createContext<Point | null>(null);

/** When prefetching is off, its `LazyItem` children request thumbnails only once scrolled to. */
export function LazyScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'> & { ref?: Ref<ScrollViewInstance> },
) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const loadLimit = { x: offset.x + size.width, y: offset.y + size.height };

  return (
    <LoadLimitContext value={useIsPrefetchAllowed() ? null : loadLimit}>
      <ScrollView
        {...props}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset)}
      />
    </LoadLimitContext>
  );
}

/** Its native parent must be the content of a `LazyScrollView`. */
export function LazyItem({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const loadLimit = use(LoadLimitContext);
  const isParentPaused = use(ThumbnailsPausedContext);
  const [origin, setOrigin] = useState<Point>({ x: Infinity, y: Infinity });
  const isPastLimit = loadLimit !== null && (origin.x >= loadLimit.x || origin.y >= loadLimit.y);

  return (
    <View style={style} onLayout={({ nativeEvent }) => setOrigin(nativeEvent.layout)}>
      <ThumbnailsPausedContext value={isParentPaused || isPastLimit}>
        {children}
      </ThumbnailsPausedContext>
    </View>
  );
}
