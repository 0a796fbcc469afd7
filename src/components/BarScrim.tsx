import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { palette } from '@/constants/theme';
import { tw } from '@/styles/tw';

/** The fade eases out, because a linear one ends in a visible edge on a bright photo. */
const FADE_COLORS = [
  palette.scrim,
  `${palette.page}8C`,
  `${palette.page}66`,
  `${palette.page}38`,
  `${palette.page}12`,
  'transparent',
] as const;

/** Darkens its parent bar, and fades out beyond it toward the middle of the screen. */
export function BarScrim({ edge }: { edge: 'top' | 'bottom' }) {
  const isTop = edge === 'top';

  return (
    <View
      pointerEvents="none"
      style={[tw`absolute inset-0`, isTop ? tw`-bottom-14` : tw`-top-14 flex-col-reverse`]}
    >
      <View style={tw`flex-1 bg-scrim`} />
      <LinearGradient
        colors={FADE_COLORS}
        start={{ x: 0, y: isTop ? 0 : 1 }}
        end={{ x: 0, y: isTop ? 1 : 0 }}
        style={tw`h-17`}
      />
    </View>
  );
}
