// The piece as it hangs from the needles during playback, with its right side toward +z.
import {createStrand} from '../strand';
import {POINT_STRIDE, type Strand} from '../types';
import {completeStrand, getLoopStartIndex, writeClosedCourses} from './fabricStrand';
import {getCourseDirection, type WorkingGraph} from './workingGraph';
import {FEET, LIVE_HEAD, LIVE_PORT, LIVE_YARN_OVER_FOOT, LOOP_POINT_COUNT} from './loopShape';
import {FRAME_STRIDE, writeMirroredShape} from './nodeFrames';
import {computeWorkingLayout, type WorkingLayout} from './workingLayout';
import {lowerSinkers} from './workingLegs';

export interface WorkingFabric extends WorkingLayout {
  graph: WorkingGraph;
  frames: Float32Array;
  /** The whole piece from the tail. Its last course is live and all others are closed. */
  strand: Strand;
}

const LIVE_LEG = [LIVE_PORT, ...LIVE_HEAD];

/** A node slants by this share of its parents' mean slope, so a leaning wale runs on without a zigzag. */
const SLANT_SHARE = 0.33;
/** The slope of a node's x axis per unit of slant. At 0 the node is sheared, and at 1 it is rotated. */
const TILT_PER_SLANT = 0.68;

/** By loopIndex, the x component of each node's y axis. */
function computeSlants(
  {courseCount, courseStarts, courseIndices, firstChildren, parentCounts, nodeCount}: WorkingGraph,
  {nodeX, courseY}: WorkingLayout,
): Float32Array {
  const slants = new Float32Array(nodeCount);
  for (let loopIndex = 0; loopIndex < courseStarts[courseCount - 1]; loopIndex++) {
    const childIndex = firstChildren[loopIndex];
    const rise = courseY[courseIndices[childIndex]] - courseY[courseIndices[loopIndex]];
    const slope = (nodeX[childIndex] - nodeX[loopIndex]) / rise;
    slants[childIndex] += (SLANT_SHARE * slope) / parentCounts[childIndex];
  }
  return slants;
}

function createFrames(graph: WorkingGraph, layout: WorkingLayout): Float32Array {
  const {nodeX, nodeWidths, courseY} = layout;
  const slants = computeSlants(graph, layout);
  const frames = new Float32Array(graph.nodeCount * FRAME_STRIDE);
  for (let loopIndex = 0; loopIndex < graph.nodeCount; loopIndex++) {
    const offset = loopIndex * FRAME_STRIDE;
    frames[offset] = nodeX[loopIndex];
    frames[offset + 1] = courseY[graph.courseIndices[loopIndex]];
    frames[offset + 3] = nodeWidths[loopIndex];
    frames[offset + 4] = -slants[loopIndex] * TILT_PER_SLANT;
    frames[offset + 6] = slants[loopIndex];
    frames[offset + 7] = frames[offset + 11] = 1;
  }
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
  const {graph, frames, nodeX, courseY, strand} = fabric;
  const {courseStarts, faces, parentCounts} = graph;
  const direction = getCourseDirection(courseIndex);
  const sourceShift =
    (getLoopStartIndex(graph, courseIndex, courseStarts[courseIndex]) - pointIndex) * POINT_STRIDE;
  const target = {points, frames};
  let startIndex = pointIndex;
  for (let loopIndex = courseStarts[courseIndex]; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
    const face = faces[loopIndex];
    const foot = face === 0 ? LIVE_YARN_OVER_FOOT : FEET[parentCounts[loopIndex]];
    const endIndex = startIndex + LOOP_POINT_COUNT - 1;
    writeMirroredShape(target, startIndex, endIndex, foot, loopIndex, direction, face);
    lowerSinkers(points, graph, loopIndex, startIndex);
    for (let legIndex = 0; legIndex < LIVE_LEG.length; legIndex++) {
      const point = LIVE_LEG[legIndex];
      const entry = (startIndex + foot.length + legIndex) * POINT_STRIDE;
      const exit = (endIndex - foot.length - legIndex) * POINT_STRIDE;
      points[entry] = nodeX[loopIndex] - point[0] * direction;
      points[exit] = nodeX[loopIndex] + point[0] * direction;
      points[entry + 1] = points[exit + 1] = courseY[courseIndex] + point[1];
      points[entry + 2] = -point[2] * direction;
      points[exit + 2] = point[2] * direction;
    }
    for (let index = startIndex; index <= endIndex; index++) {
      const distanceOffset = index * POINT_STRIDE + 3;
      points[distanceOffset] = strand.points[distanceOffset + sourceShift];
    }
    startIndex += LOOP_POINT_COUNT;
  }
}

export function buildWorkingFabric(graph: WorkingGraph): WorkingFabric {
  const layout = computeWorkingLayout(graph);
  const lastCourseIndex = graph.courseCount - 1;
  const strand = createStrand(getLoopStartIndex(graph, lastCourseIndex, graph.nodeCount));
  const frames = createFrames(graph, layout);
  const fabric = {...layout, graph, frames, strand};
  writeClosedCourses({points: strand.points, frames}, graph);
  const liveStartIndex = getLoopStartIndex(graph, lastCourseIndex, graph.courseStarts[lastCourseIndex]);
  writeLiveCourse(fabric, lastCourseIndex, strand.points, liveStartIndex);
  completeStrand(strand);
  return fabric;
}
