import { useIsPrefetchAllowed } from '@/hooks/useNetwork';

const WINDOW_SIZE = 3;
const WINDOW_SIZE_WITHOUT_PREFETCH = 1.25;

/** The height of a list's mounted rows, in viewports. Every mounted cell requests its image. */
export function useListWindowSize(): number {
  return useIsPrefetchAllowed() ? WINDOW_SIZE : WINDOW_SIZE_WITHOUT_PREFETCH;
}
