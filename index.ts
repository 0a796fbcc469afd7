import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { createDeviceServices } from '@/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the backend URL at build time');
}

registerRootComponent(createApp(createDeviceServices(apiUrl)));
