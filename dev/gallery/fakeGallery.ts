import { createStore } from 'zustand/vanilla';

import type { TemporaryFile } from '@/services/device/downloader';
import type { Gallery } from '@/services/device/gallery';
import { SaveError } from '@/services/saves/errors';

export const GALLERY_OUTCOMES = ['success', 'permission_denied', 'storage_full'] as const;

const SUPPORTED_FILE_NAME = /\.(jpe?g|png|gif|heic|webp|mp4|mov)$/i;

/** Records what it is given. Like some phones, it refuses RAW, TIFF and camcorder formats. */
export class FakeGallery implements Gallery {
  readonly files: { name: string; size: number }[] = [];
  readonly outcome = createStore<(typeof GALLERY_OUTCOMES)[number]>(() => 'success');
  permissionRequestCount = 0;
  settingsOpenCount = 0;

  requestPermission = async (): Promise<boolean> => {
    this.permissionRequestCount++;
    return this.outcome.getState() !== 'permission_denied';
  };

  openPermissionSettings = (): void => {
    this.settingsOpenCount++;
  };

  addFile = async ({ name, size }: TemporaryFile): Promise<void> => {
    const outcome = this.outcome.getState();
    if (outcome !== 'success') {
      throw new SaveError(outcome);
    }
    if (!SUPPORTED_FILE_NAME.test(name)) {
      throw new SaveError('unsupported_format');
    }
    this.files.push({ name, size });
  };
}
