import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useChangeFavorites } from '@/hooks/useFavorites';
import type { MediaItem } from '@/services/api/types';
import { tw } from '@/styles/tw';
import { formatQuantity } from '@/utils/format';

export function UnavailableNotice({ items }: { items: MediaItem[] }) {
  const changeFavorites = useChangeFavorites();
  const message = `${formatQuantity(items.length, 'item')} no longer on Plex`;
  useAnnouncement(message);

  return (
    <View
      style={tw`mx-4 flex-row flex-wrap items-center gap-x-2 rounded-group bg-card py-1 pl-3.5 pr-2`}
    >
      <AppText variant="label" style={tw`min-w-16 flex-1`}>
        {message}
      </AppText>
      <Button
        label="Remove all unavailable"
        variant="secondary"
        shape="chip"
        onPress={() => changeFavorites({ items, isFavorite: false })}
        style={tw`max-w-full`}
      />
    </View>
  );
}
