// Turns a loop graph and one frame per node into yarn. The working and the finished fabric both use it.
import {POINT_STRIDE, type Loop, type Strand} from '../types';
import type {EdgeShapes} from './edgeShape';
import {getCourseDirection, type LoopGraph} from './loopGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, HEAD_INDEX, LOOP_POINT_COUNT, type Shape} from './loopShape';
import {writeMirroredShape, writeShape, type ShapeTarget} from './nodeFrames';

export const SELVEDGE_POINT_COUNT = 2;

const TAIL_POINT_COUNT = 4;
const THUMB_LOOP_POINT_COUNT = 9;
const CAST_ON_TURN_POINT_COUNT = 1;

/** How the yarn lies at one tension. */
export interface YarnStyle {
  /** By parent count. */
  feet: readonly Shape[];
  /** By the child's parent count - 1 and then by layer. */
  heads: readonly (readonly Shape[])[];
  edges: EdgeShapes;
  /** Completes the closed loop that starts at startIndex, given its feet and its head. */
  writeLegs(
    target: ShapeTarget,
    graph: LoopGraph,
    loopIndex: number,
    startIndex: number,
    direction: number,
  ): void;
}

/** Returns the first of a loop's LOOP_POINT_COUNT control points. The loop must belong to courseIndex. */
export function getLoopStartIndex({courseStarts}: LoopGraph, courseIndex: number, loopIndex: number): number {
  const castOnPointCount =
    TAIL_POINT_COUNT + courseStarts[1] * THUMB_LOOP_POINT_COUNT + CAST_ON_TURN_POINT_COUNT;
  return castOnPointCount + courseIndex * SELVEDGE_POINT_COUNT + loopIndex * LOOP_POINT_COUNT;
}

/** Lists the control point ranges of all loops. */
export function listLoops(graph: LoopGraph): Loop[] {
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

function writeCastOn(target: ShapeTarget, {courseStarts, faces}: LoopGraph, {heads, edges}: YarnStyle): void {
  const head = heads[0][0];
  const lastLoopIndex = courseStarts[1] - 1;
  let pointIndex = writeShape(target, 0, edges.tail, lastLoopIndex, 1, faces[lastLoopIndex]);
  for (let loopIndex = lastLoopIndex; loopIndex >= 0; loopIndex--) {
    const entryIndex = writeShape(target, pointIndex, edges.thumbLoopEntry, loopIndex, 1, faces[loopIndex]);
    const exitIndex = entryIndex + 2 * head.length - 1;
    writeMirroredShape(target, entryIndex, exitIndex, head, loopIndex, 1, faces[loopIndex]);
    pointIndex = writeShape(target, exitIndex + 1, edges.thumbLoopExit, loopIndex, 1, faces[loopIndex]);
  }
  writeShape(target, pointIndex, edges.castOnTurn, 0, 1, faces[0]);
}

/** Writes the yarn that climbs from the previous course to courseIndex. */
function writeSelvedge(target: ShapeTarget, graph: LoopGraph, edges: EdgeShapes, courseIndex: number): void {
  const {courseStarts, faces} = graph;
  const loopIndex = courseStarts[courseIndex];
  const direction = getCourseDirection(courseIndex);
  const pointIndex = getLoopStartIndex(graph, courseIndex, loopIndex) - SELVEDGE_POINT_COUNT;
  writeShape(target, pointIndex, edges.selvedgeExit, loopIndex - 1, -direction, faces[loopIndex - 1]);
  writeShape(target, pointIndex + 1, edges.selvedgeEntry, loopIndex, direction, faces[loopIndex]);
}

function writeClosedCourse(
  target: ShapeTarget,
  graph: LoopGraph,
  style: YarnStyle,
  courseIndex: number,
): void {
  const {courseStarts, children, faces, layers, parentCounts} = graph;
  const {feet, heads, writeLegs} = style;
  const direction = getCourseDirection(courseIndex);
  let startIndex = getLoopStartIndex(graph, courseIndex, courseStarts[courseIndex]);
  for (let loopIndex = courseStarts[courseIndex]; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
    const childIndex = children[loopIndex];
    const foot = feet[parentCounts[loopIndex]];
    const head = heads[parentCounts[childIndex] - 1][layers[loopIndex]];
    const endIndex = startIndex + LOOP_POINT_COUNT - 1;
    const headStartIndex = startIndex + ENTRY_PORT_INDEX + 1;
    const headEndIndex = startIndex + EXIT_PORT_INDEX - 1;
    writeMirroredShape(target, startIndex, endIndex, foot, loopIndex, direction, faces[loopIndex]);
    writeMirroredShape(target, headStartIndex, headEndIndex, head, childIndex, direction, faces[childIndex]);
    writeLegs(target, graph, loopIndex, startIndex, direction);
    startIndex += LOOP_POINT_COUNT;
  }
}

/** Writes everything before the last course's first loop: the tail, the cast-on, closed loops and selvedges. */
export function writeClosedCourses(target: ShapeTarget, graph: LoopGraph, style: YarnStyle): void {
  writeCastOn(target, graph, style);
  for (let courseIndex = 0; courseIndex < graph.courseCount - 1; courseIndex++) {
    writeClosedCourse(target, graph, style, courseIndex);
    writeSelvedge(target, graph, style.edges, courseIndex + 1);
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
