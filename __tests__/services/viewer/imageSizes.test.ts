import { getScreenPixelSize, getZoomPixelSize } from '@/services/viewer/imageSizes';
import { buildPhoto } from '@tests/support/builders';

test.each([
  [4000, 3000, 1200],
  [1000, 9000, 300],
  [640, 480, 640],
  [null, null, 1200],
])('a %p by %p photo is requested %i wide on a 1200 by 2700 screen', (width, height, expected) => {
  const size = getScreenPixelSize(buildPhoto({ width, height }), { width: 400, height: 900 }, 3);

  expect(size.width).toBe(expected);
});

test.each([
  [3000, 2000, { width: 3000, height: 2000 }],
  [30_000, 4000, { width: 4096, height: 546 }],
  [4000, 30_000, { width: 819, height: 6144 }],
])('a zoomed %i by %i photo stays within the pixel limit', (width, height, expectedSize) => {
  expect(getZoomPixelSize(buildPhoto({ width, height }))).toEqual(expectedSize);
});
