import range from 'lodash/range';

import type { IndexRange } from '../lists/paging';

/** Returns the indexes of `bounds` that are within `radius` of `index`. */
export function getWindowIndexes(index: number, radius: number, bounds: IndexRange): number[] {
  return range(
    Math.max(bounds.firstIndex, index - radius),
    Math.min(bounds.lastIndex, index + radius) + 1,
    1,
  );
}
