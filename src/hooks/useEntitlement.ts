import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { MINUTE_MS } from '@/constants/time';
import { getRemainingMs } from '@/services/billing/entitlement';
import type { EntitlementState } from '@/store/entitlement';

import { useAppContainer } from './useAppContainer';

const MAX_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

export function useEntitlement(): EntitlementState {
  return useStore(useAppContainer().entitlement);
}

/** True for a paid plan and during the trial. */
export function useIsPro(): boolean {
  return useStore(useAppContainer().entitlement, state => state.entitlement.tier !== 'free');
}

/** Ends a trial or a yearly plan on time while the app is open, and on its return to the front. */
export function useEntitlementExpiry(): void {
  const store = useAppContainer().entitlement;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleCheck({ entitlement }: EntitlementState): void {
      clearTimeout(timer);
      if (entitlement.expiresAt !== null) {
        const delayMs = Math.min(getRemainingMs(entitlement, Date.now()), MAX_CHECK_INTERVAL_MS);
        timer = setTimeout(store.checkExpiry, delayMs);
      }
    }

    scheduleCheck(store.getState());
    const unsubscribe = store.subscribe(scheduleCheck);
    const appStateSubscription = AppState.addEventListener('change', store.checkExpiry);
    return () => {
      clearTimeout(timer);
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [store]);
}
