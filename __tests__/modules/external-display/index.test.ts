import { createExternalDisplay, type ExternalSlide } from '@modules/external-display';

import { installNativeModule } from '../installNativeModule';

const SLIDE: ExternalSlide = {
  id: '4812',
  kind: 'photo',
  uri: 'https://backend.test/image',
  headers: {},
  isHls: false,
};

function createFixture() {
  const nativeModule = installNativeModule('ExternalDisplay', {
    getDisplay: jest.fn().mockImplementation(() => ({ width: 1920, height: 1080 })),
    preloadSlide: jest.fn(),
    showSlide: jest.fn(),
  });
  return { nativeModule, externalDisplay: createExternalDisplay() };
}

test('getDisplay returns the same object while the size is unchanged', () => {
  const { externalDisplay } = createFixture();

  const firstDisplay = externalDisplay.getDisplay();

  expect(firstDisplay).toEqual({ width: 1920, height: 1080 });
  expect(externalDisplay.getDisplay()).toBe(firstDisplay);
});

test.each([
  ['a width change', { width: 2560, height: 1080 }],
  ['a height change', { width: 1920, height: 1200 }],
  ['a disconnection', null],
])('getDisplay reports %s', (_description, expectedDisplay) => {
  const { nativeModule, externalDisplay } = createFixture();
  externalDisplay.getDisplay();

  nativeModule.getDisplay.mockReturnValue(expectedDisplay);

  expect(externalDisplay.getDisplay()).toEqual(expectedDisplay);
});

test('a display listener is called until it unsubscribes', () => {
  const { nativeModule, externalDisplay } = createFixture();
  const listener = jest.fn();
  const unsubscribe = externalDisplay.subscribe(listener);

  nativeModule.emit('onDisplayChange');
  unsubscribe();
  nativeModule.emit('onDisplayChange');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a clip listener receives events until it unsubscribes', () => {
  const { nativeModule, externalDisplay } = createFixture();
  const listener = jest.fn();
  const unsubscribe = externalDisplay.subscribeToClip(listener);

  nativeModule.emit('onClipEvent', { type: 'end', slideId: '1' });
  unsubscribe();
  nativeModule.emit('onClipEvent', { type: 'end', slideId: '2' });

  expect(listener.mock.calls).toEqual([[{ type: 'end', slideId: '1' }]]);
});

test('preloadSlide rejects with the native error', async () => {
  const { nativeModule, externalDisplay } = createFixture();
  nativeModule.preloadSlide.mockRejectedValue(new Error('Slide 4812 did not load'));

  await expect(externalDisplay.preloadSlide(SLIDE)).rejects.toThrow('Slide 4812 did not load');
});

test('showSlide identifies the preloaded slide by its id', () => {
  const { nativeModule, externalDisplay } = createFixture();

  externalDisplay.showSlide(SLIDE, 500);

  expect(nativeModule.showSlide).toHaveBeenCalledWith('4812', 500);
});
