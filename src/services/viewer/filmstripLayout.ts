import { clamp } from 'react-native-reanimated';

const CELL_WIDTH = 30;
const CELL_GAP = 2;
const CURRENT_CELL_MARGIN = 4;

export const CURRENT_CELL_WIDTH = 56;
export const CELL_STRIDE = CELL_WIDTH + CELL_GAP;

/** Returns how many cells on each side of the current one cover a strip of `stripWidth`. */
export function getSideCellCount(stripWidth: number): number {
  return Math.ceil(stripWidth / 2 / CELL_STRIDE);
}

/**
 * `distance` is the cell's index minus the strip's fractional position. `left` is relative to the
 * strip's centre.
 */
export function getCellFrame(distance: number): { left: number; width: number; emphasis: number } {
  'worklet';
  const side = clamp(distance, -1, 1);
  const emphasis = 1 - Math.abs(side);
  const extraWidth = CURRENT_CELL_WIDTH - CELL_WIDTH;
  const width = CELL_WIDTH + extraWidth * emphasis;
  const center = distance * CELL_STRIDE + side * (extraWidth / 2 + CURRENT_CELL_MARGIN);
  return { left: center - width / 2, width, emphasis };
}
