import {useCallback, useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {ChartGrid} from '@chart/types';
import type {FabricPanelProps} from '@components/player/FabricPanel';
import {buildFinishedFabric} from '@engine/fabric/finishedFabric';
import {DEFAULT_APPEARANCE} from '@renderer/appearance';
import {createFabricFrame} from '@renderer/fabricFrame';
import type {Appearance, Orbit} from '@renderer/types';
import {Viewport} from '@renderer/Viewport';
import {YARN_COLORS, type YarnColorName} from '@styles/sceneColors';
import {useSceneLoader, type SceneLoader} from './useSceneLoader';
import {useSceneLooks} from './useSceneLooks';

interface FabricView {
  loader: SceneLoader<Viewport>;
  appearance: Appearance;
  panel: FabricPanelProps;
  handleOrbitChange: (orbit: Orbit) => void;
}

export function useFabricView(
  grid: ChartGrid,
  initialColorName: YarnColorName,
  projectId: string | undefined,
): FabricView {
  const isMotionReduced = useReducedMotion();
  const [yarnLook, setYarnLook] = useState(useSceneLooks(projectId).yarnLook);
  const [colorName, setColorName] = useState(initialColorName);
  const [isRightSide, setIsRightSide] = useState(true);

  const loadScene = useCallback(() => {
    const fabric = buildFinishedFabric(grid);
    return new Viewport((_, aspect) => createFabricFrame(fabric, aspect), fabric.bounds);
  }, [grid]);
  const loader = useSceneLoader(loadScene);

  function showSide(isRightSideSelected: boolean): void {
    loader.scene?.orbit.showSide(isRightSideSelected, !isMotionReduced);
    setIsRightSide(isRightSideSelected);
  }

  return {
    loader,
    appearance: useMemo(
      () => ({...DEFAULT_APPEARANCE, yarnLook, yarnColor: YARN_COLORS[colorName]}),
      [yarnLook, colorName],
    ),
    panel: {
      isRightSide,
      yarnLook,
      colorName,
      onSideChange: showSide,
      onYarnLookChange: setYarnLook,
      onColorChange: setColorName,
    },
    handleOrbitChange: useCallback(({yaw}: Orbit) => setIsRightSide(Math.cos(yaw) >= 0), []),
  };
}
