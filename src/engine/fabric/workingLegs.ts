// Routes the legs of the working fabric's closed loops. Feet and heads are rigid, so only the ports move.
import {POINT_STRIDE} from '../types';
import {passesSinker, type LoopGraph} from './loopGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, KNEE, LEG} from './loopShape';
import {FRAME_STRIDE, getLeanSine, writeShape, type ShapeTarget} from './nodeFrames';

const MIN_KNEE_RISE = 8;

/** Writes a closed loop's ports, given its feet and its head. */
export function writeWorkingLegs(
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
