import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { getErrorIcon } from '@/components/ErrorState';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ErrorText } from '@/services/api/errorText';
import { tw } from '@/styles/tw';

/** Only its button takes touches, so the pager can still be swiped behind it. */
export function FailureMessage({ text, onRetry }: { text: ErrorText; onRetry: () => void }) {
  useAnnouncement(text.title);

  return (
    <>
      <View pointerEvents="none" style={tw`max-w-96 items-center gap-1.5 px-8`}>
        <Icon name={getErrorIcon(text)} size={40} color="secondary" />
        <AppText role="heading" variant="section" style={tw`text-center`}>
          {text.title}
        </AppText>
        <AppText variant="label" color="secondary" style={tw`text-center`}>
          {text.message}
        </AppText>
      </View>
      <Button label="Retry" onPress={() => onRetry()} style={tw`mb-10 mt-4`} />
    </>
  );
}
