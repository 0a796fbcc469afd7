import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Size } from '@/services/viewer/zoom';

/** The Viewer covers the window, system bars included. */
export function useViewport(): Size {
  const { width, height } = useWindowDimensions();
  return useMemo(() => ({ width, height }), [width, height]);
}
