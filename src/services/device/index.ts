import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { openDatabaseAsync } from 'expo-sqlite';
import { isTablet } from 'react-native-device-info';

import { createExternalDisplay } from '@modules/external-display';
import { createLowDataMode } from '@modules/low-data-mode';

import { createTrialOnlyBilling } from '../billing/trialOnlyBilling';
import type { Services } from '../types';
import { downloader } from './downloader';
import { gallery } from './gallery';
import { limitImageCache } from './imageCache';
import { createImageDecoder } from './imageDecoder';
import { observeNetwork } from './network';
import { moveScreenReaderFocus, observeScreenReader } from './screenReader';
import { secureStorage } from './secureStorage';
import { signInBrowser } from './signInBrowser';

export function createDeviceServices(apiUrl: string): Services {
  limitImageCache();

  return {
    apiUrl,
    fetch,
    secureStorage,
    openDatabase: openDatabaseAsync,
    network: observeNetwork(createLowDataMode()),
    isScreenReaderEnabled: observeScreenReader(),
    moveScreenReaderFocus,
    isTablet: isTablet(),
    createRandomId: randomUUID,
    signInBrowser,
    decodeImage: createImageDecoder(randomUUID()),
    ThumbnailImage: Image,
    externalDisplay: createExternalDisplay(),
    downloader,
    gallery,
    billing: createTrialOnlyBilling(secureStorage),
  };
}
