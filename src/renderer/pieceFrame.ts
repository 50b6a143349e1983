import type {Piece} from '@engine/piece/types';
import {lerpVectors, subtractVectors} from '@engine/vec3';

import type {SceneFrame} from './types';

const MARGIN_FACTOR = 1.14;

/** Radians above the horizon. A circular piece is seen from higher up the flatter it is. */
const TUBE_PITCH = 0.3;
const DISC_PITCH = 1.2;

/** Returns a frame that shows the whole of `piece` from its right side. `aspect` is width / height. */
export function createPieceFrame(piece: Piece, aspect: number, visibleRowCount?: number): SceneFrame {
  const {min, max} = piece.bounds;
  const [x, y, z] = lerpVectors(min, max, 0.5);
  const [width, height, depth] = subtractVectors(max, min);
  const pitch = piece.isCircular ? Math.max(DISC_PITCH - (2 * height) / width, TUBE_PITCH) : 0;
  const projectedHeight = height * Math.cos(pitch) + depth * Math.sin(pitch);
  const diameter = Math.max(width / Math.max(aspect, 1), projectedHeight * Math.min(aspect, 1));
  const view = {x, y, z, radius: (MARGIN_FACTOR * diameter) / 2, yaw: 0, pitch};
  return {strands: [], isYarnCut: true, tools: [], view, piece, visibleRowCount};
}
