import type { SaveJob } from './types';

/** File systems allow 255 bytes. The rest is for the extension and a gallery's " (1)" suffix. */
const MAX_STEM_BYTES = 220;
const FALLBACK_STEM = 'Untitled';

const EXTENSION = /\.[A-Za-z0-9]{1,16}$/;
const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}]/gu;
/** A leading dot hides a file from Android's gallery. */
const LEADING_DOTS_AND_SPACES = /^[.\s]+/;

interface NamedFile {
  fileName: string | null;
  title: string;
  partPath: string;
}

/** Returns the original's name as one path segment. The gallery reads the type from its extension. */
export function getSaveFileName(
  { fileName, title, partPath }: NamedFile,
  format: SaveJob['format'],
): string {
  const originalExtension = (fileName?.match(EXTENSION) ?? partPath.match(EXTENSION))?.[0] ?? '';
  const stem = (fileName?.replace(EXTENSION, '') ?? title)
    .replace(RESERVED_CHARACTERS, '_')
    .replace(LEADING_DOTS_AND_SPACES, '');

  return (truncateStem(stem) || FALLBACK_STEM) + (format === 'jpeg' ? '.jpg' : originalExtension);
}

function truncateStem(stem: string): string {
  const encoder = new TextEncoder();
  const codePoints = Array.from(stem).slice(0, MAX_STEM_BYTES);
  while (encoder.encode(codePoints.join('')).length > MAX_STEM_BYTES) {
    codePoints.pop();
  }
  return codePoints.join('');
}
