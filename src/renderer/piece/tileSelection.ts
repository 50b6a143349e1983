import {Frustum, type Matrix4} from 'three';

import type {OrbitCamera} from '../OrbitCamera';
import type {CachedTile} from './PieceCache';

/** At the coarsest level: 11 spans of one ribbon segment, and their share of the chunks' ends. */
const VERTICES_PER_STITCH = 25;

/** In square yarn radii. Stockinette has 29, and textured fabric is denser. */
const STITCH_AREA = 20;

/** Thinner yarn shimmers, and shows nothing that cells do not. */
const MIN_PIXELS_PER_UNIT = 1;

const frustum = new Frustum();

export function listVisibleTiles(
  tiles: readonly CachedTile[],
  projection: Matrix4,
  visibleRowCount: number,
): CachedTile[] {
  frustum.setFromProjectionMatrix(projection);
  return tiles.filter(
    ({box, firstRowIndex}) => firstRowIndex < visibleRowCount && frustum.intersectsBox(box),
  );
}

/**
 * Returns the tiles to draw as yarn, nearest first: all if they fit in `vertexBudget`, and otherwise those so near
 * that a viewport full of such stitches would fit. A piece that faces the camera changes to yarn as a whole.
 */
export function selectYarnTiles(
  visibleTiles: readonly CachedTile[],
  camera: OrbitCamera,
  vertexBudget: number,
): CachedTile[] {
  const maxStitchCount = Math.max(vertexBudget, 0) / VERTICES_PER_STITCH;
  const stitchCount = visibleTiles.reduce((sum, {cellCount}) => sum + cellCount, 0);
  const {x: width, y: height} = camera.viewportSize;
  const minPixelsPerUnit =
    stitchCount <= maxStitchCount ? 0 : Math.sqrt((width * height) / (maxStitchCount * STITCH_AREA));
  const maxDistance = 1 / (Math.max(minPixelsPerUnit, MIN_PIXELS_PER_UNIT) * camera.getPixelAngle());
  return visibleTiles
    .map(tile => ({tile, distance: tile.box.distanceToPoint(camera.position)}))
    .filter(({distance}) => distance < maxDistance)
    .sort((first, second) => first.distance - second.distance)
    .map(({tile}) => tile);
}
