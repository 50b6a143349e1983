import type {Operation} from '@chart/types';

import {ScriptRunner} from '../clip/ScriptRunner';
import type {Clip, Controls} from '../clip/types';
import {YarnReader} from '../clip/YarnReader';

export type OperationClipId = Operation | 'yarnForward' | 'yarnBack';

const CLIP_LOADERS: Record<OperationClipId, () => Clip> = {
  k: () => require('../clips/operation-k.json'),
  p: () => require('../clips/operation-p.json'),
  yo: () => require('../clips/operation-yo.json'),
  k2tog: () => require('../clips/operation-k2tog.json'),
  p2tog: () => require('../clips/operation-p2tog.json'),
  ssk: () => require('../clips/operation-ssk.json'),
  ssp: () => require('../clips/operation-ssp.json'),
  sk2p: () => require('../clips/operation-sk2p.json'),
  sssp: () => require('../clips/operation-sssp.json'),
  cdd: () => require('../clips/operation-cdd.json'),
  cddp: () => require('../clips/operation-cddp.json'),
  yarnForward: () => require('../clips/operation-yarn-forward.json'),
  yarnBack: () => require('../clips/operation-yarn-back.json'),
};

export interface OperationClip {
  runner: ScriptRunner;
  endControls: Controls;
  workingYarn: YarnReader;
  /** The worked loops from port to port, counted from the left needle's tip. */
  loops: YarnReader[];
}

const loadedClips = new Map<OperationClipId, OperationClip>();

function loadOperationClip(clipId: OperationClipId): OperationClip {
  const {script, yarns} = CLIP_LOADERS[clipId]();
  const [workingYarn, ...loops] = yarns.map(tracks => new YarnReader(tracks));
  const endRunner = new ScriptRunner(script);
  endRunner.seekTime(endRunner.durationMs);
  return {runner: new ScriptRunner(script), endControls: endRunner.controls, workingYarn, loops};
}

export function getOperationClip(clipId: OperationClipId): OperationClip {
  const clip = loadedClips.get(clipId) ?? loadOperationClip(clipId);
  loadedClips.set(clipId, clip);
  return clip;
}
