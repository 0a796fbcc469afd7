import { formatCount } from '@/utils/format';

import type { GridSection } from './gridLayout';

export function createTileSection(itemCount: number): GridSection {
  return { cellKind: 'tile', itemCount, title: 'Photos and clips', detail: formatCount(itemCount) };
}
