import type {BuiltClip} from '../../solver/ClipBuilder';
import {CrochetLesson} from './CrochetLesson';
import type {Movement} from './stitchMovements';
import type {Stitch} from './stitchPaths';
import {SINGLE_CROCHET, type StitchShape} from './stitchShapes';
import {createSwatch, createRowStitch, type FinishedRows} from './swatch';
import type {RestingSection} from './CrochetFabric';

/** The number of stitches of the top row that are finished when a lesson opens. */
export const STARTED_STITCH_COUNT = 2;

const SINGLE_CROCHET_ROWS: FinishedRows = {shape: SINGLE_CROCHET, rowCount: 3, columnCount: 7};

export interface RowLessonOptions {
  shape: StitchShape;
  getMovements: (strands: RestingSection[]) => Movement[];
  /** The number of stitches made at working pace after the one that is taught. */
  repeatCount: number;
  finishedRows?: FinishedRows;
}

/** Opens a lesson on a swatch whose top row will be `row`. `rowBelow` is indexed by column. */
export function openRowLesson(
  row: Stitch[],
  finishedRows: FinishedRows = SINGLE_CROCHET_ROWS,
): {lesson: CrochetLesson; rowBelow: Stitch[]} {
  const swatch = createSwatch(finishedRows, row.slice(0, STARTED_STITCH_COUNT));
  const lesson = new CrochetLesson();
  lesson.layOutWork(swatch, row[STARTED_STITCH_COUNT]);
  return {lesson, rowBelow: swatch.rowBelow};
}

/** Builds a lesson that works one stitch into each stitch of the row below, under both loops. */
export function buildRowLesson({
  shape,
  getMovements,
  repeatCount,
  finishedRows,
}: RowLessonOptions): BuiltClip {
  const row = Array.from({length: STARTED_STITCH_COUNT + 1 + repeatCount}, (_, index) =>
    createRowStitch(shape, index),
  );
  const {lesson, rowBelow} = openRowLesson(row, finishedRows);
  const stitches = row.slice(STARTED_STITCH_COUNT);
  const tops = lesson.getTops(rowBelow.slice(STARTED_STITCH_COUNT));

  lesson.showStrands('findStitch', stitches[0], [tops[0]]);
  lesson.teachStitch(stitches[0], getMovements([tops[0]]));
  lesson.beginWorkingStep('repeat', stitches[1]);
  for (let index = 1; index <= repeatCount; index++) {
    lesson.workStitch(stitches[index], getMovements([tops[index]]));
  }
  lesson.showResult(lesson.getTops(stitches));
  return lesson.builder.buildClip();
}
