import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import { tw } from '@/styles/tw';

import { IntervalPicker } from './IntervalPicker';
import { Panel } from './Panel';
import { TransportControls } from './TransportControls';

interface ControlPanelProps {
  player: SlideshowPlayer;
  onOpenOptions: () => void;
}

export function ControlPanel({ player, onOpenOptions }: ControlPanelProps) {
  return (
    <Panel
      leading={<TransportControls player={player} />}
      trailing={
        <View style={tw`flex-row items-center gap-1.5`}>
          <IntervalPicker />
          <IconButton
            icon="options-outline"
            label="Slideshow options"
            background={null}
            onPress={onOpenOptions}
          />
        </View>
      }
    />
  );
}
