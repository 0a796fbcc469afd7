import { createTrialOnlyBilling } from '@/services/billing/trialOnlyBilling';
import { FakeSecureStorage } from '@tests/support/fakeServices';

test('the trial ends 14 days after it starts', async () => {
  jest.setSystemTime(new Date('2027-03-01T10:00:00Z'));

  expect(await createTrialOnlyBilling(new FakeSecureStorage()).startTrial()).toEqual({
    tier: 'trial',
    trialStartedAt: '2027-03-01T10:00:00.000Z',
    trialUsed: true,
    expiresAt: '2027-03-15T10:00:00.000Z',
  });
});

test('a device gets one trial', async () => {
  const secureStorage = new FakeSecureStorage();
  await createTrialOnlyBilling(secureStorage).startTrial();

  await expect(createTrialOnlyBilling(secureStorage).startTrial()).rejects.toMatchObject({
    code: 'trial_used',
  });
});

test.each(['getProducts', 'buyLifetime', 'buyYearly', 'restore'] as const)(
  '%s reports that the store is unavailable',
  async method => {
    const billing = createTrialOnlyBilling(new FakeSecureStorage());

    await expect(billing[method]()).rejects.toMatchObject({ code: 'store_unavailable' });
  },
);
