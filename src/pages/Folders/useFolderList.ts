import { useCallback, useMemo } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMediaList } from '@/hooks/useMediaList';
import { useSetting } from '@/hooks/useSetting';
import type { FolderReference } from '@/services/api/types';
import type { GridSection } from '@/services/grid/gridLayout';
import { createTileSection } from '@/services/grid/tileSection';
import { formatCount } from '@/utils/format';

/** The contents of the last folder of `path`, or of the library's top level when it is empty. */
export function useFolderList(path: FolderReference[]) {
  const navigation = useAppNavigation();
  const [order] = useSetting('folderOrder');
  const parentKey = path.at(-1)?.ratingKey;
  const list = useMediaList(
    useMemo(() => ({ kind: 'folder', parentKey, order }), [parentKey, order]),
  );

  const { total = 0, folderCount } = list;
  const sections = useMemo<GridSection[]>(
    () => [
      {
        cellKind: 'card',
        itemCount: folderCount,
        title: parentKey ? 'Subfolders' : 'All folders',
        detail: formatCount(folderCount),
      },
      createTileSection(total - folderCount),
    ],
    [total, folderCount, parentKey],
  );

  const openFolder = useCallback(
    ({ ratingKey, title }: FolderReference) =>
      navigation.push('Folder', { path: [...path, { ratingKey, title }] }),
    [navigation, path],
  );

  return { list, sections, order, openFolder };
}
