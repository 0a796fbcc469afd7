import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { isTablet } from 'react-native-device-info';

import { createLowDataMode } from '@modules/low-data-mode';

import type { Services } from '../types';
import { limitImageCache } from './imageCache';
import { observeNetwork } from './network';
import { observeScreenReader } from './screenReader';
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
    isTablet: isTablet(),
    createRandomId: randomUUID,
    signInBrowser,
  };
}
