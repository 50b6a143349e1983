import {LOOP_SPACING} from '@engine/dimensions';
import {getEndPose} from '@engine/knitting/endPoses';
import {FRONT, REST_GAP} from '@engine/knitting/stage';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {splitNewLoop} from '../knitting/newLoop';
import {OperationStage} from '../knitting/OperationStage';

export function buildClip(): BuiltClip {
  const stage = new OperationStage(0, FRONT);
  stage.beginStep('over');
  stage.moveControls(
    [
      {fabric: {gap: REST_GAP + LOOP_SPACING / 2}, feed: {x: 14, y: 30, z: 30}},
      {fabric: {gap: REST_GAP + LOOP_SPACING}, feed: {x: 9, y: 48, z: 2}},
      {feed: {x: 10, y: 34, z: -36}},
      {feed: {x: 11, y: 0, z: -46}},
    ],
    {durationMs: 1400},
  );
  const restPoints = getEndPose({type: 'yarnOver'}).newLoop;
  stage.finishStitch(splitNewLoop(stage.yarn, stage.workingYarn, restPoints[4], restPoints[9]), {
    type: 'yarnOver',
  });
  return stage.buildClip();
}
