import { Paths } from 'expo-file-system';

/** Android's errno, and the Photos framework's `notEnoughSpace` code. Other text is localized. */
const NO_SPACE_MESSAGE = /ENOSPC|PHPhotosErrorDomain\D+3305/;
const MIN_AVAILABLE_BYTES = 10_000_000;

export function hasDiskSpace(byteCount: number): boolean {
  return Paths.availableDiskSpace >= byteCount + MIN_AVAILABLE_BYTES;
}

/** Returns true when a write of `byteCount` bytes failed with `error` for lack of space. */
export function isDiskFullError(error: unknown, byteCount: number): boolean {
  return NO_SPACE_MESSAGE.test(String(error)) || !hasDiskSpace(byteCount);
}
