import type {Capsule, Tool, ToolKind} from '../types';
import {transformVector} from '../vec3';
import {getHandCapsules} from './hand';
import {getHookCapsules} from './hook';
import {getMarkerCapsules} from './marker';
import {getNeedleCapsules} from './needle';

const CAPSULE_GETTERS: Record<ToolKind, (tool: Tool) => Capsule[]> = {
  needle: getNeedleCapsules,
  hook: getHookCapsules,
  marker: getMarkerCapsules,
  hand: getHandCapsules,
};

/** Returns the tool's collision shape in its own coordinates. */
export function getLocalCapsules(tool: Tool): Capsule[] {
  return CAPSULE_GETTERS[tool.kind](tool);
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
