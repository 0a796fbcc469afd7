import { createContext, use } from 'react';

import type { AppContainer } from '@/store/appContainer';

export const AppContainerContext = createContext<AppContainer | null>(null);

export function useAppContainer(): AppContainer {
  const container = use(AppContainerContext);
  if (!container) {
    throw new Error('useAppContainer requires an AppContainerContext provider');
  }
  return container;
}
