import { Paths } from 'expo-file-system';

/** Android's errno, and the Photos framework's `notEnoughSpace` code. Other text is localized. */
const NO_SPACE_MESSAGE = /ENOSPC|PHPhotosErrorDomain\D+3305/;
const MIN_AVAILABLE_BYTES = 10_000_000;

/**
 * Returns true when a write of `byteCount` bytes failed with `error` for lack of space. Free space
 * is not checked before a write, because the figure on iOS omits what the system can purge.
 */
export function isDiskFullError(error: unknown, byteCount: number): boolean {
  return (
    NO_SPACE_MESSAGE.test(String(error)) ||
    Paths.availableDiskSpace < byteCount + MIN_AVAILABLE_BYTES
  );
}
