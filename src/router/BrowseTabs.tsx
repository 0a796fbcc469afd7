import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import { BlurTargetView } from 'expo-blur';
import { useRef } from 'react';
import type { ViewInstance } from 'react-native';

import { useHasSidebar } from '@/hooks/useLayout';
import { useLibraryContext } from '@/hooks/useSelectedLibrary';
import { getLibraryQueryKey } from '@/services/api/queryClient';
import { tw } from '@/styles/tw';
import type { TabRoutes } from '@/types/navigation';

import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { TABS, type TabListProps } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabRoutes>();

type TabNavigator = Pick<BottomTabBarProps, 'state' | 'navigation'>;

export function BrowseTabs() {
  const hasSidebar = useHasSidebar();
  const queryClient = useQueryClient();
  const { scope } = useLibraryContext();
  const blurTargetRef = useRef<ViewInstance>(null);

  function selectTab({ state, navigation }: TabNavigator, index: number) {
    const route = state.routes[index];
    if (!route) {
      return;
    }
    // On the selected tab, listeners of this event pop its stack or scroll its grid to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index === state.index) {
      // The alternative to pulling down, for users who cannot drag.
      void queryClient.invalidateQueries({ queryKey: getLibraryQueryKey(scope) });
    } else {
      navigation.navigate(route.name);
    }
  }

  const getTabListProps = (navigator: TabNavigator): TabListProps => ({
    selectedIndex: navigator.state.index,
    onSelect: index => selectTab(navigator, index),
  });

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: 'left' }}
      tabBar={navigator => hasSidebar && <Sidebar {...getTabListProps(navigator)} />}
      // Android blurs only a `BlurTargetView`, which must not contain the tab bar's `BlurView`.
      layout={({ children, ...navigator }) => (
        <>
          <BlurTargetView ref={blurTargetRef} style={tw`flex-1`}>
            {children}
          </BlurTargetView>
          {/* `layout` receives the same objects as `tabBar`, typed without the tab events. */}
          {!hasSidebar && (
            <TabBar
              {...getTabListProps(navigator as unknown as TabNavigator)}
              blurTarget={blurTargetRef}
            />
          )}
        </>
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={`${name}Tab`}>
          {() => <TabStack tabName={name} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
