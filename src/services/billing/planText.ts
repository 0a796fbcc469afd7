import dayjs from 'dayjs';

import { DAY_MS } from '@/constants/time';
import { formatQuantity } from '@/utils/format';

import { getRemainingMs, type Entitlement } from './entitlement';

export interface PlanText {
  title: string;
  detail: string;
}

/** Returns null for the `free` tier. */
export function describePlan(entitlement: Entitlement, nowMs: number): PlanText | null {
  const endDate = dayjs(entitlement.expiresAt).format('D MMMM YYYY');

  switch (entitlement.tier) {
    case 'free':
      return null;
    case 'trial': {
      const dayCount = Math.ceil(getRemainingMs(entitlement, nowMs) / DAY_MS);
      return {
        title: `Trial · ${formatQuantity(dayCount, 'day')} left`,
        detail: `It ends on ${endDate}, with no charge.`,
      };
    }
    case 'yearly':
      return { title: 'Yearly plan', detail: `Active until ${endDate}.` };
    case 'lifetime':
      return { title: 'Yours for good', detail: 'Bought once, and shareable with your family.' };
  }
}
