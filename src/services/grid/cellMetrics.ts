import clamp from 'lodash/clamp';

import { CARD_GAP, PAGE_MARGIN, TILE_GAP } from '@/constants/layout';
import { typeScale } from '@/constants/theme';

import type { CellMetrics } from './gridLayout';

export const TILE_SIZES = ['tiny', 'small', 'medium', 'large'] as const;
export type TileSize = (typeof TILE_SIZES)[number];

/** Relative to `medium`. An upright phone gets 5, 4, 3 and 2 columns. */
const COLUMN_COUNT_FACTORS: Record<TileSize, number> = {
  tiny: 5 / 3,
  small: 4 / 3,
  medium: 1,
  large: 2 / 3,
};

const MEDIUM_TILE_WIDTH = 145;
const MIN_MEDIUM_COLUMN_COUNT = 3;

/** Native layout offsets are 32-bit floats, which are exact only up to 2^24. */
const MAX_GRID_HEIGHT = 15_000_000;

const CARD_WIDTH = 200;
const MIN_CARD_COLUMN_COUNT = 2;
const CARD_IMAGE_ASPECT_RATIO = 1.18;
const CARD_LABEL_PADDING = 16;

/** A pinch changes the tile size by one step for each such factor of scale. */
const PINCH_SCALE_PER_STEP = 1.5;

export function getTileMetrics(gridWidth: number, tileSize: TileSize, itemCount = 0): CellMetrics {
  const mediumColumnCount = Math.max(
    MIN_MEDIUM_COLUMN_COUNT,
    Math.round(gridWidth / MEDIUM_TILE_WIDTH),
  );
  // The grid is about itemCount * gridWidth / columnCount² high.
  const minColumnCount = Math.ceil(Math.sqrt((itemCount * gridWidth) / MAX_GRID_HEIGHT));
  const columnCount = Math.max(
    minColumnCount,
    Math.round(mediumColumnCount * COLUMN_COUNT_FACTORS[tileSize]),
  );

  const cellWidth = (gridWidth - TILE_GAP * (columnCount - 1)) / columnCount;
  const cellHeight = Math.round(cellWidth);
  return { columnCount, cellWidth, cellHeight, rowHeight: cellHeight + TILE_GAP };
}

export function getCardMetrics(gridWidth: number, fontScale: number): CellMetrics {
  const innerWidth = gridWidth - 2 * PAGE_MARGIN;
  const columnCount = Math.max(MIN_CARD_COLUMN_COUNT, Math.round(innerWidth / CARD_WIDTH));

  const cellWidth = (innerWidth - CARD_GAP * (columnCount - 1)) / columnCount;
  const labelHeight = typeScale.label.lineHeight * fontScale + CARD_LABEL_PADDING;
  const cellHeight = Math.round(cellWidth / CARD_IMAGE_ASPECT_RATIO + labelHeight);
  return { columnCount, cellWidth, cellHeight, rowHeight: cellHeight + CARD_GAP };
}

export function getTileSizeAfterPinch(tileSize: TileSize, pinchScale: number): TileSize {
  const stepCount = Math.round(Math.log(pinchScale) / Math.log(PINCH_SCALE_PER_STEP));
  const sizeIndex = clamp(TILE_SIZES.indexOf(tileSize) + stepCount, 0, TILE_SIZES.length - 1);
  return TILE_SIZES[sizeIndex] ?? tileSize;
}
