// The closest points of two segments, on flat arrays.

/** Floats per segment: its centre, then the vector from its centre to its end. */
export const SEGMENT_STRIDE = 6;

/** Keeps the divisions finite for parallel and zero-length segments. */
const EPSILON = 1e-6;

/** Parameters are in [-1, 1]; (x, y, z) leads from the second to the first. */
export interface Approach {
  distance: number;
  firstT: number;
  secondT: number;
  x: number;
  y: number;
  z: number;
}

function clampParameter(t: number): number {
  return t > 1 ? 1 : t < -1 ? -1 : t;
}

/** `first` and `second` are offsets into `segments`. */
export function findApproach(segments: Float32Array, first: number, second: number, result: Approach): void {
  const offsetX = segments[first] - segments[second];
  const offsetY = segments[first + 1] - segments[second + 1];
  const offsetZ = segments[first + 2] - segments[second + 2];
  const firstX = segments[first + 3];
  const firstY = segments[first + 4];
  const firstZ = segments[first + 5];
  const secondX = segments[second + 3];
  const secondY = segments[second + 4];
  const secondZ = segments[second + 5];
  const firstSquared = firstX * firstX + firstY * firstY + firstZ * firstZ + EPSILON;
  const secondSquared = secondX * secondX + secondY * secondY + secondZ * secondZ + EPSILON;
  const product = firstX * secondX + firstY * secondY + firstZ * secondZ;
  const firstOffset = firstX * offsetX + firstY * offsetY + firstZ * offsetZ;
  const secondOffset = secondX * offsetX + secondY * offsetY + secondZ * offsetZ;
  const lineT =
    (product * secondOffset - firstOffset * secondSquared) /
    (firstSquared * secondSquared - product * product);
  const secondT = (result.secondT = clampParameter(
    (product * clampParameter(lineT) + secondOffset) / secondSquared,
  ));
  const firstT = (result.firstT = clampParameter((product * secondT - firstOffset) / firstSquared));
  const x = (result.x = offsetX + firstX * firstT - secondX * secondT);
  const y = (result.y = offsetY + firstY * firstT - secondY * secondT);
  const z = (result.z = offsetZ + firstZ * firstT - secondZ * secondT);
  result.distance = Math.sqrt(x * x + y * y + z * z);
}
