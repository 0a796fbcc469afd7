import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { tw } from '@/styles/tw';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';

const MESSAGE = 'Couldn’t load more';

/** Centred, so the Timeline's scrubber does not cover its button. */
export function RetryCell({ height, onRetry }: { height: number; onRetry: () => void }) {
  useAnnouncement(MESSAGE);

  return (
    <View style={[tw`items-center justify-center px-4`, { height }]}>
      <View style={tw`flex-row items-center gap-2.5 rounded-group bg-card px-3.5 py-2`}>
        <Icon name="alert-circle-outline" size={20} color="secondary" />
        <AppText variant="label" numberOfLines={2} style={tw`shrink`}>
          {MESSAGE}
        </AppText>
        <Button label="Retry" variant="secondary" shape="chip" onPress={onRetry} />
      </View>
    </View>
  );
}
