import type {BuiltClip} from '../../solver/ClipBuilder';
import {openRowLesson} from '../crochet/rowLesson';
import {getDecreaseMovements, getSingleCrochetMovements} from '../crochet/stitchMovements';
import {DECREASE, SINGLE_CROCHET} from '../crochet/stitchShapes';
import {createRowStitch} from '../crochet/swatch';

export function buildClip(): BuiltClip {
  const started = [createRowStitch(SINGLE_CROCHET, 0, -1), createRowStitch(SINGLE_CROCHET, 1, -3)];
  const taught = createRowStitch(DECREASE, 2, -1);
  const plain = createRowStitch(SINGLE_CROCHET, 4, 1);
  const repeated = createRowStitch(DECREASE, 5, 2.5);
  const finishedRows = {shape: SINGLE_CROCHET, rowCount: 3, columnCount: 9};
  const {lesson, rowBelow} = openRowLesson([...started, taught, plain, repeated], finishedRows);
  const tops = lesson.getTops(rowBelow);

  lesson.showStrands('findStitches', taught, [tops[2], tops[3]]);
  lesson.teachStitch(taught, getDecreaseMovements([tops[2]], [tops[3]]));
  lesson.beginWorkingStep('repeat', plain);
  lesson.workStitch(plain, getSingleCrochetMovements([tops[4]]));
  lesson.workStitch(repeated, getDecreaseMovements([tops[5]], [tops[6]]));
  lesson.markTargets([tops[2], tops[3], tops[5], tops[6]]);
  lesson.showResult(lesson.getStrands([taught, repeated]));
  return lesson.builder.buildClip();
}
