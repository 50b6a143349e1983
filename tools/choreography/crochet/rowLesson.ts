import type {BuiltClip} from '../../solver/ClipBuilder';
import {CrochetLesson} from './CrochetLesson';
import type {Movement} from './stitchMovements';
import type {StitchShape} from './stitchShapes';
import {createSwatch, placeInRow} from './swatch';
import type {RestingSection} from './Work';

const FINISHED_STITCH_COUNT = 2;

export interface RowLessonOptions {
  shape: StitchShape;
  getMovements: (strands: RestingSection[]) => Movement[];
  /** The number of stitches made at working pace after the one that is taught. */
  repeatCount: number;
  /** The stitch of the finished rows, by default `shape`. */
  swatchShape?: StitchShape;
  rowCount: number;
}

/** Builds a lesson that works one stitch into each stitch of the row below, under both loops. */
export function buildRowLesson(options: RowLessonOptions): BuiltClip {
  const {shape, getMovements, repeatCount, swatchShape = shape, rowCount} = options;
  const row = Array.from({length: FINISHED_STITCH_COUNT + 1 + repeatCount}, (_, index) =>
    placeInRow(shape, index),
  );
  const startedRow = row.slice(0, FINISHED_STITCH_COUNT);
  const stitches = row.slice(FINISHED_STITCH_COUNT);
  const swatch = createSwatch({columnCount: row.length + 2, shape: swatchShape, rowCount, startedRow});
  const lesson = new CrochetLesson();
  lesson.openWith(swatch, stitches[0]);
  const tops = swatch.rowBelow.slice(FINISHED_STITCH_COUNT).map(stitch => lesson.getTop(stitch));

  lesson.showStrands('findStitch', stitches[0], [tops[0]]);
  lesson.teachStitch(stitches[0], getMovements([tops[0]]));
  lesson.builder.beginStep('repeat');
  for (let index = 1; index <= repeatCount; index++)
    lesson.workStitch(stitches[index], getMovements([tops[index]]));
  lesson.showResult(
    stitches.map(stitch => lesson.getTop(stitch)),
    lesson.getView(stitches[repeatCount], 'swatch'),
  );
  return lesson.builder.buildClip();
}
