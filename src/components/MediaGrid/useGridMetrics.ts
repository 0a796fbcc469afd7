import { useMemo } from 'react';

import { useContentWidth, useFontScale } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSetting';
import { getCardMetrics, getTileMetrics } from '@/services/grid/cellMetrics';
import type { GridMetrics } from '@/services/grid/gridLayout';

import { getSectionTitleHeight } from '../SectionTitle';

/** `width` defaults to the page's width. */
export function useGridMetrics(width?: number, itemCount?: number): GridMetrics {
  const contentWidth = useContentWidth();
  const fontScale = useFontScale();
  const [tileSize] = useSetting('tileSize');
  const gridWidth = width ?? contentWidth;

  return useMemo(
    () => ({
      tile: getTileMetrics(gridWidth, tileSize, itemCount),
      card: getCardMetrics(gridWidth, fontScale),
      titleHeight: getSectionTitleHeight(fontScale),
    }),
    [gridWidth, tileSize, itemCount, fontScale],
  );
}
