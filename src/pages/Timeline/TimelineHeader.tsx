import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { SlideshowButton } from '@/components/SlideshowButton';
import { SubtitleButton } from '@/components/SubtitleButton';
import { TabHeader } from '@/components/TabHeader';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useContentWidth, useFontScale } from '@/hooks/useLayout';
import type { MediaList } from '@/hooks/useMediaList';

/** The width of the year and both buttons in one row, at a font scale of 1. */
const SINGLE_ROW_WIDTH = 360;

const CLEAR_YEAR_LABEL = 'All years';

interface TimelineHeaderProps {
  list: MediaList;
  year: number | undefined;
  /** Must be memoized. */
  onClearYear: () => void;
}

export function TimelineHeader(props: TimelineHeaderProps) {
  return props.year === undefined ? (
    <TabHeader title="Timeline">
      <SlideshowButton title="Timeline" list={props.list} />
    </TabHeader>
  ) : (
    <YearHeader {...props} />
  );
}

function YearHeader({ list, year, onClearYear }: TimelineHeaderProps) {
  const isNarrow = useContentWidth() < SINGLE_ROW_WIDTH * useFontScale();
  useBackHandler(onClearYear);

  const clearLink = (
    <SubtitleButton aria-label={CLEAR_YEAR_LABEL} onPress={onClearYear}>
      <Icon name="close-circle" size={16} color="highlight" />
      <AppText variant="label" color="highlight" isBold>
        {CLEAR_YEAR_LABEL}
      </AppText>
    </SubtitleButton>
  );
  const clearChip = (
    <Button
      label={CLEAR_YEAR_LABEL}
      icon="close"
      variant="secondary"
      shape="chip"
      onPress={onClearYear}
    />
  );

  return (
    <TabHeader
      title={String(year)}
      subtitle={isNarrow ? clearLink : null}
      accessory={isNarrow ? null : clearChip}
    >
      <SlideshowButton title={String(year)} list={list} />
    </TabHeader>
  );
}
