import { useEntitlement } from '@/hooks/useEntitlement';
import { useFreeSavesLeft } from '@/hooks/useSaves';
import { describePlan } from '@/services/billing/planText';
import { FREE_SAVE_LIMIT } from '@/services/saves/jobs';

import { NoticeCard } from './NoticeCard';

/** The active plan or, on the free tier, the reason to look at Pro now. */
export function PlanStatus() {
  const { entitlement, checkedAtMs } = useEntitlement();
  const freeSavesLeft = useFreeSavesLeft();
  const plan = describePlan(entitlement, checkedAtMs);

  if (plan) {
    return <NoticeCard icon="checkmark-circle" iconColor="success" {...plan} />;
  }
  if (freeSavesLeft === 0) {
    return (
      <NoticeCard
        icon="download-outline"
        title={`You’ve used your ${FREE_SAVE_LIMIT} free saves`}
        detail="With Pro you can keep saving."
      />
    );
  }
  if (entitlement.trialUsed) {
    return (
      <NoticeCard
        icon="time-outline"
        title="You’re on the free plan"
        detail="Your trial has ended, with no charge."
      />
    );
  }
  return null;
}
