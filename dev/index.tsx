import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApp } from '@/App';
import { createDeviceServices } from '@/services/device';
import { secureStorage } from '@/services/device/secureStorage';

import { createFakeBilling } from './billing/fakeBilling';
import { createBrowserServices } from './browser/services';

const BACKEND_PORT = 8000;

/** `npm run dev` serves the backend from the same host as the bundle. */
function getBackendUrl(bundleHost: string): string {
  return `http://${new URL(`http://${bundleHost}`).hostname}:${BACKEND_PORT}`;
}

const services =
  Platform.OS === 'web'
    ? createBrowserServices(getBackendUrl(window.location.host))
    : {
        ...createDeviceServices(getBackendUrl(Constants.expoConfig?.hostUri ?? 'localhost')),
        billing: createFakeBilling(secureStorage),
      };

registerRootComponent(createApp(services));
