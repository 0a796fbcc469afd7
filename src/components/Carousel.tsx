import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { tw } from '@/styles/tw';

import { getSectionTitleHeight, SectionTitle } from './SectionTitle';

export const CAROUSEL_CARD_HEIGHT = 100;

export function getCarouselHeight(fontScale: number): number {
  return getSectionTitleHeight(fontScale) + CAROUSEL_CARD_HEIGHT;
}

/** A titled horizontal row of cards, each `CAROUSEL_CARD_HEIGHT` high. */
export function Carousel({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionTitle title={title} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[tw`gap-2.5 px-4`, { height: CAROUSEL_CARD_HEIGHT }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}
