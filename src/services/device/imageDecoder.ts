import { Image, type ImageRef, type ImageSource } from 'expo-image';

import type { MediaSource } from '../api/mediaSources';

export interface DecodedImage {
  /** An `Image` draws this source without loading or decoding it again. */
  source: ImageRef | ImageSource;
  release: () => void;
}

/** Downloads and decodes an image whose sides are scaled down to at most `maxSide` pixels. */
export type DecodeImage = (source: MediaSource, maxSide: number) => Promise<DecodedImage>;

export const decodeImage: DecodeImage = async (source, maxSide) => {
  const image = await Image.loadAsync(source, { maxWidth: maxSide, maxHeight: maxSide });
  return { source: image, release: () => image.release() };
};
