import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True when the system text size needs the full width, so that side-by-side content must stack. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
