import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Brand';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { palette } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFreeSavesLeft } from '@/hooks/useSaves';
import { describePlan } from '@/services/billing/planText';
import { describeFreeSaves } from '@/services/saves/saveText';
import { tw } from '@/styles/tw';

export function ProCard() {
  const navigation = useAppNavigation();
  const { entitlement, checkedAtMs } = useEntitlement();
  const freeSavesLeft = useFreeSavesLeft();
  const status =
    describePlan(entitlement, checkedAtMs)?.title ??
    `Free plan · ${describeFreeSaves(freeSavesLeft ?? 0)}`;

  return (
    <Touchable
      aria-label={`Safelight Pro, ${status}`}
      onPress={() => navigation.navigate('Pro')}
      style={tw`flex-row items-center gap-3 overflow-hidden rounded-group bg-card p-3.5`}
    >
      <LinearGradient
        colors={[palette.accent, palette.card]}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 0.85, y: 0.5 }}
        style={tw`absolute inset-0 opacity-35`}
      />
      <Logo size={36} />
      <View style={tw`flex-1`}>
        <AppText isBold>Safelight Pro</AppText>
        <AppText variant="label" style={tw`opacity-80`}>
          {status}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}
