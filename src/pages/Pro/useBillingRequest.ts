import { useMutation } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { useAppContainer } from '@/hooks/useAppContainer';
import { getBillingErrorCode } from '@/services/billing/errors';
import type { BillingAction, BillingErrorCode } from '@/services/billing/types';
import { showToast } from '@/services/device/toast';

const FAILURE_MESSAGES: Record<BillingAction, string> = {
  startTrial: 'The trial couldn’t start. Try again.',
  buyLifetime: 'The purchase didn’t go through. Try again.',
  buyYearly: 'The purchase didn’t go through. Try again.',
  restore: 'Your purchases couldn’t be restored. Try again.',
};

const ERROR_MESSAGES: Record<Exclude<BillingErrorCode, 'failed'>, string> = {
  pending: 'Your purchase is waiting for approval. Once it’s approved, tap Restore purchases.',
  cancelled: 'Canceled. You haven’t been charged.',
  nothing_to_restore: 'There’s no active purchase to restore on this store account.',
  store_unavailable: 'The store isn’t available right now. You haven’t been charged.',
  trial_used: 'You’ve already had the free trial.',
};

export interface BillingRequest {
  /** Does nothing while another action is pending. */
  runAction: (action: BillingAction) => void;
  pendingAction: BillingAction | null;
  errorMessage: string | null;
}

export function useBillingRequest(): BillingRequest {
  const { entitlement, analytics, queryClient } = useAppContainer();
  const mutationKey = ['billing'];

  const mutation = useMutation({
    mutationKey,
    mutationFn: entitlement.runBillingAction,
    onSuccess(_result, action) {
      // A restore may leave the page unchanged. After the other actions it shows the new plan.
      if (action === 'restore') {
        showToast('success', 'Your purchase is restored');
      } else {
        AccessibilityInfo.announceForAccessibility('You now have Pro');
      }
    },
    onError(error, action) {
      if (getBillingErrorCode(error) === 'failed') {
        analytics.trackError(action === 'restore' ? 'restore_failed' : 'purchase_failed');
      }
    },
  });

  return {
    runAction(action) {
      if (queryClient.isMutating({ mutationKey }) === 0) {
        mutation.mutate(action);
      }
    },
    pendingAction: mutation.isPending ? mutation.variables : null,
    errorMessage: mutation.isError
      ? describeBillingError(mutation.error, mutation.variables)
      : null,
  };
}

function describeBillingError(error: unknown, action: BillingAction): string {
  const code = getBillingErrorCode(error);
  return code === 'failed' ? FAILURE_MESSAGES[action] : ERROR_MESSAGES[code];
}
