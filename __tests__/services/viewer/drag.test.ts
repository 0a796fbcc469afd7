import { getDragMode, getIndexAfterSwipe, getVerticalSwipeDirection } from '@/services/viewer/drag';
import { getZoomGeometry, IDENTITY_TRANSFORM } from '@/services/viewer/zoom';

const geometry = getZoomGeometry({ width: 4000, height: 3000 }, { width: 400, height: 900 });
const zoomAtLeftEdge = { scale: 2, x: 200, y: 0 };

test.each([
  [{ x: -10, y: 4 }, IDENTITY_TRANSFORM, 'page'],
  [{ x: 4, y: 10 }, IDENTITY_TRANSFORM, 'dismiss'],
  [{ x: 4, y: -10 }, IDENTITY_TRANSFORM, 'info'],
  [{ x: 10, y: 0 }, zoomAtLeftEdge, 'page'],
  [{ x: -10, y: 0 }, zoomAtLeftEdge, 'pan'],
  [{ x: 4, y: 10 }, zoomAtLeftEdge, 'pan'],
])('a drag of %j at zoom %j has the mode %s', (movement, zoom, expectedMode) => {
  expect(getDragMode(movement, zoom, geometry)).toBe(expectedMode);
});

test.each([
  ['a long drag left advances', 5, -200, 0, 6],
  ['a long drag right goes back', 5, 200, 0, 4],
  ['a short fling advances', 5, -20, -900, 6],
  ['a short drag stays', 5, -60, -100, 5],
  ['a drag that is flung back stays', 5, -300, 900, 5],
  ['the first item is a limit', 2, 300, 900, 2],
  ['the last item is a limit', 9, -300, -900, 9],
])('%s', (_description, index, translationX, velocityX, expectedIndex) => {
  const range = { firstIndex: 2, lastIndex: 9 };

  expect(getIndexAfterSwipe(index, { translationX, velocityX }, 400, range)).toBe(expectedIndex);
});

test.each([
  [150, 0, 1],
  [30, 900, 1],
  [30, 0, 0],
  [150, -900, 0],
  [-150, 0, -1],
])(
  'a vertical drag of %d at velocity %d has the direction %d',
  (translation, velocity, expected) => {
    expect(getVerticalSwipeDirection(translation, velocity)).toBe(expected);
  },
);
