import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 640;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
