import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType } from 'react';
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FatalError } from '@/components/FatalError';
import { ToastHost } from '@/components/ToastHost';
import { AppContainerContext } from '@/hooks/useAppContainer';
import { Router } from '@/router';
import type { Services } from '@/services/types';
import { loadAppContainer, type AppContainer } from '@/store/appContainer';
import { paperTheme } from '@/styles/themes';
import { tw } from '@/styles/tw';

export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView style={tw`flex-1 bg-page`}>
        <StatusBar style="light" />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorBoundary FallbackComponent={ErrorFallback}>
            <AppContent services={services} />
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

/** Renders nothing, behind the splash screen, until the stored data has loaded. */
function AppContent({ services }: { services: Services }) {
  const [container, setContainer] = useState<AppContainer>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    void Promise.all([loadAppContainer(services), Ionicons.loadFont()])
      .then(([loadedContainer]) => setContainer(loadedContainer), showBoundary)
      .finally(SplashScreen.hide);
  }, [services, showBoundary]);

  if (!container) {
    return null;
  }
  return (
    <AppContainerContext value={container}>
      <QueryClientProvider client={container.queryClient}>
        <PaperProvider theme={paperTheme}>
          <ErrorBoundary
            FallbackComponent={ErrorFallback}
            onError={() => recoverFromRenderError(container)}
          >
            <Router />
          </ErrorBoundary>
        </PaperProvider>
      </QueryClientProvider>
    </AppContainerContext>
  );
}

function ErrorFallback({ resetErrorBoundary }: FallbackProps) {
  return <FatalError onRetry={resetErrorBoundary} />;
}

/** A corrupt cached response would fail every render, so the caches are dropped before a retry. */
function recoverFromRenderError({ analytics, clearCaches }: AppContainer): void {
  analytics.trackError('render_failed');
  void clearCaches();
}
