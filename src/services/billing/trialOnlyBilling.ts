import { createTrialEntitlement } from './entitlement';
import { BillingError } from './errors';
import type { Billing } from './types';
import type { SecureStorage } from '../device/secureStorage';

const TRIAL_RECORD_KEY = 'trialStartedAt';

/** The `Billing` of a build without a store. It runs the trial on the device and sells nothing. */
export function createTrialOnlyBilling(secureStorage: SecureStorage): Billing {
  return {
    getProducts: rejectAsUnavailable,
    buyLifetime: rejectAsUnavailable,
    buyYearly: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    async startTrial() {
      if ((await secureStorage.getItem(TRIAL_RECORD_KEY)) !== null) {
        throw new BillingError('trial_used');
      }
      const startDate = new Date();
      await secureStorage.setItem(TRIAL_RECORD_KEY, startDate.toISOString());
      return createTrialEntitlement(startDate.getTime());
    },
  };
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('store_unavailable'));
}
