import {useCallback, useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {ChartGrid} from '@chart/types';
import type {FabricPanelProps} from '@components/player/FabricPanel';
import type {YarnLook} from '@constants/looks';
import {createChartPiece} from '@engine/piece/createPiece';
import {getSwatchColorName} from '@lessons/swatchColor';
import type {RootStackParamList} from '@navigation/types';
import {DEFAULT_APPEARANCE} from '@renderer/appearance';
import {createPieceFrame} from '@renderer/pieceFrame';
import type {Appearance, Orbit} from '@renderer/types';
import {Viewport} from '@renderer/Viewport';
import {fabricViewChanged, selectFabricViewOptions} from '@store/fabricViewsSlice';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {projectEdited} from '@store/projectsSlice';
import {YARN_COLORS} from '@styles/sceneColors';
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
  {source, projectId}: RootStackParamList['FabricView'],
): FabricView {
  const isMotionReduced = useReducedMotion();
  const dispatch = useAppDispatch();
  const sourceId = 'lessonId' in source ? source.lessonId : source.patternId;
  const options = useAppSelector(state => selectFabricViewOptions(state, sourceId));
  const looks = useSceneLooks(projectId);
  const yarnLook = projectId ? looks.yarnLook : (options.yarnLook ?? looks.yarnLook);
  const yarnColor =
    options.yarnColors?.[0] ??
    YARN_COLORS['lessonId' in source ? getSwatchColorName(source.lessonId) : 'cream'];
  const [isRightSide, setIsRightSide] = useState(true);

  const loadScene = useCallback(() => {
    const piece = createChartPiece(grid);
    return new Viewport((_, aspect) => createPieceFrame(piece, aspect), piece.bounds);
  }, [grid]);
  const loader = useSceneLoader(loadScene);

  function showSide(isRightSideSelected: boolean): void {
    loader.scene?.orbit.showSide(isRightSideSelected, !isMotionReduced);
    setIsRightSide(isRightSideSelected);
  }

  /** A project has a yarn look of its own, which all of its 3D views share. */
  function setYarnLook(look: YarnLook): void {
    const changes = {yarnLook: look};
    dispatch(projectId ? projectEdited({id: projectId, changes}) : fabricViewChanged({sourceId, changes}));
  }

  function setYarnColor(color: string): void {
    dispatch(fabricViewChanged({sourceId, changes: {yarnColors: {...options.yarnColors, 0: color}}}));
  }

  return {
    loader,
    appearance: useMemo(() => ({...DEFAULT_APPEARANCE, yarnLook, yarnColor}), [yarnLook, yarnColor]),
    panel: {
      isRightSide,
      yarnLook,
      yarnColor,
      onSideChange: showSide,
      onYarnLookChange: setYarnLook,
      onColorChange: setYarnColor,
    },
    handleOrbitChange: useCallback(({yaw}: Orbit) => setIsRightSide(Math.cos(yaw) >= 0), []),
  };
}
