import { getFittedSize, type Size } from './zoom';
import { MAX_IMAGE_WIDTH } from '../api/mediaSources';
import type { MediaItem } from '../api/types';

/** With `MAX_IMAGE_WIDTH`, keeps a bitmap under the 100 MiB that Android can draw. */
const MAX_IMAGE_HEIGHT = 6144;

/** Returns the size of `item` inside `pixelBounds`, never larger than the original. */
function getPixelSize(item: MediaItem, pixelBounds: Size): Size {
  const { width, height } = getFittedSize(item, {
    width: Math.min(pixelBounds.width, item.width || Infinity),
    height: pixelBounds.height,
  });
  return { width: Math.round(width), height: Math.round(height) };
}

export function getScreenPixelSize(item: MediaItem, viewport: Size, pixelRatio: number): Size {
  return getPixelSize(item, {
    width: viewport.width * pixelRatio,
    height: viewport.height * pixelRatio,
  });
}

export function getZoomPixelSize(item: MediaItem): Size {
  return getPixelSize(item, { width: MAX_IMAGE_WIDTH, height: MAX_IMAGE_HEIGHT });
}
