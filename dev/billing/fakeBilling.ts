import dayjs from 'dayjs';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FREE_ENTITLEMENT, type Entitlement } from '@/services/billing/entitlement';
import { BillingError } from '@/services/billing/errors';
import { createTrialOnlyBilling } from '@/services/billing/trialOnlyBilling';
import type { Billing, Product } from '@/services/billing/types';
import type { SecureStorage } from '@/services/device/secureStorage';

/** With the `expiry` outcome, a new trial or yearly plan ends after this long. */
export const FAKE_EXPIRY_MS = 10_000;

export const BILLING_OUTCOMES = [
  'success',
  'expiry',
  'pending',
  'cancelled',
  'failed',
  'store_unavailable',
] as const;

const PURCHASE_KEY = 'fakePurchase';

const PRODUCTS: Product[] = [
  { plan: 'lifetime', price: '$19.99' },
  { plan: 'yearly', price: '$6.99' },
];

type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  /** How the next requests end. */
  outcome: StoreApi<BillingOutcome>;
  /** Returns the last plan that was bought, if any. */
  getPurchase: () => Promise<Entitlement | null>;
}

/** A store that charges nothing. `storage` holds its record of the purchase, for `restore`. */
export function createFakeBilling(storage: SecureStorage): FakeBilling {
  const outcome = createStore<BillingOutcome>(() => 'success');
  const { startTrial } = createTrialOnlyBilling(storage);

  function throwSelectedError(): void {
    const code = outcome.getState();
    if (code !== 'success' && code !== 'expiry') {
      throw new BillingError(code);
    }
  }

  function applySelectedExpiry(entitlement: Entitlement): Entitlement {
    return outcome.getState() === 'expiry' && entitlement.expiresAt !== null
      ? { ...entitlement, expiresAt: dayjs().add(FAKE_EXPIRY_MS, 'ms').toISOString() }
      : entitlement;
  }

  async function buyPlan(tier: Product['plan']): Promise<Entitlement> {
    throwSelectedError();
    const expiresAt = tier === 'yearly' ? dayjs().add(1, 'year').toISOString() : null;
    const entitlement = applySelectedExpiry({ ...FREE_ENTITLEMENT, tier, expiresAt });
    await storage.setItem(PURCHASE_KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  async function getPurchase(): Promise<Entitlement | null> {
    return JSON.parse((await storage.getItem(PURCHASE_KEY)) ?? 'null') as Entitlement | null;
  }

  return {
    outcome,
    getPurchase,
    buyLifetime: () => buyPlan('lifetime'),
    buyYearly: () => buyPlan('yearly'),
    startTrial: async () => applySelectedExpiry(await startTrial()),
    async getProducts() {
      if (outcome.getState() === 'store_unavailable') {
        throw new BillingError('store_unavailable');
      }
      return PRODUCTS;
    },
    async restore() {
      throwSelectedError();
      const purchase = await getPurchase();
      if (purchase === null) {
        throw new BillingError('nothing_to_restore');
      }
      return purchase;
    },
  };
}
