import { expect } from './support/fixtures';
import { getCenter } from './support/touch';
import { test } from './support/viewerDriver';

/** Returns the colour channels of `image` scaled down to 4 by 3 pixels. */
async function sampleImage(image: HTMLImageElement): Promise<number[]> {
  await image.decode();
  const options = { resizeWidth: 4, resizeHeight: 3, resizeQuality: 'high' } as const;
  const context = new OffscreenCanvas(4, 3).getContext('2d');
  context?.drawImage(await createImageBitmap(image, options), 0, 0);
  return [...(context?.getImageData(0, 0, 4, 3).data ?? [])];
}

function sumBlueChannel(channels: number[]): number {
  return channels.filter((_value, index) => index % 4 === 2).reduce((sum, value) => sum + value);
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openFolder('Unsorted');
});

test('EXIF orientations 1 to 8 are upright and undistorted', async ({ app, viewer }) => {
  await app.openFolder('Old camera');
  await viewer.open('Road trip 1');

  for (let orientation = 1; orientation <= 8; orientation++) {
    await app.getButton(new RegExp(`^Show Road trip ${orientation},`)).tap();
    await viewer.expectCurrentItem(`Road trip ${orientation}`);

    expect(await viewer.getPixelSize()).toEqual([480, 360]);
    await expect(viewer.getImage()).toHaveCSS('object-fit', 'contain');
    // Each photo has sky in its top row and ground in its bottom row.
    const channels = await viewer.getImage().evaluate(sampleImage);
    expect(sumBlueChannel(channels.slice(0, 16))).toBeGreaterThan(
      sumBlueChannel(channels.slice(-16)),
    );
  }
});

test('HEIC, RAW and TIFF photos show, also where only a fallback exists', async ({
  app,
  viewer,
}) => {
  await app.openFolder('Originals');
  await viewer.open('Cosmos');

  for (const title of ['Cosmos', 'Tarn at dawn', 'Dune print', 'Pine wood', 'Harbor print']) {
    await app.getButton(new RegExp(`^Show ${title},`)).tap();
    await viewer.expectCurrentItem(title);

    expect((await viewer.getPixelSize())[0]).toBe(480);
  }
});

test('an animated GIF moves', async ({ viewer }) => {
  await viewer.open('Party invitation');

  const frameCount = await viewer.getImage().evaluate(async (image: HTMLImageElement) => {
    const data = await (await fetch(image.src)).arrayBuffer();
    const decoder = new ImageDecoder({ data, type: 'image/gif' });
    await decoder.tracks.ready;
    return decoder.tracks.selectedTrack?.frameCount;
  });

  expect(frameCount).toBeGreaterThan(1);
});

test('a corrupt photo shows a message, and a swipe across it still pages', async ({
  app,
  viewer,
  touch,
}) => {
  await app.openFolder('Recovered');
  await viewer.open('Recovered 3');
  const { x, y } = await getCenter(app.getHeading('Can’t show this photo'));

  await touch.swipe({ x: x + 60, y }, { x: 10, y });

  await viewer.expectCurrentItem('Recovered 4');
  await expect(viewer.getImage()).toBeVisible();
});
