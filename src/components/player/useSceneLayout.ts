import {useWindowDimensions} from 'react-native';

export const SIDE_PANEL_WIDTH = 340;

const MAX_COMPACT_HEIGHT = 700;
const MAX_SPLIT_HEIGHT = 480;

/** `isSplit` is a split-screen window, whose scene has room for only two overlays. */
export function useSceneLayout(): {isLandscape: boolean; isCompact: boolean; isSplit: boolean} {
  const {width, height} = useWindowDimensions();
  const isLandscape = width > Math.max(height, 1.6 * SIDE_PANEL_WIDTH);
  return {
    isLandscape,
    isCompact: height <= MAX_COMPACT_HEIGHT,
    isSplit: !isLandscape && height <= MAX_SPLIT_HEIGHT,
  };
}
