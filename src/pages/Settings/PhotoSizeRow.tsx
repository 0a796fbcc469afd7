import times from 'lodash/times';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LinkRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useSetting } from '@/hooks/useSetting';
import { TILE_SIZES, type TileSize } from '@/services/grid/cellMetrics';
import { tw } from '@/styles/tw';

/** `columnCount` is that of an upright phone. */
const OPTIONS: Record<TileSize, { label: string; columnCount: number }> = {
  tiny: { label: 'Tiny', columnCount: 5 },
  small: { label: 'Small', columnCount: 4 },
  medium: { label: 'Medium', columnCount: 3 },
  large: { label: 'Large', columnCount: 2 },
};

/** The alternative to pinching a grid. */
export function PhotoSizeRow() {
  const [tileSize, setTileSize] = useSetting('tileSize');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LinkRow
        icon="grid-outline"
        label="Photo size"
        value={OPTIONS[tileSize].label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Photo size"
          subtitle="You can also pinch any grid."
          onClosed={() => setIsSheetOpen(false)}
        >
          <View role="radiogroup" aria-label="Photo size" style={tw`flex-row gap-2 pb-2 pt-1`}>
            {TILE_SIZES.map(size => (
              <SizeOption
                key={size}
                size={size}
                isSelected={size === tileSize}
                onPress={() => setTileSize(size)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

interface SizeOptionProps {
  size: TileSize;
  isSelected: boolean;
  onPress: () => void;
}

function SizeOption({ size, isSelected, onPress }: SizeOptionProps) {
  const { label, columnCount } = OPTIONS[size];

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={tw`flex-1 gap-2`}
    >
      <View
        style={tw.style(
          'aspect-square gap-0.5 rounded-group border-2 p-2',
          isSelected ? 'border-highlight bg-tint' : 'border-control',
        )}
      >
        {times(columnCount, rowIndex => (
          <View key={rowIndex} style={tw`flex-1 flex-row gap-0.5`}>
            {times(columnCount, columnIndex => (
              <View
                key={columnIndex}
                style={tw.style('flex-1 rounded-sm', isSelected ? 'bg-highlight' : 'bg-track')}
              />
            ))}
          </View>
        ))}
      </View>
      <AppText
        variant="label"
        color={isSelected ? 'primary' : 'secondary'}
        isBold={isSelected}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={tw`text-center`}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
