import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useSelectionStore } from '@/hooks/useSelection';
import type { MediaItem } from '@/services/api/types';
import { playSelectionHaptic } from '@/services/device/haptics';
import type { CellMetrics } from '@/services/grid/gridLayout';
import { getItemLabel } from '@/services/lists/itemLabel';
import { isPlaceholderItem } from '@/services/viewer/itemTraits';
import { tw } from '@/styles/tw';
import { formatDuration } from '@/utils/format';

import { CornerBadge } from './CornerBadge';
import { Icon } from './Icon';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'select', label: 'Select' }];

export interface MediaTileProps {
  item: MediaItem;
  index: number;
  metrics: CellMetrics;
  isFavorite: boolean;
  onOpen: (index: number) => void;
}

/** A tap opens the item, or toggles it while others are selected. A long press selects it. */
export const MediaTile = memo(function MediaTile({
  item,
  index,
  metrics,
  isFavorite,
  onOpen,
}: MediaTileProps) {
  const selection = useSelectionStore();
  const isSelected = useStore(selection, state => state.selectedItems.has(item.ratingKey));

  function toggleSelection() {
    if (isPlaceholderItem(item)) {
      return;
    }
    playSelectionHaptic();
    selection.getState().toggleItem(item);
  }

  return (
    <Touchable
      aria-label={isFavorite ? `${getItemLabel(item)}, favorite` : getItemLabel(item)}
      aria-selected={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleSelection}
      onPress={() =>
        selection.getState().selectedItems.size > 0 ? toggleSelection() : onOpen(index)
      }
      onLongPress={toggleSelection}
      style={[tw`bg-card`, { width: metrics.cellWidth, height: metrics.cellHeight }]}
    >
      <Thumbnail path={item.thumbPath} size={metrics.cellWidth} />
      {item.kind === 'clip' && (
        <CornerBadge
          icon="play"
          label={formatDuration(item.durationMs ?? 0)}
          style={tw`bottom-1.5 right-1.5`}
        />
      )}
      {isFavorite && (
        <View
          style={tw`absolute bottom-1 left-1 h-6 w-6 items-center justify-center rounded-full bg-scrim`}
        >
          <Icon name="heart" size={15} />
        </View>
      )}
      {isSelected && (
        <View style={tw`absolute inset-0 items-end bg-page/35 p-1.5`}>
          <View
            style={tw`h-6 w-6 items-center justify-center rounded-full border-[1.5px] border-primary bg-accent`}
          >
            <Icon name="checkmark" size={15} />
          </View>
        </View>
      )}
    </Touchable>
  );
});
