import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePageInsets } from '@/hooks/useLayout';
import { TRIAL_DAY_COUNT } from '@/services/billing/entitlement';
import { tw } from '@/styles/tw';

import type { BillingRequest } from './useBillingRequest';

export function ProActions({ request }: { request: BillingRequest }) {
  const { runAction, pendingAction, errorMessage } = request;
  const { tier, trialUsed } = useEntitlement().entitlement;
  const navigation = useAppNavigation();
  const { bottom } = usePageInsets();

  return (
    <View style={[tw`gap-2 pt-2`, { paddingBottom: bottom + 12 }]}>
      {errorMessage !== null && <Banner icon="alert-circle-outline" message={errorMessage} />}
      {tier === 'free' && !trialUsed && (
        <>
          <Button
            label={`Try Pro free for ${TRIAL_DAY_COUNT} days`}
            shape="block"
            isBusy={pendingAction === 'startTrial'}
            onPress={() => runAction('startTrial')}
          />
          <Footnote text="The trial never renews and never charges." />
        </>
      )}
      {tier !== 'free' && <Button label="Done" shape="block" onPress={() => navigation.goBack()} />}
      {tier === 'yearly' && (
        <Footnote text="The yearly plan renews until you cancel it in your store account, even if you buy once." />
      )}
      {tier !== 'lifetime' && (
        <Button
          label="Restore purchases"
          variant="text"
          isBusy={pendingAction === 'restore'}
          onPress={() => runAction('restore')}
          style={tw`-my-2`}
        />
      )}
    </View>
  );
}

function Footnote({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="secondary" style={tw`text-center`}>
      {text}
    </AppText>
  );
}
