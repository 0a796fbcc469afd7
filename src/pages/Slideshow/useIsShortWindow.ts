import { useWindowDimensions } from 'react-native';

const MIN_STACKED_HEIGHT = 500;

/** True on a phone in landscape, where the controls take one row. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_STACKED_HEIGHT && width > height;
}
