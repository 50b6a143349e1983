import type {Capsule, Tool, ToolKind} from '../types';
import {transformVector} from '../vec3';
import {getHandCapsules} from './hand';
import {getHookCapsules} from './hook';
import {getNeedleCapsules} from './needle';

const CAPSULE_GETTERS: Partial<Record<ToolKind, (tool: Tool) => Capsule[]>> = {
  needle: getNeedleCapsules,
  hook: getHookCapsules,
  hand: getHandCapsules,
};

/** Returns the tool's collision shape in its own coordinates. */
export function getLocalCapsules(tool: Tool): Capsule[] {
  return CAPSULE_GETTERS[tool.kind]!(tool);
}

/** Returns the tool's collision shape in scene coordinates. */
export function getToolCapsules(tool: Tool): Capsule[] {
  return getLocalCapsules(tool).map(({start, end, startRadius, endRadius}) => ({
    start: transformVector(tool.matrix, start),
    end: transformVector(tool.matrix, end),
    startRadius,
    endRadius,
  }));
}
