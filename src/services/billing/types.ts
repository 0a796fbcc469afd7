import type { Entitlement } from './entitlement';

export interface Product {
  plan: 'lifetime' | 'yearly';
  /** As the store formats it, with the currency. */
  price: string;
}

/** Each method rejects with a `BillingError`. Any other error is treated as `failed`. */
export interface Billing {
  getProducts: () => Promise<Product[]>;
  buyLifetime: () => Promise<Entitlement>;
  buyYearly: () => Promise<Entitlement>;
  startTrial: () => Promise<Entitlement>;
  /** Also called without a tap when a yearly plan reaches `expiresAt`, to find its renewal. */
  restore: () => Promise<Entitlement>;
}

export type BillingAction = Exclude<keyof Billing, 'getProducts'>;

export type BillingErrorCode =
  'pending' | 'cancelled' | 'failed' | 'nothing_to_restore' | 'store_unavailable' | 'trial_used';
