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

/** A strand's last chunks, which are the rows next to the needles. */
export const NEAR_CHUNK_COUNT = 48;
const NEAR_BUDGET_SHARE = 0.4;

/** Returns the levels of a motion's near chunks and of the others, which together keep within the vertex budget. */
export function selectDetailLevels(
  chunkCounts: readonly number[],
  pixelsPerUnit: number,
  detail: number,
): {near: DetailLevel; far: DetailLevel} {
  const budget = (MAX_VERTEX_COUNT - TOOL_VERTEX_COUNT) * detail;
  const totalCount = chunkCounts.reduce((sum, count) => sum + count, 0);
  const nearCount = chunkCounts.reduce((sum, count) => sum + Math.min(count, NEAR_CHUNK_COUNT), 0);
  const findLevel = (maxVertexCount: number): DetailLevel =>
    findDetailLevel(DETAIL_LEVELS, maxVertexCount, pixelsPerUnit * detail);
  const common = findLevel(budget / totalCount);
  if (nearCount >= NEAR_BUDGET_SHARE * totalCount) return {near: common, far: common};
  const near = findLevel((NEAR_BUDGET_SHARE * budget) / nearCount);
  const farVertexCount = (budget - nearCount * getLevelVertexCount(near)) / (totalCount - nearCount);
  const far = findLevel(farVertexCount);
  return getLevelVertexCount(far) <= farVertexCount ? {near, far} : {near: common, far: common};
}
