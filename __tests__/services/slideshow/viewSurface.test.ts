import type { Slide } from '@/services/slideshow/surface/types';
import { ViewSurface } from '@/services/slideshow/surface/viewSurface';
import { FakeImageDecoder } from '@tests/support/fakeImageDecoder';

const FADE_MS = 500;

function buildSlide(id: string): Slide {
  return { id, kind: 'photo', uri: `https://backend.test/${id}`, headers: {}, isHls: false };
}

function createSurface() {
  const decoder = new FakeImageDecoder();
  return { decoder, surface: new ViewSurface(source => decoder.decodeImage(source, 1_000)) };
}

async function crossFadeToSecondSlide() {
  const { surface, decoder } = createSurface();
  for (const slide of [buildSlide('first'), buildSlide('second')]) {
    await surface.preloadSlide(slide);
    surface.showSlide(slide, FADE_MS);
  }
  surface.releaseSlide('first');
  return { surface, decoder };
}

test('a released slide stays below the next one for the whole cross-fade', async () => {
  const { surface } = await crossFadeToSecondSlide();

  jest.advanceTimersByTime(FADE_MS);

  expect(surface.store.getState().visibleIds).toEqual(['first', 'second']);
});

test('a covered slide frees its image after the cross-fade', async () => {
  const { decoder } = await crossFadeToSecondSlide();

  jest.runAllTimers();

  expect([...decoder.heldImages]).toMatchObject([{ source: { uri: buildSlide('second').uri } }]);
});

test.each([
  [['first', 'second', 'third']],
  [['first', 'third', 'second']],
  [['second', 'first', 'third']],
])('with load order %j, the second slide is directly above the first', async loadOrder => {
  const { surface } = createSurface();
  for (const id of loadOrder) {
    await surface.preloadSlide(buildSlide(id));
  }

  surface.showSlide(buildSlide('first'), FADE_MS);
  surface.showSlide(buildSlide('second'), FADE_MS);

  const { layers } = surface.store.getState();
  expect(layers.map(layer => layer.slide.id)).toEqual(['first', 'second', 'third']);
});

test('an image that finishes decoding after its slide was released is freed', async () => {
  const { surface, decoder } = createSurface();
  const preload = surface.preloadSlide(buildSlide('late'));

  surface.releaseSlide('late');
  await preload;
  jest.runAllTimers();

  expect(decoder.heldImages.size).toBe(0);
});
