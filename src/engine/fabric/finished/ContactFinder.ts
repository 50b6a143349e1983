// Tests whether the spline touches itself near two segments: on the segments first, and then on finer ones.
import {normalizeVector, type Vec3} from '../../vec3';
import {findApproach, SEGMENT_STRIDE, type Approach} from './segmentApproach';
import {getYarnDistance, writeSpanSegments, type SplinePoint} from './spline';
import type {SplineSegments} from './SplineSegments';

/** Yarn compresses where it crosses, down to this distance. */
const MIN_CLEARANCE = 1.3;
/** Covers the error of the coarse segments against the spline. */
const COARSE_CLEARANCE = 1.52;
const FINE_SEGMENT_LENGTH = 1.2;
/** Fine segments that are this close at one's end are centred there and measured again. */
const RECENTRING_CLEARANCE = 1.42;
const MAX_MEASUREMENT_COUNT = 3;
/** Two points closer than this along the yarn are not a contact. */
const MIN_YARN_SEPARATION = 3;

export interface Contact {
  first: SplinePoint;
  second: SplinePoint;
  distance: number;
  /** The unit vector from the second point to the first. */
  normal: Vec3;
}

/** A point of the spline, and the range of t of the fine segment around it. */
interface Probe extends SplinePoint {
  startT: number;
  stepT: number;
}

/** Whether a probe has stopped at an end of its fine segment, beyond which its span continues. */
function canAdvance({startT, stepT}: Probe, segmentT: number): boolean {
  return segmentT === -1 ? startT > 0 : segmentT === 1 && startT < 1 - stepT;
}

export class ContactFinder {
  private readonly approach: Approach = {firstT: 0, secondT: 0, x: 0, y: 0, z: 0};
  private readonly fineSegments = new Float32Array(2 * SEGMENT_STRIDE);
  private readonly first: Probe = {spanIndex: 0, t: 0, startT: 0, stepT: 0};
  private readonly second: Probe = {spanIndex: 0, t: 0, startT: 0, stepT: 0};

  constructor(private readonly segments: SplineSegments) {}

  /** The contact's points are valid until the next call. */
  findContact(firstIndex: number, secondIndex: number): Contact | null {
    const {approach} = this;
    if (!findApproach(this.segments.geometry, firstIndex, secondIndex, COARSE_CLEARANCE, approach))
      return null;
    // The two ends of one short segment are not a contact.
    const segmentDistance = firstIndex - secondIndex + (approach.firstT - approach.secondT) / 2;
    if (segmentDistance === 1 || segmentDistance === -1) return null;
    this.initializeProbe(this.first, firstIndex, approach.firstT);
    this.initializeProbe(this.second, secondIndex, approach.secondT);
    return this.refineContact();
  }

  private refineContact(): Contact | null {
    const {approach, segments, first, second} = this;
    for (let count = 0; count < MAX_MEASUREMENT_COUNT; count++) {
      this.writeFineSegment(first, 0);
      this.writeFineSegment(second, 1);
      if (!findApproach(this.fineSegments, 0, 1, RECENTRING_CLEARANCE, approach)) return null;
      const {firstT, secondT, x, y, z} = approach;
      first.t = first.startT + (first.stepT * (firstT + 1)) / 2;
      second.t = second.startT + (second.stepT * (secondT + 1)) / 2;
      const distance = Math.hypot(x, y, z);
      if (distance < MIN_CLEARANCE) {
        const separation = Math.abs(getYarnDistance(segments, first) - getYarnDistance(segments, second));
        return separation > MIN_YARN_SEPARATION
          ? {first, second, distance, normal: normalizeVector([x, y, z])}
          : null;
      }
      if (!canAdvance(first, firstT) && !canAdvance(second, secondT)) return null;
    }
    return null;
  }

  private initializeProbe(probe: Probe, segmentIndex: number, segmentT: number): void {
    const {spanIndices, spanStarts, chordLengths} = this.segments;
    const spanIndex = spanIndices[segmentIndex];
    const startIndex = spanStarts[spanIndex];
    probe.spanIndex = spanIndex;
    probe.t = (segmentIndex - startIndex + (segmentT + 1) / 2) / (spanStarts[spanIndex + 1] - startIndex);
    probe.stepT = 1 / Math.ceil(chordLengths[spanIndex] / FINE_SEGMENT_LENGTH);
  }

  private writeFineSegment(probe: Probe, segmentIndex: number): void {
    const {spanIndex, t, stepT} = probe;
    const centredT = t - stepT / 2;
    probe.startT = centredT < 0 ? 0 : centredT > 1 - stepT ? 1 - stepT : centredT;
    writeSpanSegments(this.segments, spanIndex, probe.startT, stepT, 1, this.fineSegments, segmentIndex);
  }
}
