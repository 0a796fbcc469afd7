import { screen } from '@testing-library/react-native';

import { buildClip, buildPhoto } from '@tests/support/builders';
import { findCell } from '@tests/support/grid';
import { renderApp } from '@tests/support/renderApp';
import { renderSaveApp } from '@tests/support/renderSaveApp';

const INDICATOR = /^Saves, /;

test('a running save shows its progress and can be cancelled', async () => {
  const { saveItems, pressButton, services } = await renderSaveApp();
  services.downloader.holdDownloads();
  await saveItems('Photo 0');

  await pressButton('Saves, Saving 1');
  expect(screen.getByText('25 MB of 50 MB')).toBeOnTheScreen();
  await pressButton('Cancel Photo 0');

  expect(screen.getByText('No saves in progress')).toBeOnTheScreen();
});

test.each([
  ['connection_lost', 'Connection lost.'],
  ['storage_full', 'This device’s storage is full.'],
] as const)('the failure %s reads "%s"', async (failure, expectedText) => {
  const { saveItems, pressButton, services } = await renderSaveApp();
  services.downloader.failNextDownload(failure);
  await saveItems('Photo 0');

  await pressButton('Saves, 1 save failed');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('No free save used.')).toBeOnTheScreen();
});

test('"Retry all" saves every failed item and counts them', async () => {
  const { saveItems, pressButton, services } = await renderSaveApp({ freeSavesUsed: 3 });
  services.gallery.outcome.setState('storage_full');
  await saveItems('Photo 0', 'Photo 1');
  await pressButton(INDICATOR);

  services.gallery.outcome.setState('success');
  await pressButton('Retry all');

  expect(screen.getByText('20 free saves left')).toBeOnTheScreen();
});

test('Retry with no free save left opens Pro', async () => {
  const { saveItems, pressButton, services } = await renderSaveApp({ freeSavesUsed: 24 });
  services.downloader.failNextDownload();
  await saveItems('Photo 0');
  await saveItems('Photo 1');
  await pressButton(INDICATOR);

  await pressButton('Retry, Photo 0');

  expect(screen.getByRole('heading', { name: 'Safelight Pro' })).toBeOnTheScreen();
  expect(services.gallery.files).toHaveLength(1);
});

test('a refused photo offers "Save as JPEG", and a refused clip does not', async () => {
  const { saveItems, pressButton, services } = await renderSaveApp({
    items: [
      buildPhoto({ title: 'Dune', partPath: '/library/parts/1/1/file.tiff' }),
      buildClip({ title: 'Boat', partPath: '/library/parts/2/1/file.avi' }),
    ],
  });
  await saveItems('Dune', 'Boat');
  await pressButton(INDICATOR);

  await pressButton('Save as JPEG, Dune');

  expect(services.gallery.files).toMatchObject([{ name: 'Dune.jpg' }]);
  expect(screen.queryByText('Save as JPEG')).not.toBeOnTheScreen();
});

test('another account does not see the failed saves', async () => {
  const { saveItems, backend, services } = await renderSaveApp();
  services.downloader.failNextDownload();
  await saveItems('Photo 0');
  await screen.unmount();

  backend.account = { token: 'token-2', accountUuid: 'account-2', username: 'grace' };
  await renderApp({ backend, services });
  await findCell('Photo 0');

  expect(screen.queryByRole('button', { name: INDICATOR })).not.toBeOnTheScreen();
});
