import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import {
  MAX_FONT_SCALE,
  SHORT_TAB_BAR_HEIGHT,
  SIDEBAR_WIDTH,
  TAB_BAR_HEIGHT,
} from '@/constants/layout';

import { useAppContainer } from './useAppContainer';

/** A tablet window narrower than this, as in split view, uses the phone layout. */
const MIN_SIDEBAR_WINDOW_WIDTH = 700;
const MAX_SHORT_WINDOW_HEIGHT = 500;

export function useHasSidebar(): boolean {
  const { isTablet } = useAppContainer().services;
  const { width } = useWindowDimensions();
  return isTablet && width >= MIN_SIDEBAR_WINDOW_WIDTH;
}

/** True on a phone in landscape, where stacked controls sit side by side. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MAX_SHORT_WINDOW_HEIGHT && width > height;
}

export function useTabBarHeight(): number {
  return useIsShortWindow() ? SHORT_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT;
}

/** The safe-area insets, adjusted inside a tab for the sidebar or the floating tab bar. */
export function usePageInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const hasSidebar = useHasSidebar();
  const tabBarHeight = useTabBarHeight();
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;

  if (!isInsideTab) {
    return insets;
  }
  return hasSidebar ? { ...insets, left: 0 } : { ...insets, bottom: insets.bottom + tabBarHeight };
}

/** Ends a page's iOS scroll indicator above the floating tab bar. Android has no such inset. */
export function useScrollIndicatorProps() {
  return {
    automaticallyAdjustsScrollIndicatorInsets: false,
    scrollIndicatorInsets: { bottom: usePageInsets().bottom },
  };
}

/** The width of a tab's page. It is computed, not measured, so grids lay out on the first frame. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = usePageInsets();
  const hasSidebar = useHasSidebar();
  return width - left - right - (hasSidebar ? SIDEBAR_WIDTH : 0);
}

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
