import {MathUtils} from 'three';

import type {Controls, ToolDefinition} from '@engine/clip/types';
import type {ToolPose} from '@engine/tools/pose';
import type {View} from '@engine/types';
import type {Vec3} from '@engine/vec3';

import type {ClipBuilder, ControlChanges} from '../../solver/ClipBuilder';
import type {Position} from '../poses';
import {NO_LEAN, type Lean} from './LeanRegion';

export type CrochetControls = {
  hook: ToolPose;
  guides: {
    /** The distance from the tip to the oldest loop on the hook. */
    loopDepth: number;
    /** 1 while an invisible latch closes the throat, so that the lip catches nothing but the yarn over. */
    latch: number;
    /** Rises by 1 during each yarn over. */
    wrapCount: number;
  };
  /** Of the last stitches, toward the hook. */
  lean: Lean;
  /** The far end of the working yarn. */
  feed: Position;
  view: Record<keyof View, number>;
};

export type CrochetBuilder = ClipBuilder<CrochetControls>;
export type CrochetChanges = ControlChanges<CrochetControls>;

export const HOOK_DEFINITION: ToolDefinition = {name: 'hook', kind: 'hook', length: 105};

export const INITIAL_CONTROLS: CrochetControls = {
  hook: {x: 0, y: 0, z: 0, yaw: 0, pitch: 0, roll: 0.5, opacity: 1},
  guides: {loopDepth: 0, latch: 0, wrapCount: 0},
  lean: NO_LEAN,
  feed: {x: 0, y: 0, z: 0},
  view: {x: 0, y: 0, z: 0, radius: 20, yaw: 0, pitch: 0},
};

export function convertToVector({x, y, z}: Position): Vec3 {
  return [x, y, z];
}

/** Returns `waypoints` with `changes` added in equal parts, starting from the values of `controls`. */
export function blendChanges(
  controls: Controls,
  waypoints: ControlChanges<Controls>[],
  changes: CrochetChanges,
): ControlChanges<Controls>[] {
  return waypoints.map((waypoint, index) => {
    const blended = {...waypoint};
    for (const [group, fields = {}] of Object.entries(changes)) {
      for (const [field, target = controls[group][field]] of Object.entries(fields)) {
        const value = MathUtils.lerp(controls[group][field], target, (index + 1) / waypoints.length);
        blended[group] = {...blended[group], [field]: value};
      }
    }
    return blended;
  });
}
