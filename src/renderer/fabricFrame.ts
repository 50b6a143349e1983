import type {Fabric} from '@engine/types';
import {lerpVectors, subtractVectors} from '@engine/vec3';

import type {SceneFrame} from './types';

const MARGIN_FACTOR = 1.14;

/** Returns a frame that shows the whole of `fabric` from the right side. `aspect` is width / height. */
export function createFabricFrame({strand, bounds}: Fabric, aspect: number): SceneFrame {
  const [x, y, z] = lerpVectors(bounds.min, bounds.max, 0.5);
  const [width, height] = subtractVectors(bounds.max, bounds.min);
  const radius = (MARGIN_FACTOR * Math.max(width / Math.max(aspect, 1), height * Math.min(aspect, 1))) / 2;
  return {
    strands: [strand],
    isYarnCut: true,
    tools: [],
    view: {x, y, z, radius, yaw: 0, pitch: 0},
    fabricBounds: bounds,
  };
}
