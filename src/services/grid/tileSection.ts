import { formatCount } from '@/utils/format';

import type { GridSection } from './gridLayout';

export function createTileSection(itemCount: number, title = 'Photos and clips'): GridSection {
  return { cellKind: 'tile', itemCount, title, detail: formatCount(itemCount) };
}
