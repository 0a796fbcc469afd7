import { getFullImageSource, getThumbnailSource } from '@/services/api/mediaSources';
import { buildClip, buildPhoto } from '@tests/support/builders';

const access = { apiUrl: 'https://backend.test/', token: 'secret', serverId: 'home' };

function getQuery(source: { uri: string } | null) {
  return Object.fromEntries(new URL(source?.uri ?? '').searchParams);
}

test('the token is in a header, not in the URL', () => {
  expect(getThumbnailSource(access, '/thumb', 120)).toEqual({
    uri: 'https://backend.test/image?serverId=home&path=%2Fthumb&w=120',
    headers: { Authorization: 'Bearer secret' },
  });
});

test.each([
  [1, '120'],
  [360, '360'],
  [387, '480'],
  [30_000, '4096'],
])('a width of %d px rounds to the step %s', (pixelSize, expectedStep) => {
  expect(getQuery(getThumbnailSource(access, '/thumb', pixelSize)).w).toBe(expectedStep);
});

test('a photo is converted from its original, with its thumbnail as the fallback', () => {
  const photo = buildPhoto();

  expect(getQuery(getFullImageSource(access, photo, 1080))).toMatchObject({
    path: photo.partPath,
    thumbPath: photo.thumbPath,
  });
});

test('a clip’s image is its thumbnail', () => {
  const clip = buildClip();

  expect(getQuery(getFullImageSource(access, clip, 1080)).path).toBe(clip.thumbPath);
});
