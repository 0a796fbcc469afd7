import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import type { PlayerState } from '@/services/slideshow/playerTypes';
import { tw } from '@/styles/tw';
import { formatCount } from '@/utils/format';

import type { TvPresentation } from './useTvPresentation';

/** In points at the default text size. Below it, the TV button's label leaves the title no room. */
const MIN_WIDTH_FOR_TV_LABEL = 300;

interface SlideshowHeaderProps {
  title: string;
  player: SlideshowPlayer;
  tv: TvPresentation;
}

export function SlideshowHeader({ title, player, tv }: SlideshowHeaderProps) {
  const navigation = useAppNavigation();
  const counter = useStore(player.store, formatCounter);
  const hasFailed = useStore(
    player.store,
    ({ status }) => status === 'failed' || status === 'unplayable',
  );

  return (
    <View style={tw`flex-row items-center gap-2.5 py-2 pl-3.5 pr-4`}>
      <IconButton icon="close" label="End slideshow" onPress={() => navigation.goBack()} />
      <View style={tw`flex-1`}>
        <AppText role="heading" isBold numberOfLines={1}>
          {title}
        </AppText>
        {counter !== undefined && (
          <AppText variant="caption" numberOfLines={1} style={tw`tabular-nums opacity-85`}>
            {counter}
          </AppText>
        )}
      </View>
      {!hasFailed && <TvButton tv={tv} />}
    </View>
  );
}

function TvButton({ tv }: { tv: TvPresentation }) {
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = tv.isPresenting
    ? ({
        label: 'Showing on TV',
        accessibilityHint: 'Moves the slideshow back to this screen',
        icon: 'tv',
        onPress: tv.stop,
      } as const)
    : ({ label: 'Show on TV', icon: 'tv-outline', onPress: tv.start } as const);

  return width / fontScale < MIN_WIDTH_FOR_TV_LABEL ? (
    <IconButton {...buttonProps} background={tv.isPresenting ? 'accent' : 'control'} />
  ) : (
    <Button {...buttonProps} shape="chip" variant={tv.isPresenting ? 'primary' : 'secondary'} />
  );
}

function formatCounter({ currentItem, slideNumber, total }: PlayerState): string | undefined {
  if (!currentItem) {
    return undefined;
  }
  return total === undefined
    ? `Slide ${formatCount(slideNumber)}`
    : `${formatCount(slideNumber)} of ${formatCount(total)}`;
}
