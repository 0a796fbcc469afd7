import {
  addWithOverscroll,
  clampTransform,
  getDoubleTapTransform,
  getFittedSize,
  getPinchTransform,
  getZoomGeometry,
  IDENTITY_TRANSFORM,
} from '@/services/viewer/zoom';

const viewport = { width: 400, height: 900 };
const center = { x: 200, y: 450 };
/** The photo is 400 by 300 at scale 1, and its maximum scale is 10. */
const geometry = getZoomGeometry({ width: 4000, height: 3000 }, viewport);

test.each([
  ['a landscape photo', { width: 4000, height: 3000 }, { width: 400, height: 300 }],
  ['a tall photo', { width: 1000, height: 9000 }, { width: 100, height: 900 }],
  ['a photo of unknown size', { width: null, height: null }, viewport],
])('%s fits inside the viewport', (_description, item, expectedSize) => {
  expect(getFittedSize(item, viewport)).toEqual(expectedSize);
});

test('a pinch keeps the point between the fingers where it is', () => {
  const transform = getPinchTransform({ scale: 2, x: 50, y: 0 }, 2, { x: 100, y: 400 }, geometry);

  expect(transform).toEqual({ scale: 4, x: 200, y: 50 });
});

test.each([
  ['below scale 1', { scale: 0.7, x: 30, y: 30 }, IDENTITY_TRANSFORM],
  ['above the maximum scale', { scale: 12, x: 120, y: 60 }, { scale: 10, x: 100, y: 50 }],
  ['past its edges', { scale: 4, x: 900, y: -900 }, { scale: 4, x: 600, y: -150 }],
  ['off centre on an axis that fits', { scale: 2, x: 10, y: 80 }, { scale: 2, x: 10, y: 0 }],
])('a photo released %s returns to its limits', (_description, transform, expected) => {
  expect(clampTransform(transform, center, geometry)).toEqual(expected);
});

test('a double tap fills the viewport around the tapped point', () => {
  const transform = getDoubleTapTransform(IDENTITY_TRANSFORM, { x: 100, y: 400 }, geometry);

  expect(transform).toEqual({ scale: 3, x: 200, y: 0 });
});

test('a double tap on a panorama stops at one image pixel per point', () => {
  const panorama = getZoomGeometry({ width: 30_000, height: 4000 }, viewport);

  expect(getDoubleTapTransform(IDENTITY_TRANSFORM, center, panorama).scale).toBeCloseTo(4096 / 400);
});

test.each([1.2, 3, 10])('a double tap at scale %d zooms out', scale => {
  expect(getDoubleTapTransform({ scale, x: 20, y: 0 }, center, geometry)).toEqual(
    IDENTITY_TRANSFORM,
  );
});

test.each([
  [50, 10, 60],
  [100, 10, 103],
  [0, -10, -3],
])('within 0 to 100, %d moved by %d is %d', (value, change, expected) => {
  expect(addWithOverscroll(value, change, 0, 100)).toBe(expected);
});
