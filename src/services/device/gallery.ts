import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import { isDiskFullError } from './diskSpace';
import type { TemporaryFile } from './downloader';
import { SaveError } from '../saves/errors';
import type { SaveFailure } from '../saves/types';

export interface Gallery {
  /** Asks for add-only access. The system shows its dialog only while the user has not decided. */
  requestPermission: () => Promise<boolean>;
  openPermissionSettings: () => void;
  /** Copies `file` into the gallery, or rejects with a `SaveError`. */
  addFile: (file: TemporaryFile) => Promise<void>;
}

const IS_WRITE_ONLY = true;

export const gallery: Gallery = {
  requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY)).granted,
  openPermissionSettings: () => void Linking.openSettings(),
  async addFile({ uri, size }) {
    try {
      await Asset.create(uri);
    } catch (cause) {
      throw new SaveError(await diagnoseFailure(cause, size), { cause });
    }
  },
};

/** The native errors have no common code, so the format is the cause when no other is found. */
async function diagnoseFailure(error: unknown, fileSize: number): Promise<SaveFailure> {
  if (!(await getPermissionsAsync(IS_WRITE_ONLY)).granted) {
    return 'permission_denied';
  }
  return isDiskFullError(error, fileSize) ? 'storage_full' : 'unsupported_format';
}
