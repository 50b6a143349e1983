import {useWindowDimensions} from 'react-native';

export const SIDE_PANEL_WIDTH = 340;

const MAX_COMPACT_HEIGHT = 700;
const MAX_SPLIT_HEIGHT = 480;

interface SceneMetrics {
  isLandscape: boolean;
  isCompact: boolean;
  /** A split-screen window, whose scene fits only two overlays. */
  isSplit: boolean;
  /** The distance in dp from the scene's edges to its overlays. */
  overlayMargin: number;
}

export function useSceneLayout(): SceneMetrics {
  const {width, height} = useWindowDimensions();
  const isLandscape = width > Math.max(height, 1.6 * SIDE_PANEL_WIDTH);
  const isCompact = height <= MAX_COMPACT_HEIGHT;
  return {
    isLandscape,
    isCompact,
    isSplit: !isLandscape && height <= MAX_SPLIT_HEIGHT,
    overlayMargin: isCompact ? 6 : 12,
  };
}
