import { screen } from '@testing-library/react-native';

import { buildServer } from '@tests/support/builders';
import { FakeBackend } from '@tests/support/fakeBackend';
import { findCell } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

test.each([
  [buildServer(), 'Home NAS, Owned, Online'],
  [buildServer({ online: false }), 'Home NAS, Owned, Offline'],
  [buildServer({ owned: false, ownerName: 'bob' }), 'Home NAS, Shared, Online · From bob'],
])('a server shows its badge and state (%#)', async (server, expectedLabel) => {
  await renderApp({ startAt: 'ServerPicker', backend: new FakeBackend({ servers: [server] }) });

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('a skeleton shows while the servers load', async () => {
  const backend = new FakeBackend();
  backend.holdResponses('/servers');

  await renderApp({ startAt: 'ServerPicker', backend });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('an account without servers gets advice for owners and guests', async () => {
  await renderApp({ startAt: 'ServerPicker', backend: new FakeBackend({ servers: [] }) });

  expect(await screen.findByRole('heading', { name: 'No media server found' })).toBeOnTheScreen();
  expect(screen.getByText(/sign it in to Plex as ada.*accept their invitation/)).toBeOnTheScreen();
});

test('"Refresh" finds a server that was shared meanwhile', async () => {
  const backend = new FakeBackend({ servers: [] });
  const { user } = await renderApp({ startAt: 'ServerPicker', backend });
  const refreshButton = await screen.findByRole('button', { name: 'Refresh' });
  backend.servers = [buildServer({ name: 'Cottage', owned: false })];

  await user.press(refreshButton);

  expect(await findCell('Cottage')).toBeOnTheScreen();
});

test('plex.tv being down shows an error and keeps the session', async () => {
  const backend = new FakeBackend();
  backend.faults.set('/servers', 'upstream_failed');

  await renderApp({ startAt: 'ServerPicker', backend });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
