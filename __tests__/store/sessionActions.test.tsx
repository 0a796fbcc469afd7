import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { TOKEN_RENEWAL_AGE_MS } from '@/store/sessionActions';
import { flushRequests, openTab, pressButton, selectTile } from '@tests/support/browsing';
import { buildPhoto } from '@tests/support/builders';
import { advanceTime, setAppState } from '@tests/support/device';
import { findCell, ITEMS_ROUTE } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';
import { renderViewer } from '@tests/support/viewer';

async function signOut() {
  const app = await renderApp({ startAt: 'ServerPicker' });
  await findCell('Home NAS');
  await app.user.press(screen.getByRole('button', { name: 'Use another account' }));
  await screen.findByRole('button', { name: 'Sign in' });
  return app;
}

async function signOutInSettings() {
  await openTab('Settings');
  await pressButton('Sign out, ada');
  await pressButton('Sign out');
}

async function activateAfter(durationMs: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
  await advanceTime(100);
}

test('signing out revokes the token', async () => {
  const { backend } = await signOut();

  expect(backend.getRequests('/auth/session')).toMatchObject([
    { method: 'DELETE', authorization: 'Bearer token-1' },
  ]);
});

test('signing out removes the token from the device', async () => {
  const { services } = await signOut();

  expect(services.secureStorage.values.get('session')).not.toContain('token-1');
});

test('signing out removes cached pages and images', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  const { services } = await signOut();

  expect(await services.database.getAllAsync('SELECT key FROM cached_queries', [])).toEqual([]);
  expect(clearDiskCache).toHaveBeenCalled();
});

test('a page that arrives after signing out is not stored', async () => {
  const { backend, services } = await renderApp();
  const releasePages = backend.holdResponses(ITEMS_ROUTE);
  await openTab('Timeline');
  await signOutInSettings();

  releasePages();
  await flushRequests();

  expect(await services.database.getAllAsync('SELECT key FROM cached_queries', [])).toEqual([]);
});

test.each([
  ['account-1', 'Beach, 2 July 2023, favorite'],
  ['account-2', 'Beach, 2 July 2023'],
])(
  'after account-1 signs out, %s sees its favorite as "%s"',
  async (accountUuid, expectedLabel) => {
    const { backend, user } = await renderApp({ items: [buildPhoto({ title: 'Beach' })] });
    await selectTile('Beach');
    await pressButton('Add to favorites');
    await signOutInSettings();
    backend.account.accountUuid = accountUuid;

    await pressButton('Sign in');
    await user.press(await findCell('Home NAS'));
    await user.press(await screen.findByRole('button', { name: 'Family Photos' }));
    await flushRequests();

    expect(await findCell('Beach')).toHaveAccessibleName(expectedLabel);
  },
);

test('a cache that cannot be cleared on sign-out is reported as an error event', async () => {
  jest.spyOn(Image, 'clearDiskCache').mockRejectedValueOnce(new Error('disk I/O error'));
  const { backend } = await signOut();

  await setAppState('background');
  await flushRequests();

  expect(JSON.stringify(backend.getRequests('/events'))).toContain('storage_failed');
});

test('a 401 under the Viewer and a sheet returns to Welcome', async () => {
  const { backend } = await renderViewer('Beach', { items: [buildPhoto({ title: 'Beach' })] });
  backend.faults.set('*', 'unauthorized');

  await pressButton('Info');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a 401 returns to Welcome', async () => {
  const { backend, restartApp } = await renderApp();
  backend.faults.set('*', 'unauthorized');

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an old token is renewed when the app becomes active', async () => {
  const { services } = await renderApp();

  await activateAfter(TOKEN_RENEWAL_AGE_MS);

  expect(services.secureStorage.values.get('session')).toContain('renewed-token');
});

test('a recent token is not renewed', async () => {
  const { backend } = await renderApp();

  await activateAfter(TOKEN_RENEWAL_AGE_MS / 2);

  expect(backend.getRequests('/auth/refresh')).toEqual([]);
});

test('a failed renewal keeps the session', async () => {
  const { backend } = await renderApp({ items: [buildPhoto({ title: 'Beach' })] });
  backend.faults.set('/auth/refresh', 'database_unavailable');

  await activateAfter(TOKEN_RENEWAL_AGE_MS);

  expect(await findCell('Beach')).toBeOnTheScreen();
});
