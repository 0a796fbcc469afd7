import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SwitchRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { useSetting } from '@/hooks/useSetting';
import { tw } from '@/styles/tw';

interface OptionsSheetProps {
  /** Whether the list is sorted by date, and so can play oldest first. */
  isDated: boolean;
  onClosed: () => void;
}

export function OptionsSheet({ isDated, onClosed }: OptionsSheetProps) {
  const [isShuffled] = useSetting('slideshowShuffle');

  return (
    <Sheet title="Slideshow options" onClosed={onClosed}>
      <View style={tw`rounded-group bg-primary/5`}>
        <SwitchRow setting="slideshowMuted" icon="volume-mute-outline" label="Mute clips" />
        <Divider bold style={tw`mx-3.5`} />
        <SwitchRow setting="slideshowShowsDate" icon="calendar-outline" label="Show dates" />
        {isDated && (
          <>
            <Divider bold style={tw`mx-3.5`} />
            <SwitchRow
              setting="slideshowOldestFirst"
              icon="time-outline"
              label="Oldest first"
              value={isShuffled ? 'Shuffle is on' : undefined}
              disabled={isShuffled}
            />
          </>
        )}
      </View>
    </Sheet>
  );
}
