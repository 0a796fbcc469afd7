import { z } from 'zod';

import { DAY_MS } from '@/constants/time';

export const TRIAL_DAY_COUNT = 14;

/** In ascending order of precedence. */
const TIERS = ['free', 'trial', 'yearly', 'lifetime'] as const;

export const entitlementSchema = z.object({
  tier: z.enum(TIERS),
  trialStartedAt: z.iso.datetime({ offset: true }).nullable(),
  trialUsed: z.boolean(),
  /** Null for the `free` and `lifetime` tiers. */
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  trialStartedAt: null,
  trialUsed: false,
  expiresAt: null,
};

export function createTrialEntitlement(startMs: number): Entitlement {
  return {
    tier: 'trial',
    trialStartedAt: new Date(startMs).toISOString(),
    trialUsed: true,
    expiresAt: new Date(startMs + TRIAL_DAY_COUNT * DAY_MS).toISOString(),
  };
}

/** Returns Infinity for a tier that does not expire. */
export function getRemainingMs({ expiresAt }: Entitlement, nowMs: number): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt) - nowMs;
}

export function applyExpiry(entitlement: Entitlement, nowMs: number): Entitlement {
  return getRemainingMs(entitlement, nowMs) > 0
    ? entitlement
    : { ...entitlement, tier: 'free', expiresAt: null };
}

/** Moves a trial's end back with the clock. A paid plan's end comes from the store's clock. */
export function applyClockRollback(entitlement: Entitlement, rollbackMs: number): Entitlement {
  if (entitlement.tier !== 'trial' || entitlement.expiresAt === null || rollbackMs <= 0) {
    return entitlement;
  }
  const expiresAt = new Date(Date.parse(entitlement.expiresAt) - rollbackMs).toISOString();
  return { ...entitlement, expiresAt };
}

/** `granted` never lowers the tier and never makes a used trial available again. */
export function mergeEntitlements(current: Entitlement, granted: Entitlement): Entitlement {
  const { tier, expiresAt } =
    TIERS.indexOf(granted.tier) >= TIERS.indexOf(current.tier) ? granted : current;
  return {
    tier,
    expiresAt,
    trialStartedAt: current.trialStartedAt ?? granted.trialStartedAt,
    trialUsed: current.trialUsed || granted.trialUsed,
  };
}
