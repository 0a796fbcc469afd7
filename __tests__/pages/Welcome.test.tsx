import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '@/services/auth/signIn';
import { advanceTime } from '@tests/support/device';
import { FakeBackend } from '@tests/support/fakeBackend';
import { renderApp } from '@tests/support/renderApp';

async function startSignIn(backend = new FakeBackend()) {
  const app = await renderApp({ startAt: 'Welcome', backend });
  await app.user.press(screen.getByRole('button', { name: 'Sign in' }));
  return app;
}

test('signing in on the Plex page leads to the Server Picker', async () => {
  await startSignIn(new FakeBackend({ pollCountUntilToken: 3 }));

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(await screen.findByRole('button', { name: /^Home NAS/ })).toBeOnTheScreen();
});

test('the button is busy while the Plex page is open', async () => {
  await startSignIn(new FakeBackend({ pollCountUntilToken: Infinity }));

  expect(await screen.findByRole('button', { name: 'Waiting for Plex…' })).toBeBusy();
});

test('closing the Plex page returns to Welcome without an error', async () => {
  const { services } = await startSignIn(new FakeBackend({ pollCountUntilToken: Infinity }));

  await act(services.signInBrowser.close);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText(/retry|again/)).not.toBeOnTheScreen();
});

test.each([
  ['/auth/pins', 'refused', 'No connection – retry'],
  ['/auth/pins', 'rate_limited', /^Too many attempts/],
  ['/auth/pins', 'upstream_failed', /^Plex isn’t answering/],
  ['/auth/pins/{id}', 'not_found', /expired/],
  ['/auth/pins/{id}', 'account_not_allowed', /isn’t on the list/],
] as const)('%s failing with %s shows %s', async (route, fault, expectedMessage) => {
  const backend = new FakeBackend();
  backend.faults.set(route, fault);

  await startSignIn(backend);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the token is stored only in secure storage', async () => {
  const { backend, services } = await startSignIn();

  await screen.findByRole('button', { name: /^Home NAS/ });
  await advanceTime(100);

  const otherStorage = [
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    await services.database.getAllAsync('SELECT * FROM cached_queries', []),
  ];
  expect(services.secureStorage.values.get('session')).toContain(backend.account.token);
  expect(JSON.stringify(otherStorage)).not.toContain(backend.account.token);
});
