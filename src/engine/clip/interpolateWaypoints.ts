import type {Controls} from './types';

/** The harmonic mean of two slopes, or 0 at an extremum (Fritsch and Butland 1984), so nothing overshoots. */
function getMonotoneSlope(before: number, after: number): number {
  return before * after > 0 ? (2 * before * after) / (before + after) : 0;
}

/** Sets `controls` to the point at `progress` in [0, 1] of a smooth path through equally timed waypoints. */
export function interpolateWaypoints(
  channels: readonly string[][],
  waypoints: readonly number[][],
  progress: number,
  controls: Controls,
): void {
  const spanCount = waypoints.length - 1;
  const spanIndex = Math.min(Math.floor(progress * spanCount), spanCount - 1);
  const t = progress * spanCount - spanIndex;
  const start = waypoints[spanIndex];
  const end = waypoints[spanIndex + 1];
  for (let index = 0; index < channels.length; index++) {
    const delta = end[index] - start[index];
    const before = spanIndex > 0 ? start[index] - waypoints[spanIndex - 1][index] : delta;
    const after = spanIndex < spanCount - 1 ? waypoints[spanIndex + 2][index] - end[index] : delta;
    const startExcess = getMonotoneSlope(before, delta) - delta;
    const endExcess = getMonotoneSlope(delta, after) - delta;
    const channel = channels[index];
    controls[channel[0]][channel[1]] =
      start[index] + t * (delta + (1 - t) * (startExcess * (1 - t) - endExcess * t));
  }
}
