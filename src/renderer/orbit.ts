import type {Orbit} from './types';

export const DEFAULT_ORBIT: Orbit = {yaw: 0, pitch: 0, distance: 1};

export const MIN_DISTANCE = 0.5;
export const MAX_DISTANCE = 3;

const MAX_PITCH = (80 * Math.PI) / 180;

export function clampPitch(pitch: number): number {
  return Math.min(Math.max(pitch, -MAX_PITCH), MAX_PITCH);
}
