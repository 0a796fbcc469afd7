import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '@/hooks/useLayout';
import { tw } from '@/styles/tw';

/** The card at the bottom of a slideshow. Its two parts sit side by side in a short window. */
export function Panel({ leading, trailing }: { leading: ReactNode; trailing: ReactNode }) {
  const isShort = useIsShortWindow();

  return (
    <View
      style={[
        tw`w-full self-center rounded-sheet bg-sheet/95`,
        isShort
          ? tw`max-w-160 flex-row items-center gap-4 px-3 py-2`
          : tw`max-w-105 gap-3 p-4 pb-3`,
      ]}
    >
      <View style={isShort && tw`flex-1`}>{leading}</View>
      <View style={isShort && tw`flex-1`}>{trailing}</View>
    </View>
  );
}
