import {useWindowDimensions} from 'react-native';
import {useHasLargeText} from './useHasLargeText';

const MIN_COLUMN_WIDTH = 190;

/** Two columns on a phone, more on wider screens, and one when large text needs the width. */
export function useColumnCount(): number {
  const {width, fontScale} = useWindowDimensions();
  const minColumnCount = useHasLargeText() ? 1 : 2;
  return Math.max(minColumnCount, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
}
