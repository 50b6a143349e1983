// Turns a graph and one frame per node into the yarn of the working fabric.
import {POINT_STRIDE, type Loop, type Strand} from '../types';
import {WORKING_EDGES} from './edgeShape';
import {getCourseDirection, type WorkingGraph} from './workingGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, FEET, HEAD_INDEX, HEADS, LOOP_POINT_COUNT} from './loopShape';
import {writeMirroredShape, writeShape, type ShapeTarget} from './nodeFrames';
import {writeWorkingLegs} from './workingLegs';

export const SELVEDGE_POINT_COUNT = 2;

const TAIL_POINT_COUNT = 4;
const THUMB_LOOP_POINT_COUNT = 9;
const CAST_ON_TURN_POINT_COUNT = 1;

/** Returns the first of a loop's LOOP_POINT_COUNT control points. The loop must belong to courseIndex. */
export function getLoopStartIndex(
  {courseStarts}: WorkingGraph,
  courseIndex: number,
  loopIndex: number,
): number {
  const castOnPointCount =
    TAIL_POINT_COUNT + courseStarts[1] * THUMB_LOOP_POINT_COUNT + CAST_ON_TURN_POINT_COUNT;
  return castOnPointCount + courseIndex * SELVEDGE_POINT_COUNT + loopIndex * LOOP_POINT_COUNT;
}

/** Lists the control point ranges of all loops. */
export function listLoops(graph: WorkingGraph): Loop[] {
  const {courseCount, courseStarts} = graph;
  const loops: Loop[] = [];
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    for (let loopIndex = courseStarts[courseIndex]; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
      const startIndex = getLoopStartIndex(graph, courseIndex, loopIndex);
      const endIndex = startIndex + LOOP_POINT_COUNT - 1;
      loops.push({rowIndex: courseIndex - 1, startIndex, headIndex: startIndex + HEAD_INDEX, endIndex});
    }
  }
  return loops;
}

function writeCastOn(target: ShapeTarget, {courseStarts, faces}: WorkingGraph): void {
  const head = HEADS[0][0];
  const lastLoopIndex = courseStarts[1] - 1;
  let pointIndex = writeShape(target, 0, WORKING_EDGES.tail, lastLoopIndex, 1, faces[lastLoopIndex]);
  for (let loopIndex = lastLoopIndex; loopIndex >= 0; loopIndex--) {
    const entryIndex = writeShape(
      target,
      pointIndex,
      WORKING_EDGES.thumbLoopEntry,
      loopIndex,
      1,
      faces[loopIndex],
    );
    const exitIndex = entryIndex + 2 * head.length - 1;
    writeMirroredShape(target, entryIndex, exitIndex, head, loopIndex, 1, faces[loopIndex]);
    pointIndex = writeShape(
      target,
      exitIndex + 1,
      WORKING_EDGES.thumbLoopExit,
      loopIndex,
      1,
      faces[loopIndex],
    );
  }
  writeShape(target, pointIndex, WORKING_EDGES.castOnTurn, 0, 1, faces[0]);
}

/** Writes the yarn that climbs from the previous course to courseIndex. */
function writeSelvedge(target: ShapeTarget, graph: WorkingGraph, courseIndex: number): void {
  const {courseStarts, faces} = graph;
  const loopIndex = courseStarts[courseIndex];
  const direction = getCourseDirection(courseIndex);
  const pointIndex = getLoopStartIndex(graph, courseIndex, loopIndex) - SELVEDGE_POINT_COUNT;
  writeShape(target, pointIndex, WORKING_EDGES.selvedgeExit, loopIndex - 1, -direction, faces[loopIndex - 1]);
  writeShape(target, pointIndex + 1, WORKING_EDGES.selvedgeEntry, loopIndex, direction, faces[loopIndex]);
}

function writeClosedCourse(target: ShapeTarget, graph: WorkingGraph, courseIndex: number): void {
  const {courseStarts, firstChildren, faces, layers, parentCounts} = graph;
  const direction = getCourseDirection(courseIndex);
  let startIndex = getLoopStartIndex(graph, courseIndex, courseStarts[courseIndex]);
  for (let loopIndex = courseStarts[courseIndex]; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
    const childIndex = firstChildren[loopIndex];
    const foot = FEET[parentCounts[loopIndex]];
    const head = HEADS[parentCounts[childIndex] - 1][layers[loopIndex]];
    const endIndex = startIndex + LOOP_POINT_COUNT - 1;
    const headStartIndex = startIndex + ENTRY_PORT_INDEX + 1;
    const headEndIndex = startIndex + EXIT_PORT_INDEX - 1;
    writeMirroredShape(target, startIndex, endIndex, foot, loopIndex, direction, faces[loopIndex]);
    writeMirroredShape(target, headStartIndex, headEndIndex, head, childIndex, direction, faces[childIndex]);
    writeWorkingLegs(target, graph, loopIndex, startIndex, direction);
    startIndex += LOOP_POINT_COUNT;
  }
}

/** Writes everything before the last course's first loop: the tail, the cast-on, closed loops and selvWORKING_EDGES. */
export function writeClosedCourses(target: ShapeTarget, graph: WorkingGraph): void {
  writeCastOn(target, graph);
  for (let courseIndex = 0; courseIndex < graph.courseCount - 1; courseIndex++) {
    writeClosedCourse(target, graph, courseIndex);
    writeSelvedge(target, graph, courseIndex + 1);
  }
}

/** Marks all of a strand's points as valid and drawn, and sets each one's distance along the yarn. */
export function completeStrand(strand: Strand): void {
  const {points} = strand;
  let distance = 0;
  for (let offset = POINT_STRIDE, length = points.length; offset < length; offset += POINT_STRIDE) {
    const deltaX = points[offset] - points[offset - 4];
    const deltaY = points[offset + 1] - points[offset - 3];
    const deltaZ = points[offset + 2] - points[offset - 2];
    distance += Math.sqrt(deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
    points[offset + 3] = distance;
  }
  strand.pointCount = points.length / POINT_STRIDE;
  strand.endIndex = strand.pointCount - 1;
}
