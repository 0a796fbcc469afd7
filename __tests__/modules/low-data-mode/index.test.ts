import { createLowDataMode } from '@modules/low-data-mode';

import { installNativeModule } from '../installNativeModule';

function createFixture() {
  const nativeModule = installNativeModule('LowDataMode', { isEnabled: jest.fn(() => false) });
  return { nativeModule, lowDataMode: createLowDataMode() };
}

test('isEnabled follows the native value without a subscription', () => {
  const { nativeModule, lowDataMode } = createFixture();
  expect(lowDataMode.isEnabled()).toBe(false);

  nativeModule.isEnabled.mockReturnValue(true);

  expect(lowDataMode.isEnabled()).toBe(true);
});

test('a listener is called until it unsubscribes', () => {
  const { nativeModule, lowDataMode } = createFixture();
  const listener = jest.fn();
  const unsubscribe = lowDataMode.subscribe(listener);

  nativeModule.emit('onLowDataModeChange');
  unsubscribe();
  nativeModule.emit('onLowDataModeChange');

  expect(listener).toHaveBeenCalledTimes(1);
});
