import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useChangeFavorites, useFavoriteKeys } from '@/hooks/useFavorites';
import { useFreeSavesLeft } from '@/hooks/useSaves';
import { useSelectionStore } from '@/hooks/useSelection';
import { describeFreeSaves } from '@/services/saves/saveText';
import { tw } from '@/styles/tw';
import { formatCount } from '@/utils/format';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useSaveItems } from '../Saves/useSaveItems';

/** The bar takes the height of the header that it covers, so its text cannot wrap. */
const BAR_TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.5 };

export function SelectionBar() {
  const selection = useSelectionStore();
  const { selectedItems, clearSelection } = useStore(selection);
  const favoriteKeys = useFavoriteKeys();
  const changeFavorites = useChangeFavorites();
  const freeSavesLeft = useFreeSavesLeft();

  const items = [...selectedItems.values()];
  const areAllFavorites = items.every(item => favoriteKeys.has(item.ratingKey));
  const title = `${formatCount(items.length)} selected`;
  useAnnouncement(title);
  useBackHandler(clearSelection);

  // Items past the free-save limit stay selected, ready to save after an upgrade.
  const { saveItems, savePrompt } = useSaveItems(rejectedItems =>
    selection.setState({
      selectedItems: new Map(rejectedItems.map(item => [item.ratingKey, item])),
    }),
  );

  function toggleFavorites() {
    changeFavorites({ items, isFavorite: !areAllFavorites });
    clearSelection();
  }

  return (
    <View style={tw`absolute inset-0 flex-row items-center gap-2 bg-page pl-3.5 pr-4`}>
      <IconButton icon="close" label="Cancel selection" onPress={clearSelection} />
      <View style={tw`flex-1`}>
        <AppText role="heading" variant="section" {...BAR_TEXT_PROPS}>
          {title}
        </AppText>
        {freeSavesLeft !== null && (
          <AppText variant="caption" color="secondary" {...BAR_TEXT_PROPS}>
            {describeFreeSaves(freeSavesLeft)}
          </AppText>
        )}
      </View>
      <IconButton
        icon={areAllFavorites ? 'heart' : 'heart-outline'}
        label={areAllFavorites ? 'Remove from favorites' : 'Add to favorites'}
        onPress={toggleFavorites}
      />
      <Button label="Save" icon="download-outline" shape="chip" onPress={() => saveItems(items)} />
      {savePrompt}
    </View>
  );
}
