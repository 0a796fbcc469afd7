import { Button } from '@/components/Button';
import { SlideshowButton } from '@/components/SlideshowButton';
import { TabHeader } from '@/components/TabHeader';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { MediaList } from '@/hooks/useMediaList';

interface TimelineHeaderProps {
  list: MediaList;
  year: number | undefined;
  /** Must be memoized. */
  onClearYear: () => void;
}

export function TimelineHeader({ list, year, onClearYear }: TimelineHeaderProps) {
  const title = year === undefined ? 'Timeline' : String(year);

  return (
    <TabHeader
      title={title}
      filter={year !== undefined && <ClearYearButton onPress={onClearYear} />}
    >
      <SlideshowButton title={title} list={list} />
    </TabHeader>
  );
}

function ClearYearButton({ onPress }: { onPress: () => void }) {
  useBackHandler(onPress);

  return (
    <Button label="All years" icon="close" variant="secondary" shape="chip" onPress={onPress} />
  );
}
