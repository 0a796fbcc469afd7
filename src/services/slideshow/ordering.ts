import type { ItemSource } from './sources/types';

export type PlayOrder = 'display' | 'oldestFirst' | 'shuffled';

/** Maps a position in the slideshow to an index in its source. */
export type Ordering = (position: number) => number;

/**
 * A Fisher–Yates permutation of `count` indexes. Each step runs when a position is first requested,
 * so time and memory follow the slides shown, not `count`. `firstIndex` is put at position 0.
 */
export function createShuffledOrdering(count: number, firstIndex?: number): Ordering {
  const drawnIndexes = new Map<number, number>();
  /** The slots of the array `0..count-1` that a swap has changed. */
  const swappedSlots = new Map<number, number>();

  function drawSlot(position: number, slot: number): number {
    const firstFreeSlot = drawnIndexes.size;
    const index = swappedSlots.get(slot) ?? slot;
    swappedSlots.set(slot, swappedSlots.get(firstFreeSlot) ?? firstFreeSlot);
    drawnIndexes.set(position, index);
    return index;
  }

  function pickFreeSlot(): number {
    return drawnIndexes.size + Math.floor(Math.random() * (count - drawnIndexes.size));
  }

  if (firstIndex !== undefined) {
    drawSlot(0, firstIndex);
  }
  return position => drawnIndexes.get(position) ?? drawSlot(position, pickFreeSlot());
}

/** Reverses a newest-first source and leaves its undated items last. It is its own inverse. */
export async function loadOldestFirstOrdering(
  source: ItemSource,
  count: number,
): Promise<Ordering> {
  const datedCount = await countDatedItems(source, count);
  return position => (position < datedCount ? datedCount - 1 - position : position);
}

/** An exponential search from the end, which usually stays within the last page. */
async function countDatedItems(source: ItemSource, count: number): Promise<number> {
  const isDated = async (index: number) => Boolean((await source.loadItem(index))?.takenAt);

  let distance = 1;
  while (distance <= count && !(await isDated(count - distance))) {
    distance *= 2;
  }
  let low = Math.max(0, count - distance + 1);
  let high = count;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (await isDated(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
