import { useFontScale } from './useFontScale';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when the system text size is so large that content should stack instead of sharing a line. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
