import { screen } from '@testing-library/react-native';

import { buildServer } from '@tests/support/builders';
import { FakeBackend } from '@tests/support/fakeBackend';
import { findCell } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';

async function openLibraryPicker(backend = new FakeBackend()) {
  const app = await renderApp({ startAt: 'ServerPicker', backend });
  await app.user.press(await findCell('Home NAS'));
  return app;
}

test('a shared server’s libraries have a "Shared" badge', async () => {
  await openLibraryPicker(new FakeBackend({ servers: [buildServer({ owned: false })] }));

  expect(await screen.findByRole('button', { name: 'Family Photos, Shared' })).toBeOnTheScreen();
});

test('choosing a library opens Folders', async () => {
  const { user } = await openLibraryPicker();

  await user.press(await screen.findByRole('button', { name: 'Family Photos' }));

  expect(await screen.findByRole('heading', { name: 'Folders' })).toBeOnTheScreen();
});

test('a restart opens on Folders of the chosen library', async () => {
  const { user, restartApp } = await openLibraryPicker();
  await user.press(await screen.findByRole('button', { name: 'Family Photos' }));

  await restartApp();

  expect(screen.getByRole('button', { name: 'Family Photos, switch library' })).toBeOnTheScreen();
});

test.each([
  { owned: true, expectedAdvice: /^Add a Photos library/ },
  { owned: false, expectedAdvice: /^Ask the owner/ },
])(
  'a server without photo libraries says so (owned: $owned)',
  async ({ owned, expectedAdvice }) => {
    await openLibraryPicker(new FakeBackend({ servers: [buildServer({ owned })], libraries: [] }));

    expect(await screen.findByText('This server has no photo library')).toBeOnTheScreen();
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  },
);

test.each([
  { owned: true, expectedAdvice: /Remote Access/ },
  { owned: false, expectedAdvice: /^Ask the owner/ },
])('an unreachable server says so (owned: $owned)', async ({ owned, expectedAdvice }) => {
  const backend = new FakeBackend({ servers: [buildServer({ owned })] });
  backend.faults.set('/servers/{id}/libraries', 'server_unreachable');

  await openLibraryPicker(backend);

  expect(await screen.findByRole('heading', { name: 'Server unreachable' })).toBeOnTheScreen();
  expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
});
