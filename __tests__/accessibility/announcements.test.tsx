import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { RECOVERY_INTERVAL_MS } from '@/services/api/queryClient';
import { pressButton, renderTab, setNetwork } from '@tests/support/browsing';
import { buildPhotos } from '@tests/support/builders';
import { advanceTime } from '@tests/support/device';
import { FakeBackend } from '@tests/support/fakeBackend';
import { findCell, ITEMS_ROUTE, scrollGridToItem } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

function countAnnouncements(message: string): number {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;
  return calls.filter(([announcement]) => announcement === message).length;
}

/** In two steps, so the app renders while the retry is in progress. */
async function waitForAutomaticRetry() {
  await advanceTime(RECOVERY_INTERVAL_MS + 100);
  await advanceTime(RECOVERY_INTERVAL_MS / 2);
}

test('going offline is announced once, however many tabs are mounted', async () => {
  const { services } = await renderTab('Timeline');

  await setNetwork(services, { isOnline: false });

  expect(countAnnouncements('You’re offline. Showing what’s on this device.')).toBe(1);
});

test('a failed sign-in is announced', async () => {
  const { backend } = await renderApp({ startAt: 'Welcome' });
  backend.faults.set('*', 'refused');

  await pressButton('Sign in');

  expect(countAnnouncements('No connection – retry')).toBe(1);
});

test('a first page that keeps failing is announced once', async () => {
  const backend = new FakeBackend();
  backend.faults.set(ITEMS_ROUTE, 'upstream_failed');
  await renderApp({ backend });
  await screen.findByText('Something went wrong');

  await waitForAutomaticRetry();

  expect(countAnnouncements('Something went wrong')).toBe(1);
});

test('a later page that keeps failing is announced once', async () => {
  const { backend } = await renderApp({ items: buildPhotos(200) });
  await findCell('Photo 0');
  backend.faults.set(ITEMS_ROUTE, 'upstream_failed');
  await scrollGridToItem(96);
  await screen.findByText('Couldn’t load more');

  await waitForAutomaticRetry();

  expect(countAnnouncements('Couldn’t load more')).toBe(1);
});
