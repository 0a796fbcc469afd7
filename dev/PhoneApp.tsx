import type { ComponentType } from 'react';
import { View } from 'react-native';

import { createApp } from '@/App';
import { createDeviceServices } from '@/services/device';
import { tw } from '@/styles/tw';

import { BillingControls } from './billing/BillingControls';
import { createFakeBilling } from './billing/fakeBilling';
import { DevPanel } from './DevPanel';

/** The app in a development build: the real device services, and a fake store. */
export function createPhoneApp(apiUrl: string): ComponentType {
  const services = createDeviceServices(apiUrl);
  const billing = createFakeBilling(services.secureStorage);
  const App = createApp({ ...services, billing });

  return function PhoneApp() {
    return (
      <View style={tw`flex-1`}>
        <App />
        <DevPanel>
          <BillingControls billing={billing} />
        </DevPanel>
      </View>
    );
  };
}
