import { useMemo } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GridPage } from '@/components/GridPage';
import { MediaGrid } from '@/components/MediaGrid';
import { SlideshowButton } from '@/components/SlideshowButton';
import { StackHeader } from '@/components/StackHeader';
import { useMediaList } from '@/hooks/useMediaList';
import type { GridSection } from '@/services/grid/gridLayout';
import type { PageProps } from '@/types/navigation';
import { formatCount } from '@/utils/format';

/** A list without folders: a tag, an album, a day or a group of search results. */
export function CollectionPage({ route }: PageProps<'Collection'>) {
  const { title } = route.params;
  const list = useMediaList(route.params.list);
  const { total = 0 } = list;
  const sections = useMemo<GridSection[]>(
    () => [
      { cellKind: 'tile', itemCount: total, title: 'Photos and clips', detail: formatCount(total) },
    ],
    [total],
  );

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
