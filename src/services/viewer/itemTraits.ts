import type { MediaItem } from '../api/types';

/** Returns true for the backend's substitute for a malformed row. The API rejects its key. */
export function isPlaceholderItem(item: MediaItem): boolean {
  return item.ratingKey.startsWith('placeholder-');
}

export function isGif(item: MediaItem): item is MediaItem & { partPath: string } {
  return item.kind === 'photo' && /\.gif$/i.test(item.partPath ?? '');
}
