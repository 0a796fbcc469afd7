import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { MAX_FORM_WIDTH } from '@/constants/layout';
import type { MediaItem } from '@/services/api/types';
import { getItemLabel } from '@/services/lists/itemLabel';
import {
  CURRENT_CELL_WIDTH,
  getCellFrame,
  getSideCellCount,
} from '@/services/viewer/filmstripLayout';
import { getWindowIndexes } from '@/services/viewer/listWindow';
import { tw } from '@/styles/tw';

import type { PagerModel } from '../pager/usePager';
import { useViewport } from '../useViewport';
import { useFilmstripScrub } from './useFilmstripScrub';

interface FilmstripProps {
  pager: PagerModel;
  /** The grid's tile size, so that the grid, the strip and the pages share cached thumbnails. */
  thumbnailSize: number;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

/** Mounts only the cells around the current item. */
export function Filmstrip({ pager, thumbnailSize, onScrubbingChange }: FilmstripProps) {
  const { list, range, index, jumpTo } = pager;
  const { gesture, stripPosition } = useFilmstripScrub(pager, onScrubbingChange);
  const sideCellCount = getSideCellCount(Math.min(useViewport().width, MAX_FORM_WIDTH));

  if (range.firstIndex === range.lastIndex) {
    return null;
  }
  return (
    <GestureDetector gesture={gesture}>
      <View testID="filmstrip" collapsable={false} style={tw`h-11 overflow-hidden`}>
        {getWindowIndexes(index, sideCellCount, range).map(cellIndex => (
          <FilmstripCell
            key={cellIndex}
            index={cellIndex}
            item={list.getItem(cellIndex)}
            isCurrent={cellIndex === index}
            stripPosition={stripPosition}
            thumbnailSize={thumbnailSize}
            onPress={() => jumpTo(cellIndex)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface FilmstripCellProps {
  index: number;
  item: MediaItem | undefined;
  isCurrent: boolean;
  stripPosition: DerivedValue<number>;
  thumbnailSize: number;
  onPress: () => void;
}

function FilmstripCell({
  index,
  item,
  isCurrent,
  stripPosition,
  thumbnailSize,
  onPress,
}: FilmstripCellProps) {
  const frameStyle = useAnimatedStyle(() => {
    const { left, width } = getCellFrame(index - stripPosition.get());
    return { width, transform: [{ translateX: left }] };
  });
  const outlineStyle = useAnimatedStyle(() => ({
    opacity: getCellFrame(index - stripPosition.get()).emphasis,
  }));

  return (
    <Animated.View
      style={[tw`absolute inset-y-0 left-1/2 overflow-hidden rounded-badge bg-card`, frameStyle]}
    >
      {item && (
        <Touchable
          aria-label={`Show ${getItemLabel(item)}`}
          aria-selected={isCurrent}
          onPress={onPress}
          style={tw`flex-1 items-center`}
        >
          {/* A fixed width, because expo-image reloads when its view is resized. */}
          <View style={[tw`flex-1`, { width: CURRENT_CELL_WIDTH }]}>
            <Thumbnail path={item.thumbPath} size={thumbnailSize} />
          </View>
          <Animated.View
            style={[tw`absolute inset-0 rounded-badge border-2 border-primary`, outlineStyle]}
          />
        </Touchable>
      )}
    </Animated.View>
  );
}
