import type {BuiltClip} from '../../solver/ClipBuilder';
import {HOOK_DIRECTIONS} from '../crochet/hookPoses';
import {openRowLesson, STARTED_STITCH_COUNT} from '../crochet/rowLesson';
import {getSingleCrochetMovements} from '../crochet/stitchMovements';
import {BACK_LOOP_SINGLE_CROCHET} from '../crochet/stitchShapes';
import {createRowStitch} from '../crochet/swatch';

const STITCH_COUNT = 5;

export function buildClip(): BuiltClip {
  const row = Array.from({length: STITCH_COUNT}, (_, index) =>
    createRowStitch(BACK_LOOP_SINGLE_CROCHET, index),
  );
  const {lesson, rowBelow} = openRowLesson(row);
  // The row below has been turned, so the loops that were made at its back are now in front.
  const tops = rowBelow.slice(0, STITCH_COUNT).map(stitch => lesson.fabric.splitTop(stitch));
  const frontLoops = tops.map(([frontLoop]) => frontLoop);
  const backLoops = tops.map(([, backLoop]) => backLoop);
  const movements = backLoops.map(loop => getSingleCrochetMovements([loop], HOOK_DIRECTIONS.insertBackLoop));

  lesson.showStrands('findBackLoop', row[STARTED_STITCH_COUNT], [backLoops[STARTED_STITCH_COUNT]]);
  lesson.teachStitch(row[STARTED_STITCH_COUNT], movements[STARTED_STITCH_COUNT]);
  lesson.beginWorkingStep('repeat', row[STARTED_STITCH_COUNT + 1]);
  for (let index = STARTED_STITCH_COUNT + 1; index < STITCH_COUNT; index++) {
    lesson.workStitch(row[index], movements[index]);
  }
  lesson.showResult(frontLoops);
  return lesson.builder.buildClip();
}
