import { screen } from '@testing-library/react-native';

import { renderSaveApp } from '@tests/support/renderSaveApp';

async function openViewer(options: Parameters<typeof renderSaveApp>[0]) {
  const app = await renderSaveApp(options);
  await app.pressButton(/^Photo 0, /);
  await screen.findByRole('button', { name: 'Save' });
  return app;
}

test('a save from the Viewer lowers the number shown', async () => {
  const { pressButton } = await openViewer({ freeSavesUsed: 2 });

  await pressButton('Save');

  expect(screen.getByText('22 free saves left')).toBeOnTheScreen();
});

test('Pro shows no number', async () => {
  await openViewer({ billingAction: 'buyLifetime' });

  expect(screen.queryByText(/free saves? left/)).not.toBeOnTheScreen();
});

test('a library without downloads says so instead', async () => {
  await openViewer({ canDownload: false });

  expect(screen.getByText('The owner doesn’t allow saving')).toBeOnTheScreen();
});
