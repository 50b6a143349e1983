import type {Strand} from '../types';
import {getDistance, lerpVectors, type Vec3} from '../vec3';
import {appendPoint, colourFrom, measureDistances} from './strandWriting';

/** The yarn runs on beyond the feed point, straight away from here, until it is off screen. */
const LEAD_ORIGIN: Vec3 = [4.5, 3, 0];
const LEAD_SCALE = 5;
/** Equals the spacing of a clip's control points, so the yarn bends at its anchor as it does in a clip. */
const ANCHOR_SPAN_LENGTH = 1.7;

export function getLeadEnd(feed: Vec3): Vec3 {
  return lerpVectors(LEAD_ORIGIN, feed, LEAD_SCALE);
}

/** Returns the control points of straight working yarn. */
export function getTautYarn(anchor: Vec3, feed: Vec3): Vec3[] {
  return [
    anchor,
    lerpVectors(anchor, feed, ANCHOR_SPAN_LENGTH / getDistance(anchor, feed)),
    feed,
    getLeadEnd(feed),
  ];
}

export function appendWorkingYarn(strand: Strand, points: readonly Vec3[]): void {
  const startIndex = strand.pointCount;
  for (const point of points) appendPoint(strand, point);
  measureDistances(strand, startIndex);
  colourFrom(strand, startIndex - 1, 'workingYarn');
}
