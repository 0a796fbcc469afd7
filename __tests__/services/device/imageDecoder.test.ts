import { Image, type ImageRef, type ImageSource } from 'expo-image';

import { createImageDecoder } from '@/services/device/imageDecoder';

const loadAsync = jest.spyOn(Image, 'loadAsync').mockResolvedValue({} as ImageRef);

async function getCacheKey(launchId: string, uri: string) {
  await createImageDecoder(launchId)({ uri, headers: {} }, 1_000);
  return (loadAsync.mock.lastCall?.[0] as ImageSource).cacheKey;
}

test('an image cached before a restart is not reused, because it may be a fallback', async () => {
  expect(await getCacheKey('launch-1', '/beach')).not.toBe(await getCacheKey('launch-2', '/beach'));
});

test('two images have different cache keys', async () => {
  expect(await getCacheKey('launch-1', '/beach')).not.toBe(await getCacheKey('launch-1', '/boats'));
});
