// Routes the legs of the working fabric's closed loops.
import {POINT_STRIDE} from '../types';
import {isBesideCrossing, passesSinker, type WorkingGraph} from './workingGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, LOOP_POINT_COUNT, type Shape} from './loopShape';
import {FRAME_STRIDE, getLateralOffset, getNodeDistance, writeShape, type ShapeTarget} from './nodeFrames';

/** A plain leg arches toward the knit face. When the loop leans, its legs close and one rides over the other. */
const BULGE = 0.26;
const ROLL_PER_LEAN = 3;
const NARROWING_PER_LEAN = 0.45;

/** The crossing legs of a decrease stay in the layers of their heads, fanned out by this much per layer. */
const FAN_PER_LAYER = 0.9;
const DECREASE_HEAD_LIFT = -0.18;
const DECREASE_FOOT_LIFT = -0.12;

/** In a tall course, a leg that leans under a crossing sinker first drops to this point below its head. */
const DETOUR: Shape = [[1.69, -2.81, 2.25]];
const MIN_DETOUR_RISE = 7.6;
/** The other leg's port then lies this far below its head, so the fabric's bend moves both legs alike. */
const PORT_DEPTH_BESIDE_DETOUR = 5;

/** A sinker that crosses from a double decrease runs almost along z, so it sags to pass under both nodes' heads. */
const SINKER_SAG = 0.6;

/** Adjusts the feet of the live or closed loop that starts at startIndex. */
export function lowerSinkers(
  points: Float32Array,
  graph: WorkingGraph,
  loopIndex: number,
  startIndex: number,
): void {
  if (graph.parentCounts[loopIndex] < 3) return;
  const endIndex = startIndex + LOOP_POINT_COUNT - 1;
  if (isBesideCrossing(graph, loopIndex, -1)) points[startIndex * POINT_STRIDE + 1] -= SINKER_SAG;
  if (isBesideCrossing(graph, loopIndex, 1)) points[endIndex * POINT_STRIDE + 1] -= SINKER_SAG;
}

/** `side` is the sign of the leg's x. */
function needsDetour(
  graph: WorkingGraph,
  loopIndex: number,
  direction: number,
  lean: number,
  side: number,
): boolean {
  return side * lean <= 0 && passesSinker(graph, loopIndex, side * direction);
}

export function writeWorkingLegs(
  target: ShapeTarget,
  graph: WorkingGraph,
  loopIndex: number,
  startIndex: number,
  direction: number,
): void {
  const {points, frames} = target;
  const childIndex = graph.firstChildren[loopIndex];
  const headCount = graph.parentCounts[childIndex];
  const footFace = graph.faces[loopIndex];
  const headFace = graph.faces[childIndex];
  const lean =
    getLateralOffset(frames, loopIndex, childIndex) / getNodeDistance(frames, loopIndex, childIndex);
  const rise = frames[childIndex * FRAME_STRIDE + 1] - frames[loopIndex * FRAME_STRIDE + 1];
  const fan = ((headCount - 1) / 2 - graph.layers[loopIndex]) * FAN_PER_LAYER;
  const hasDetour =
    rise > MIN_DETOUR_RISE &&
    (needsDetour(graph, loopIndex, direction, lean, -1) || needsDetour(graph, loopIndex, direction, lean, 1));
  const footShare = hasDetour ? Math.min(PORT_DEPTH_BESIDE_DETOUR / rise, 0.5) : 0.5;
  lowerSinkers(points, graph, loopIndex, startIndex);
  for (let side = -1; side <= 1; side += 2) {
    const pointIndex = startIndex + (side === direction ? EXIT_PORT_INDEX : ENTRY_PORT_INDEX);
    if (hasDetour && needsDetour(graph, loopIndex, direction, lean, side)) {
      writeShape(target, pointIndex, DETOUR, childIndex, side, headFace);
      continue;
    }
    const port = pointIndex * POINT_STRIDE;
    const foot = port + side * direction * POINT_STRIDE;
    const head = 2 * port - foot;
    for (let axis = 0; axis < 3; axis++) {
      points[port + axis] = points[head + axis] + (points[foot + axis] - points[head + axis]) * footShare;
    }
    points[port] -= side * Math.abs(lean) * NARROWING_PER_LEAN;
    points[port + 2] =
      headCount > 1
        ? points[head + 2] + headFace * (fan + DECREASE_HEAD_LIFT) + footFace * DECREASE_FOOT_LIFT
        : points[port + 2] + ((footFace + headFace) / 2) * (BULGE + side * lean * ROLL_PER_LEAN);
  }
}
