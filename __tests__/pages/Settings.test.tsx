import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { FLUSH_INTERVAL_MS } from '@/services/analytics';
import { selectSaveTotals } from '@/services/database/saveJobs';
import { advanceTime } from '@tests/support/device';
import { findCell } from '@tests/support/grid';
import { renderSaveApp } from '@tests/support/renderSaveApp';

async function renderSettings(options?: Parameters<typeof renderSaveApp>[0]) {
  const app = await renderSaveApp(options);
  await findCell('Photo 0');
  await app.openSettings();
  return app;
}

test.each([
  ['Server, Home NAS', 'Choose a server'],
  ['Library, Family Photos', 'Choose a library'],
  ['Saves', 'No saves in progress'],
])('the row "%s" shows "%s"', async (rowName, expectedText) => {
  const { pressButton } = await renderSettings();

  await pressButton(rowName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Load ahead on cellular', false],
  ['Share anonymous statistics', true],
])('"%s" starts as %s, and a change survives a restart', async (name, isOnByDefault) => {
  const { user, restartApp, openSettings } = await renderSettings();

  await user.press(screen.getByRole('switch', { name, checked: isOnByDefault }));
  await restartApp();
  await openSettings();

  expect(screen.getByRole('switch', { name, checked: !isOnByDefault })).toBeOnTheScreen();
});

test('turning statistics off drops the screen views that were queued', async () => {
  const { user, backend } = await renderSettings();

  await user.press(screen.getByRole('switch', { name: 'Share anonymous statistics' }));
  await advanceTime(FLUSH_INTERVAL_MS);

  expect(backend.getRequests('/events')).toEqual([]);
});

test('"Photo size" resizes the tiles', async () => {
  const { user, pressButton } = await renderSettings();
  await pressButton('Photo size, Medium');

  await user.press(screen.getByRole('radio', { name: 'Large' }));
  await pressButton('Close');
  await user.press(screen.getByRole('tab', { name: 'Folders' }));

  expect(await findCell('Photo 0')).toHaveStyle({ width: 194 });
});

describe('Clear cache', () => {
  test('removes stored pages and images', async () => {
    const { pressButton, services } = await renderSettings();
    jest.spyOn(Image, 'clearDiskCache');

    await pressButton('Clear cache');

    expect(await services.database.getAllAsync('SELECT * FROM cached_queries', [])).toEqual([]);
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test('leaves the free-save count alone', async () => {
    const { pressButton, restartApp, openSettings } = await renderSettings({ freeSavesUsed: 3 });

    await pressButton('Clear cache');
    await restartApp();
    await openSettings();

    expect(screen.getByText('Free plan · 22 free saves left')).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  test('does nothing unless it is confirmed', async () => {
    const { pressButton, backend } = await renderSettings();

    await pressButton('Sign out, ada');
    await pressButton('Cancel');

    expect(backend.getRequests('/auth/session')).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  async function signOut() {
    const app = await renderSettings({ freeSavesUsed: 3 });
    await app.pressButton('Sign out, ada');
    await app.user.press(screen.getByLabelText('Sign out'));
    await screen.findByRole('button', { name: 'Sign in' });
    return app;
  }

  test('revokes the token', async () => {
    const { backend } = await signOut();

    expect(backend.getRequests('/auth/session')).toMatchObject([{ method: 'DELETE' }]);
  });

  test('leaves the free-save count alone', async () => {
    const { services } = await signOut();

    expect(await selectSaveTotals(services.database)).toMatchObject({ freeSavesUsed: 3 });
  });
});
