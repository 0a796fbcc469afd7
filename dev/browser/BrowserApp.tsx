import type { ComponentType } from 'react';
import { View } from 'react-native';

import { createApp } from '@/App';
import { tw } from '@/styles/tw';

import { BillingControls } from '../billing/BillingControls';
import { DevPanel } from '../DevPanel';
import { createBrowserServices } from './services';
import { ignoreInterruptedPlayback } from './videoElement';
import { DisplayControls } from '../display/DisplayControls';
import { DisplayWindow } from '../display/DisplayWindow';
import { GalleryControls } from '../gallery/GalleryControls';

/** The app in the browser preview. Browser tests drive the fakes directly and get no panel. */
export function createBrowserApp(apiUrl: string): ComponentType {
  ignoreInterruptedPlayback();
  const App = createApp(createBrowserServices(apiUrl));
  const { billing, gallery, display } = window.preview;

  return function BrowserApp() {
    return (
      <View style={tw`flex-1`}>
        <App />
        <DisplayWindow display={display} />
        {!window.previewOptions && (
          <DevPanel>
            <DisplayControls display={display} />
            <BillingControls billing={billing} />
            <GalleryControls gallery={gallery} />
          </DevPanel>
        )}
      </View>
    );
  };
}
