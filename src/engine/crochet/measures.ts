// The size of a crochet piece and the yarn that it takes, in yarn radii.
import {CROCHET_STITCHES} from '@pattern/crochet/registry';
import type {Part} from '@pattern/model';
import type {WorkedRow} from '@pattern/workedRows';

import {buildCrochetGraph} from './graph/crochetGraph';
import {selectCrochetRows} from './graph/drawableRows';
import {isStitchOpening, type CrochetGraph} from './graph/types';
import type {CrochetLayout} from './layout/layout';
import {measureRestShape} from './layout/restShape';
import {measureSheet} from './layout/sheet';
import {STITCH_WIDTH} from './layout/stitchSizes';

/** The yarn that each hook movement takes. A single crochet is about ten stitch widths long. */
const LOOP_LENGTHS = {
  yarnOver: 22,
  drawUp: 41,
  drawThrough: 30,
  insertHook: 0,
  slipThrough: 6,
  gatherHeads: 0,
};
/** What a post gains by passing around a whole chain. */
const SPACE_POST_LENGTH = 16;

/** Returns a flat piece's width or a circular one's greatest circumference, and the height along its surface. */
export function measureCrochetPiece({graph, sheet, poses}: CrochetLayout): [width: number, height: number] {
  if (graph.isCircular) {
    const height = sheet.courses.reduce((sum, {pitch}) => sum + pitch, 0);
    return [Math.max(...sheet.courses.map(({length}) => length)), height];
  }
  const getExtent = (axis: 'x' | 'y'): number =>
    poses.reduce((max, pose) => Math.max(max, pose[axis]), -Infinity) -
    poses.reduce((min, pose) => Math.min(min, pose[axis]), Infinity);
  return [getExtent('x'), getExtent('y') + STITCH_WIDTH / 2];
}

/** Returns the length of each yarn, without tails. */
export function countCrochetYarnLengths({nodes, yarnCount}: CrochetGraph): number[] {
  const lengths = new Array<number>(yarnCount).fill(0);
  for (const {role, stitchId, yarnIndex, posts} of nodes) {
    if (role === 'ring') continue;
    for (const {opening} of posts) if (!isStitchOpening(opening)) lengths[yarnIndex] += SPACE_POST_LENGTH;
    for (const {type} of CROCHET_STITCHES[stitchId].primitives) lengths[yarnIndex] += LOOP_LENGTHS[type];
  }
  return lengths;
}

/** Returns the rest height of each drawable row. */
export function measureCrochetRows(
  {foundation}: Part,
  workedRows: Iterable<WorkedRow>,
): {sectionIndex: number; height: number}[] {
  const {rows} = selectCrochetRows(workedRows);
  if (!foundation || rows.length === 0) return [];
  const graph = buildCrochetGraph(rows, {foundation, isGathered: false});
  const {courses} = measureSheet(graph, measureRestShape(graph));
  return rows.map(({sectionIndex}, rowIndex) => ({sectionIndex, height: courses[rowIndex + 1].pitch}));
}
