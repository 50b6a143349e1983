// Turns a loop graph and one frame per node into yarn. The working and the finished fabric both use it.
import {POINT_STRIDE, type Loop, type Strand} from '../types';
import {
  CAST_ON_TAIL,
  CAST_ON_TURN,
  SELVEDGE_ENTRY,
  SELVEDGE_EXIT,
  THUMB_LOOP_ENTRY,
  THUMB_LOOP_EXIT,
  THUMB_LOOP_HEAD,
} from './edgeShape';
import {getCourseDirection, passesSinker, type LoopGraph} from './loopGraph';
import {
  ENTRY_PORT_INDEX,
  EXIT_PORT_INDEX,
  FEET,
  HEAD_INDEX,
  HEADS,
  KNEE,
  LEG,
  LOOP_POINT_COUNT,
} from './loopShape';
import {FRAME_STRIDE, getLeanSine, writeMirroredShape, writeShape, type ShapeTarget} from './nodeFrames';

export const SELVEDGE_POINT_COUNT = SELVEDGE_EXIT.length + SELVEDGE_ENTRY.length;

const MIN_KNEE_RISE = 8;

const THUMB_LOOP_POINT_COUNT = THUMB_LOOP_ENTRY.length + 2 * THUMB_LOOP_HEAD.length + THUMB_LOOP_EXIT.length;

/** Returns the first of a loop's LOOP_POINT_COUNT control points. The loop must belong to courseIndex. */
export function getLoopStartIndex({courseStarts}: LoopGraph, courseIndex: number, loopIndex: number): number {
  const castOnPointCount =
    CAST_ON_TAIL.length + courseStarts[1] * THUMB_LOOP_POINT_COUNT + CAST_ON_TURN.length;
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

function writeCastOn(target: ShapeTarget, {courseStarts, faces}: LoopGraph): void {
  const face = faces[0];
  let pointIndex = writeShape(target, 0, CAST_ON_TAIL, courseStarts[1] - 1, 1, face);
  for (let loopIndex = courseStarts[1] - 1; loopIndex >= 0; loopIndex--) {
    const entryIndex = writeShape(target, pointIndex, THUMB_LOOP_ENTRY, loopIndex, 1, face);
    const exitIndex = entryIndex + 2 * THUMB_LOOP_HEAD.length - 1;
    writeMirroredShape(target, entryIndex, exitIndex, THUMB_LOOP_HEAD, loopIndex, 1, face);
    pointIndex = writeShape(target, exitIndex + 1, THUMB_LOOP_EXIT, loopIndex, 1, face);
  }
  writeShape(target, pointIndex, CAST_ON_TURN, 0, 1, face);
}

/** Writes the yarn that climbs from the previous course to courseIndex. */
function writeSelvedge(target: ShapeTarget, graph: LoopGraph, courseIndex: number): void {
  const loopIndex = graph.courseStarts[courseIndex];
  const direction = getCourseDirection(courseIndex);
  const exitIndex = getLoopStartIndex(graph, courseIndex, loopIndex) - SELVEDGE_POINT_COUNT;
  const entryIndex = writeShape(
    target,
    exitIndex,
    SELVEDGE_EXIT,
    loopIndex - 1,
    -direction,
    graph.faces[loopIndex - 1],
  );
  writeShape(target, entryIndex, SELVEDGE_ENTRY, loopIndex, direction, graph.faces[loopIndex]);
}

/** Writes a closed loop's ports, given its feet and its head. */
function writePorts(
  target: ShapeTarget,
  graph: LoopGraph,
  loopIndex: number,
  startIndex: number,
  direction: number,
): void {
  const {points, frames} = target;
  const childIndex = graph.children[loopIndex];
  const stackCount = graph.parentCounts[childIndex];
  const childFace = graph.faces[childIndex];
  const face = (graph.faces[loopIndex] + childFace) / 2;
  const leanSine = getLeanSine(frames, loopIndex, childIndex);
  const rise = frames[childIndex * FRAME_STRIDE + 1] - frames[loopIndex * FRAME_STRIDE + 1];
  for (let side = -1; side <= 1; side += 2) {
    const pointIndex = startIndex + (side === direction ? EXIT_PORT_INDEX : ENTRY_PORT_INDEX);
    if (rise > MIN_KNEE_RISE && side * leanSine <= 0 && passesSinker(graph, loopIndex, side * direction)) {
      writeShape(target, pointIndex, KNEE, childIndex, side, childFace);
      continue;
    }
    const port = pointIndex * POINT_STRIDE;
    const foot = port + side * direction * POINT_STRIDE;
    const head = port - side * direction * POINT_STRIDE;
    points[port] = (points[foot] + points[head]) / 2;
    points[port + 1] = (points[foot + 1] + points[head + 1]) / 2;
    points[port + 2] =
      stackCount > 1
        ? points[head + 2] +
          childFace * LEG.fan * (stackCount - 1 - 2 * graph.layers[loopIndex]) +
          (graph.faces[loopIndex] * LEG.follow + childFace * LEG.lift)
        : (points[foot + 2] + points[head + 2]) / 2 + face * (LEG.bulge - side * leanSine * LEG.roll);
  }
}

function writeClosedCourse(target: ShapeTarget, graph: LoopGraph, courseIndex: number): void {
  const {courseStarts, children, faces, layers, parentCounts} = graph;
  const direction = getCourseDirection(courseIndex);
  let startIndex = getLoopStartIndex(graph, courseIndex, courseStarts[courseIndex]);
  for (let loopIndex = courseStarts[courseIndex]; loopIndex < courseStarts[courseIndex + 1]; loopIndex++) {
    const childIndex = children[loopIndex];
    const foot = FEET[parentCounts[loopIndex]];
    const head = HEADS[parentCounts[childIndex] - 1][layers[loopIndex]];
    const endIndex = startIndex + LOOP_POINT_COUNT - 1;
    const headStartIndex = startIndex + ENTRY_PORT_INDEX + 1;
    const headEndIndex = startIndex + EXIT_PORT_INDEX - 1;
    writeMirroredShape(target, startIndex, endIndex, foot, loopIndex, direction, faces[loopIndex]);
    writeMirroredShape(target, headStartIndex, headEndIndex, head, childIndex, direction, faces[childIndex]);
    writePorts(target, graph, loopIndex, startIndex, direction);
    startIndex += LOOP_POINT_COUNT;
  }
}

/** Writes everything before the last course's first loop: the tail, the cast-on, closed loops and selvedges. */
export function writeClosedCourses(target: ShapeTarget, graph: LoopGraph): void {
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
