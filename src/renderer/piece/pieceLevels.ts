import type {Tessellation} from '../yarn/chunkGeometry';
import {getLevelVertexCount, TUBE_LEVELS, type DetailLevel} from '../yarn/detailLevels';

const createRibbon = (segmentCount: number): Tessellation => ({
  segmentCount,
  sideCount: 1,
  hasSharedRings: true,
});

const FINE_RIBBON = createRibbon(3);
const MEDIUM_RIBBON = createRibbon(2);
const COARSE_RIBBON = createRibbon(1);

const COARSE_HALO_LEVEL: DetailLevel = {minPixelsPerUnit: 0, core: COARSE_RIBBON, halo: COARSE_RIBBON};
const NO_HALO_LEVEL: DetailLevel = {minPixelsPerUnit: 0, core: COARSE_RIBBON, halo: null};

/** Shared rings halve the vertices of the coarsest ribbon, but twist its plies unevenly, which shows when it is large. */
export const PIECE_LEVELS: readonly DetailLevel[] = [
  ...TUBE_LEVELS,
  {minPixelsPerUnit: 2, core: {segmentCount: 3, sideCount: 1}, halo: FINE_RIBBON},
  {minPixelsPerUnit: 0, core: MEDIUM_RIBBON, halo: MEDIUM_RIBBON},
  {minPixelsPerUnit: 0, core: MEDIUM_RIBBON, halo: COARSE_RIBBON},
  COARSE_HALO_LEVEL,
  NO_HALO_LEVEL,
];

/** Tiles that do not fit at this cost stay cells. A tube gives up its far wall, which is mostly hidden, before its halo. */
export function getMinChunkVertexCount(isCircular: boolean): number {
  return getLevelVertexCount(isCircular ? COARSE_HALO_LEVEL : NO_HALO_LEVEL);
}
