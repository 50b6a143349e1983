// The size of each round. Its outline is a stadium: the points at `radius` from a straight spine.
import {clamp} from '../../scalars';
import type {CrochetGraph} from '../graph/types';
import type {Sheet} from './sheet';
import {STITCH_WIDTH} from './stitchSizes';
import {roundProfile, type ProfilePoint} from './stuffing';

/** Between these changes of radius per unit of wale, stitches give enough for the fabric to lie flat. */
const MIN_FLAT_SLOPE = 0.87;
const MAX_FLAT_SLOPE = 1.3;
/** The rounds around it hold one round flat down to this slope. */
const MIN_HELD_SLOPE = 0.6;
/** The first rounds stretch by up to this radius to pass around the bulk of their ring or chain. */
const MAX_CENTER_SLACK = 4;
/** Stuffing shortens the spine by this much per unit of wale, once the rounds grow at less than MAX_WALL_SLOPE. */
const SPINE_RELEASE = 0.4;
const MAX_WALL_SLOPE = 0.5;
/** The most that the slope reverses in one round. In a sharper fold the two layers would overlap. */
const MAX_FOLD = 1.2;

export interface ProfileRound extends ProfilePoint {
  halfSpine: number;
  /** The factor on the rest widths of the round's stitches. */
  stretch: number;
  /** The round's length over its outline's. Above 1 it ruffles. */
  fullness: number;
  /** The change of radius per unit of wale at which the fabric below the round is flat. */
  flatSlope: number;
}

/** Returns one entry per course. */
export function computeProfile(graph: CrochetGraph, sheet: Sheet, isStuffed: boolean): ProfileRound[] {
  const profile = measureRounds(graph, sheet, isStuffed);
  const restRadii = profile.map(({radius}) => radius);
  const centerCount = widenCenter(profile, restRadii);
  flattenDiscs(profile);
  for (let start = 0, end = 1; isStuffed && end < profile.length; end++) {
    if (end < profile.length - 1 && !sheet.courses[end + 1].isCreased) continue;
    if (roundProfile(profile.slice(start, end + 1)))
      for (const round of profile.slice(Math.max(start + 1, centerCount), end + 1)) round.flatSlope = 1;
    start = end;
  }
  openFolds(profile);
  const getPerimeter = ({halfSpine}: ProfileRound, radius: number): number =>
    2 * Math.PI * radius + 4 * halfSpine;
  for (let index = 1; index < profile.length; index++) {
    const round = profile[index];
    const perimeter = getPerimeter(round, round.radius);
    round.stretch = perimeter / getPerimeter(round, restRadii[index]);
    round.radius = Math.min(round.radius, profile[index - 1].radius + MAX_FLAT_SLOPE * round.pitch);
    round.fullness = perimeter / getPerimeter(round, round.radius);
  }
  return profile;
}

function flattenDiscs(profile: ProfileRound[]): void {
  const slopes = profile.slice(1).map(({radius, pitch}, index) => (radius - profile[index].radius) / pitch);
  slopes.forEach((slope, index) => {
    const nearSlopes = slopes.slice(Math.max(index - 1, 0), index + 2);
    const isHeld = nearSlopes.reduce((sum, value) => sum + value) >= MIN_FLAT_SLOPE * nearSlopes.length;
    if (isHeld) profile[index + 1].flatSlope = clamp(slope, MIN_HELD_SLOPE, MIN_FLAT_SLOPE);
  });
}

/** Widens each neck, and narrows each rim, that folds more sharply than MAX_FOLD. */
function openFolds(profile: ProfileRound[]): void {
  for (let index = 1; index < profile.length - 1; index++) {
    const [lower, round, upper] = profile.slice(index - 1, index + 2);
    const lowerSlope = (round.radius - lower.radius) / round.pitch;
    const upperSlope = (upper.radius - round.radius) / upper.pitch;
    const excess = upperSlope - lowerSlope - clamp(upperSlope - lowerSlope, -MAX_FOLD, MAX_FOLD);
    if (lowerSlope * upperSlope < 0) round.radius += excess / (1 / round.pitch + 1 / upper.pitch);
  }
}

function measureRounds(graph: CrochetGraph, {courses}: Sheet, isStuffed: boolean): ProfileRound[] {
  const hasSpine = !graph.courses[0].isRound;
  let halfSpine = hasSpine ? (STITCH_WIDTH * (graph.courses[0].nodes.length - 2)) / 2 : 0;
  return courses.map(({perimeter, pitch}, index) => {
    if (index > 1) {
      const lowerPerimeter = courses[index - 1].perimeter;
      const isWall = perimeter - lowerPerimeter < MAX_WALL_SLOPE * 2 * Math.PI * pitch;
      const release = isStuffed && isWall ? SPINE_RELEASE * pitch : 0;
      halfSpine = Math.max(halfSpine * Math.min(perimeter / lowerPerimeter, 1) - release, 0);
    }
    const radius = hasSpine && index === 0 ? 0 : Math.max((perimeter - 4 * halfSpine) / (2 * Math.PI), 1);
    return {radius, pitch, halfSpine, stretch: 1, fullness: 1, flatSlope: MIN_FLAT_SLOPE};
  });
}

/**
 * Widens the first rounds, as far as they grow like a disc, until they lie flat around their foundation.
 * Returns the first course that keeps its radius.
 */
function widenCenter(profile: ProfileRound[], restRadii: readonly number[]): number {
  const getSlope = (index: number): number =>
    index < profile.length ? (restRadii[index] - restRadii[index - 1]) / profile[index].pitch : 0;
  for (let index = 1, slack = MAX_CENTER_SLACK; index < profile.length; index++) {
    const round = profile[index];
    const flatness = clamp(Math.max(getSlope(index), getSlope(index + 1)) / MIN_FLAT_SLOPE, 0, 1);
    const deficit = profile[index - 1].radius + MIN_FLAT_SLOPE * round.pitch - round.radius;
    if (deficit <= 0 || flatness === 0) return index;
    slack = Math.min(slack, MAX_CENTER_SLACK * flatness ** 2);
    round.radius += Math.min(deficit, slack);
  }
  return profile.length;
}
