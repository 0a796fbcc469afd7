import { useMemo } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GridPage } from '@/components/GridPage';
import { MediaGrid } from '@/components/MediaGrid';
import { SlideshowButton } from '@/components/SlideshowButton';
import { StackHeader } from '@/components/StackHeader';
import { useMediaList } from '@/hooks/useMediaList';
import type { GridSection } from '@/services/grid/gridLayout';
import { createTileSection } from '@/services/grid/tileSection';
import type { ListDescriptor } from '@/services/lists/listDescriptor';
import { formatMatchCount, SEARCH_GROUP_TITLES } from '@/services/search/searchText';
import type { PageProps } from '@/types/navigation';

/** A list without folders: a tag, an album, a day or a group of search results. */
export function CollectionPage({ route }: PageProps<'Collection'>) {
  const { title, list: descriptor } = route.params;
  const list = useMediaList(descriptor);
  const { total = 0 } = list;
  const sections = useMemo(() => [createSection(descriptor, total)], [descriptor, total]);

  return (
    <GridPage
      header={
        <StackHeader title={title}>
          <SlideshowButton title={title} list={list} />
        </StackHeader>
      }
    >
      <MediaGrid
        list={list}
        sections={sections}
        emptyState={
          <EmptyState
            icon="albums-outline"
            title="Nothing here"
            message="This collection has no photos or clips in this library."
          >
            <Button label="Refresh" onPress={list.refresh} />
          </EmptyState>
        }
      />
    </GridPage>
  );
}

function createSection(list: ListDescriptor, total: number): GridSection {
  const section = createTileSection(total);
  return list.kind === 'search'
    ? { ...section, title: SEARCH_GROUP_TITLES[list.group], detail: formatMatchCount(total) }
    : section;
}
