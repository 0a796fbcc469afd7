import times from 'lodash/times';
import uniqueId from 'lodash/uniqueId';

import type { LibraryScope, MediaItem, Schemas } from '@/services/api/types';

export const SCOPE: LibraryScope = { accountUuid: 'account-1', serverId: 'home', libraryKey: '1' };

export function buildServer(overrides: Partial<Schemas['Server']> = {}): Schemas['Server'] {
  return {
    id: SCOPE.serverId,
    name: 'Home NAS',
    owned: true,
    ownerName: null,
    online: true,
    connections: [],
    ...overrides,
  };
}

export function buildLibrary(overrides: Partial<Schemas['Library']> = {}): Schemas['Library'] {
  return {
    key: SCOPE.libraryKey,
    serverId: SCOPE.serverId,
    title: 'Family Photos',
    type: 'photo',
    canDownload: true,
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<MediaItem> = {}): MediaItem {
  const { ratingKey = uniqueId('10'), takenAt = '2023-07-02' } = overrides;
  return {
    ratingKey,
    libraryKey: SCOPE.libraryKey,
    kind: 'photo',
    title: 'Beach',
    thumbPath: `/library/metadata/${ratingKey}/thumb/1`,
    partPath: `/library/parts/${ratingKey}/1/file.jpg`,
    width: 4032,
    height: 3024,
    takenAt,
    year: takenAt === null ? null : Number(takenAt.slice(0, 4)),
    durationMs: null,
    parentKey: null,
    ...overrides,
  };
}

/** Returns photos titled "Photo 0", "Photo 1" and so on. */
export function buildPhotos(count: number, overrides: Partial<MediaItem> = {}): MediaItem[] {
  return times(count, index => buildPhoto({ title: `Photo ${index}`, ...overrides }));
}

export function buildClip(overrides: Partial<MediaItem> = {}): MediaItem {
  const { ratingKey = uniqueId('10') } = overrides;
  const partPath = `/library/parts/${ratingKey}/1/file.mp4`;
  return buildPhoto({
    ratingKey,
    kind: 'clip',
    title: 'Waterfall',
    partPath,
    durationMs: 72_000,
    ...overrides,
  });
}

export function buildFolder(overrides: Partial<MediaItem> = {}): MediaItem {
  return buildPhoto({
    kind: 'folder',
    title: 'Trips',
    partPath: null,
    width: null,
    height: null,
    takenAt: null,
    ...overrides,
  });
}

export function buildItemDetail(
  item: MediaItem,
  overrides: Partial<Schemas['ItemDetail']> = {},
): Schemas['ItemDetail'] {
  return {
    ...item,
    tags: [],
    ancestors: [],
    cameraMake: null,
    cameraModel: null,
    lens: null,
    aperture: null,
    exposure: null,
    iso: null,
    fileName: null,
    fileSize: null,
    ...overrides,
  };
}
