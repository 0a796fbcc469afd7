import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useRef } from 'react';
import type { ScrollViewInstance } from 'react-native';

import { Banner } from '@/components/Banner';
import { LazyScrollView } from '@/components/LazyScrollView';
import { PinchToResize } from '@/components/MediaGrid/PinchToResize';
import { PullToRefresh } from '@/components/PullToRefresh';
import { ThumbnailsPausedContext } from '@/components/Thumbnail';
import { PAGE_MARGIN } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePageInsets, useScrollIndicatorProps } from '@/hooks/useLayout';
import type { SearchResults } from '@/hooks/useSearch';
import { tw } from '@/styles/tw';
import { formatQuantity } from '@/utils/format';

import { CollectionGroup } from './CollectionGroup';
import { ItemGroup } from './ItemGroup';

interface ResultGroupsProps {
  results: SearchResults;
  onOpenResult: (query: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function countMatches({ collections, photos, clips }: SearchResults): number {
  return collections.length + photos.length + clips.length;
}

/** Memoized, so typing does not re-render the previous query's tiles. */
export const ResultGroups = memo(function ResultGroups({
  results,
  onOpenResult,
  onRefresh,
}: ResultGroupsProps) {
  const isFocused = useIsFocused();
  const { bottom } = usePageInsets();
  const scrollIndicatorProps = useScrollIndicatorProps();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const handleOpen = useCallback(() => onOpenResult(results.query), [onOpenResult, results.query]);
  useScrollToTop(scrollRef);
  useAnnouncement(formatQuantity(countMatches(results), 'result'));

  return (
    <ThumbnailsPausedContext value={!isFocused}>
      <PinchToResize>
        <LazyScrollView
          ref={scrollRef}
          testID="search-results"
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: bottom + PAGE_MARGIN }}
          refreshControl={<PullToRefresh onRefresh={onRefresh} />}
          {...scrollIndicatorProps}
        >
          {results.truncated && (
            <Banner
              icon="information-circle-outline"
              message="There are more matches than can be shown. Type more to narrow them down."
              style={tw`mx-4 mt-1`}
            />
          )}
          <CollectionGroup results={results} onOpen={handleOpen} />
          <ItemGroup group="photos" results={results} onOpen={handleOpen} />
          <ItemGroup group="clips" results={results} onOpen={handleOpen} />
        </LazyScrollView>
      </PinchToResize>
    </ThumbnailsPausedContext>
  );
});
