import { LinearGradient } from 'expo-linear-gradient';
import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { palette } from '@/constants/theme';
import { tw } from '@/styles/tw';

import { LazyItem, LazyScrollView } from './LazyScrollView';
import { getSectionTitleHeight, SectionTitle } from './SectionTitle';

const CARD_HEIGHT = 100;

interface CarouselProps {
  title: string;
  /** The cards, which are stretched to `CARD_HEIGHT`. */
  children: ReactNode;
}

export function getCarouselHeight(fontScale: number): number {
  return getSectionTitleHeight(fontScale) + CARD_HEIGHT;
}

export function Carousel({ title, children }: CarouselProps) {
  return (
    <View>
      <SectionTitle title={title} />
      <LazyScrollView
        testID="carousel"
        horizontal
        // iOS ignores a tap on the status bar while two visible scroll views have `scrollsToTop`.
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[tw`gap-2.5 px-4`, { height: CARD_HEIGHT }]}
      >
        {Children.map(children, card => (
          <LazyItem style={tw`flex-row`}>{card}</LazyItem>
        ))}
      </LazyScrollView>
    </View>
  );
}

/** Text over the bottom of a card's picture. The gradient ends above it, so it is on full scrim. */
export function CardCaption({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  return (
    <>
      <LinearGradient colors={['transparent', palette.scrim]} style={tw`h-7`} />
      <View style={[tw`bg-scrim`, style]}>{children}</View>
    </>
  );
}
