import { useMemo } from 'react';

import type { ApiClient } from '@/services/api/client';
import type { MediaAccess } from '@/services/api/mediaSources';
import type { LibraryScope } from '@/services/api/types';
import type { Database } from '@/services/database/types';
import type { LibrarySelection } from '@/store/settings';

import { useAppContainer } from './useAppContainer';
import { useSession } from './useSession';
import { useSetting } from './useSetting';

/** What a query about the selected library needs. */
export interface LibraryContext {
  api: ApiClient;
  database: Database;
  scope: LibraryScope;
}

/** For pages that the router mounts only after a library is selected. */
export function useSelectedLibrary(): LibrarySelection {
  const [selection] = useSetting('librarySelection');
  if (!selection) {
    throw new Error('useSelectedLibrary requires settings.librarySelection');
  }
  return selection;
}

export function useSelectLibrary(): (selection: LibrarySelection) => void {
  const { settings, isServerUnreachable } = useAppContainer();

  return librarySelection => {
    isServerUnreachable.setState(false);
    settings.setState({ librarySelection });
  };
}

export function useLibraryContext(): LibraryContext {
  const { api, database } = useAppContainer();
  const { accountUuid } = useSession();
  const { server, library } = useSelectedLibrary();

  return useMemo(
    () => ({ api, database, scope: { accountUuid, serverId: server.id, libraryKey: library.key } }),
    [api, database, accountUuid, server.id, library.key],
  );
}

export function useMediaAccess(): MediaAccess {
  const { apiUrl } = useAppContainer().services;
  const { token } = useSession();
  const serverId = useSelectedLibrary().server.id;

  return useMemo(() => ({ apiUrl, token, serverId }), [apiUrl, token, serverId]);
}
