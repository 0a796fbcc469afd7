import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GridPage } from '@/components/GridPage';
import { MediaGrid } from '@/components/MediaGrid';
import { SlideshowButton } from '@/components/SlideshowButton';
import { StackHeader } from '@/components/StackHeader';
import { TabHeader } from '@/components/TabHeader';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import type { FolderReference } from '@/services/api/types';
import type { PageProps } from '@/types/navigation';

import { Breadcrumbs } from './Breadcrumbs';
import { SortButton } from './SortButton';
import { useContinueWatchingHeader } from './useContinueWatchingHeader';
import { useFolderList } from './useFolderList';

const TOP_LEVEL_PATH: FolderReference[] = [];

export function FoldersPage({ route }: PageProps<'Folders' | 'Folder'>) {
  const path = route.params?.path ?? TOP_LEVEL_PATH;
  const folder = path.at(-1);
  const { library } = useSelectedLibrary();
  const { list, sections, order, openFolder } = useFolderList(path);
  const continueWatchingHeader = useContinueWatchingHeader();

  const isSortable = list.total === undefined ? !list.error : list.total > 0;
  const actions = (
    <>
      {isSortable && <SortButton />}
      <SlideshowButton title={folder?.title ?? library.title} list={list} />
    </>
  );

  return (
    <GridPage
      header={
        folder ? (
          <StackHeader title={folder.title}>{actions}</StackHeader>
        ) : (
          <TabHeader title="Folders">{actions}</TabHeader>
        )
      }
      subheader={folder && <Breadcrumbs path={path} />}
    >
      <MediaGrid
        key={order}
        list={list}
        sections={sections}
        header={folder ? undefined : continueWatchingHeader}
        skeletonCellKind={folder ? 'tile' : 'card'}
        onOpenFolder={openFolder}
        emptyState={
          <EmptyState
            icon="folder-open-outline"
            title="Nothing here"
            message="Photos and clips appear in this folder once Plex has added them."
          >
            <Button label="Refresh" onPress={list.refresh} />
          </EmptyState>
        }
      />
    </GridPage>
  );
}
