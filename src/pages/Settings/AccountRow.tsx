import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { PromptSheet } from '@/components/PromptSheet';
import { SettingsRow } from '@/components/SettingsRow';
import { useAppContainer } from '@/hooks/useAppContainer';
import { useSaveJobs } from '@/hooks/useSaves';
import { useSession } from '@/hooks/useSession';
import { isJobPending } from '@/services/saves/jobs';

const MESSAGE = 'Your favorites stay on this device for when you sign in again.';

export function AccountRow() {
  const { sessionActions } = useAppContainer();
  const { username } = useSession();
  const hasPendingJobs = useSaveJobs().some(isJobPending);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        icon="person-circle-outline"
        label={username}
        aria-label={`Sign out, ${username}`}
        onPress={() => setIsConfirming(true)}
      >
        <AppText color="highlight" isBold>
          Sign out
        </AppText>
      </SettingsRow>
      {isConfirming && (
        <PromptSheet
          title="Sign out?"
          message={hasPendingJobs ? `Saves in progress will stop. ${MESSAGE}` : MESSAGE}
          actions={[{ label: 'Sign out', onPress: sessionActions.signOut }, { label: 'Cancel' }]}
          onClosed={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
