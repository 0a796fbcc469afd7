import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { RECOVERY_INTERVAL_MS } from '@/services/api/queryClient';
import { insertFavorites } from '@/services/database/favorites';
import { pressButton } from '@tests/support/browsing';
import { buildPhoto, SCOPE } from '@tests/support/builders';
import { advanceTime } from '@tests/support/device';
import { FakeBackend } from '@tests/support/fakeBackend';
import { findCell } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

const FAVORITE_LABEL = 'Beach, 2 July 2023, favorite';
const photo = buildPhoto({ title: 'Beach' });

async function renderAppWithFavorite() {
  const app = await renderApp({ items: [photo] });
  await findCell('Beach');
  await advanceTime(100);
  await insertFavorites(app.services.database, SCOPE, [photo]);
  return app;
}

test.each([
  ['truncated JSON', 'substr(value, 1, 40)'],
  ['a page without items', "json_remove(value, '$.state.data.items')"],
])(
  'a cached page with %s is refetched, with favorites intact',
  async (_corruption, sqlExpression) => {
    const { services, restartApp } = await renderAppWithFavorite();
    await services.database.execAsync(`UPDATE cached_queries SET value = ${sqlExpression}`);

    await restartApp();

    expect(await screen.findByRole('button', { name: FAVORITE_LABEL })).toBeOnTheScreen();
  },
);

test('corrupt settings open the Server Picker, with the session and favorites intact', async () => {
  const { user, restartApp } = await renderAppWithFavorite();
  await AsyncStorage.setItem('settings', '{"state":');

  await restartApp();
  await user.press(await findCell('Home NAS'));
  await user.press(await screen.findByRole('button', { name: 'Family Photos' }));

  expect(await screen.findByRole('button', { name: FAVORITE_LABEL })).toBeOnTheScreen();
});

test('a database that fails to open shows an error, and "Try again" starts the app', async () => {
  const { user, services, restartApp } = await renderApp({ items: [photo] });
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  await restartApp();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await findCell('Beach')).toBeOnTheScreen();
});

test.each([
  'database_unavailable',
  'rate_limited',
  'upstream_timeout',
  'proxy_error',
  'refused',
] as const)('the app recovers from %s by itself, still signed in', async fault => {
  const backend = new FakeBackend({ items: [photo] });
  backend.faults.set('*', fault);
  await renderApp({ backend });
  await screen.findByRole('button', { name: 'Try again' });

  backend.faults.clear();
  await advanceTime(RECOVERY_INTERVAL_MS);

  expect(await findCell('Beach')).toBeOnTheScreen();
});

test('a setting that cannot be stored says so', async () => {
  await renderAppWithFavorite();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await pressButton('Sort Z to A');

  expect(screen.getByText(/^Couldn’t store that/)).toBeOnTheScreen();
});
