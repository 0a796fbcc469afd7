import { clamp } from 'react-native-reanimated';

import type { Transform, ZoomGeometry } from './zoom';

const MIN_SCALE_ABOVE_SHEET = 0.1;
const MIN_HEIGHT_ABOVE_SHEET = 40;

/** Centres the photo between `topInset` and a sheet whose top edge is at `sheetTop`. */
export function getTransformAboveSheet(
  sheetTop: number,
  topInset: number,
  { viewport, content }: ZoomGeometry,
): Transform {
  'worklet';
  const bottom = Math.min(sheetTop, viewport.height);
  const top = Math.min(topInset, viewport.height - bottom);
  return {
    scale: clamp((bottom - top) / content.height, MIN_SCALE_ABOVE_SHEET, 1),
    x: 0,
    y: (top + bottom - viewport.height) / 2,
  };
}

/** Fades the photo out when the sheet leaves no room for it, as on a phone in landscape. */
export function getOpacityAboveSheet(sheetTop: number, topInset: number): number {
  'worklet';
  return clamp((sheetTop - topInset - MIN_HEIGHT_ABOVE_SHEET) / MIN_HEIGHT_ABOVE_SHEET, 0, 1);
}
