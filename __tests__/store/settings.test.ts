import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadSettingsStore } from '@/store/settings';
import { FakeBackend } from '@tests/support/fakeBackend';
import { createFakeServices } from '@tests/support/fakeServices';

const services = createFakeServices(new FakeBackend());

async function loadSettings() {
  return (await loadSettingsStore(services)).getState();
}

test('statistics are on and prefetching on cellular is off by default', async () => {
  expect(await loadSettings()).toMatchObject({ analyticsEnabled: true, prefetchOnCellular: false });
});

test('the analytics id is generated once', async () => {
  const { analyticsId } = await loadSettings();

  expect(analyticsId).toHaveLength(36);
  expect(await loadSettings()).toMatchObject({ analyticsId });
});

test.each(['{"state":', 'null', '{"state":7,"version":1}'])(
  'the corrupt value %s loads as the defaults',
  async storedValue => {
    await AsyncStorage.setItem('settings', storedValue);

    expect(await loadSettings()).toMatchObject({ folderOrder: 'asc', librarySelection: null });
  },
);

test('one corrupt field leaves the others intact', async () => {
  const state = { tileSize: 99, analyticsEnabled: false };
  await AsyncStorage.setItem('settings', JSON.stringify({ state, version: 1 }));

  expect(await loadSettings()).toMatchObject({ tileSize: 'medium', analyticsEnabled: false });
});

test('a failed read does not replace the stored settings with the defaults', async () => {
  (await loadSettingsStore(services)).setState({ analyticsEnabled: false });
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(loadSettings()).rejects.toThrow('disk I/O error');

  expect(await loadSettings()).toMatchObject({ analyticsEnabled: false });
});
