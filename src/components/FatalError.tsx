import { View } from 'react-native';

import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Logo } from './Brand';
import { Button } from './Button';

/** Shown when the app cannot start or render. It depends on no provider. */
export function FatalError({ onRetry }: { onRetry: () => void }) {
  return (
    <View role="alert" style={tw`flex-1 items-center justify-center gap-2 bg-page px-8`}>
      <Logo size={64} />
      <AppText role="heading" variant="section" style={tw`mt-2 text-center`}>
        Safelight ran into a problem
      </AppText>
      <AppText variant="label" color="secondary" style={tw`mb-3 max-w-80 text-center`}>
        Your photos and favorites are safe. If it happens again, check that this device has free
        space.
      </AppText>
      <Button label="Try again" onPress={() => onRetry()} />
    </View>
  );
}
