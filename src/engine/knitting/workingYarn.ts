import {MathUtils} from 'three';

import type {Strand} from '../types';
import {addVectors, getDistance, lerpVectors, scaleVector, subtractVectors, type Vec3} from '../vec3';
import {appendPoint, colourFrom, measureDistances, readPoint} from './strandWriting';

/** Beyond the feed point the yarn keeps its direction for a while, and then runs straight away from here. */
const LEAD_ORIGIN: Vec3 = [4.5, 3, 0];
/** The distance before the feed point over which that direction is measured. */
const DIRECTION_BASELINE = 18;
const STRAIGHT_LEAD_LENGTH = 36;
const FAR_LEAD_SCALE = 3;
/** Equals the spacing of a clip's control points, so the yarn bends at its anchor as it does in a clip. */
const ANCHOR_SPAN_LENGTH = 1.7;

function getLead(baselineStart: Vec3, feed: Vec3): Vec3[] {
  const straightEnd = lerpVectors(feed, baselineStart, -STRAIGHT_LEAD_LENGTH / DIRECTION_BASELINE);
  return [
    straightEnd,
    addVectors(straightEnd, scaleVector(subtractVectors(feed, LEAD_ORIGIN), FAR_LEAD_SCALE)),
  ];
}

/** Continues a clip's working yarn, which ends at `feed`, until it is off screen. */
export function appendLead(strand: Strand, {x, y, z}: Readonly<Record<string, number>>): void {
  const feed: Vec3 = [x, y, z];
  let index = strand.pointCount - 2;
  while (getDistance(readPoint(strand, index), feed) < DIRECTION_BASELINE) index--;
  const [far, near] = [readPoint(strand, index), readPoint(strand, index + 1)];
  const t = MathUtils.inverseLerp(getDistance(near, feed), getDistance(far, feed), DIRECTION_BASELINE);
  appendWorkingYarn(strand, getLead(lerpVectors(near, far, t), feed));
}

/** Returns the control points of straight working yarn. */
export function getTautYarn(anchor: Vec3, feed: Vec3): Vec3[] {
  const length = getDistance(anchor, feed);
  const lead = getLead(lerpVectors(feed, anchor, DIRECTION_BASELINE / length), feed);
  return [anchor, lerpVectors(anchor, feed, ANCHOR_SPAN_LENGTH / length), feed, ...lead];
}

export function appendWorkingYarn(strand: Strand, points: readonly Vec3[]): void {
  const startIndex = strand.pointCount;
  for (const point of points) appendPoint(strand, point);
  measureDistances(strand, startIndex);
  colourFrom(strand, startIndex - 1, 'workingYarn');
}
