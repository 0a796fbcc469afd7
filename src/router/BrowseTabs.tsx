import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { useHasSidebar } from '@/hooks/useLayout';
import type { TabRoutes } from '@/types/navigation';

import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function BrowseTabs() {
  const hasSidebar = useHasSidebar();
  const TabList = hasSidebar ? Sidebar : TabBar;

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
      tabBar={props => (
        <TabList selectedIndex={props.state.index} onSelect={index => selectTab(props, index)} />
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

function selectTab({ state, navigation }: BottomTabBarProps, index: number): void {
  const route = state.routes[index];
  if (!route) {
    return;
  }
  // On the selected tab, listeners of this event pop its stack or scroll its grid to the top.
  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
  if (index !== state.index) {
    navigation.navigate(route.name);
  }
}
