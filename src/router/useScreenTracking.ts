import { useNavigationContainerRef } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppContainer } from '@/hooks/useAppContainer';
import type { AppRoutes } from '@/types/navigation';

/** Reports each screen view by its route name alone. Route parameters hold titles. */
export function useScreenTracking() {
  const { analytics } = useAppContainer();
  const navigationRef = useNavigationContainerRef<AppRoutes>();
  const trackedRouteKeyRef = useRef<string>(undefined);

  function trackCurrentScreen() {
    const route = navigationRef.getCurrentRoute();
    if (route && isScreenName(route.name) && route.key !== trackedRouteKeyRef.current) {
      trackedRouteKeyRef.current = route.key;
      analytics.trackScreen(route.name === 'SearchCollections' ? 'Search' : route.name);
    }
  }

  return { navigationRef, trackCurrentScreen };
}

/** A navigator's own route is current until its first screen mounts. */
function isScreenName(routeName: string): routeName is Exclude<keyof AppRoutes, 'Browse'> {
  return routeName !== 'Browse' && !routeName.endsWith('Tab');
}
