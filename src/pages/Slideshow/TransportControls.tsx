import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useIsShortWindow } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import { tw } from '@/styles/tw';

export function TransportControls({ player }: { player: SlideshowPlayer }) {
  const isPaused = useStore(player.store, state => state.isPaused);
  const isShort = useIsShortWindow();

  return (
    <View style={tw`flex-row items-center justify-between`}>
      <SettingToggle setting="slideshowShuffle" icon="shuffle" label="Shuffle" />
      <IconButton
        icon="play-skip-back"
        label="Previous slide"
        background={null}
        onPress={() => player.step(-1)}
      />
      <Touchable
        aria-label={isPaused ? 'Play' : 'Pause'}
        onPress={() => player.setPaused(!isPaused)}
        style={[
          tw`items-center justify-center rounded-full bg-accent`,
          isShort ? tw`h-12 w-12` : tw`h-16 w-16`,
        ]}
      >
        <Icon name={isPaused ? 'play' : 'pause'} size={isShort ? 24 : 28} />
      </Touchable>
      <IconButton
        icon="play-skip-forward"
        label="Next slide"
        background={null}
        onPress={() => player.step(1)}
      />
      <SettingToggle setting="slideshowLoop" icon="repeat" label="Loop" />
    </View>
  );
}

interface SettingToggleProps {
  setting: 'slideshowShuffle' | 'slideshowLoop';
  icon: IconName;
  label: string;
}

function SettingToggle({ setting, icon, label }: SettingToggleProps) {
  const [isOn, setIsOn] = useSetting(setting);

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      icon={icon}
      label={label}
      color={isOn ? 'highlight' : 'secondary'}
      background={isOn ? 'tint' : null}
      onPress={() => setIsOn(!isOn)}
    />
  );
}
