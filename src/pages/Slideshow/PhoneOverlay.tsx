import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarScrim } from '@/components/BarScrim';
import { FadingView } from '@/components/FadingView';
import { PAGE_MARGIN } from '@/constants/layout';
import type { SlideshowPlayer } from '@/services/slideshow/player';
import { tw } from '@/styles/tw';

import { DateCaption } from './DateCaption';
import { SlideGestures } from './SlideGestures';
import { StatusPill } from './StatusPill';
import { useControlsVisibility } from './useControlsVisibility';

interface PhoneOverlayProps {
  player: SlideshowPlayer;
  header: ReactNode;
  panel: ReactNode;
  isSheetOpen: boolean;
}

/** Everything that is drawn over the slide on the phone. */
export function PhoneOverlay({ player, header, panel, isSheetOpen }: PhoneOverlayProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isVisible, toggleVisibility, postponeHiding } = useControlsVisibility(
    player,
    isSheetOpen,
  );
  const bottomStyle = [
    tw`absolute gap-3`,
    { bottom: bottom + PAGE_MARGIN, left: left + PAGE_MARGIN, right: right + PAGE_MARGIN },
  ];

  return (
    <>
      <StatusBar style="light" hidden={!isVisible} />
      <NavigationBar hidden={!isVisible} />
      <SlideGestures player={player} onTap={toggleVisibility} />
      <FadingView isVisible={isVisible} onInteraction={postponeHiding}>
        <BarScrim edge="top" />
        <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>{header}</View>
      </FadingView>
      <StatusPill player={player} />
      <FadingView isVisible={!isVisible} style={bottomStyle}>
        <DateCaption player={player} />
      </FadingView>
      <FadingView isVisible={isVisible} onInteraction={postponeHiding} style={bottomStyle}>
        <DateCaption player={player} />
        {panel}
      </FadingView>
    </>
  );
}
