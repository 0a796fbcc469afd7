import { Image } from 'expo-image';
import { Platform } from 'react-native';

const MEGABYTE = 1024 * 1024;

/** iOS has no limit by default. Android has no such option, and a fixed limit of 250 MB on disk. */
export function limitImageCache(): void {
  if (Platform.OS === 'ios') {
    Image.configureCache({ maxDiskSize: 500 * MEGABYTE, maxMemoryCost: 200 * MEGABYTE });
  }
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
