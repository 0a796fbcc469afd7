import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useSaveItems } from '@/components/Saves/useSaveItems';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { PaletteColor } from '@/constants/theme';
import { useChangeFavorites, useFavoriteKeys } from '@/hooks/useFavorites';
import { isPlaceholderItem } from '@/services/viewer/itemTraits';
import { tw } from '@/styles/tw';

import type { PagerModel } from '../pager/usePager';
import { useViewerNavigation } from '../useViewerNavigation';

export function ActionRow({ pager, onOpenInfo }: { pager: PagerModel; onOpenInfo: () => void }) {
  const { list, index, item } = pager;
  const { startSlideshow } = useViewerNavigation();
  const { saveItems, savePrompt } = useSaveItems();
  const changeFavorites = useChangeFavorites();
  const favoriteKeys = useFavoriteKeys();
  const items = item && !isPlaceholderItem(item) ? [item] : [];
  const isDisabled = items.length === 0;
  const isFavorite = item !== undefined && favoriteKeys.has(item.ratingKey);

  return (
    <View style={tw`flex-row px-1`}>
      <ActionButton
        label="Favorite"
        icon={isFavorite ? 'heart' : 'heart-outline'}
        iconColor={isFavorite ? 'highlight' : 'primary'}
        aria-selected={isFavorite}
        disabled={isDisabled}
        onPress={() => changeFavorites({ items, isFavorite: !isFavorite })}
      />
      <ActionButton
        label="Save"
        icon="download-outline"
        disabled={isDisabled}
        onPress={() => saveItems(items)}
      />
      <ActionButton
        label="Info"
        icon="information-circle-outline"
        disabled={isDisabled}
        onPress={onOpenInfo}
      />
      <ActionButton
        label="Slideshow"
        icon="play-circle-outline"
        onPress={() => startSlideshow(list.descriptor, index)}
      />
      {savePrompt}
    </View>
  );
}

interface ActionButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  iconColor?: PaletteColor;
}

function ActionButton({ label, icon, iconColor, ...touchableProps }: ActionButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={tw`min-h-13 flex-1 items-center justify-center gap-0.5 px-0.5`}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={iconColor} />
      <AppText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}
