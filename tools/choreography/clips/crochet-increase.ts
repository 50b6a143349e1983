import type {BuiltClip} from '../../solver/ClipBuilder';
import {HOOK_DIRECTIONS} from '../crochet/hookPoses';
import {openRowLesson} from '../crochet/rowLesson';
import {getSingleCrochetMovements} from '../crochet/stitchMovements';
import {FIRST_OF_INCREASE, SECOND_OF_INCREASE, SINGLE_CROCHET} from '../crochet/stitchShapes';
import {createRowStitch} from '../crochet/swatch';

export function buildClip(): BuiltClip {
  const started = [createRowStitch(SINGLE_CROCHET, 0, 2.8), createRowStitch(SINGLE_CROCHET, 1, 4.3)];
  const taught = [createRowStitch(FIRST_OF_INCREASE, 2, 2.2), createRowStitch(SECOND_OF_INCREASE, 2, 2.2)];
  const plain = createRowStitch(SINGLE_CROCHET, 3, 0.2);
  const repeated = [
    createRowStitch(FIRST_OF_INCREASE, 4, -1.8),
    createRowStitch(SECOND_OF_INCREASE, 4, -1.8),
  ];
  const {lesson, rowBelow} = openRowLesson([...started, ...taught, plain, ...repeated]);
  const tops = lesson.getTops(rowBelow);

  lesson.showStrands('findStitch', taught[0], [tops[2]]);
  lesson.beginWorkingStep('firstStitch', taught[0]);
  lesson.workStitch(taught[0], getSingleCrochetMovements([tops[2]]));
  lesson.showStrands('findSameStitch', taught[1], [tops[2]], 'usedHole');
  lesson.teachStitch(taught[1], getSingleCrochetMovements([tops[2]], HOOK_DIRECTIONS.insertAgain));
  lesson.beginWorkingStep('repeat', plain);
  lesson.workStitch(plain, getSingleCrochetMovements([tops[3]]));
  lesson.workStitch(repeated[0], getSingleCrochetMovements([tops[4]]));
  lesson.workStitch(repeated[1], getSingleCrochetMovements([tops[4]], HOOK_DIRECTIONS.insertAgain));
  lesson.markTargets([tops[2], tops[4]]);
  lesson.showResult(lesson.getStrands([...taught, ...repeated]));
  return lesson.builder.buildClip();
}
