import {useWindowDimensions} from 'react-native';

export const SIDE_PANEL_WIDTH = 340;

const MAX_COMPACT_HEIGHT = 700;

export function useSceneLayout(): {isLandscape: boolean; isCompact: boolean} {
  const {width, height} = useWindowDimensions();
  return {
    isLandscape: width > Math.max(height, 1.6 * SIDE_PANEL_WIDTH),
    isCompact: height <= MAX_COMPACT_HEIGHT,
  };
}
