import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColumnCount} from '../common/useColumnCount';

export const GRID_PADDING = 10;
/** PostCard's text at a font scale of 1: three lines of 20 dp and one of 16 dp. */
const TEXT_HEIGHT = 3 * 20 + 16;
/** The padding and gaps around that text. */
const TEXT_SPACING = 30;
/** AppText's limit for the variants that PostCard uses. */
const MAX_FONT_SCALE = 2;

export interface GridLayout {
  columnCount: number;
  /** Constant, so that a scroll offset and a post's index convert without measuring any row. */
  rowHeight: number;
  rowsPerScreen: number;
}

export function useGridLayout(): GridLayout {
  const {width, height, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columnCount = useColumnCount();
  const columnWidth = (width - insets.left - insets.right - 2 * GRID_PADDING) / columnCount;
  const rowHeight = Math.ceil(columnWidth + TEXT_SPACING + TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE));
  return {columnCount, rowHeight, rowsPerScreen: Math.ceil(height / rowHeight)};
}
