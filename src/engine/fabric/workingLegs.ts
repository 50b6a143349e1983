// Routes the legs of the working fabric's closed loops. Feet and heads are rigid, so only the ports move.
import {POINT_STRIDE} from '../types';
import {passesSinker, type LoopGraph} from './loopGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, type Shape} from './loopShape';
import {FRAME_STRIDE, getLateralOffset, getNodeDistance, writeShape, type ShapeTarget} from './nodeFrames';

/** A plain leg arches toward the knit face. When the loop leans, one leg rides over the other. */
const BULGE = 0.26;
const ROLL_PER_LEAN = 0.77;

/** The crossing legs of a decrease stay in the layers of their heads, fanned out by this much per layer. */
const FAN_PER_LAYER = 0.84;
const DECREASE_HEAD_LIFT = -0.33;
const DECREASE_FOOT_LIFT = 0.17;

/** In a tall course, a leg that leans under a crossing sinker first drops to this point below its head. */
const KNEE: Shape = [[2.12, -4.02, 1.38]];
const MIN_KNEE_RISE = 8;

export function writeWorkingLegs(
  target: ShapeTarget,
  graph: LoopGraph,
  loopIndex: number,
  startIndex: number,
  direction: number,
): void {
  const {points, frames} = target;
  const childIndex = graph.children[loopIndex];
  const headCount = graph.parentCounts[childIndex];
  const footFace = graph.faces[loopIndex];
  const headFace = graph.faces[childIndex];
  const lean =
    getLateralOffset(frames, loopIndex, childIndex) / getNodeDistance(frames, loopIndex, childIndex);
  const rise = frames[childIndex * FRAME_STRIDE + 1] - frames[loopIndex * FRAME_STRIDE + 1];
  const fan = ((headCount - 1) / 2 - graph.layers[loopIndex]) * FAN_PER_LAYER;
  for (let side = -1; side <= 1; side += 2) {
    const pointIndex = startIndex + (side === direction ? EXIT_PORT_INDEX : ENTRY_PORT_INDEX);
    if (rise > MIN_KNEE_RISE && side * lean <= 0 && passesSinker(graph, loopIndex, side * direction)) {
      writeShape(target, pointIndex, KNEE, childIndex, side, headFace);
      continue;
    }
    const port = pointIndex * POINT_STRIDE;
    const foot = port + side * direction * POINT_STRIDE;
    const head = 2 * port - foot;
    points[port] = (points[foot] + points[head]) / 2;
    points[port + 1] = (points[foot + 1] + points[head + 1]) / 2;
    points[port + 2] =
      headCount > 1
        ? points[head + 2] + headFace * (fan + DECREASE_HEAD_LIFT) + footFace * DECREASE_FOOT_LIFT
        : (points[foot + 2] +
            points[head + 2] +
            (footFace + headFace) * (BULGE - side * lean * ROLL_PER_LEAN)) /
          2;
  }
}
