// How much room each stitch takes at rest, and the least in which its yarn stays clear of its neighbours'.
import {getCourseDirection, NO_LOOP, type LoopGraph} from '../loopGraph';
import {getFaceStep, getLegClimb, type Relief} from './relief';

export const K = {
  width: 6,
  minWidth: 5.8,
  height: 4.8,
  ridgeHeight: 3.75,
  yoWidth: 7.8,
  minYoWidth: 6.5,
  yoHeight: 6.4,
  maxPull: 2.2,
  ridgeWidth: 0.25,
  ribHeight: 0.35,
  flareLean: 1.1,
  longLean: 5.8,
  freeLean: 1.1,
  minHeight: 3.6,
};
export const G = {
  crossing: 0.6,
  stackWidth: 0.3,
  stackCross: 0.6,
  pullPerDepth: 0.7,
  freeDepth: 1.3,
  flatRise: 0.4,
  perLean: 0.42,
  perLongLean: 0.8,
  stackRise: 0.2,
  footStackRise: 0.25,
  stackLean: 0.03,
  footDive: 0.3,
  stackDive: 0.3,
  headDive: 0.4,
  crossLean: 0.25,
  footCrossLean: 0,
  crossRise: 0.25,
  yoRise: 1.2,
  yoLean: 0.08,
  leanGap: 0.04,
  crossLeanGap: 0.35,
  stackLeanGap: 0,
  depthGap: 0.05,
  bendGap: 1.6,
  sineGap: 0.6,
  bumpGap: 0,
};

/** Arrays are indexed by loopIndex. A gap is to the next node of the course; a rise and a lean are to the child. */
export interface Gauge {
  gaps: Float32Array;
  minGaps: Float32Array;
  gapsPerLean: Float32Array;
  rises: Float32Array;
  minRises: Float32Array;
  risesPerLean: Float32Array;
  leans: Float32Array;
}

export function getMinRise({minRises, risesPerLean}: Gauge, loopIndex: number, lean: number): number {
  const distance = lean < 0 ? -lean : lean;
  if (distance <= K.freeLean) return minRises[loopIndex];
  const rise = minRises[loopIndex] + (distance - K.freeLean) * risesPerLean[loopIndex];
  return distance > K.longLean ? rise + (distance - K.longLean) * G.perLongLean : rise;
}

export function getMinHeight(
  {minRises, risesPerLean}: Gauge,
  loopIndex: number,
  deltaX: number,
  sine: number,
  cosine: number,
): number {
  const solve = (intercept: number, slope: number): number =>
    (intercept + deltaX * (sine + slope * cosine)) / Math.max(0.4, cosine - slope * sine);
  const slope = risesPerLean[loopIndex];
  const intercept = minRises[loopIndex] - K.freeLean * slope;
  const longIntercept = intercept - K.longLean * G.perLongLean;
  return Math.max(
    solve(minRises[loopIndex], 0),
    solve(intercept, slope),
    solve(intercept, -slope),
    solve(longIntercept, slope + G.perLongLean),
    solve(longIntercept, -slope - G.perLongLean),
  );
}

function getDepthStep({z, courseSlopes}: Relief, fromIndex: number, toIndex: number): number {
  return (
    z[toIndex] - z[fromIndex] - (courseSlopes[fromIndex] + courseSlopes[toIndex]) * (toIndex - fromIndex) * 2
  );
}

/** Returns how far a knit column may slide in front of the purl column beside it. */
function getOverlap(graph: LoopGraph, relief: Relief, loopIndex: number, step: number): number {
  const {children, firstParents, parentCounts} = graph;
  const getDepth = (fromIndex: number, toIndex: number): number => {
    if (fromIndex === NO_LOOP) return Infinity;
    const stackDepth = parentCounts[fromIndex] + parentCounts[toIndex] - 2;
    return Math.abs(fromIndex - toIndex) === 1
      ? getDepthStep(relief, fromIndex, toIndex) * step - 1.5 * Math.abs(stackDepth)
      : 0;
  };
  const depth = Math.min(
    getDepth(loopIndex, loopIndex + 1),
    getDepth(children[loopIndex], children[loopIndex + 1]) + 0.5,
    getDepth(firstParents[loopIndex], firstParents[loopIndex + 1]) + 0.5,
  );
  return Math.min(K.maxPull, Math.max(0, depth - G.freeDepth) * G.pullPerDepth);
}

function measureGaps(graph: LoopGraph, relief: Relief, {gaps, minGaps, gapsPerLean}: Gauge): void {
  const {courseCount, courseStarts, children, faces, parentCounts} = graph;
  for (let courseIndex = 0; courseIndex < courseCount; courseIndex++) {
    for (
      let loopIndex = courseStarts[courseIndex];
      loopIndex < courseStarts[courseIndex + 1] - 1;
      loopIndex++
    ) {
      const childIndex = children[loopIndex];
      const step = getFaceStep(graph, loopIndex, loopIndex + 1);
      const stackCount = Math.max(parentCounts[loopIndex], 1) + Math.max(parentCounts[loopIndex + 1], 1) - 2;
      const isEyelet = faces[loopIndex] === 0 || faces[loopIndex + 1] === 0;
      const depth = getDepthStep(relief, loopIndex, loopIndex + 1);
      let minGap =
        (isEyelet ? K.minYoWidth : K.minWidth) + stackCount * (step === 0 ? G.stackWidth : G.stackCross);
      let gap = K.width;
      if (step !== 0)
        gap = minGap +=
          G.crossing + Math.max(0, -depth * step) * G.bumpGap - getOverlap(graph, relief, loopIndex, step);
      else minGap += Math.abs(depth) * G.depthGap;
      if (getFaceStep(graph, loopIndex, childIndex) !== 0) gap += K.ridgeWidth;
      if (isEyelet) gap = K.yoWidth;
      if (childIndex !== NO_LOOP && childIndex === children[loopIndex + 1]) gap = minGap;
      minGaps[loopIndex] = minGap;
      gaps[loopIndex] = Math.max(gap, minGap);
      gapsPerLean[loopIndex] = (step === 0 ? G.leanGap : G.crossLeanGap) + stackCount * G.stackLeanGap;
    }
  }
}

/** Stretches a course that is narrower than its neighbour, so that a rib flares gradually into wider fabric. */
function flareCourse(
  {courseStarts, children, firstParents}: LoopGraph,
  gaps: Float32Array,
  courseIndex: number,
  isUpward: boolean,
): void {
  const neighbours = isUpward ? firstParents : children;
  const startIndex = courseStarts[courseIndex];
  const lastIndex = courseStarts[courseIndex + 1] - 1;
  const getExcess = (loopIndex: number): number => {
    const neighbourIndex = neighbours[loopIndex + 1];
    return neighbourIndex === NO_LOOP
      ? 0
      : Math.min(gaps[neighbourIndex], K.width) - Math.min(gaps[loopIndex], K.width);
  };
  let drift = 0;
  let minDrift = 0;
  let maxDrift = 0;
  for (let loopIndex = startIndex; loopIndex < lastIndex; loopIndex++) {
    drift += getExcess(loopIndex);
    if (drift < minDrift) minDrift = drift;
    if (drift > maxDrift) maxDrift = drift;
  }
  const stretch = 1 - (2 * K.flareLean) / (maxDrift - minDrift);
  if (stretch <= 0) return;
  for (let loopIndex = startIndex; loopIndex < lastIndex; loopIndex++)
    gaps[loopIndex] += Math.max(0, getExcess(loopIndex)) * stretch;
}

function measureRises(graph: LoopGraph, {z}: Relief, {rises, minRises, risesPerLean, leans}: Gauge): void {
  const {courseCount, courseStarts, children, faces, firstParents, parentCounts} = graph;
  for (let courseIndex = 0; courseIndex < courseCount - 1; courseIndex++) {
    const endIndex = courseStarts[courseIndex + 1];
    const direction = getCourseDirection(courseIndex);
    for (let loopIndex = courseStarts[courseIndex]; loopIndex < endIndex; loopIndex++) {
      const childIndex = children[loopIndex];
      const childFace = faces[childIndex];
      const headStack = parentCounts[childIndex] - 1;
      const footStack = parentCounts[loopIndex] - 1;
      const isRidge = faces[loopIndex] === -childFace;
      const isYarnOver = footStack < 0;
      const crossingCount =
        Number(childIndex > endIndex && faces[childIndex - 1] === -childFace) +
        Number(childIndex + 1 < courseStarts[courseIndex + 2] && faces[childIndex + 1] === -childFace);
      rises[loopIndex] = isYarnOver
        ? K.yoHeight
        : (isRidge ? K.ridgeHeight : K.height) + crossingCount * K.ribHeight;
      const climb = z[childIndex] - z[loopIndex] + getLegClimb(graph, loopIndex);
      const footDive =
        Math.max(0, -climb * faces[loopIndex]) * (G.footDive + (headStack > 0 ? G.stackDive : 0));
      const headDive = Math.max(0, climb * childFace) * G.headDive;
      const isFootCrowded =
        faces[loopIndex - 1] === -faces[loopIndex] ||
        faces[loopIndex + 1] === -faces[loopIndex] ||
        parentCounts[loopIndex - 1] > 1 ||
        parentCounts[loopIndex + 1] > 1;
      minRises[loopIndex] =
        K.minHeight +
        (isRidge ? 0 : G.flatRise) +
        Math.max(footDive, headDive) +
        headStack * G.stackRise +
        (isYarnOver ? G.yoRise : footStack * G.footStackRise) +
        (crossingCount ? G.crossRise : 0);
      risesPerLean[loopIndex] =
        G.perLean +
        (crossingCount ? G.crossLean : 0) +
        (isFootCrowded ? G.footCrossLean : 0) +
        (isYarnOver ? G.yoLean : 0) +
        (headStack ? G.stackLean : 0);
      leans[loopIndex] = (firstParents[childIndex] - headStack / 2 - loopIndex) * direction * K.minWidth;
    }
  }
}

export function measureGauge(graph: LoopGraph, relief: Relief): Gauge {
  const {loopCount, courseCount} = graph;
  const gauge = {
    gaps: new Float32Array(loopCount).fill(K.width),
    minGaps: new Float32Array(loopCount),
    gapsPerLean: new Float32Array(loopCount),
    rises: new Float32Array(loopCount),
    minRises: new Float32Array(loopCount),
    risesPerLean: new Float32Array(loopCount),
    leans: new Float32Array(loopCount),
  };
  measureGaps(graph, relief, gauge);
  measureRises(graph, relief, gauge);
  for (let courseIndex = 1; courseIndex < courseCount; courseIndex++)
    flareCourse(graph, gauge.gaps, courseIndex, true);
  for (let courseIndex = courseCount - 2; courseIndex >= 0; courseIndex--)
    flareCourse(graph, gauge.gaps, courseIndex, false);
  return gauge;
}
