import type {Orbit} from './types';

export const DEFAULT_ORBIT: Orbit = {yaw: 0, pitch: 0, distance: 1};

export const MIN_DISTANCE = 0.5;
export const MAX_DISTANCE = 3;

const MAX_PITCH = (80 * Math.PI) / 180;

/** Fixed angles, in the convention of View. */
export const VIEW_PRESETS = {
  front: {yaw: 0, pitch: 0.5},
  above: {yaw: 0, pitch: MAX_PITCH},
  behind: {yaw: Math.PI, pitch: 0.35},
};

export type ViewPreset = keyof typeof VIEW_PRESETS;

export function clampPitch(pitch: number): number {
  return Math.min(Math.max(pitch, -MAX_PITCH), MAX_PITCH);
}
