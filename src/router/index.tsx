import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/ToastHost';
import { useAppContainer } from '@/hooks/useAppContainer';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useEntitlementExpiry } from '@/hooks/useEntitlement';
import { LibraryPickerPage } from '@/pages/LibraryPicker';
import { ProPage } from '@/pages/Pro';
import { ServerPickerPage } from '@/pages/ServerPicker';
import { SlideshowPage } from '@/pages/Slideshow';
import { ViewerPage } from '@/pages/Viewer';
import { WelcomePage } from '@/pages/Welcome';
import { navigationTheme } from '@/styles/themes';
import { tw } from '@/styles/tw';
import type { RootRoutes } from '@/types/navigation';

import { BrowseTabs } from './BrowseTabs';
import { useScreenTracking } from './useScreenTracking';
import { useStackAnimation } from './useStackAnimation';

const Stack = createNativeStackNavigator<RootRoutes>();

export function Router() {
  const { session } = useAppContainer();
  const accountUuid = useStore(session, state => state.session?.accountUuid);
  const { navigationRef, trackCurrentScreen } = useScreenTracking();
  useAppLifecycle();
  useEntitlementExpiry();

  return (
    // A new key unmounts every page of the previous session.
    <NavigationContainer
      key={accountUuid}
      ref={navigationRef}
      theme={navigationTheme}
      onReady={trackCurrentScreen}
      onStateChange={trackCurrentScreen}
    >
      <RootStack isSignedIn={accountUuid !== undefined} />
    </NavigationContainer>
  );
}

/** The first screen that the state allows is the initial one: Welcome, Browse or Server Picker. */
function RootStack({ isSignedIn }: { isSignedIn: boolean }) {
  const hasLibrary = useStore(useAppContainer().settings, state => state.librarySelection !== null);
  const animation = useStackAnimation('default');
  const fadeAnimation = useStackAnimation('fade');

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {!isSignedIn && <Stack.Screen name="Welcome" component={WelcomePage} />}
      {isSignedIn && hasLibrary && (
        <>
          <Stack.Screen name="Browse" component={BrowseTabs} />
          <Stack.Group screenLayout={ModalLayout}>
            <Stack.Screen
              name="Viewer"
              component={ViewerPage}
              options={{ presentation: 'transparentModal', animation: fadeAnimation }}
            />
            <Stack.Screen
              name="Slideshow"
              component={SlideshowPage}
              options={{
                presentation: 'fullScreenModal',
                animation: fadeAnimation,
                autoHideHomeIndicator: true,
              }}
            />
            <Stack.Screen
              name="Pro"
              component={ProPage}
              options={{ presentation: 'fullScreenModal' }}
            />
          </Stack.Group>
        </>
      )}
      {isSignedIn && (
        // A new key closes the pickers once the first library is selected.
        <Stack.Group navigationKey={String(hasLibrary)}>
          <Stack.Screen name="ServerPicker" component={ServerPickerPage} />
          <Stack.Screen name="LibraryPicker" component={LibraryPickerPage} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

/** A native modal is outside the root view, so it needs its own gesture root and toast host. */
function ModalLayout({ children }: { children: ReactElement }) {
  return (
    <GestureHandlerRootView style={tw`flex-1`}>
      {children}
      <ToastHost />
    </GestureHandlerRootView>
  );
}
