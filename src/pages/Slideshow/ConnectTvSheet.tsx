import { ActivityIndicator, Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { palette } from '@/constants/theme';
import { tw } from '@/styles/tw';

interface ConnectionMethod {
  icon: IconName;
  title: string;
  instructions: string;
}

const WIRELESS_METHOD = Platform.select<ConnectionMethod>({
  android: {
    icon: 'wifi',
    title: 'Over Wi-Fi',
    instructions: 'Open Quick Settings, tap Cast or Smart View, and choose your TV.',
  },
  default: {
    icon: 'wifi',
    title: 'With AirPlay',
    instructions: 'Open Control Center, tap Screen Mirroring, and choose your TV.',
  },
});

const CABLE_METHOD: ConnectionMethod = {
  icon: 'tv-outline',
  title: 'With a cable',
  instructions: 'Plug this device into the TV with an HDMI adapter.',
};

export function ConnectTvSheet({ onClosed }: { onClosed: () => void }) {
  return (
    <Sheet title="Connect a TV" subtitle="Photos on the TV, controls here" onClosed={onClosed}>
      <View style={tw`gap-2`}>
        <MethodRow {...WIRELESS_METHOD} />
        <MethodRow {...CABLE_METHOD} />
      </View>
      <View style={tw`flex-row items-center justify-center gap-2.5 pb-1 pt-5`}>
        <ActivityIndicator aria-hidden color={palette.secondary} />
        <AppText variant="label" color="secondary" style={tw`shrink`}>
          Waiting for a TV…
        </AppText>
      </View>
    </Sheet>
  );
}

function MethodRow({ icon, title, instructions }: ConnectionMethod) {
  return (
    <View accessible style={tw`flex-row items-center gap-4 rounded-group bg-primary/5 p-4`}>
      <Icon name={icon} size={24} color="secondary" />
      <View style={tw`flex-1`}>
        <AppText isBold>{title}</AppText>
        <AppText variant="label" color="secondary">
          {instructions}
        </AppText>
      </View>
    </View>
  );
}
