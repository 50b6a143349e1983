import {LOOP_SPACING} from '@engine/dimensions';
import {
  CROSSING_VIEW,
  DROP_VIEW,
  FABRIC_VIEW,
  KNIT_ENTRY_VIEW,
  PURL_ENTRY_VIEW,
  shiftView,
} from '@engine/knitting/lessonViews';
import {RIGHT_REST_POSE} from '@engine/knitting/stage';
import {addVectors} from '@engine/vec3';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {
  FROM_BACK,
  FROM_FRONT,
  getNeedleArc,
  Insertion,
  REVERSED,
  WESTERN,
  type EntrySide,
} from '../knitting/Insertion';
import {insertNeedle, withdrawLeftNeedle} from '../knitting/stitchMovements';
import {
  beginMovement,
  beginRepetition,
  knitStitches,
  MAX_RESIDUAL,
  showResult,
} from '../swatch/swatchMovements';
import {SwatchStage} from '../swatch/SwatchStage';

const INSERTION_DEPTH = 8;

function enterLoop(stage: SwatchStage, side: EntrySide): Insertion {
  stage.clearRoles();
  const insertion = new Insertion([stage.takeTipLoop()], side);
  // The yarn stays behind the work, which swings back for a purlwise entry.
  if (side === FROM_BACK) stage.moveControls({feed: {x: -6}}, {durationMs: 600});
  insertNeedle(stage, insertion, INSERTION_DEPTH);
  return insertion;
}

function slipLoop(stage: SwatchStage, {loops, isCrosswise}: Insertion): void {
  const [{section, ports}] = loops;
  const x = -stage.tipColumn * LOOP_SPACING;
  const [leftPort, rightPort] = ports.map(port => addVectors(port, [x, 0, 0]));
  const arc = getNeedleArc([x, RIGHT_REST_POSE.y, 0], isCrosswise ? REVERSED : WESTERN);
  withdrawLeftNeedle(stage, loops);
  stage.restSection(
    section,
    [leftPort, [x - 1.7, 7, 0.8], ...arc, [x + 1.7, 7, 0.8], rightPort],
    'rightNeedle',
  );
  stage.advanceFabric(1);
  stage.retainRoles();
  stage.checkResiduals([section], MAX_RESIDUAL);
}

export function buildClip(): BuiltClip {
  const stage = new SwatchStage(10, 2, PURL_ENTRY_VIEW);
  beginMovement(stage, 'enterPurlwise', PURL_ENTRY_VIEW);
  const purlwise = enterLoop(stage, FROM_BACK);
  beginMovement(stage, 'slipPurlwise', shiftView(DROP_VIEW, 3));
  slipLoop(stage, purlwise);
  beginRepetition(stage, 'knitNext', {...DROP_VIEW, x: 5, radius: 23});
  knitStitches(stage, 1);
  beginMovement(stage, 'enterKnitwise', KNIT_ENTRY_VIEW, CROSSING_VIEW);
  const knitwise = enterLoop(stage, FROM_FRONT);
  beginMovement(stage, 'slipKnitwise', DROP_VIEW, {...DROP_VIEW, x: 5, yaw: 0.5});
  slipLoop(stage, knitwise);
  beginRepetition(stage, 'repeat', shiftView(FABRIC_VIEW, 8));
  knitStitches(stage, 1);
  slipLoop(stage, enterLoop(stage, FROM_BACK));
  knitStitches(stage, 1);
  stage.clearRoles();
  showResult(stage, {...FABRIC_VIEW, x: 30, y: 2, radius: 28});
  return stage.buildClip();
}
