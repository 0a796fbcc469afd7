import clamp from 'lodash/clamp';
import { useCallback, useState } from 'react';

import { useAppContainer } from '@/hooks/useAppContainer';
import type { MediaList } from '@/hooks/useMediaList';
import type { MediaItem } from '@/services/api/types';
import { PAGE_SIZE, type IndexRange } from '@/services/lists/paging';
import { getWindowIndexes } from '@/services/viewer/listWindow';

interface Selection {
  index: number;
  /** Undefined until the page of `index` has loaded. */
  item?: MediaItem;
}

/** Tracks the item on screen. It keeps its identity when a refetch moves it to another index. */
export function useCurrentItem(list: MediaList, range: IndexRange, initialIndex: number) {
  const { viewerPosition } = useAppContainer();
  const [selection, setSelection] = useState<Selection>({ index: initialIndex });

  const index = findCurrentIndex(list, range, selection);
  const listedItem = list.getItem(index);
  if (listedItem && listedItem.ratingKey !== selection.item?.ratingKey) {
    setSelection({ index: selection.index, item: listedItem });
  }

  const selectIndex = useCallback(
    (nextIndex: number) => {
      setSelection({ index: nextIndex });
      viewerPosition.setState({ list: list.descriptor, index: nextIndex });
    },
    [viewerPosition, list.descriptor],
  );

  function acceptShift() {
    setSelection({ index, item: selection.item });
    viewerPosition.setState({ list: list.descriptor, index });
  }

  const hasShifted = index !== selection.index;
  return { index, item: selection.item, hasShifted, acceptShift, selectIndex };
}

function findCurrentIndex(list: MediaList, range: IndexRange, { index, item }: Selection): number {
  const holdsItem = (candidate: number) => list.getItem(candidate)?.ratingKey === item?.ratingKey;
  const shiftedIndex =
    item && !holdsItem(index)
      ? getWindowIndexes(index, PAGE_SIZE, range).find(holdsItem)
      : undefined;
  return shiftedIndex ?? clamp(index, range.firstIndex, range.lastIndex);
}
