import {Matrix4} from 'three';

import type {Vec3} from '@engine/vec3';

import {ClipBuilder, type BuiltClip} from '../../solver/ClipBuilder';
import {tieSlipKnot} from '../castOn/slipKnot';
import {HOOK_DEFINITION, INITIAL_CONTROLS} from '../crochet/controls';
import {CrochetLesson} from '../crochet/CrochetLesson';
import {FEED_OFFSETS, CARRY_DEPTH} from '../crochet/hookPoses';
import {getChainMovements} from '../crochet/stitchMovements';
import {getLastPoint, type Stitch, type StitchEnd} from '../crochet/stitchPaths';
import {CHAIN} from '../crochet/stitchShapes';
import {convertToPosition} from '../poses';

const CHAIN_COUNT = 6;
const CHAIN_SPACING = 8.5;

// prettier-ignore
const KNOT_END: StitchEnd = {
  backLeg: [[0.5, -5.5, -0.8], [1, -3.4, -0.4], [1.5, -1.8, 0.4]],
  frontLeg: [[-1.5, -1.8, 1.1], [-1, -3.4, 1], [-0.6, -5.5, 0.9]],
  exit: [[-0.6, -5.5, 0.9], [-0.8, -8, 1.4], [-2.8, -8.2, 1], [-4.7, -6.6, 0]],
};

/** The first chain's bump comes around the side of the slip knot. */
// prettier-ignore
const FIRST_RISE: Vec3[] = [[3.2, -0.6, 4.7], [0.4, -2, 2.4], [-1.8, -2, 0.2], [-3.2, -0.8, -0.9]];

/** The chain hangs from the hook with its Vs toward the crocheter. */
function createChain(chainIndex: number): Stitch {
  return {
    shape: {...CHAIN, liveLoopOffset: [-6.6, 1.5, 0], rise: chainIndex === 0 ? FIRST_RISE : CHAIN.rise},
    transformPoint: ([x, y, z]) => [-z, chainIndex * CHAIN_SPACING - x - 0.6, y - 1],
  };
}

function tieKnotOntoHook({builder, controller, fabric}: CrochetLesson): void {
  const knot = tieSlipKnot(builder, {
    toolName: HOOK_DEFINITION.name,
    handleSide: 1,
    depth: CARRY_DEPTH,
    matrix: new Matrix4().makeScale(1, 1, -1),
    // prettier-ignore
    tailPath: [[-3.2, -11, -3.4], [-4, -18, -3], [-3, -30, -2]],
    ballPath: [...KNOT_END.exit.slice(2), FEED_OFFSETS.raised],
    finalView: {x: -3, y: -3, z: 0, radius: 19, yaw: 0.3, pitch: 0.3},
  });
  const loop = builder.yarn.splitSection(knot.loop, KNOT_END.backLeg[0]);
  const exit = builder.yarn.splitSection(loop, KNOT_END.exit[0]);
  const workingYarn = builder.yarn.splitSection(knot.workingYarn, getLastPoint(KNOT_END.exit));
  [knot.loop, exit, knot.workingYarn].forEach(section => builder.yarn.setRole(section, null));
  fabric.live = {end: KNOT_END, loop, workingYarn};
  controller.takeLiveYarn();
  builder.settleYarn({durationMs: 400});
}

export function buildClip(): BuiltClip {
  const builder = new ClipBuilder([HOOK_DEFINITION], {
    ...INITIAL_CONTROLS,
    guides: {...INITIAL_CONTROLS.guides, loopDepth: CARRY_DEPTH},
    feed: convertToPosition(FEED_OFFSETS.raised),
  });
  const lesson = new CrochetLesson(builder);
  const chains = Array.from({length: CHAIN_COUNT}, (_, chainIndex) => createChain(chainIndex));

  tieKnotOntoHook(lesson);
  lesson.teachStitch(chains[0], getChainMovements());
  lesson.beginWorkingStep('repeat', chains[1]);
  chains.slice(1).forEach(chain => lesson.workStitch(chain, getChainMovements()));
  lesson.showResult(lesson.getTops(chains), {x: 0, y: 23, z: 0, radius: 36, yaw: 0, pitch: 0.1});
  return builder.buildClip();
}
