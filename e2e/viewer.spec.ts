import { expect } from './support/fixtures';
import { getCenter } from './support/touch';
import { test } from './support/viewerDriver';

const BOUNDS_AT_REST = { left: 0, width: 390 };

test.beforeEach(({ app }) => app.open());

test('a swipe pages forward and back', async ({ viewer }) => {
  await viewer.open('Harbor lights');

  await viewer.swipeLeft();
  await viewer.expectCurrentItem('Hills panorama');
  await viewer.swipeRight();

  await viewer.expectCurrentItem('Harbor lights');
  await expect.poll(() => viewer.getPageBounds()).toEqual(BOUNDS_AT_REST);
});

test('a pinch zooms around the fingers and loads a sharper image', async ({ viewer, touch }) => {
  await viewer.open('Beach walk');
  expect(await viewer.getPixelSize()).toEqual([480, 360]);

  await touch.pinch({ x: 130, y: 422 }, 60, 240);

  expect(await viewer.getPixelSize('zoom')).toEqual([1200, 900]);
  const { left, width } = await viewer.getPageBounds();
  expect(width).toBeGreaterThan(390 * 1.5);
  expect((130 - left) / width).toBeCloseTo(130 / 390, 1);
});

test('a zoomed photo pans only as far as its edge', async ({ viewer }) => {
  await viewer.open('Beach walk');
  await viewer.doubleTap({ x: 100, y: 422 });
  await expect.poll(() => viewer.getPageBounds()).toEqual({ left: -189, width: 1125 });

  await viewer.swipeRight();

  await expect.poll(() => viewer.getPageBounds()).toEqual({ left: 0, width: 1125 });
});

test('a second double tap zooms out', async ({ viewer }) => {
  await viewer.open('Beach walk');
  await viewer.doubleTap({ x: 195, y: 422 });
  await expect.poll(() => viewer.getPageBounds()).toMatchObject({ width: 1125 });

  await viewer.doubleTap({ x: 195, y: 422 });

  await expect.poll(() => viewer.getPageBounds()).toEqual(BOUNDS_AT_REST);
});

test('dragging down returns to the grid at the last viewed item', async ({
  app,
  page,
  viewer,
  touch,
}) => {
  await app.openFolder('Camera Roll');
  await viewer.open('IMG_0012');
  const { y } = await getCenter(page.getByTestId('filmstrip'));
  for (let dragCount = 0; dragCount < 3; dragCount++) {
    await touch.swipe({ x: 380, y }, { x: 10, y });
  }
  await expect(viewer.getImage()).toBeVisible();
  const [title = ''] = String(await viewer.pager.getAttribute('aria-valuetext')).split(',');
  // The momentum varies, but the drags alone pass the grid's first screen.
  expect(Number(title.replace('IMG_', ''))).toBeGreaterThan(36);

  await viewer.close();

  await expect(app.getCell(title)).toBeInViewport({ ratio: 1 });
});

test('a tag in the Info sheet opens its grid', async ({ app, viewer, touch }) => {
  await app.openFolder('Trips', 'Lake District');
  await viewer.open('Buttermere');

  await touch.swipe({ x: 195, y: 550 }, { x: 195, y: 300 });
  await app.getButton('lake, tag').tap();

  await expect(app.getHeading('lake')).toBeVisible();
  await app.expectImage(app.getGrid());
});
