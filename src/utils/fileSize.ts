import round from 'lodash/round';

/** Returns "640 kB", "8.2 MB" or "1.5 GB", in the decimal units that both platforms show. */
export function formatFileSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1e3);
  if (kilobyteCount < 1e3) {
    return `${kilobyteCount} kB`;
  }
  const megabyteCount = round(byteCount / 1e6, 1);
  return megabyteCount < 1e3 ? `${megabyteCount} MB` : `${round(byteCount / 1e9, 1)} GB`;
}
