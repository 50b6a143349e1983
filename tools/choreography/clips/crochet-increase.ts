import type {BuiltClip} from '../../solver/ClipBuilder';
import {openRowLesson} from '../crochet/rowLesson';
import {getSingleCrochetMovements} from '../crochet/stitchMovements';
import {FIRST_OF_INCREASE, SECOND_OF_INCREASE, SINGLE_CROCHET} from '../crochet/stitchShapes';
import {placeInRow} from '../crochet/swatch';

export function buildClip(): BuiltClip {
  const started = [placeInRow(SINGLE_CROCHET, 0, 0.8), placeInRow(SINGLE_CROCHET, 1, 2.6)];
  const taught = [placeInRow(FIRST_OF_INCREASE, 2, 1), placeInRow(SECOND_OF_INCREASE, 2, 1)];
  const plain = placeInRow(SINGLE_CROCHET, 3, -0.2);
  const repeated = [placeInRow(FIRST_OF_INCREASE, 4, -1.4), placeInRow(SECOND_OF_INCREASE, 4, -1.4)];
  const {lesson, rowBelow} = openRowLesson([...started, ...taught, plain, ...repeated]);
  const tops = lesson.getTops(rowBelow);

  lesson.showStrands('findStitch', taught[0], [tops[2]]);
  lesson.beginWorkingStep('firstStitch', taught[0]);
  lesson.workStitch(taught[0], getSingleCrochetMovements([tops[2]]));
  lesson.showStrands('findSameStitch', taught[1], [tops[2]], 'hole');
  lesson.teachStitch(taught[1], getSingleCrochetMovements([tops[2]]));
  lesson.beginWorkingStep('repeat', plain);
  lesson.workStitch(plain, getSingleCrochetMovements([tops[3]]));
  repeated.forEach(stitch => lesson.workStitch(stitch, getSingleCrochetMovements([tops[4]])));
  lesson.showResult(lesson.getStrands([...taught, ...repeated]), lesson.getView(repeated[1], 'result'));
  return lesson.builder.buildClip();
}
