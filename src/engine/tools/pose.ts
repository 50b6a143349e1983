import {Euler, Matrix4} from 'three';

import type {Tool, ToolKind} from '../types';

/** With every angle at 0 the tip points toward -x and the handle toward +x. Angles are in radians. */
export type ToolPose = {
  /** The tip's position. */
  x: number;
  y: number;
  z: number;
  /** Positive values swing the handle from +x toward the knitter. */
  yaw: number;
  /** Positive values raise the handle. */
  pitch: number;
  /** Positive values turn the tool's local +y toward its local +z. */
  roll: number;
  opacity: number;
};

const rotation = new Euler(0, 0, 0, 'YZX');

export function createTool(kind: ToolKind, length: number): Tool {
  return {kind, length, matrix: new Matrix4(), opacity: 1, joints: {}};
}

/** Fields of `pose` beyond those of ToolPose are the tool's joints. */
export function applyToolPose(tool: Tool, pose: Readonly<Record<string, number>>): void {
  tool.matrix.makeRotationFromEuler(rotation.set(pose.roll, -pose.yaw, pose.pitch));
  tool.matrix.setPosition(pose.x, pose.y, pose.z);
  tool.opacity = pose.opacity;
  tool.joints = pose;
}
