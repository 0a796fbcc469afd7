import { BILLING_OUTCOMES, type FakeBilling } from './fakeBilling';
import { OutcomePicker } from '../OutcomePicker';

export function BillingControls({ billing }: { billing: FakeBilling }) {
  return <OutcomePicker title="Store" outcomes={BILLING_OUTCOMES} store={billing.outcome} />;
}
