import {POINT_STRIDE} from '../../types';
import type {LoopGraph} from '../loopGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, LOOP_POINT_COUNT, type Shape} from '../loopShape';
import {FRAME_STRIDE, getLeanSine, writeShape, type ShapeTarget} from '../nodeFrames';
import {EYELET_BENDS, EYELET_FEET, FOOT_BENDS, HEAD_BENDS, JOIN, PORTS} from './shapes';

function bendShape(
  {points, frames}: ShapeTarget,
  entryIndex: number,
  exitIndex: number,
  bend: Shape,
  node: number,
  lean: number,
  direction: number,
  face: number,
): void {
  const courseX = frames[node + 3] * lean;
  const courseY = frames[node + 4] * lean;
  let entry = entryIndex * POINT_STRIDE;
  let exit = exitIndex * POINT_STRIDE;
  for (let shapeIndex = 0; shapeIndex < bend.length; shapeIndex++) {
    const point = bend[shapeIndex];
    const slide = point[0];
    const turn = point[1] * direction;
    const roll = point[2] * direction * lean * face;
    points[entry] += courseX * slide + courseY * turn;
    points[entry + 1] += courseY * slide - courseX * turn;
    points[entry + 2] -= roll;
    points[exit] += courseX * slide - courseY * turn;
    points[exit + 1] += courseY * slide + courseX * turn;
    points[exit + 2] += roll;
    entry += POINT_STRIDE;
    exit -= POINT_STRIDE;
  }
}

function writeEyeletFeet(
  target: ShapeTarget,
  graph: LoopGraph,
  loopIndex: number,
  startIndex: number,
  direction: number,
): void {
  const {children, faces, parentCounts, courseIndices} = graph;
  for (let side = -1; side <= 1; side += 2) {
    const neighbourIndex = loopIndex + side;
    if (courseIndices[neighbourIndex] !== courseIndices[loopIndex] || faces[neighbourIndex] === 0) continue;
    const footIndex = side < 0 ? startIndex : startIndex + LOOP_POINT_COUNT - 1;
    const neighbour = neighbourIndex * FRAME_STRIDE;
    const child = children[loopIndex] * FRAME_STRIDE;
    const {frames} = target;
    const reach =
      ((frames[child] - frames[neighbour]) * frames[neighbour + 7] -
        (frames[child + 1] - frames[neighbour + 1]) * frames[neighbour + 6]) *
      -side *
      direction;
    const overhang = Math.min(1, Math.max(0, (6 - reach) / 4));
    EYELET_FEET[parentCounts[neighbourIndex] - 1].forEach((point, shapeIndex) => {
      const bend = EYELET_BENDS[parentCounts[neighbourIndex] - 1][shapeIndex];
      writeShape(
        target,
        footIndex - side * shapeIndex,
        [[point[0] + bend[0] * overhang, point[1] + bend[1] * overhang, point[2] + bend[2] * overhang]],
        neighbourIndex,
        -side * direction,
        faces[neighbourIndex],
      );
    });
  }
}

/** Lifts the yarn between two adjacent yarn overs into one strand from head to head. */
function joinYarnOvers(
  {points, frames}: ShapeTarget,
  graph: LoopGraph,
  loopIndex: number,
  startIndex: number,
): void {
  const {children, courseIndices, faces, parentCounts} = graph;
  const childIndex = children[loopIndex];
  if (faces[loopIndex - 1] !== 0 || courseIndices[loopIndex - 1] !== courseIndices[loopIndex]) return;
  if (children[loopIndex - 1] === childIndex) return;
  if (
    Math.abs(getLeanSine(frames, loopIndex, childIndex)) > 0.4 ||
    Math.abs(getLeanSine(frames, loopIndex - 1, childIndex + 1)) > 0.4 ||
    parentCounts[childIndex] + parentCounts[childIndex + 1] > 2
  )
    return;
  const firstIndex = startIndex - LOOP_POINT_COUNT + EXIT_PORT_INDEX - 1;
  const lastIndex = startIndex + ENTRY_PORT_INDEX + 1;
  const sag = JOIN.sag + (faces[childIndex] === faces[childIndex + 1] ? 0 : JOIN.crossSag);
  for (let pointIndex = firstIndex + 1; pointIndex < lastIndex; pointIndex++) {
    const angle = (Math.PI * (pointIndex - firstIndex)) / (lastIndex - firstIndex);
    for (let axis = 0; axis < 3; axis++) {
      const first = points[firstIndex * POINT_STRIDE + axis];
      const last = points[lastIndex * POINT_STRIDE + axis];
      points[pointIndex * POINT_STRIDE + axis] =
        (first + last + (first - last) * Math.cos(angle)) / 2 -
        frames[childIndex * FRAME_STRIDE + 6 + axis] * sag * Math.sin(angle);
    }
  }
}

export function writeRelaxedLegs(
  target: ShapeTarget,
  graph: LoopGraph,
  loopIndex: number,
  startIndex: number,
  direction: number,
): void {
  const {points, frames} = target;
  const {children, faces, layers, parentCounts} = graph;
  const childIndex = children[loopIndex];
  const face = faces[loopIndex];
  const childFace = faces[childIndex];
  const stackIndex = parentCounts[childIndex] - 1;
  const layer = layers[loopIndex];
  const node = loopIndex * FRAME_STRIDE;
  const child = childIndex * FRAME_STRIDE;
  const deltaX = frames[child] - frames[node];
  const deltaY = frames[child + 1] - frames[node + 1];
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  const footLean = (deltaX * frames[node + 7] - deltaY * frames[node + 6]) / length;
  const headLean = (deltaX * frames[child + 7] - deltaY * frames[child + 6]) / length;
  if (footLean * footLean + headLean * headLean > 1e-4) {
    bendShape(
      target,
      startIndex,
      startIndex + LOOP_POINT_COUNT - 1,
      FOOT_BENDS[parentCounts[loopIndex]],
      node,
      footLean,
      direction,
      face,
    );
    bendShape(
      target,
      startIndex + ENTRY_PORT_INDEX + 1,
      startIndex + EXIT_PORT_INDEX - 1,
      HEAD_BENDS[stackIndex][layer],
      child,
      headLean,
      direction,
      childFace,
    );
  }
  if (face === 0) writeEyeletFeet(target, graph, loopIndex, startIndex, direction);
  const port = PORTS[stackIndex][layer];
  const lean = (footLean + headLean) / 2;
  const lift = childFace * port.lift + face * port.follow;
  const roll = (childFace * port.roll + face * port.footRoll) * lean;
  for (let side = -1; side <= 1; side += 2) {
    const offset = (startIndex + (side === direction ? EXIT_PORT_INDEX : ENTRY_PORT_INDEX)) * POINT_STRIDE;
    const foot = offset + side * direction * POINT_STRIDE;
    const head = offset - side * direction * POINT_STRIDE;
    const across = (side * port.width + lean * port.sway) / length;
    const t = 0.5 + side * lean * port.drop * 0.3;
    points[offset] = points[foot] + (points[head] - points[foot]) * t + deltaY * across;
    points[offset + 1] = points[foot + 1] + (points[head + 1] - points[foot + 1]) * t - deltaX * across;
    points[offset + 2] =
      points[foot + 2] + (points[head + 2] - points[foot + 2]) * port.headWeight + lift + side * roll;
  }
  if (face === 0) joinYarnOvers(target, graph, loopIndex, startIndex);
}
