import { findFocusedRoute, type NavigatorScreenParams } from '@react-navigation/native';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import type { FolderReference, Schemas } from '@/services/api/types';
import type { ListDescriptor } from '@/services/lists/listDescriptor';
import type { TabRoutes, TabStackRoutes } from '@/types/navigation';

type TitledPageParams = Partial<TabStackRoutes['Folder'] & TabStackRoutes['Collection']>;

/** The Viewer's links. They depend on the tab and the page that it was opened from. */
export function useViewerNavigation() {
  const navigation = useAppNavigation();
  const { library } = useSelectedLibrary();

  /** Returns undefined until the user has left the first page of the first tab. */
  function getTabsState() {
    return navigation.getState().routes.find(route => route.name === 'Browse')?.state;
  }

  function getPageTitle(): string | undefined {
    const tabsState = getTabsState();
    const params: TitledPageParams | undefined = tabsState && findFocusedRoute(tabsState)?.params;
    return params?.title ?? params?.path?.at(-1)?.title;
  }

  function openInCurrentTab(params: NavigatorScreenParams<TabStackRoutes>) {
    const tabsState = getTabsState();
    const tabName = tabsState?.routes[tabsState.index ?? 0]?.name ?? 'FoldersTab';
    navigation.popTo('Browse', { screen: tabName, params } as NavigatorScreenParams<TabRoutes>);
  }

  return {
    openFolder(path: FolderReference[]) {
      openInCurrentTab({ screen: 'Folder', params: { path }, pop: true });
    },
    openTopLevelFolder() {
      navigation.popTo('Browse', {
        screen: 'FoldersTab',
        params: { screen: 'Folders', pop: true },
      });
    },
    openTag({ key, title }: Schemas['Tag']) {
      const list = { kind: 'tag', key } as const;
      openInCurrentTab({ screen: 'Collection', params: { title, list }, pop: true });
    },
    startSlideshow(list: ListDescriptor, startIndex: number) {
      const title = getPageTitle() ?? getTabListTitle(list) ?? library.title;
      navigation.navigate('Slideshow', { title, list, startIndex });
    },
  };
}

function getTabListTitle(list: ListDescriptor): string | undefined {
  switch (list.kind) {
    case 'timeline':
      return String(list.year ?? 'All years');
    case 'search':
      return `“${list.query}”`;
    case 'favorites':
      return 'Favorites';
    default:
      return undefined;
  }
}
