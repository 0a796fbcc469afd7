import type { MediaItem } from '@/services/api/types';
import { formatCount, formatQuantity } from '@/utils/format';

import type { Prompt } from '../PromptSheet';

export function getDownloadsOffPrompt(serverName: string): Prompt {
  return {
    title: 'Saving isn’t allowed here',
    message: `The owner of ${serverName} doesn’t allow downloads from this library. They can turn on Allow Downloads for you in Plex.`,
    actions: [{ label: 'OK' }],
  };
}

export function getPermissionPrompt(openSettings: () => void): Prompt {
  return {
    title: 'Allow photo access in system settings',
    message: 'Safelight only adds what you save. It can’t see the photos already on this device.',
    actions: [{ label: 'Open settings', onPress: openSettings }, { label: 'Not now' }],
  };
}

/** `newItems` are those of `items` that were never saved. */
export function getSaveAgainPrompt(
  items: MediaItem[],
  newItems: MediaItem[],
  onSave: (chosenItems: MediaItem[]) => void,
): Prompt {
  if (newItems.length === 0) {
    return {
      title: 'Save again?',
      message:
        items.length === 1
          ? 'You’ve saved this before. Saving it again adds another copy to your gallery.'
          : 'You’ve saved these before. Saving them again adds more copies to your gallery.',
      actions: [{ label: 'Save again', onPress: () => onSave(items) }, { label: 'Cancel' }],
    };
  }
  const savedCount = formatCount(items.length - newItems.length);
  return {
    title: 'Save again?',
    message: `You’ve saved ${savedCount} of these ${formatQuantity(items.length, 'item')} before.`,
    actions: [
      {
        label: `Save ${formatQuantity(newItems.length, 'new item')}`,
        onPress: () => onSave(newItems),
      },
      { label: `Save all ${formatCount(items.length)}`, onPress: () => onSave(items) },
    ],
  };
}
