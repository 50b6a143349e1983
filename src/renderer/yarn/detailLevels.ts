import {getChunkVertexCount, type Tessellation} from './chunkGeometry';

/** Leaves 20,000 of a frame's 250,000 vertices to the tools. */
export const MAX_YARN_VERTEX_COUNT = 230_000;

export interface DetailLevel {
  /** The least size of a yarn radius on screen at which this level is worth its cost. */
  minPixelsPerUnit: number;
  core: Tessellation;
  halo: Tessellation;
}

const FINE_RIBBON: Tessellation = {segmentCount: 4, sideCount: 1};
const MEDIUM_RIBBON: Tessellation = {segmentCount: 2, sideCount: 1};
const COARSE_RIBBON: Tessellation = {segmentCount: 1, sideCount: 1};

const DETAIL_LEVELS: readonly DetailLevel[] = [
  {minPixelsPerUnit: 16, core: {segmentCount: 6, sideCount: 10}, halo: {segmentCount: 6, sideCount: 1}},
  {minPixelsPerUnit: 7, core: {segmentCount: 4, sideCount: 8}, halo: FINE_RIBBON},
  {minPixelsPerUnit: 4, core: {segmentCount: 3, sideCount: 6}, halo: {segmentCount: 3, sideCount: 1}},
  {minPixelsPerUnit: 2, core: FINE_RIBBON, halo: FINE_RIBBON},
  {minPixelsPerUnit: 0, core: MEDIUM_RIBBON, halo: MEDIUM_RIBBON},
  {minPixelsPerUnit: 0, core: MEDIUM_RIBBON, halo: COARSE_RIBBON},
];

const COARSEST_LEVEL: DetailLevel = {minPixelsPerUnit: 0, core: COARSE_RIBBON, halo: COARSE_RIBBON};

/** Returns the finest level that suits the zoom and draws `chunkCount` chunks within the vertex budget. */
export function selectDetailLevel(chunkCount: number, pixelsPerUnit: number, detail: number): DetailLevel {
  return (
    DETAIL_LEVELS.find(
      ({minPixelsPerUnit, core, halo}) =>
        pixelsPerUnit * detail >= minPixelsPerUnit &&
        chunkCount * (getChunkVertexCount(core) + getChunkVertexCount(halo)) <=
          MAX_YARN_VERTEX_COUNT * detail,
    ) ?? COARSEST_LEVEL
  );
}
