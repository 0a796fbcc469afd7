import { Platform, type ViewProps } from 'react-native';

import type { IconName } from '@/components/Icon';
import type { TabName } from '@/types/navigation';

interface Tab {
  name: TabName;
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: Tab[] = [
  { name: 'Folders', icon: 'folder-outline', selectedIcon: 'folder' },
  { name: 'Timeline', icon: 'calendar-outline', selectedIcon: 'calendar' },
  { name: 'Search', icon: 'search-outline', selectedIcon: 'search' },
  { name: 'Favorites', icon: 'heart-outline', selectedIcon: 'heart' },
  { name: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

/** VoiceOver has no tab role. It reads "tab, 2 of 5" inside a native view with the `tabbar` role. */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };

export interface TabListProps {
  selectedIndex: number;
  onSelect: (index: number) => void;
}
