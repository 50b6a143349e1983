import type {Vec3} from '../vec3';
import type {Bounds} from './types';

export function doBoundsOverlap({min, max}: Bounds, other: Bounds): boolean {
  for (let axis = 0; axis < 3; axis++)
    if (min[axis] > other.max[axis] || max[axis] < other.min[axis]) return false;
  return true;
}

export function mergeBounds(boxes: readonly Bounds[]): Bounds {
  const mapAxes = (getValue: (axis: number) => number): Vec3 => [getValue(0), getValue(1), getValue(2)];
  return {
    min: mapAxes(axis => Math.min(...boxes.map(({min}) => min[axis]))),
    max: mapAxes(axis => Math.max(...boxes.map(({max}) => max[axis]))),
  };
}
