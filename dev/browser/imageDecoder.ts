import type { DecodeImage } from '@/services/device/imageDecoder';

/** In a browser, expo-image's `loadAsync` neither waits for decoding nor frees its object URL. */
export const decodeBrowserImage: DecodeImage = async ({ uri, headers }) => {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`image request returned status ${response.status}`);
  }
  const image = new Image();
  image.src = URL.createObjectURL(await response.blob());
  const release = () => URL.revokeObjectURL(image.src);
  try {
    await image.decode();
  } catch (error) {
    release();
    throw error;
  }
  return { source: { uri: image.src }, release };
};
