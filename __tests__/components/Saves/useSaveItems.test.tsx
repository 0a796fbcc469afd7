import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { selectSaveTotals } from '@/services/database/saveJobs';
import { buildLibrary, buildPhoto } from '@tests/support/builders';
import { advanceTime } from '@tests/support/device';
import { renderSaveApp } from '@tests/support/renderSaveApp';

test('the start and the result of a save are announced', async () => {
  const { saveItems } = await renderSaveApp();

  await saveItems('Photo 0', 'Photo 2');

  const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
  expect(announcements.slice(-2)).toEqual(['Saving', 'Saved 2 items to your gallery']);
});

test('a selection is saved and cleared', async () => {
  const { saveItems, services } = await renderSaveApp();

  await saveItems('Photo 0', 'Photo 2');

  expect(services.gallery.files.map(file => file.name)).toEqual(['Photo 0.jpg', 'Photo 2.jpg']);
  expect(screen.queryByText(/selected$/)).not.toBeOnTheScreen();
});

test('a double tap asks for permission once and saves once', async () => {
  const { saveItems, pressButton, services } = await renderSaveApp();
  const permission = Promise.withResolvers<boolean>();
  jest.spyOn(services.gallery, 'requestPermission').mockReturnValue(permission.promise);
  await saveItems('Photo 0');

  await pressButton('Save');
  permission.resolve(true);
  await advanceTime(10);

  expect(services.gallery.requestPermission).toHaveBeenCalledTimes(1);
  expect(services.gallery.files).toHaveLength(1);
});

test('a refused permission links to the system settings', async () => {
  const { saveItems, pressButton, services } = await renderSaveApp();
  services.gallery.outcome.setState('permission_denied');

  await saveItems('Photo 0');
  expect(screen.getByText('Allow photo access in system settings')).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(services.gallery.settingsOpenCount).toBe(1);
  expect(services.downloader.requests).toEqual([]);
});

test('downloads that the owner has since turned off are explained before any prompt', async () => {
  const { saveItems, backend, services } = await renderSaveApp({ freeSavesUsed: 25 });
  backend.libraries = [buildLibrary({ canDownload: false })];

  await saveItems('Photo 0');

  expect(screen.getByText(/^The owner of Home NAS doesn’t allow downloads/)).toBeOnTheScreen();
  expect(services.gallery.permissionRequestCount).toBe(0);
});

test('an item without a file is not queued', async () => {
  const { saveItems } = await renderSaveApp({ items: [buildPhoto({ partPath: null })] });

  await saveItems('Beach');

  expect(screen.getByText('Plex has no file to save for this.')).toBeOnTheScreen();
});

test('with 24 used and 3 selected, one is saved and Pro opens', async () => {
  const { saveItems, services } = await renderSaveApp({ freeSavesUsed: 24 });

  await saveItems('Photo 0', 'Photo 1', 'Photo 2');

  expect(services.gallery.files).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Safelight Pro' })).toBeOnTheScreen();
});

test('items past the limit stay selected and save once the trial has started', async () => {
  const { saveItems, pressButton, services } = await renderSaveApp({ freeSavesUsed: 24 });
  await saveItems('Photo 0', 'Photo 1', 'Photo 2');

  await pressButton('Try Pro free for 14 days');
  await pressButton('Done');
  await pressButton('Save');

  expect(services.gallery.files).toHaveLength(3);
});

test('saves during the trial use no free save', async () => {
  const { saveItems, services } = await renderSaveApp({ billingAction: 'startTrial' });

  await saveItems('Photo 0');

  expect(services.gallery.files).toHaveLength(1);
  expect(await selectSaveTotals(services.database)).toMatchObject({ freeSavesUsed: 0 });
});

test.each([
  ['Save again', 2],
  ['Cancel', 1],
])('saving an item again asks first, and "%s" leaves %i files', async (answer, expectedCount) => {
  const { saveItems, pressButton, restartApp, services } = await renderSaveApp();
  await saveItems('Photo 0');
  await restartApp();

  await saveItems('Photo 0');
  await pressButton(answer);

  expect(services.gallery.files).toHaveLength(expectedCount);
});

test('a partly saved selection can save only its new items', async () => {
  const { saveItems, pressButton, services } = await renderSaveApp();
  await saveItems('Photo 0');

  await saveItems('Photo 0', 'Photo 1');
  await pressButton('Save 1 new item');

  expect(services.gallery.files.map(file => file.name)).toEqual(['Photo 0.jpg', 'Photo 1.jpg']);
});
