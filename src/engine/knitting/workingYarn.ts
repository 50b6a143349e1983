import {MathUtils} from 'three';

import {CLIP_POINT_SPACING} from '../dimensions';
import type {Strand} from '../types';
import {getDistance, lerpVectors, type Vec3} from '../vec3';
import {appendPoint, addTrailingRoleRange, measureDistances, readPoint} from './strandWriting';

/** The yarn runs straight on this far beyond the feed point, so that its end is out of sight. */
const LEAD_LENGTH = 45;
/** The distance before the feed point over which its direction is measured. */
const DIRECTION_BASELINE = 18;

function getLeadEnd(baselineStart: Vec3, feed: Vec3): Vec3 {
  return lerpVectors(feed, baselineStart, -LEAD_LENGTH / DIRECTION_BASELINE);
}

/** Continues a clip's working yarn, which ends at `feed`, until it is off screen. */
export function appendLead(strand: Strand, {x, y, z}: Readonly<Record<string, number>>): void {
  const feed: Vec3 = [x, y, z];
  let index = strand.pointCount - 2;
  while (getDistance(readPoint(strand, index), feed) < DIRECTION_BASELINE) index--;
  const [far, near] = [readPoint(strand, index), readPoint(strand, index + 1)];
  const t = MathUtils.inverseLerp(getDistance(near, feed), getDistance(far, feed), DIRECTION_BASELINE);
  appendWorkingYarn(strand, [getLeadEnd(lerpVectors(near, far, t), feed)]);
}

/** Returns the control points of straight working yarn, which bends at `anchor` as a clip's yarn does. */
export function getTautYarn(anchor: Vec3, feed: Vec3): Vec3[] {
  const length = getDistance(anchor, feed);
  const leadEnd = getLeadEnd(lerpVectors(feed, anchor, DIRECTION_BASELINE / length), feed);
  return [anchor, lerpVectors(anchor, feed, CLIP_POINT_SPACING / length), feed, leadEnd];
}

export function appendWorkingYarn(strand: Strand, points: readonly Vec3[]): void {
  const startIndex = strand.pointCount;
  for (const point of points) appendPoint(strand, point);
  measureDistances(strand, startIndex);
  addTrailingRoleRange(strand, startIndex - 1, 'workingYarn');
}
