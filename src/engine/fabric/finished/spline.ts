// The spline of curve.ts on flat arrays. Each axis is written out, since Hermes would not unroll a loop.
import {MAX_TANGENT_LENGTH} from '../../curve';
import {POINT_STRIDE} from '../../types';
import {SEGMENT_STRIDE} from './segmentApproach';

export interface Spline {
  /** A strand's points, with their distances along the yarn. */
  points: Float32Array;
  spanCount: number;
  /** By spanIndex. Span n runs from control point n to control point n + 1. */
  chordLengths: Float32Array;
}

/** A point of the spline, with t in [0, 1]. */
export interface SplinePoint {
  spanIndex: number;
  t: number;
}

/** The share of a span's end point in the spline's position at t. */
export function getEndWeight(t: number): number {
  return t * t * (3 - 2 * t);
}

/** Returns the distance along the yarn at a point, as if its span were straight. */
export function getYarnDistance({points, chordLengths}: Spline, {spanIndex, t}: SplinePoint): number {
  const chordLength = chordLengths[spanIndex];
  const tangentTerm = Math.min(chordLength, MAX_TANGENT_LENGTH) * t * (1 - t) * (1 - 2 * t);
  return points[spanIndex * POINT_STRIDE + 3] + chordLength * getEndWeight(t) + tangentTerm;
}

/**
 * Writes segmentCount consecutive segments of a span to `target`, from parameter startT in steps of stepT. Each is
 * a chord of the spline, moved by half of the spline's bulge.
 */
export function writeSpanSegments(
  {points, spanCount, chordLengths}: Spline,
  spanIndex: number,
  startT: number,
  stepT: number,
  segmentCount: number,
  target: Float32Array,
  segmentIndex: number,
): void {
  const start = spanIndex * POINT_STRIDE;
  const end = start + POINT_STRIDE;
  const x = points[start];
  const y = points[start + 1];
  const z = points[start + 2];
  const chordX = points[end] - x;
  const chordY = points[end + 1] - y;
  const chordZ = points[end + 2] - z;
  const chordLength = chordLengths[spanIndex];
  const tangentLength = chordLength < MAX_TANGENT_LENGTH ? chordLength : MAX_TANGENT_LENGTH;

  // A tangent bisects this chord and the adjacent one, scaled to the same length. An end of the strand has none.
  const previous = spanIndex > 0 ? start - POINT_STRIDE : start;
  const previousScale = chordLength / (chordLengths[spanIndex - 1] || 1);
  const startX = chordX + (x - points[previous]) * previousScale;
  const startY = chordY + (y - points[previous + 1]) * previousScale;
  const startZ = chordZ + (z - points[previous + 2]) * previousScale;
  const startScale = tangentLength / (Math.sqrt(startX * startX + startY * startY + startZ * startZ) || 1);
  const next = spanIndex + 1 < spanCount ? end + POINT_STRIDE : end;
  const nextScale = chordLength / (chordLengths[spanIndex + 1] || 1);
  const endX = chordX + (points[next] - x - chordX) * nextScale;
  const endY = chordY + (points[next + 1] - y - chordY) * nextScale;
  const endZ = chordZ + (points[next + 2] - z - chordZ) * nextScale;
  const endScale = tangentLength / (Math.sqrt(endX * endX + endY * endY + endZ * endZ) || 1);

  const linearX = startX * startScale;
  const linearY = startY * startScale;
  const linearZ = startZ * startScale;
  const cubicX = linearX + endX * endScale - 2 * chordX;
  const cubicY = linearY + endY * endScale - 2 * chordY;
  const cubicZ = linearZ + endZ * endScale - 2 * chordZ;
  const quadraticX = chordX - linearX - cubicX;
  const quadraticY = chordY - linearY - cubicY;
  const quadraticZ = chordZ - linearZ - cubicZ;
  let t = startT;
  let fromX = ((cubicX * t + quadraticX) * t + linearX) * t + x;
  let fromY = ((cubicY * t + quadraticY) * t + linearY) * t + y;
  let fromZ = ((cubicZ * t + quadraticZ) * t + linearZ) * t + z;
  const bulgeScale = (-stepT * stepT) / 8;
  const endOffset = (segmentIndex + segmentCount) * SEGMENT_STRIDE;
  for (let offset = segmentIndex * SEGMENT_STRIDE; offset < endOffset; offset += SEGMENT_STRIDE) {
    const cubicWeight = 3 * t + 1.5 * stepT;
    t += stepT;
    const halfX = (((cubicX * t + quadraticX) * t + linearX) * t + x - fromX) / 2;
    const halfY = (((cubicY * t + quadraticY) * t + linearY) * t + y - fromY) / 2;
    const halfZ = (((cubicZ * t + quadraticZ) * t + linearZ) * t + z - fromZ) / 2;
    target[offset] = fromX + halfX + (cubicX * cubicWeight + quadraticX) * bulgeScale;
    target[offset + 1] = fromY + halfY + (cubicY * cubicWeight + quadraticY) * bulgeScale;
    target[offset + 2] = fromZ + halfZ + (cubicZ * cubicWeight + quadraticZ) * bulgeScale;
    target[offset + 3] = halfX;
    target[offset + 4] = halfY;
    target[offset + 5] = halfZ;
    target[offset + 6] = halfX * halfX + halfY * halfY + halfZ * halfZ;
    fromX += 2 * halfX;
    fromY += 2 * halfY;
    fromZ += 2 * halfZ;
  }
}
