import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { FadingView } from '@/components/FadingView';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { palette } from '@/constants/theme';
import type { ClipPlayback } from '@/services/playback/clipPlayback';
import { tw } from '@/styles/tw';

interface PlayButtonProps {
  playback: ClipPlayback;
  areControlsVisible: boolean;
}

/** Stays visible without the other controls while the clip is paused or loading. */
export function PlayButton({ playback, areControlsVisible }: PlayButtonProps) {
  const { isPlaying, isScrubbing, isReady } = useStore(
    playback.store,
    useShallow(({ isPlaying, isScrubbing, status }) => ({
      isPlaying,
      isScrubbing,
      isReady: status === 'ready',
    })),
  );
  const isBusy = isPlaying && !isReady;

  return (
    <FadingView isVisible={!isScrubbing && (areControlsVisible || !isPlaying || isBusy)}>
      <Touchable
        aria-label={isPlaying ? 'Pause' : 'Play'}
        aria-busy={isBusy}
        onPress={() => (isPlaying ? playback.pause() : playback.play())}
        style={[
          tw`h-16 w-16 items-center justify-center rounded-full bg-scrim`,
          !isPlaying && tw`pl-1`,
        ]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette.primary} />
        ) : (
          <Icon name={isPlaying ? 'pause' : 'play'} size={30} />
        )}
      </Touchable>
    </FadingView>
  );
}
