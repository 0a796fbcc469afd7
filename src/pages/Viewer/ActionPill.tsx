import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { tw } from '@/styles/tw';

interface ActionPillProps {
  message: string;
  actionLabel: string;
  onPress: () => void;
}

/** A short notice over a picture, with one action. */
export function ActionPill({ message, actionLabel, onPress }: ActionPillProps) {
  useAnnouncement(message);

  return (
    <View
      style={tw`mx-4 flex-row items-center self-center rounded-[22px] border border-control bg-card pl-4`}
    >
      <AppText variant="label" style={tw`shrink py-2`}>
        {message}
      </AppText>
      <Touchable onPress={onPress} style={tw`min-h-11 justify-center pl-3 pr-4`}>
        <AppText variant="label" color="highlight" isBold>
          {actionLabel}
        </AppText>
      </Touchable>
    </View>
  );
}
