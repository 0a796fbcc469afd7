import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DAY_MS } from '@/constants/time';
import { FAKE_EXPIRY_MS } from '@dev/billing/fakeBilling';
import { advanceTime, setAppState, setWindow } from '@tests/support/device';
import { renderSaveApp } from '@tests/support/renderSaveApp';

const TRIAL_BUTTON = 'Try Pro free for 14 days';

async function openPro(options?: Parameters<typeof renderSaveApp>[0]) {
  const app = await renderSaveApp({ items: [], ...options });
  await app.openSettings();
  await app.pressButton(/^Safelight Pro, /);
  return app;
}

async function openProWithoutStore() {
  const app = await renderSaveApp({ items: [] });
  app.services.billing.outcome.setState('store_unavailable');
  await app.openSettings();
  await app.pressButton(/^Safelight Pro, /);
  return app;
}

beforeEach(() => jest.setSystemTime(new Date(2027, 5, 1, 12)));

test('starting the trial shows its days and its end, and removes the offer', async () => {
  const { pressButton } = await openPro();

  await pressButton(TRIAL_BUTTON);

  expect(screen.getByText('Trial · 14 days left')).toBeOnTheScreen();
  expect(screen.getByText('It ends on 15 June 2027, with no charge.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: TRIAL_BUTTON })).not.toBeOnTheScreen();
});

test('the days left are current when the app returns to the front', async () => {
  await openPro({ billingAction: 'startTrial' });
  await setAppState('background');

  jest.setSystemTime(Date.now() + 13 * DAY_MS);
  await setAppState('active');

  expect(screen.getByText('Trial · 1 day left')).toBeOnTheScreen();
});

test('the trial ends while the app is open and offline', async () => {
  const { pressButton, services } = await openPro();
  services.billing.outcome.setState('expiry');
  await pressButton(TRIAL_BUTTON);
  await act(() => services.network.setState({ isOnline: false }));

  await advanceTime(FAKE_EXPIRY_MS);

  expect(screen.getByText('You’re on the free plan')).toBeOnTheScreen();
});

test('buying once leaves nothing more to buy', async () => {
  const { pressButton } = await openPro();

  await pressButton('Buy once, $19.99. Share with your family');

  expect(screen.getByText('Yours for good')).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
});

test('the yearly plan shows its expiry', async () => {
  const { pressButton } = await openPro();

  await pressButton('Yearly, $6.99. Renews every year');

  expect(screen.getByText('Active until 1 June 2028.')).toBeOnTheScreen();
});

test('no second purchase starts while one is in progress', async () => {
  const { pressButton, services } = await openPro();
  jest.spyOn(services.billing, 'buyYearly').mockReturnValue(Promise.withResolvers<never>().promise);
  await pressButton(/^Yearly, /);

  await pressButton(/^Buy once, /);

  expect(screen.getByRole('button', { name: /^Yearly, / })).toBeBusy();
  expect(await services.billing.getPurchase()).toBeNull();
});

test('Restore finds a purchase made on another device', async () => {
  const { pressButton, services } = await openPro();
  await services.billing.buyLifetime();

  await pressButton('Restore purchases');

  expect(screen.getByText('Yours for good')).toBeOnTheScreen();
});

test.each([
  [/^Yearly, /, 'pending', /^Your purchase is waiting for approval/],
  [/^Yearly, /, 'cancelled', /^Canceled/],
  [/^Buy once, /, 'failed', /^The purchase didn’t go through/],
  [/^Buy once, /, 'store_unavailable', /^The store isn’t available/],
  [/^Restore/, 'success', /^There’s no active purchase to restore/],
  [/^Restore/, 'failed', /^Your purchases couldn’t be restored/],
] as const)('%s with the outcome %s shows %s', async (buttonName, outcome, expectedMessage) => {
  const { pressButton, services } = await openPro();
  services.billing.outcome.setState(outcome);

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('having no store is not reported as an error', async () => {
  const { backend } = await openProWithoutStore();

  await setAppState('background');

  expect(backend.getRequests('/events')).toMatchObject([
    { body: { events: [{ name: 'Folders' }, { name: 'Settings' }, { name: 'Pro' }] } },
  ]);
});

test('without a store there is no price, and the trial works', async () => {
  const { pressButton } = await openProWithoutStore();

  await pressButton(TRIAL_BUTTON);

  expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
  expect(screen.getByText('Trial · 14 days left')).toBeOnTheScreen();
});

test('a library without downloads is named before any purchase', async () => {
  await openPro({ canDownload: false });

  expect(screen.getByText(/Family Photos doesn’t allow downloads/)).toBeOnTheScreen();
});

describe('accessibility', () => {
  test('getting Pro is announced', async () => {
    const { pressButton } = await openPro();

    await pressButton(TRIAL_BUTTON);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('You now have Pro');
  });

  test('a row of the comparison is read with its column names', async () => {
    await openPro();

    expect(
      screen.getByLabelText('Big-screen slideshows. Free: not included. Pro: included.'),
    ).toBeOnTheScreen();
  });

  test('the escape gesture closes the page', async () => {
    await openPro();

    await fireEvent(screen.getByTestId('escape-view'), 'accessibilityEscape');

    expect(screen.queryByRole('heading', { name: 'Safelight Pro' })).toBeNull();
  });

  test.each([
    [1, false],
    [2, true],
  ])('at font scale %i, the actions scroll with the page: %s', async (fontScale, isExpected) => {
    await openPro();

    await setWindow({ fontScale });

    const scrollViews = screen.container.queryAll(element => element.type === 'RCTScrollView');
    expect(scrollViews.some(view => within(view).queryByText(TRIAL_BUTTON))).toBe(isExpected);
  });
});
