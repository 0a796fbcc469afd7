import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserApp } from './browser/BrowserApp';
import { createPhoneApp } from './PhoneApp';

const BACKEND_PORT = 8000;

/** `npm run dev` serves the backend from the same host as the bundle. */
function getBackendUrl(bundleHost: string): string {
  return `http://${new URL(`http://${bundleHost}`).hostname}:${BACKEND_PORT}`;
}

registerRootComponent(
  Platform.OS === 'web'
    ? createBrowserApp(getBackendUrl(window.location.host))
    : createPhoneApp(getBackendUrl(Constants.expoConfig?.hostUri ?? 'localhost')),
);
