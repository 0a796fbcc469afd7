import type { ObservableValue } from '@/services/device/observableValue';
import type { TimelineMonth } from '@/services/timeline/months';

export interface ScrubberProps {
  /** Every year of the library, newest first. */
  years: number[];
  /** The months of the list on screen. Empty until they are counted. */
  months: TimelineMonth[];
  selectedYear: number | undefined;
  /** A store, so scrolling does not re-render the page. */
  firstVisibleIndex: ObservableValue<number>;
  /** `undefined` selects all years. */
  onSelectYear: (year: number | undefined) => void;
  onSelectMonth: (month: TimelineMonth) => void;
}
