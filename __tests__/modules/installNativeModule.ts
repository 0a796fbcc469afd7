import { EventEmitter } from 'expo';

/** Registers a fake where `requireNativeModule(name)` finds it. `emit` sends its events. */
export function installNativeModule<Functions extends object>(name: string, functions: Functions) {
  const emitter = new EventEmitter<Record<string, (payload?: object) => void>>();
  // jest-expo copies only a module's own properties, so the emitter's methods cannot be inherited.
  const nativeModule = {
    ...functions,
    addListener: emitter.addListener.bind(emitter),
    emit: emitter.emit.bind(emitter),
  };
  globalThis.expo.modules[name] = nativeModule;
  return nativeModule;
}
