// Converts a piece to real lengths. A gauge is taken to be measured over stockinette.
import type {Part, PatternModel} from '@pattern/model';
import {getPassLength} from '@pattern/repeats';
import {iterateWorkedRows} from '@pattern/workedRows';

import {selectDrawableRows} from '../graph/drawableRows';
import {buildKnitGraph} from '../graph/knitGraph';
import {measureRestShape} from '../layout/restShape';
import {measureSheet} from '../layout/sheet';
import {SIZE_TERMS, STITCH_HEIGHT, STITCH_WIDTH} from '../layout/stitchSizes';
import {subtractVectors} from '../vec3';
import {countYarnLengths} from '../yarn/yarnLengths';
import type {FinishedPiece} from './FinishedPiece';
import {YARN_REACH} from './tiles';

const GAUGE_LENGTH_CM = 10;
const CM_PER_INCH = 2.54;
/** The number of rows of an open repeat from which its row height is measured. */
const SAMPLE_ROW_COUNT = 8;

export type Gauge = NonNullable<PatternModel['gauge']>;

export interface PieceEstimate {
  /** A flat piece's width, or a circular piece's greatest circumference. */
  widthCm: number;
  /** A circular piece's is measured along its surface, as with a tape. */
  heightCm: number;
  /** By yarnIndex, without tails. */
  yarnLengthsCm: number[];
}

/** Returns centimeters per yarn radius, along courses and along wales. */
function getScales({stitchCount, rowCount}: Gauge): {course: number; wale: number} {
  const course = GAUGE_LENGTH_CM / stitchCount / STITCH_WIDTH;
  return {course, wale: rowCount ? GAUGE_LENGTH_CM / rowCount / STITCH_HEIGHT : course};
}

/** Returns the sizes that PieceEstimate describes, in yarn radii. */
export function measurePiece({
  layout: {graph, sheet},
  bounds,
}: FinishedPiece): [width: number, height: number] {
  if (graph.isCircular) return [Math.max(...sheet.widths), sheet.heights[graph.courseCount - 1]];
  const [width, height] = subtractVectors(bounds.max, bounds.min).map(extent => extent - 2 * YARN_REACH);
  return [width + STITCH_WIDTH, height];
}

export function estimatePiece(piece: FinishedPiece, gauge: Gauge): PieceEstimate {
  const {course, wale} = getScales(gauge);
  const [width, height] = measurePiece(piece);
  return {
    widthCm: course * width,
    heightCm: wale * height,
    yarnLengthsCm: countYarnLengths(piece.layout.graph).map(length => (length * (course + wale)) / 2),
  };
}

/**
 * Returns, by sectionIndex, the least number of rows to work in an open repeat: its entry of `chosenRowCounts`, else
 * the count that reaches its stated length, else one pass.
 */
export function countOpenRepeatRows(
  part: Part,
  gauge: Gauge,
  chosenRowCounts: Readonly<Record<number, number | undefined>> = {},
): number[] {
  const lengths = part.sections.map(({repeat}) => (repeat?.kind === 'open' ? repeat.length : undefined));
  const samples = lengths.some(Boolean) ? measureSections(part) : [];
  let totalHeight = 0;
  return part.sections.map((section, sectionIndex) => {
    const sample = samples[sectionIndex] ?? {rowCount: 1, height: STITCH_HEIGHT};
    const rowHeight = sample.height / sample.rowCount;
    const length = lengths[sectionIndex];
    let rowCount = getPassLength(section);
    if (length) {
      const height = (length.value * (length.unit === 'in' ? CM_PER_INCH : 1)) / getScales(gauge).wale;
      rowCount = Math.max(
        Math.round((height - (length.origin === 'partStart' ? totalHeight : 0)) / rowHeight),
        1,
      );
    }
    rowCount = chosenRowCounts[sectionIndex] ?? rowCount;
    totalHeight += section.repeat?.kind === 'open' ? rowCount * rowHeight : sample.height;
    return rowCount;
  });
}

/** Returns the rest height of each drawable section, with a sample of each open repeat. */
function measureSections(part: Part): {rowCount: number; height: number}[] {
  const {rows} = selectDrawableRows(
    iterateWorkedRows(part, section => Math.max(getPassLength(section), SAMPLE_ROW_COUNT)),
  );
  if (rows.length === 0) return [];
  const graph = buildKnitGraph(rows, {castOnYarnIndex: 0, ending: 'live'});
  const {heights} = measureSheet(graph, measureRestShape(graph, SIZE_TERMS));
  const sections: {rowCount: number; height: number}[] = [];
  rows.forEach(({sectionIndex}, rowIndex) => {
    const section = (sections[sectionIndex] ??= {rowCount: 0, height: 0});
    // The cast-on takes the faces of the first row, so that row's height is read from the second.
    const courseIndex = Math.min(rowIndex || 1, rows.length - 1);
    section.rowCount++;
    section.height += heights[courseIndex + 1] - heights[courseIndex];
  });
  return sections;
}
