import {getChunkVertexCount, type Tessellation} from './chunkGeometry';

/** Per frame. */
export const MAX_VERTEX_COUNT = 250_000;
const TOOL_VERTEX_COUNT = 20_000;

export interface DetailLevel {
  /** The least size of a yarn radius on screen at which this level is worth its cost. */
  minPixelsPerUnit: number;
  core: Tessellation;
  halo: Tessellation | null;
}

const FINE_RIBBON: Tessellation = {segmentCount: 4, sideCount: 1};
const MEDIUM_RIBBON: Tessellation = {segmentCount: 2, sideCount: 1};
const COARSE_RIBBON: Tessellation = {segmentCount: 1, sideCount: 1};

export const TUBE_LEVELS: readonly DetailLevel[] = [
  {minPixelsPerUnit: 16, core: {segmentCount: 6, sideCount: 10}, halo: {segmentCount: 6, sideCount: 1}},
  {minPixelsPerUnit: 7, core: {segmentCount: 4, sideCount: 8}, halo: FINE_RIBBON},
  {minPixelsPerUnit: 4, core: {segmentCount: 3, sideCount: 6}, halo: {segmentCount: 3, sideCount: 1}},
];

const DETAIL_LEVELS: readonly DetailLevel[] = [
  ...TUBE_LEVELS,
  {minPixelsPerUnit: 2, core: FINE_RIBBON, halo: FINE_RIBBON},
  {minPixelsPerUnit: 0, core: MEDIUM_RIBBON, halo: MEDIUM_RIBBON},
  {minPixelsPerUnit: 0, core: MEDIUM_RIBBON, halo: COARSE_RIBBON},
  {minPixelsPerUnit: 0, core: COARSE_RIBBON, halo: COARSE_RIBBON},
];

export function getLevelVertexCount({core, halo}: DetailLevel): number {
  return getChunkVertexCount(core) + (halo ? getChunkVertexCount(halo) : 0);
}

/** Returns the first of `levels` that suits the zoom and has at most `maxVertexCount` per chunk, or the last. */
export function findDetailLevel(
  levels: readonly DetailLevel[],
  maxVertexCount: number,
  pixelsPerUnit: number,
): DetailLevel {
  return (
    levels.find(
      level => pixelsPerUnit >= level.minPixelsPerUnit && getLevelVertexCount(level) <= maxVertexCount,
    ) ?? levels[levels.length - 1]
  );
}

/** Returns the finest level that draws `chunkCount` chunks of a motion's yarn within the vertex budget. */
export function selectDetailLevel(chunkCount: number, pixelsPerUnit: number, detail: number): DetailLevel {
  const vertexBudget = (MAX_VERTEX_COUNT - TOOL_VERTEX_COUNT) * detail;
  return findDetailLevel(DETAIL_LEVELS, vertexBudget / chunkCount, pixelsPerUnit * detail);
}
