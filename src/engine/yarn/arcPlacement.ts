// Turns arcs into control points. An arc's ports are its seed's two ends: they are known before any arc is written,
// so arcs can be written in any order.
import type {Layout} from '../layout/layout';
import type {SlicedTask} from '../piece/types';
import {FRAME_STRIDE, writeCourseFrames} from './nodeFrames';
import {COEFFICIENT_STRIDE, TEMPLATES, TERM_COUNT} from './templates';
import {
  ARC_FLAGS,
  ARC_NODE,
  ARC_OWNER,
  ARC_STRIDE,
  ARC_TEMPLATE,
  BOWED,
  MIRROR_X,
  MIRROR_Z,
  REVERSED,
  type YarnPath,
} from './YarnPath';

/** Floats per arc: xyz of the port where the yarn enters, then of the one where it leaves. */
export const PORT_STRIDE = 6;
/** The distance between two control points in the target of writeArc. */
export const CONTROL_STRIDE = 8;

/** A connector is divided into spans of at most this length. */
const MAX_CONNECTOR_SPAN = 2.9;
/** A template's response to the distance of the adjacent port levels off beyond this. */
const RESPONSE_RANGE = 5;
const NODES_PER_SLICE = 4000;
const ARCS_PER_SLICE = 8000;

const SEED_PORTS = new Float32Array(
  TEMPLATES.flatMap(({points}) => [...points[0], ...points[points.length - 1]]),
);
const POINT_COUNTS = Uint8Array.from(TEMPLATES, ({points}) => points.length);
const COEFFICIENT_OFFSETS = Int32Array.from(TEMPLATES, template => template.coefficientOffset);

export interface PlacedPath {
  path: YarnPath;
  frames: Float32Array;
  legBows: Float32Array;
  ports: Float32Array;
  /** Each arc's first control point, followed by the point count. An arc's connector follows its template's points. */
  pointStarts: Int32Array;
  /** The terms of the arc that was last written. See TERM_COUNT. */
  terms: Float64Array;
}

/** Places a knitting path in the frames of its layout's nodes. */
export function* placePath(layout: Layout, path: YarnPath): SlicedTask<PlacedPath> {
  const {nodeCount, courseCount, courseStarts} = layout.graph;
  const frames = new Float32Array(nodeCount * FRAME_STRIDE);
  for (let courseIndex = 0, sliceStart = 0; courseIndex < courseCount; courseIndex++) {
    writeCourseFrames(layout, courseIndex, frames);
    if (courseStarts[courseIndex] - sliceStart < NODES_PER_SLICE) continue;
    sliceStart = courseStarts[courseIndex];
    yield;
  }
  return yield* placeArcs(path, frames, layout.legBows);
}

export function* placeArcs(
  path: YarnPath,
  frames: Float32Array,
  legBows: Float32Array,
): SlicedTask<PlacedPath> {
  const placed = {
    path,
    frames,
    legBows,
    ports: new Float32Array(path.arcCount * PORT_STRIDE),
    pointStarts: new Int32Array(path.arcCount + 1),
    terms: new Float64Array(TERM_COUNT).fill(1),
  };
  const strandStarts = path.listStrandStarts();
  for (let strandIndex = 0; strandIndex < strandStarts.length - 1; strandIndex++) {
    const endArc = strandStarts[strandIndex + 1];
    for (let startArc = strandStarts[strandIndex]; startArc < endArc; startArc += ARCS_PER_SLICE) {
      yield;
      writePorts(placed, startArc, Math.min(startArc + ARCS_PER_SLICE, endArc), strandStarts[strandIndex]);
    }
  }
  return placed;
}

function writePorts(
  {path, frames, ports, pointStarts}: PlacedPath,
  startArc: number,
  endArc: number,
  strandStart: number,
): void {
  const {arcs} = path;
  const {sqrt} = Math;
  const seedPorts = SEED_PORTS;
  let pointCount = pointStarts[startArc];
  let portX = ports[startArc * PORT_STRIDE - 3];
  let portY = ports[startArc * PORT_STRIDE - 2];
  let portZ = ports[startArc * PORT_STRIDE - 1];
  for (let arcIndex = startArc; arcIndex < endArc; arcIndex++) {
    const templateId = arcs[arcIndex * ARC_STRIDE + ARC_TEMPLATE];
    const frame = arcs[arcIndex * ARC_STRIDE + ARC_NODE] * FRAME_STRIDE;
    const flags = arcs[arcIndex * ARC_STRIDE + ARC_FLAGS];
    for (let end = 0; end <= 3; end += 3) {
      const source = templateId * PORT_STRIDE + (flags & REVERSED ? 3 - end : end);
      const x = flags & MIRROR_X ? -seedPorts[source] : seedPorts[source];
      const y = seedPorts[source + 1];
      const z = flags & MIRROR_Z ? -seedPorts[source + 2] : seedPorts[source + 2];
      const worldX = frames[frame] + frames[frame + 3] * x + frames[frame + 6] * y + frames[frame + 9] * z;
      const worldY =
        frames[frame + 1] + frames[frame + 4] * x + frames[frame + 7] * y + frames[frame + 10] * z;
      const worldZ =
        frames[frame + 2] + frames[frame + 5] * x + frames[frame + 8] * y + frames[frame + 11] * z;
      if (end === 0 && arcIndex > strandStart) {
        portX -= worldX;
        portY -= worldY;
        portZ -= worldZ;
        pointCount += (sqrt(portX * portX + portY * portY + portZ * portZ) / MAX_CONNECTOR_SPAN) | 0;
      }
      const target = arcIndex * PORT_STRIDE + end;
      ports[target] = portX = worldX;
      ports[target + 1] = portY = worldY;
      ports[target + 2] = portZ = worldZ;
    }
    pointStarts[arcIndex] = pointCount;
    pointCount += POINT_COUNTS[templateId];
  }
  pointStarts[endArc] = pointCount;
}

/** Writes the control points of an arc's template. */
export function writeArc(
  placed: PlacedPath,
  coefficients: Float32Array,
  arcIndex: number,
  target: Float32Array,
): void {
  const {path, frames, ports, terms} = placed;
  const {arcs} = path;
  const templateId = arcs[arcIndex * ARC_STRIDE + ARC_TEMPLATE];
  const frame = arcs[arcIndex * ARC_STRIDE + ARC_NODE] * FRAME_STRIDE;
  const flags = arcs[arcIndex * ARC_STRIDE + ARC_FLAGS];
  const signX = flags & MIRROR_X ? -1 : 1;
  const signZ = flags & MIRROR_Z ? -1 : 1;
  const originX = frames[frame];
  const originY = frames[frame + 1];
  const originZ = frames[frame + 2];
  const xAxisX = frames[frame + 3] * signX;
  const xAxisY = frames[frame + 4] * signX;
  const xAxisZ = frames[frame + 5] * signX;
  const yAxisX = frames[frame + 6];
  const yAxisY = frames[frame + 7];
  const yAxisZ = frames[frame + 8];
  const zAxisX = frames[frame + 9] * signZ;
  const zAxisY = frames[frame + 10] * signZ;
  const zAxisZ = frames[frame + 11] * signZ;

  for (let end = 0; end <= 3; end += 3) {
    const own = arcIndex * PORT_STRIDE + end;
    const isPathEnd = end === 0 ? arcIndex === 0 : arcIndex === path.arcCount - 1;
    const other = isPathEnd ? own : own + 2 * end - 3;
    const x = ports[other] - ports[own];
    const y = ports[other + 1] - ports[own + 1];
    const z = ports[other + 2] - ports[own + 2];
    const scale = 1 / Math.sqrt(RESPONSE_RANGE * RESPONSE_RANGE + x * x + y * y + z * z);
    const term = 1 + (flags & REVERSED ? 3 - end : end);
    terms[term] = (x * xAxisX + y * xAxisY + z * xAxisZ) * scale;
    terms[term + 1] = (x * yAxisX + y * yAxisY + z * yAxisZ) * scale;
    terms[term + 2] = (x * zAxisX + y * zAxisY + z * zAxisZ) * scale;
  }

  const {1: previousX, 2: previousY, 3: previousZ, 4: nextX, 5: nextY, 6: nextZ} = terms;
  const pointCount = POINT_COUNTS[templateId];
  const step = flags & REVERSED ? -CONTROL_STRIDE : CONTROL_STRIDE;
  let offset = (placed.pointStarts[arcIndex] + (step < 0 ? pointCount - 1 : 0)) * CONTROL_STRIDE;
  let source = COEFFICIENT_OFFSETS[templateId];
  for (const sourceEnd = source + pointCount * COEFFICIENT_STRIDE; source < sourceEnd; offset += step) {
    let x = 0;
    let y = 0;
    let z = 0;
    for (let axis = 0; axis < 3; axis++, source += TERM_COUNT) {
      x = y;
      y = z;
      z =
        coefficients[source] +
        coefficients[source + 1] * previousX +
        coefficients[source + 2] * previousY +
        coefficients[source + 3] * previousZ +
        coefficients[source + 4] * nextX +
        coefficients[source + 5] * nextY +
        coefficients[source + 6] * nextZ;
    }
    target[offset] = originX + xAxisX * x + yAxisX * y + zAxisX * z;
    target[offset + 1] = originY + xAxisY * x + yAxisY * y + zAxisY * z;
    target[offset + 2] = originZ + xAxisZ * x + yAxisZ * y + zAxisZ * z;
  }
}

/** Returns the last control point of an arc's template. */
export function getTemplateEnd({path, pointStarts}: PlacedPath, arcIndex: number): number {
  return pointStarts[arcIndex] + POINT_COUNTS[path.arcs[arcIndex * ARC_STRIDE + ARC_TEMPLATE]] - 1;
}

/** Writes the control points between an arc's template and the next arc's. Both must be in `target`. */
export function writeConnector(placed: PlacedPath, arcIndex: number, target: Float32Array): void {
  const start = getTemplateEnd(placed, arcIndex) * CONTROL_STRIDE;
  const end = placed.pointStarts[arcIndex + 1] * CONTROL_STRIDE;
  if (end - start === CONTROL_STRIDE) return;
  const {path, frames} = placed;
  const ownerIndex = path.arcs[arcIndex * ARC_STRIDE + ARC_OWNER];
  const bow = path.arcs[arcIndex * ARC_STRIDE + ARC_FLAGS] & BOWED ? placed.legBows[ownerIndex] : 0;
  const zAxis = ownerIndex * FRAME_STRIDE + 9;
  for (let offset = start + CONTROL_STRIDE; offset < end; offset += CONTROL_STRIDE) {
    const t = (offset - start) / (end - start);
    const lift = 4 * t * (1 - t) * bow;
    for (let axis = 0; axis < 3; axis++)
      target[offset + axis] =
        target[start + axis] * (1 - t) + target[end + axis] * t + frames[zAxis + axis] * lift;
  }
}
