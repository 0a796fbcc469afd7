import noop from 'lodash/noop';
import { z } from 'zod';

import {
  applyClockRollback,
  applyExpiry,
  entitlementSchema,
  FREE_ENTITLEMENT,
  mergeEntitlements,
  type Entitlement,
} from '@/services/billing/entitlement';
import { BillingError, getBillingErrorCode } from '@/services/billing/errors';
import type { BillingAction } from '@/services/billing/types';
import type { ObservableValue } from '@/services/device/observableValue';
import type { Services } from '@/services/types';

import { loadPersistedStore } from './persistedStore';

const entitlementStateSchema = z.object({
  entitlement: entitlementSchema.catch(FREE_ENTITLEMENT),
  /** The clock's reading at the last expiry check. */
  checkedAtMs: z.number().catch(0),
});

export type EntitlementState = z.infer<typeof entitlementStateSchema>;

export interface EntitlementStore extends ObservableValue<EntitlementState> {
  /** Stores the `free` tier once a plan has ended, so an earlier clock cannot revive the plan. */
  checkExpiry: () => Entitlement;
  runBillingAction: (action: BillingAction) => Promise<void>;
}

export async function loadEntitlementStore({
  billing,
  secureStorage,
}: Pick<Services, 'billing' | 'secureStorage'>): Promise<EntitlementStore> {
  const store = await loadPersistedStore('entitlement', secureStorage, entitlementStateSchema);

  function checkExpiry(): Entitlement {
    const { entitlement: previous, checkedAtMs } = store.getState();
    if (previous.expiresAt === null) {
      return previous;
    }
    const nowMs = Date.now();
    const entitlement = applyExpiry(applyClockRollback(previous, checkedAtMs - nowMs), nowMs);
    store.setState({ entitlement, checkedAtMs: nowMs });

    if (previous.tier === 'yearly' && entitlement.tier === 'free') {
      // The store may have renewed the plan. If it cannot confirm that, the tier stays `free`.
      runBillingAction('restore').catch(noop);
    }
    return entitlement;
  }

  function grantEntitlement(granted: Entitlement): void {
    const entitlement = mergeEntitlements(checkExpiry(), granted);
    store.setState({ entitlement, checkedAtMs: Date.now() });
  }

  async function runBillingAction(action: BillingAction): Promise<void> {
    try {
      const granted = applyExpiry(await billing[action](), Date.now());
      grantEntitlement(granted);
      if (granted.tier === 'free') {
        throw new BillingError(action === 'restore' ? 'nothing_to_restore' : 'failed');
      }
    } catch (error) {
      if (getBillingErrorCode(error) === 'trial_used') {
        grantEntitlement({ ...FREE_ENTITLEMENT, trialUsed: true });
      }
      throw error;
    }
  }

  checkExpiry();
  return { ...store, checkExpiry, runBillingAction };
}
