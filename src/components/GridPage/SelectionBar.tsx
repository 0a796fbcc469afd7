import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useChangeFavorites, useFavoriteKeys } from '@/hooks/useFavorites';
import { useSelectionStore } from '@/hooks/useSelection';
import { tw } from '@/styles/tw';
import { formatCount } from '@/utils/format';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export function SelectionBar() {
  const { selectedItems, clearSelection } = useStore(useSelectionStore());
  const favoriteKeys = useFavoriteKeys();
  const changeFavorites = useChangeFavorites();

  const items = [...selectedItems.values()];
  const areAllFavorites = items.every(item => favoriteKeys.has(item.ratingKey));
  const title = `${formatCount(items.length)} selected`;
  useAnnouncement(title);
  useBackHandler(clearSelection);

  function toggleFavorites() {
    changeFavorites({ items, isFavorite: !areAllFavorites });
    clearSelection();
  }

  return (
    <View style={tw`absolute inset-0 flex-row items-center gap-2 bg-page pl-3.5 pr-4`}>
      <IconButton icon="close" label="Cancel selection" onPress={clearSelection} />
      <AppText
        role="heading"
        variant="section"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={tw`flex-1`}
      >
        {title}
      </AppText>
      <IconButton
        icon={areAllFavorites ? 'heart' : 'heart-outline'}
        label={areAllFavorites ? 'Remove from favorites' : 'Add to favorites'}
        onPress={toggleFavorites}
      />
    </View>
  );
}
