import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createStore } from 'zustand/vanilla';

import type { NetworkState } from '@/services/device/network';
import type { Services } from '@/services/types';

import { browserDownloader } from './downloader';
import { decodeBrowserImage } from './imageDecoder';
import { browserSecureStorage } from './secureStorage';
import { createPopupBrowser } from './signInPopup';
import { BrowserThumbnailImage } from './ThumbnailImage';
import { createFakeBilling } from '../billing/fakeBilling';
import { FakeExternalDisplay } from '../display/fakeExternalDisplay';
import { FakeGallery } from '../gallery/fakeGallery';

const MIN_TABLET_SIDE = 600;

/** The services of the browser preview, with stand-ins for what only a phone has. */
export function createBrowserServices(defaultApiUrl: string): Services {
  const {
    apiUrl = defaultApiUrl,
    isTablet = Math.min(window.innerWidth, window.innerHeight) >= MIN_TABLET_SIDE,
    isMetered = false,
    isScreenReaderEnabled = false,
  } = window.previewOptions ?? {};

  const network = createStore<NetworkState>(() => ({
    isOnline: navigator.onLine,
    isMetered,
    isLowDataMode: false,
  }));
  window.addEventListener('online', () => network.setState({ isOnline: true }));
  window.addEventListener('offline', () => network.setState({ isOnline: false }));

  const billing = createFakeBilling(browserSecureStorage);
  const gallery = new FakeGallery();
  const display = new FakeExternalDisplay(decodeBrowserImage);
  window.preview = { billing, gallery, display, openDatabase: openDatabaseAsync };

  return {
    apiUrl,
    fetch,
    secureStorage: browserSecureStorage,
    openDatabase: openDatabaseAsync,
    network,
    isScreenReaderEnabled: createStore(() => isScreenReaderEnabled),
    moveScreenReaderFocus: element => element.focus(),
    isTablet,
    createRandomId: randomUUID,
    signInBrowser: createPopupBrowser(),
    downloader: browserDownloader,
    gallery,
    billing,
    decodeImage: decodeBrowserImage,
    ThumbnailImage: BrowserThumbnailImage,
    externalDisplay: display,
  };
}
