// Routes the legs of the finished fabric's loops. Feet and heads bend toward a leaning leg.
import {POINT_STRIDE} from '../../types';
import type {LoopGraph} from '../loopGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, LOOP_POINT_COUNT, type Shape} from '../loopShape';
import {FRAME_STRIDE, getLateralOffset, getNodeDistance, type ShapeTarget} from '../nodeFrames';
import {joinYarnOvers, writeEyeletFeet} from './eyelets';
import {FOOT_BENDS, HEAD_BENDS, PORTS} from './shapes';

/** Bows a yarn over's legs outward, which rounds its hole. */
const EYELET_BOW = 0.4;
/** A smaller lean would move no point visibly. */
const MIN_BEND_LEAN = 0.08;

/** Adds `bend` times `lean` to the points that writeMirroredShape wrote with the same indices and signs. */
function bendMirroredShape(
  {points, frames}: ShapeTarget,
  entryIndex: number,
  exitIndex: number,
  bend: Shape,
  loopIndex: number,
  direction: number,
  face: number,
  lean: number,
): void {
  if (lean < MIN_BEND_LEAN && lean > -MIN_BEND_LEAN) return;
  const courseX = frames[loopIndex * FRAME_STRIDE + 3] * lean;
  const courseY = frames[loopIndex * FRAME_STRIDE + 4] * lean;
  for (let shapeIndex = 0; shapeIndex < bend.length; shapeIndex++) {
    const point = bend[shapeIndex];
    const slideX = courseX * point[0];
    const slideY = courseY * point[0];
    const rise = point[1] * direction;
    const lift = point[2] * direction * lean * face;
    const entry = (entryIndex + shapeIndex) * POINT_STRIDE;
    const exit = (exitIndex - shapeIndex) * POINT_STRIDE;
    points[entry] += slideX + courseY * rise;
    points[entry + 1] += slideY - courseX * rise;
    points[entry + 2] -= lift;
    points[exit] += slideX - courseY * rise;
    points[exit + 1] += slideY + courseX * rise;
    points[exit + 2] += lift;
  }
}

function writePorts(
  {points, frames}: ShapeTarget,
  {children, faces, layers, parentCounts}: LoopGraph,
  loopIndex: number,
  startIndex: number,
  direction: number,
  length: number,
  lean: number,
): void {
  const childIndex = children[loopIndex];
  const face = faces[loopIndex];
  const childFace = faces[childIndex];
  const shape = PORTS[parentCounts[childIndex] - 1][layers[loopIndex]];
  const acrossX = (frames[childIndex * FRAME_STRIDE + 1] - frames[loopIndex * FRAME_STRIDE + 1]) / length;
  const acrossY = (frames[loopIndex * FRAME_STRIDE] - frames[childIndex * FRAME_STRIDE]) / length;
  const width = face === 0 ? shape.width + EYELET_BOW : shape.width;
  const lift = childFace * shape.headLift + face * shape.footLift;
  const roll = (childFace * shape.headLiftPerLean + face * shape.footLiftPerLean) * lean;
  for (let side = -1; side <= 1; side += 2) {
    const port = (startIndex + (side === direction ? EXIT_PORT_INDEX : ENTRY_PORT_INDEX)) * POINT_STRIDE;
    const foot = port + side * direction * POINT_STRIDE;
    const head = 2 * port - foot;
    const across = side * width + lean * shape.swayPerLean;
    points[port] = (points[foot] + points[head]) / 2 + acrossX * across;
    points[port + 1] = (points[foot + 1] + points[head + 1]) / 2 + acrossY * across;
    points[port + 2] =
      points[foot + 2] * (1 - shape.headWeight) + points[head + 2] * shape.headWeight + lift + side * roll;
  }
}

export function writeRelaxedLegs(
  target: ShapeTarget,
  graph: LoopGraph,
  loopIndex: number,
  startIndex: number,
  direction: number,
): void {
  const {children, faces, layers, parentCounts} = graph;
  const childIndex = children[loopIndex];
  const face = faces[loopIndex];
  const length = getNodeDistance(target.frames, loopIndex, childIndex);
  const footLean = getLateralOffset(target.frames, loopIndex, childIndex) / length;
  const headLean = -getLateralOffset(target.frames, childIndex, loopIndex) / length;
  const footBend = FOOT_BENDS[parentCounts[loopIndex]];
  const headBend = HEAD_BENDS[parentCounts[childIndex] - 1][layers[loopIndex]];
  const endIndex = startIndex + LOOP_POINT_COUNT - 1;
  const headStart = startIndex + ENTRY_PORT_INDEX + 1;
  const headEnd = startIndex + EXIT_PORT_INDEX - 1;
  bendMirroredShape(target, startIndex, endIndex, footBend, loopIndex, direction, face, footLean);
  bendMirroredShape(target, headStart, headEnd, headBend, childIndex, direction, faces[childIndex], headLean);
  if (face === 0) writeEyeletFeet(target, graph, loopIndex, startIndex, direction);
  writePorts(target, graph, loopIndex, startIndex, direction, length, (footLean + headLean) / 2);
  if (face === 0) joinYarnOvers(target, graph, loopIndex, startIndex);
}
