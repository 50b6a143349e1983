import type {KnitStitchId} from '@pattern/knit/registry';

import {ScriptRunner} from '../clip/ScriptRunner';
import type {Clip, Controls} from '../clip/types';
import {YarnReader} from '../clip/YarnReader';
import {getEndPose, type EndPose} from './endPoses';
import {findPrimitiveClip} from './primitiveClips';
import {BACK, FRONT, type YarnSide} from './stage';

export interface OperationClip {
  runner: ScriptRunner;
  startYarnSide: YarnSide;
  endControls: Controls;
  workingYarn: YarnReader;
  /** The worked loops from port to port, counted from the left needle's tip. */
  loops: YarnReader[];
}

export interface StitchClip extends OperationClip {
  endPose: EndPose;
}

const stitchClips: Partial<Record<KnitStitchId, StitchClip>> = {};
const yarnPassClips: Partial<Record<YarnSide, OperationClip>> = {};

function readOperationClip({script, yarns}: Clip): OperationClip {
  const [workingYarn, ...loops] = yarns.map(tracks => new YarnReader(tracks));
  const [runner, endRunner] = [new ScriptRunner(script), new ScriptRunner(script)];
  runner.seekTime(0);
  endRunner.seekTime(endRunner.durationMs);
  const startYarnSide = runner.controls.fabric.yarnSide > 0 ? FRONT : BACK;
  return {runner, startYarnSide, endControls: endRunner.controls, workingYarn, loops};
}

function loadStitchClip(stitchId: KnitStitchId): StitchClip {
  const primitiveClip = findPrimitiveClip(stitchId);
  if (!primitiveClip) throw new RangeError(`no clip for stitchId=${stitchId}`);
  return {...readOperationClip(primitiveClip.loadClip()), endPose: getEndPose(primitiveClip.primitive)};
}

export function getStitchClip(stitchId: KnitStitchId): StitchClip {
  return (stitchClips[stitchId] ??= loadStitchClip(stitchId));
}

/** Returns the clip that passes the working yarn between the needles to `side`. */
export function getYarnPassClip(side: YarnSide): OperationClip {
  return (yarnPassClips[side] ??= readOperationClip(
    side === FRONT
      ? require('../clips/operation-yarn-forward.json')
      : require('../clips/operation-yarn-back.json'),
  ));
}
