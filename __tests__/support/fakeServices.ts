import { Image } from 'expo-image';
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';

import type { NetworkState } from '@/services/device/network';
import { moveScreenReaderFocus } from '@/services/device/screenReader';
import type { SecureStorage } from '@/services/device/secureStorage';
import type { SignInBrowser } from '@/services/device/signInBrowser';
import type { Services } from '@/services/types';
import { createFakeBilling } from '@dev/billing/fakeBilling';
import { FakeExternalDisplay } from '@dev/display/fakeExternalDisplay';
import { FakeGallery } from '@dev/gallery/fakeGallery';

import { createEmptyDatabase } from './database';
import type { FakeBackend } from './fakeBackend';
import { FakeDownloader } from './fakeDownloader';
import { FakeImageDecoder } from './fakeImageDecoder';

export class FakeSecureStorage implements SecureStorage {
  readonly values = new Map<string, string>();
  getItem = async (key: string) => this.values.get(key) ?? null;
  setItem = async (key: string, value: string) => void this.values.set(key, value);
  removeItem = async (key: string) => void this.values.delete(key);
}

export class FakeSignInBrowser implements SignInBrowser {
  openUrl: string | null = null;
  private closed = Promise.withResolvers<void>();

  open = (url: string) => {
    this.openUrl = url;
    this.closed = Promise.withResolvers();
    return this.closed.promise;
  };

  close = () => {
    this.openUrl = null;
    this.closed.resolve();
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One device. Its storage outlives an app instance, so passing it again simulates a restart. */
export function createFakeServices(backend: FakeBackend, { isTablet = false } = {}) {
  const database = createEmptyDatabase();
  const secureStorage = new FakeSecureStorage();
  const network = createStore<NetworkState>(() => ({
    isOnline: true,
    isMetered: false,
    isLowDataMode: false,
  }));
  const imageDecoder = new FakeImageDecoder(
    () => network.getState().isOnline && !backend.faults.has('*'),
  );

  const services = {
    apiUrl: 'https://backend.test',
    fetch: (request, init) =>
      network.getState().isOnline
        ? backend.fetch(request, init)
        : Promise.reject(new TypeError('Network request failed')),
    secureStorage,
    openDatabase: async () => database,
    network,
    isScreenReaderEnabled: createStore(() => false),
    moveScreenReaderFocus,
    isTablet,
    createRandomId: randomUUID,
    signInBrowser: new FakeSignInBrowser(),
    decodeImage: imageDecoder.decodeImage,
    ThumbnailImage: Image,
    externalDisplay: new FakeExternalDisplay(imageDecoder.decodeImage),
    downloader: new FakeDownloader(),
    gallery: new FakeGallery(),
    billing: createFakeBilling(secureStorage),
  } satisfies Services;

  return { ...services, database, imageDecoder };
}
