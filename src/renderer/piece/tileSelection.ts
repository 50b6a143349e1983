import {Frustum, type Matrix4} from 'three';

import type {OrbitCamera} from '../OrbitCamera';
import type {CachedTile} from './PieceCache';

/** At the coarsest level: one ribbon segment, and its share of the chunks' ends. */
const VERTICES_PER_SPAN = 25 / 11;

/** In square yarn radii. Stockinette has 2.6, and textured fabric and crochet are denser. */
const SPAN_AREA = 20 / 11;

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
  spansPerStitch: number,
): CachedTile[] {
  const maxSpanCount = Math.max(vertexBudget, 0) / VERTICES_PER_SPAN;
  const spanCount = spansPerStitch * visibleTiles.reduce((sum, {cellCount}) => sum + cellCount, 0);
  const {x: width, y: height} = camera.viewportSize;
  const minPixelsPerUnit =
    spanCount <= maxSpanCount ? 0 : Math.sqrt((width * height) / (maxSpanCount * SPAN_AREA));
  const maxDistance = 1 / (Math.max(minPixelsPerUnit, MIN_PIXELS_PER_UNIT) * camera.getPixelAngle());
  return visibleTiles
    .map(tile => ({tile, distance: tile.box.distanceToPoint(camera.position)}))
    .filter(({distance}) => distance < maxDistance)
    .sort((first, second) => first.distance - second.distance)
    .map(({tile}) => tile);
}
