// The piece as it hangs from the needles during playback, with its right side toward +z.
import {createStrand} from '../strand';
import {POINT_STRIDE, type Strand} from '../types';
import {WORKING_EDGES} from './edgeShape';
import {completeStrand, getLoopStartIndex, writeClosedCourses, type YarnStyle} from './fabricStrand';
import {getCourseDirection, type LoopGraph} from './loopGraph';
import {FEET, HEADS, LIVE_HEAD, LIVE_PORT, LIVE_YARN_OVER_FOOT, LOOP_POINT_COUNT} from './loopShape';
import {FRAME_STRIDE} from './nodeFrames';
import {computeWorkingLayout, type WorkingLayout} from './workingLayout';
import {writeWorkingLegs} from './workingLegs';

export interface WorkingFabric extends WorkingLayout {
  graph: LoopGraph;
  /** The whole piece from the tail. Its last course is live and all others are closed. */
  strand: Strand;
}

const WORKING_STYLE: YarnStyle = {
  feet: FEET,
  heads: HEADS,
  edges: WORKING_EDGES,
  writeLegs: writeWorkingLegs,
};

const LIVE_LEG = [LIVE_PORT, ...LIVE_HEAD];

function createFrames(
  {loopCount, courseStarts}: LoopGraph,
  {nodeX, nodeWidths, courseY}: WorkingLayout,
): Float32Array {
  const frames = new Float32Array(loopCount * FRAME_STRIDE);
  courseY.forEach((y, courseIndex) => {
    for (let loopIndex = courseStarts[courseIndex]; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
      const offset = loopIndex * FRAME_STRIDE;
      frames[offset] = nodeX[loopIndex];
      frames[offset + 1] = y;
      frames[offset + 3] = nodeWidths[loopIndex];
      frames[offset + 7] = frames[offset + 11] = 1;
    }
  });
  return frames;
}

/**
 * Writes a course as live loops on a needle to `points`, from pointIndex on. The points correspond one to one
 * with the course's points in `fabric.strand`, and have the same distance along the yarn.
 */
export function writeLiveCourse(
  fabric: WorkingFabric,
  courseIndex: number,
  points: Float32Array,
  pointIndex: number,
): void {
  const {graph, nodeX, nodeWidths, courseY, strand} = fabric;
  const {courseStarts, faces, parentCounts} = graph;
  const direction = getCourseDirection(courseIndex);
  const sourceShift =
    (getLoopStartIndex(graph, courseIndex, courseStarts[courseIndex]) - pointIndex) * POINT_STRIDE;
  let startOffset = pointIndex * POINT_STRIDE;
  for (let loopIndex = courseStarts[courseIndex]; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
    const face = faces[loopIndex];
    const foot = face === 0 ? LIVE_YARN_OVER_FOOT : FEET[parentCounts[loopIndex]];
    for (let shapeIndex = 0; shapeIndex < LOOP_POINT_COUNT / 2; shapeIndex++) {
      const isFoot = shapeIndex < foot.length;
      const point = isFoot ? foot[shapeIndex] : LIVE_LEG[shapeIndex - foot.length];
      const entry = startOffset + shapeIndex * POINT_STRIDE;
      const exit = startOffset + (LOOP_POINT_COUNT - 1 - shapeIndex) * POINT_STRIDE;
      const halfWidth = point[0] * direction * (isFoot ? nodeWidths[loopIndex] : 1);
      points[entry] = nodeX[loopIndex] - halfWidth;
      points[exit] = nodeX[loopIndex] + halfWidth;
      points[entry + 1] = points[exit + 1] = courseY[courseIndex] + point[1];
      points[entry + 2] = point[2] * (isFoot ? face : -direction);
      points[exit + 2] = point[2] * (isFoot ? face : direction);
      points[entry + 3] = strand.points[entry + sourceShift + 3];
      points[exit + 3] = strand.points[exit + sourceShift + 3];
    }
    startOffset += LOOP_POINT_COUNT * POINT_STRIDE;
  }
}

export function buildWorkingFabric(graph: LoopGraph): WorkingFabric {
  const layout = computeWorkingLayout(graph);
  const lastCourseIndex = graph.courseCount - 1;
  const strand = createStrand(getLoopStartIndex(graph, lastCourseIndex, graph.loopCount));
  const fabric = {...layout, graph, strand};
  writeClosedCourses({points: strand.points, frames: createFrames(graph, layout)}, graph, WORKING_STYLE);
  const liveStartIndex = getLoopStartIndex(graph, lastCourseIndex, graph.courseStarts[lastCourseIndex]);
  writeLiveCourse(fabric, lastCourseIndex, strand.points, liveStartIndex);
  completeStrand(strand);
  return fabric;
}
