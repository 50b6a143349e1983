import {getArcLengths} from '@engine/curve';
import {findFloorIndex} from '@engine/search';
import {getDistance, lerpVectors, type Vec3} from '@engine/vec3';

export function getPolylineLength(points: readonly Vec3[]): number {
  return getArcLengths(points)[points.length - 1];
}

/** Returns the point at the fractional index `fraction * (points.length - 1)`. */
export function interpolatePolyline(points: readonly Vec3[], fraction: number): Vec3 {
  const position = fraction * (points.length - 1);
  const index = Math.min(Math.floor(position), points.length - 2);
  return lerpVectors(points[index], points[index + 1], position - index);
}

/** Returns `pointCount` points at equal arc lengths, both ends included. */
export function resamplePolyline(points: readonly Vec3[], pointCount: number): Vec3[] {
  const arcLengths = getArcLengths(points);
  return Array.from({length: pointCount}, (_, pointIndex) => {
    const arcLength = (arcLengths[points.length - 1] * pointIndex) / (pointCount - 1);
    const index = Math.min(findFloorIndex(arcLengths, arcLength), points.length - 2);
    const t = (arcLength - arcLengths[index]) / (arcLengths[index + 1] - arcLengths[index] || 1);
    return lerpVectors(points[index], points[index + 1], t);
  });
}

export function findNearestIndex(points: readonly Vec3[], target: Vec3): number {
  const distances = points.map(point => getDistance(point, target));
  return distances.indexOf(Math.min(...distances));
}
