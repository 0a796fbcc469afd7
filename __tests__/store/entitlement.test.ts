import { DAY_MS } from '@/constants/time';
import { FREE_ENTITLEMENT, getRemainingMs } from '@/services/billing/entitlement';
import type { BillingAction } from '@/services/billing/types';
import { loadEntitlementStore } from '@/store/entitlement';
import { createFakeBilling } from '@dev/billing/fakeBilling';
import { FakeSecureStorage } from '@tests/support/fakeServices';

async function createFixture(...actions: BillingAction[]) {
  const secureStorage = new FakeSecureStorage();
  const billing = createFakeBilling(secureStorage);
  const loadStore = () => loadEntitlementStore({ billing, secureStorage });
  const store = await loadStore();
  for (const action of actions) {
    await store.runBillingAction(action);
  }
  const getTierAfterRestart = async () => (await loadStore()).getState().entitlement.tier;
  return { store, billing, secureStorage, loadStore, getTierAfterRestart };
}

function shiftClock(dayCount: number) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}

test.each([
  ['startTrial', 13.99, 'trial'],
  ['startTrial', 14, 'free'],
  ['buyYearly', 364, 'yearly'],
  ['buyYearly', 367, 'free'],
  ['buyLifetime', 10_000, 'lifetime'],
] as const)('%s, then %d days without a store: the tier is %s', async (action, dayCount, tier) => {
  const { billing, getTierAfterRestart } = await createFixture(action);
  billing.outcome.setState('store_unavailable');

  shiftClock(dayCount);

  expect(await getTierAfterRestart()).toBe(tier);
});

test.each(['startTrial', 'buyYearly'] as const)(
  'setting the clock back does not revive the expired plan of %s',
  async action => {
    const { store, getTierAfterRestart } = await createFixture(action);
    shiftClock(400);
    store.checkExpiry();
    await jest.advanceTimersByTimeAsync(0);

    shiftClock(-399);

    expect(await getTierAfterRestart()).toBe('free');
  },
);

test('setting the clock back does not lengthen a running trial', async () => {
  const { store } = await createFixture('startTrial');
  shiftClock(10);
  store.checkExpiry();

  shiftClock(-100);

  expect(getRemainingMs(store.checkExpiry(), Date.now())).toBe(4 * DAY_MS);
});

test('a yearly plan that the store renewed continues', async () => {
  const { store, billing } = await createFixture('buyYearly');
  shiftClock(367);
  await billing.buyYearly();

  store.checkExpiry();
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().entitlement.tier).toBe('yearly');
});

test('a failed restore keeps a paid tier', async () => {
  const { store, billing, getTierAfterRestart } = await createFixture('buyYearly');
  billing.outcome.setState('failed');

  await expect(store.runBillingAction('restore')).rejects.toThrow('failed');

  expect(await getTierAfterRestart()).toBe('yearly');
});

test('a restore that returns the free tier keeps a paid tier', async () => {
  const { store, billing, getTierAfterRestart } = await createFixture('buyLifetime');
  jest.spyOn(billing, 'restore').mockResolvedValue(FREE_ENTITLEMENT);

  await expect(store.runBillingAction('restore')).rejects.toThrow('nothing_to_restore');

  expect(await getTierAfterRestart()).toBe('lifetime');
});

test('a purchase during the trial replaces it, and the trial stays used', async () => {
  const { store } = await createFixture('startTrial', 'buyLifetime');

  expect(store.getState().entitlement).toMatchObject({
    tier: 'lifetime',
    expiresAt: null,
    trialUsed: true,
  });
});

test('after a corrupt record, a restore recovers the purchase', async () => {
  const { secureStorage, loadStore, getTierAfterRestart } = await createFixture('buyLifetime');
  secureStorage.values.set('entitlement', '{"state":');

  await (await loadStore()).runBillingAction('restore');

  expect(await getTierAfterRestart()).toBe('lifetime');
});

test('a trial that Billing refuses as used is no longer offered', async () => {
  const { store, billing } = await createFixture();
  await billing.startTrial();

  await expect(store.runBillingAction('startTrial')).rejects.toThrow('trial_used');

  expect(store.getState().entitlement).toMatchObject({ tier: 'free', trialUsed: true });
});
