import { Image, type ImageRef, type ImageSource } from 'expo-image';

import type { MediaSource } from '../api/mediaSources';

export interface DecodedImage {
  /** An `Image` draws this source without loading or decoding it again. */
  source: ImageRef | ImageSource;
  release: () => void;
}

/** Downloads and decodes an image whose sides are scaled down to at most `maxSide` pixels. */
export type DecodeImage = (source: MediaSource, maxSide: number) => Promise<DecodedImage>;

/**
 * `loadAsync` always uses the disk cache and ignores `Cache-Control`, so it would keep a fallback
 * image as final. A cache key with `launchId` limits each entry to one run of the app.
 */
export function createImageDecoder(launchId: string): DecodeImage {
  return async (source, maxSide) => {
    const image = await Image.loadAsync(
      { ...source, cacheKey: `${launchId}:${source.uri}` },
      { maxWidth: maxSide, maxHeight: maxSide },
    );
    return { source: image, release: () => image.release() };
  };
}
