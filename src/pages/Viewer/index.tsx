import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Page } from '@/components/Page';
import { StackHeader } from '@/components/StackHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMediaList, type MediaList } from '@/hooks/useMediaList';
import { useSelectedLibrary } from '@/hooks/useSelectedLibrary';
import type { PageProps } from '@/types/navigation';

import { Gallery } from './Gallery';
import { LoadingIndicator } from './status/LoadingIndicator';

export function ViewerPage({ route }: PageProps<'Viewer'>) {
  const { index, thumbnailSize } = route.params;
  const list = useMediaList(route.params.list, index);
  const range = { firstIndex: list.folderCount, lastIndex: (list.total ?? 0) - 1 };

  if (range.lastIndex < range.firstIndex) {
    return (
      <Page>
        <StackHeader />
        <ListStatus list={list} />
      </Page>
    );
  }
  return <Gallery list={list} range={range} initialIndex={index} thumbnailSize={thumbnailSize} />;
}

/** The state of a list that is loading, has failed or has no photos and clips. */
function ListStatus({ list }: { list: MediaList }) {
  const navigation = useAppNavigation();
  const { server } = useSelectedLibrary();

  if (list.error) {
    return <ErrorState error={list.error} server={server} onRetry={list.retryFailedPages} />;
  }
  if (list.total === undefined) {
    return <LoadingIndicator />;
  }
  return (
    <EmptyState
      icon="images-outline"
      title="Nothing here"
      message="These photos and clips were moved or removed in Plex."
    >
      <Button label="Close" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
