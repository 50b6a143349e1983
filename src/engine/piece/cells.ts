import {BACK_FLOAT_SLIP, FRONT_FLOAT_SLIP, NO_NODE, YARN_OVER} from '../graph/stitchGraph';
import type {Layout} from '../layout/layout';
import {STITCH_HEIGHT, STITCH_WIDTH} from '../layout/stitchSizes';
import {BITANGENT_OFFSET, POSE_STRIDE, TANGENT_OFFSET} from '../layout/surfaceSampling';
import {CELL_KINDS, CELL_OFFSETS, CELL_STRIDE} from './types';

const {kind: KIND, width: WIDTH, yarnIndex: YARN_INDEX, height: HEIGHT, rowIndex: ROW_INDEX} = CELL_OFFSETS;

/** The last course lies on its side, so its cells reach only as high as its yarn. */
const LAST_CENTER_SHARE = 0.25;

/** Returns one cell per node, which reaches from the node to its child. */
export function createCells(layout: Layout): Float32Array {
  const cells = new Float32Array(layout.graph.nodeCount * CELL_STRIDE);
  for (let courseIndex = 0; courseIndex < layout.graph.courseCount; courseIndex++)
    writeCourseCells(layout, courseIndex, cells);
  return cells;
}

function writeCourseCells({graph, poses}: Layout, courseIndex: number, cells: Float32Array): void {
  const {courseStarts, kinds, faces, firstChildren, yarnIndices, parents, parentStarts} = graph;
  const {knit, purl, eyelet} = CELL_KINDS;
  const startIndex = courseStarts[courseIndex];
  const lastIndex = courseStarts[courseIndex + 1] - 1;
  const direction = graph.courseDirections[courseIndex];
  const rowIndex = Math.min(courseIndex, graph.rowCount) - 1;
  let previousGap = STITCH_WIDTH;
  for (let nodeIndex = startIndex; nodeIndex <= lastIndex; nodeIndex++) {
    const own = nodeIndex * POSE_STRIDE;
    const cell = nodeIndex * CELL_STRIDE;
    const childIndex = firstChildren[nodeIndex];
    const next = nodeIndex < lastIndex ? own + POSE_STRIDE : own;
    const centerShare = childIndex === NO_NODE ? LAST_CENTER_SHARE : 0.5;
    let gap = 0;
    for (let axis = 0; axis < 3; axis++) {
      const position = poses[own + axis];
      const height =
        childIndex === NO_NODE
          ? poses[own + BITANGENT_OFFSET + axis] * STITCH_HEIGHT
          : poses[childIndex * POSE_STRIDE + axis] - position;
      gap += (poses[next + axis] - position) * poses[own + TANGENT_OFFSET + axis] * direction;
      cells[cell + axis] = position + height * centerShare;
      cells[cell + HEIGHT + axis] = height;
    }
    // Where nodes are closer than a stitch's width, as in ribs and cables, their cells overlap.
    const width = gap + previousGap > 2 * STITCH_WIDTH ? (gap + previousGap) / 2 : STITCH_WIDTH;
    previousGap = gap;
    cells[cell + WIDTH] = poses[own + TANGENT_OFFSET] * width;
    cells[cell + WIDTH + 1] = poses[own + TANGENT_OFFSET + 1] * width;
    cells[cell + WIDTH + 2] = poses[own + TANGENT_OFFSET + 2] * width;
    const kind = kinds[nodeIndex];
    cells[cell + KIND] =
      kind === YARN_OVER ? eyelet : faces[nodeIndex] < 0 || kind === FRONT_FLOAT_SLIP ? purl : knit;
    cells[cell + YARN_INDEX] =
      kind === BACK_FLOAT_SLIP
        ? cells[parents[parentStarts[nodeIndex]] * CELL_STRIDE + YARN_INDEX]
        : yarnIndices[nodeIndex];
    cells[cell + ROW_INDEX] = rowIndex;
  }
}
