import { getOpacityAboveSheet, getTransformAboveSheet } from '@/services/viewer/sheetLayout';
import { getZoomGeometry, IDENTITY_TRANSFORM } from '@/services/viewer/zoom';

const geometry = getZoomGeometry({ width: 4000, height: 3000 }, { width: 400, height: 900 });

test.each([
  ['stays in place without a sheet', Infinity, IDENTITY_TRANSFORM],
  ['is centred above a sheet', 450, { scale: 1, x: 0, y: -200 }],
  ['shrinks to fit above a tall sheet', 200, { scale: 0.5, x: 0, y: -325 }],
])('the photo %s', (_description, sheetTop, expected) => {
  expect(getTransformAboveSheet(sheetTop, 50, geometry)).toEqual(expected);
});

test.each([
  [Infinity, 1],
  [200, 1],
  [66, 0],
])('with the top of the sheet at %d the photo has the opacity %d', (sheetTop, expected) => {
  expect(getOpacityAboveSheet(sheetTop, 50)).toBe(expected);
});
