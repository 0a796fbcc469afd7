import { CommonActions } from '@react-navigation/native';
import { noop, useQueryClient } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getItemDetailQuery } from '@/hooks/useItemDetail';
import { useLibraryContext } from '@/hooks/useSelectedLibrary';
import type { FolderReference, Schemas } from '@/services/api/types';

export function useOpenCollection(): (collection: Schemas['Collection']) => void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const context = useLibraryContext();

  /** A result has no ancestors, so the folder opens at once and its breadcrumbs follow. */
  function openFolder(folder: FolderReference) {
    const params = { path: [folder] };
    navigation.navigate('Folder', params);

    // After a failure the breadcrumbs stay short; the folder reports its own errors.
    queryClient.query(getItemDetailQuery(context, folder.ratingKey)).then(({ ancestors }) => {
      const folderRoute = navigation.getState().routes.find(route => isEqual(route.params, params));
      if (folderRoute) {
        const action = CommonActions.setParams({ path: [...ancestors, folder] });
        navigation.dispatch({ ...action, source: folderRoute.key });
      }
    }, noop);
  }

  return ({ kind, key, title }) =>
    kind === 'folder'
      ? openFolder({ ratingKey: key, title })
      : navigation.navigate('Collection', { title, list: { kind, key } });
}
