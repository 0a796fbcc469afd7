import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { FolderReference, ServerSummary } from '@/services/api/types';
import type { ListDescriptor } from '@/services/lists/listDescriptor';
import type { SlideshowList } from '@/services/slideshow/sources/types';

/** The stack inside each tab. Its first screen is the tab's own page. */
export type TabStackRoutes = {
  Folders: undefined;
  Timeline: undefined;
  Search: undefined;
  SearchCollections: { query: string };
  Favorites: undefined;
  Settings: undefined;
  /** `path` runs from the top-level folder to the folder shown. */
  Folder: { path: FolderReference[] };
  Collection: { title: string; list: ListDescriptor };
};

export type TabName = 'Folders' | 'Timeline' | 'Search' | 'Favorites' | 'Settings';

export type TabRoutes = Record<`${TabName}Tab`, NavigatorScreenParams<TabStackRoutes> | undefined>;

export type RootRoutes = {
  Welcome: undefined;
  ServerPicker: undefined;
  LibraryPicker: { server: ServerSummary };
  Browse: NavigatorScreenParams<TabRoutes> | undefined;
  /** `thumbnailSize` is the opening tile's size in points, whose image is already cached. */
  Viewer: { list: ListDescriptor; index: number; thumbnailSize: number };
  /** `startIndex` is an index into `list`. */
  Slideshow: { title: string; list: SlideshowList; startIndex?: number };
  Pro: undefined;
};

/** An action bubbles up from a tab's stack to the root stack, so a page can name any of these. */
export type AppRoutes = RootRoutes & TabStackRoutes;

export type PageProps<Name extends keyof AppRoutes> = { route: RouteProp<AppRoutes, Name> };
