import {
  Asset,
  getPermissionsAsync,
  requestPermissionsAsync,
  type PermissionResponse,
} from 'expo-media-library';

import { gallery } from '@/services/device/gallery';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const FILE = { uri: 'file:///cache/saves/a.jpg', name: 'a.jpg', size: 4, release: jest.fn() };

test('the permission request is add-only', async () => {
  expect(await gallery.requestPermission()).toBe(true);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('a file is added without an album, which would need read access', async () => {
  await gallery.addFile(FILE);

  expect(Asset.create).toHaveBeenCalledWith(FILE.uri);
});

test.each([
  { message: 'Missing permission', granted: false, size: 4, failure: 'permission_denied' },
  { message: '(PHPhotosErrorDomain error 3305.)', granted: true, size: 4, failure: 'storage_full' },
  { message: 'Le disque est plein', granted: true, size: 1e12, failure: 'storage_full' },
  { message: 'unknown media type', granted: true, size: 4, failure: 'unsupported_format' },
])('"$message" fails as $failure', async ({ message, granted, size, failure }) => {
  jest.mocked(Asset.create).mockRejectedValueOnce(new Error(message));
  jest.mocked(getPermissionsAsync).mockResolvedValueOnce({ granted } as PermissionResponse);

  await expect(gallery.addFile({ ...FILE, size })).rejects.toMatchObject({ failure });
});
