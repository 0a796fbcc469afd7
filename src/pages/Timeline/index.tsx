import { useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { Button } from '@/components/Button';
import { getCarouselHeight } from '@/components/Carousel';
import { EmptyState } from '@/components/EmptyState';
import { GridPage } from '@/components/GridPage';
import { MediaGrid } from '@/components/MediaGrid';
import type { GridHandle } from '@/components/MediaGrid/VirtualGrid';
import { useAppContainer } from '@/hooks/useAppContainer';
import { useContentWidth, useFontScale, useHasSidebar } from '@/hooks/useLayout';
import type { IndexRange } from '@/services/lists/paging';
import { tw } from '@/styles/tw';

import { OnThisDay } from './OnThisDay';
import { Scrubber, SCRUBBER_WIDTH } from './Scrubber';
import { ScrubberSteppers } from './Scrubber/ScrubberSteppers';
import type { ScrubberProps } from './Scrubber/types';
import { TimelineHeader } from './TimelineHeader';
import { useTimeline } from './useTimeline';

export function TimelinePage() {
  const [year, setYear] = useState<number>();
  const clearYear = useCallback(() => setYear(undefined), []);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const { list, sections, years, months, anniversaries } = useTimeline(year);
  const isScreenReaderEnabled = useStore(useAppContainer().services.isScreenReaderEnabled);
  const gridWidth = useContentWidth() - (useHasSidebar() ? SCRUBBER_WIDTH : 0);
  const gridRef = useRef<GridHandle>(null);

  const [firstVisibleIndex] = useState(() => createStore(() => 0));
  const trackVisibleRange = useCallback(
    (range: IndexRange) => firstVisibleIndex.setState(range.firstIndex),
    [firstVisibleIndex],
  );

  const carouselHeight = getCarouselHeight(useFontScale());
  const gridHeader = useMemo(
    () =>
      year === undefined && anniversaries?.length
        ? { height: carouselHeight, element: <OnThisDay anniversaries={anniversaries} /> }
        : undefined,
    [year, anniversaries, carouselHeight],
  );

  const hasScrubber = years.length > 0 && (year !== undefined || list.total !== 0);
  const scrubberProps: ScrubberProps = {
    years,
    months,
    selectedYear: year,
    firstVisibleIndex,
    onSelectYear: setYear,
    onSelectMonth: month => gridRef.current?.scrollToItem(month.firstIndex),
  };

  return (
    <GridPage
      header={<TimelineHeader list={list} year={year} onClearYear={clearYear} />}
      subheader={hasScrubber && isScreenReaderEnabled && <ScrubberSteppers {...scrubberProps} />}
    >
      <View style={tw`flex-1`}>
        <View style={[tw`flex-1`, hasScrubber && { width: gridWidth }]}>
          <MediaGrid
            key={year}
            ref={gridRef}
            list={list}
            sections={sections}
            header={gridHeader}
            width={gridWidth}
            isLoadingPaused={isScrubbing}
            showsScrollIndicator={!hasScrubber}
            onVisibleRangeChange={trackVisibleRange}
            emptyState={
              <EmptyState
                icon="calendar-outline"
                title={year === undefined ? 'No photos yet' : `Nothing from ${year}`}
                message="Photos and clips appear here by date once Plex has added them."
              >
                <Button label="Refresh" onPress={list.refresh} />
              </EmptyState>
            }
          />
        </View>
        {hasScrubber && <Scrubber {...scrubberProps} onScrubbingChange={setIsScrubbing} />}
      </View>
    </GridPage>
  );
}
