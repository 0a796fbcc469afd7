import type { IconName } from '@/components/Icon';
import type { TabName } from '@/types/navigation';

export interface Tab {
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

export interface TabListProps {
  selectedIndex: number;
  onSelect: (index: number) => void;
}
