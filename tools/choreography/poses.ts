import type {ToolPose} from '@engine/tools/pose';
import type {Vec3} from '@engine/vec3';

export type Position = Pick<ToolPose, 'x' | 'y' | 'z'>;
export type Direction = Pick<ToolPose, 'yaw' | 'pitch'>;

export function convertToPosition([x, y, z]: Vec3): Position {
  return {x, y, z};
}

/** Returns the pose in which a needle's or hook's axis passes through `point` at `depth` from its tip. */
export function aimTool([x, y, z]: Vec3, depth: number, {yaw, pitch}: Direction): Position & Direction {
  const reach = depth * Math.cos(pitch);
  return {
    x: x - reach * Math.cos(yaw),
    y: y - depth * Math.sin(pitch),
    z: z - reach * Math.sin(yaw),
    yaw,
    pitch,
  };
}
