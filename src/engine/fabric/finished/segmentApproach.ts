// The closest points of two segments, on flat arrays.

/** Floats per segment: its centre, the vector from its centre to its end, and that vector's squared length. */
export const SEGMENT_STRIDE = 7;

/** Keeps the divisions finite for parallel and zero-length segments. */
const EPSILON = 1e-6;

/** Parameters are in [-1, 1], and (x, y, z) leads from the second segment to the first. */
export interface Approach {
  firstT: number;
  secondT: number;
  x: number;
  y: number;
  z: number;
}

/** Returns whether two segments come within maxDistance, and if so writes where to `result`. */
export function findApproach(
  geometry: Float32Array,
  firstIndex: number,
  secondIndex: number,
  maxDistance: number,
  result: Approach,
): boolean {
  const first = firstIndex * SEGMENT_STRIDE;
  const second = secondIndex * SEGMENT_STRIDE;
  const offsetX = geometry[first] - geometry[second];
  const offsetY = geometry[first + 1] - geometry[second + 1];
  const offsetZ = geometry[first + 2] - geometry[second + 2];
  const firstX = geometry[first + 3];
  const firstY = geometry[first + 4];
  const firstZ = geometry[first + 5];
  const secondX = geometry[second + 3];
  const secondY = geometry[second + 4];
  const secondZ = geometry[second + 5];
  const firstSquared = geometry[first + 6] + EPSILON;
  const secondSquared = geometry[second + 6] + EPSILON;
  const product = firstX * secondX + firstY * secondY + firstZ * secondZ;
  const firstOffset = firstX * offsetX + firstY * offsetY + firstZ * offsetZ;
  const secondOffset = secondX * offsetX + secondY * offsetY + secondZ * offsetZ;
  // Each parameter is fitted to the other and clamped in turn. A call per clamp would cost as much as the rest.
  let firstT =
    (product * secondOffset - firstOffset * secondSquared) /
    (firstSquared * secondSquared - product * product);
  firstT = firstT > 1 ? 1 : firstT < -1 ? -1 : firstT;
  let secondT = (product * firstT + secondOffset) / secondSquared;
  secondT = secondT > 1 ? 1 : secondT < -1 ? -1 : secondT;
  firstT = (product * secondT - firstOffset) / firstSquared;
  firstT = firstT > 1 ? 1 : firstT < -1 ? -1 : firstT;
  const x = offsetX + firstX * firstT - secondX * secondT;
  const y = offsetY + firstY * firstT - secondY * secondT;
  const z = offsetZ + firstZ * firstT - secondZ * secondT;
  if (x * x + y * y + z * z > maxDistance * maxDistance) return false;
  result.firstT = firstT;
  result.secondT = secondT;
  result.x = x;
  result.y = y;
  result.z = z;
  return true;
}
