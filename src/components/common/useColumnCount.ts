import {useWindowDimensions} from 'react-native';

const MIN_COLUMN_WIDTH = 190;
const LARGE_FONT_SCALE = 1.5;

/** Two columns on a phone, more on wider screens, and one when large text needs the width. */
export function useColumnCount(): number {
  const {width, fontScale} = useWindowDimensions();
  const minColumnCount = fontScale >= LARGE_FONT_SCALE ? 1 : 2;
  return Math.max(minColumnCount, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
}
