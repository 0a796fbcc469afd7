import type { MediaItem } from './types';

export const MAX_IMAGE_WIDTH = 4096;

/** The backend's size steps in pixels. Requesting a step lets similar sizes share a cache entry. */
const IMAGE_WIDTH_STEPS = [120, 240, 360, 480, 720, 1080, 1440, 2160, 2880, MAX_IMAGE_WIDTH];

/** What a media URL and its headers are built from. */
export interface MediaAccess {
  apiUrl: string;
  token: string;
  serverId: string;
}

export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

/** `pathAndQuery` is relative to the backend's URL. */
export function getAuthorizedSource(
  { apiUrl, token }: MediaAccess,
  pathAndQuery: string,
): MediaSource {
  return {
    uri: apiUrl.replace(/\/$/, '') + pathAndQuery,
    headers: { Authorization: `Bearer ${token}` },
  };
}

/** Returns an image that covers a square of `pixelSize`. */
export function getThumbnailSource(
  access: MediaAccess,
  thumbPath: string,
  pixelSize: number,
): MediaSource {
  return getRouteSource(access, '/image', { path: thumbPath, w: getWidthStep(pixelSize) });
}

/** Returns the whole photo or a clip's poster at `pixelWidth`, or null when `item` has no image. */
export function getFullImageSource(
  access: MediaAccess,
  { kind, partPath, thumbPath }: MediaItem,
  pixelWidth: number,
): MediaSource | null {
  if (kind === 'photo' && partPath) {
    return getRouteSource(access, '/image', {
      path: partPath,
      w: getWidthStep(pixelWidth),
      ...(thumbPath && { thumbPath }),
    });
  }
  return thumbPath ? getThumbnailSource(access, thumbPath, pixelWidth) : null;
}

export function getOriginalSource(
  access: MediaAccess,
  partPath: string,
  { isDownload = false } = {},
): MediaSource {
  return getRouteSource(access, '/stream', {
    path: partPath,
    ...(isDownload && { download: 'true' }),
  });
}

function getRouteSource(
  access: MediaAccess,
  route: '/image' | '/stream',
  parameters: Record<string, string>,
): MediaSource {
  const query = new URLSearchParams({ serverId: access.serverId, ...parameters });
  return getAuthorizedSource(access, `${route}?${query.toString()}`);
}

function getWidthStep(pixelWidth: number): string {
  return String(IMAGE_WIDTH_STEPS.find(step => step >= pixelWidth) ?? MAX_IMAGE_WIDTH);
}
