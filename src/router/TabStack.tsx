import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import { CollectionPage } from '@/pages/Collection';
import { FavoritesPage } from '@/pages/Favorites';
import { FoldersPage } from '@/pages/Folders';
import { SearchPage } from '@/pages/Search';
import { SearchCollectionsPage } from '@/pages/Search/SearchCollectionsPage';
import { SettingsPage } from '@/pages/Settings';
import { TimelinePage } from '@/pages/Timeline';
import type { TabName, TabStackRoutes } from '@/types/navigation';

import { useStackAnimation } from './useStackAnimation';

const Stack = createNativeStackNavigator<TabStackRoutes>();

/** Each tab has its own stack, so folders and collections open with the tab bar still visible. */
export function TabStack({ tabName }: { tabName: TabName }) {
  const { server, library } = useSelectedLibrary();
  const animation = useStackAnimation('default');

  return (
    <Stack.Navigator initialRouteName={tabName} screenOptions={{ headerShown: false, animation }}>
      {/* A new key discards the previous library's pages. */}
      <Stack.Group navigationKey={`${server.id}/${library.key}`}>
        <Stack.Screen name="Folders" component={FoldersPage} />
        <Stack.Screen name="Timeline" component={TimelinePage} />
        <Stack.Screen name="Search" component={SearchPage} />
        <Stack.Screen name="SearchCollections" component={SearchCollectionsPage} />
        <Stack.Screen name="Favorites" component={FavoritesPage} />
        <Stack.Screen name="Settings" component={SettingsPage} />
        <Stack.Screen
          name="Folder"
          component={FoldersPage}
          getId={({ params }) => params.path.at(-1)?.ratingKey}
        />
        <Stack.Screen
          name="Collection"
          component={CollectionPage}
          getId={({ params }) => JSON.stringify(params.list)}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
