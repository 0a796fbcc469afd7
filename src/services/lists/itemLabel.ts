import { formatDate, formatDuration, formatTitle } from '@/utils/format';

import type { MediaItem } from '../api/types';

/** Returns the screen-reader label of a photo or clip, such as "Beach, 2 July 2023". */
export function getItemLabel({ kind, title, takenAt, durationMs }: MediaItem): string {
  const parts = [formatTitle(title), takenAt ? formatDate(takenAt) : 'undated'];
  if (kind === 'clip') {
    parts.push(durationMs ? `clip, ${formatDuration(durationMs)}` : 'clip');
  }
  return parts.join(', ');
}
