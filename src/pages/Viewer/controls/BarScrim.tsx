import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { palette } from '@/constants/theme';
import { tw } from '@/styles/tw';

/** Darkens its parent bar, and fades out beyond it toward the middle of the screen. */
export function BarScrim({ edge }: { edge: 'top' | 'bottom' }) {
  const isTop = edge === 'top';

  return (
    <View
      pointerEvents="none"
      style={[tw`absolute inset-0`, isTop ? tw`-bottom-12` : tw`-top-12 flex-col-reverse`]}
    >
      <View style={tw`flex-1 bg-scrim`} />
      <LinearGradient
        colors={isTop ? [palette.scrim, 'transparent'] : ['transparent', palette.scrim]}
        style={tw`h-14`}
      />
    </View>
  );
}
