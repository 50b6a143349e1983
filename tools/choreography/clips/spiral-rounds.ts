import type {View} from '@engine/types';

import type {BuiltClip} from '../../solver/ClipBuilder';
import {SpiralLesson} from '../rounds/SpiralLesson';
import {createRound, ROUND_THREE, ROUND_TWO} from '../rounds/spiralShapes';

const VIEWS = {
  opening: {x: 0, y: 3, z: 0, radius: 27, yaw: 0, pitch: 0.15},
  roundOne: {x: 0, y: 3, z: 0, radius: 21, yaw: 0.35, pitch: 0.2},
  firstStitch: {x: 2, y: 10, z: 0, radius: 19, yaw: -0.45, pitch: 0.5},
  /** Keeps the marker in view all the way around. */
  turningRound: {x: 0, y: 3.5, z: 2, radius: 34, yaw: -0.1, pitch: 0.3},
  roundTwo: {x: 0, y: 3, z: 0, radius: 30, yaw: 0.45, pitch: 0.1},
  markedStitch: {x: 0, y: 21, z: 5, radius: 22, yaw: -0.8, pitch: 0.45},
  roundThree: {x: 5, y: 25, z: 2, radius: 27, yaw: -0.15, pitch: 0.45},
  result: {x: 1, y: 7, z: 0, radius: 35, yaw: 0.3, pitch: 0.15},
} satisfies Record<string, View>;

export function buildClip(): BuiltClip {
  const lesson = new SpiralLesson(VIEWS.opening);
  const {builder} = lesson;
  const roundOne = lesson.layOutClosedRing();
  const roundTwo = createRound(ROUND_TWO, roundOne);
  const roundThree = createRound(ROUND_THREE, roundTwo);

  builder.beginStep('countRing');
  lesson.countStitches([...roundOne].reverse(), VIEWS.roundOne);
  builder.beginStep('findFirstStitch');
  lesson.clearCount(roundOne);
  lesson.showRoundStart(roundTwo[0], VIEWS.firstStitch);
  lesson.teachSingleCrochet(roundTwo[0]);
  builder.beginStep('threadMarker');
  lesson.threadMarker(roundTwo[0]);
  builder.beginStep('lockMarker');
  lesson.lockMarker(roundTwo[0]);

  lesson.beginWorkingStep('secondStitch', roundTwo[1]);
  lesson.workSingleCrochets(roundTwo.slice(1, 2));
  builder.beginStep('nextIncrease');
  lesson.workSingleCrochets(roundTwo.slice(2, 4), VIEWS.turningRound);
  builder.beginStep('finishRound');
  lesson.workSingleCrochets(roundTwo.slice(4), VIEWS.turningRound);
  builder.beginStep('countRound');
  lesson.countStitches(roundTwo, VIEWS.roundTwo);

  builder.beginStep('removeMarker');
  lesson.clearCount(roundTwo);
  lesson.showRoundStart(roundThree[0], VIEWS.markedStitch);
  lesson.removeMarker(roundTwo[0]);
  lesson.beginWorkingStep('startNextRound', roundThree[0]);
  lesson.workSingleCrochets(roundThree.slice(0, 1));
  builder.beginStep('moveMarkerUp');
  lesson.threadMarker(roundThree[0]);
  lesson.lockMarker(roundThree[0]);
  lesson.beginWorkingStep('continueRound', roundThree[0]);
  lesson.workSingleCrochets(roundThree.slice(1), VIEWS.roundThree);
  lesson.showResult(lesson.getTops(roundThree), VIEWS.result);
  return builder.buildClip();
}
