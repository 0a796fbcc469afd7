import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { tw } from '@/styles/tw';

import { Panel } from './Panel';

const TITLE = 'That’s the last one';

export function EndPanel({ onPlayAgain }: { onPlayAgain: () => void }) {
  const navigation = useAppNavigation();
  useAnnouncement(TITLE);

  return (
    <Panel
      leading={
        <AppText role="heading" variant="section" style={tw`text-center`}>
          {TITLE}
        </AppText>
      }
      trailing={
        <View style={tw`flex-row flex-wrap gap-3 py-1`}>
          <Button
            label="Done"
            variant="secondary"
            onPress={() => navigation.goBack()}
            style={tw`grow`}
          />
          <Button label="Play again" icon="refresh" onPress={onPlayAgain} style={tw`grow`} />
        </View>
      }
    />
  );
}
