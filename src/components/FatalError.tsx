import { ScrollView } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { tw } from '@/styles/tw';

import { AppText } from './AppText';
import { Logo } from './Brand';
import { Button } from './Button';

const TITLE = 'Safelight ran into a problem';

/** Shown when the app cannot start or render. It depends on no provider. */
export function FatalError({ onRetry }: { onRetry: () => void }) {
  useAnnouncement(TITLE);

  return (
    <ScrollView contentContainerStyle={tw`grow items-center justify-center gap-2 px-8 py-16`}>
      <Logo size={64} />
      <AppText role="heading" variant="section" style={tw`mt-2 text-center`}>
        {TITLE}
      </AppText>
      <AppText variant="label" color="secondary" style={tw`mb-3 max-w-80 text-center`}>
        Your photos and favorites are safe. If it happens again, check that this device has free
        space.
      </AppText>
      <Button label="Try again" onPress={() => onRetry()} />
    </ScrollView>
  );
}
