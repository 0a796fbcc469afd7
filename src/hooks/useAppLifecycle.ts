import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppContainer } from './useAppContainer';
import { useIsOnline } from './useNetwork';

/** Connects network and foreground changes to refetching, token renewal and statistics. */
export function useAppLifecycle(): void {
  const { analytics, sessionActions } = useAppContainer();
  const isOnline = useIsOnline();

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    void sessionActions.renewTokenIfDue();
    const subscription = AppState.addEventListener('change', appState => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') {
        void sessionActions.renewTokenIfDue();
      } else {
        void analytics.flush();
      }
    });
    return () => subscription.remove();
  }, [analytics, sessionActions]);
}
