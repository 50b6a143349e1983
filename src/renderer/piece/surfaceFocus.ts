import {Vector3} from 'three';

import type {Piece} from '@engine/piece/types';
import type {View} from '@engine/types';

import {clampPitch} from '../orbit';
import type {Orbit} from '../types';

/**
 * Moves the target of `view` toward the camera as it zooms in, as far as the cylinder that bounds a circular
 * piece. The camera then approaches the piece's wall instead of passing through it.
 */
export function focusOnSurface({isCircular, bounds: {min, max}}: Piece, view: View, orbit: Orbit): View {
  if (!isCircular) return view;
  const yaw = view.yaw + orbit.yaw;
  const pitch = clampPitch(view.pitch + orbit.pitch);
  const direction = new Vector3().setFromSphericalCoords(1, Math.PI / 2 - pitch, yaw);
  const radius = Math.max(max[0] - min[0], max[2] - min[2]) / 2;
  const lateralOffset = view.x * Math.cos(yaw) - view.z * Math.sin(yaw);
  const forwardOffset = view.x * Math.sin(yaw) + view.z * Math.cos(yaw);
  const wallDistance =
    (Math.sqrt(Math.max(radius ** 2 - lateralOffset ** 2, 0)) - forwardOffset) / Math.cos(pitch);
  const endDistance = pitch === 0 ? Infinity : ((pitch > 0 ? max[1] : min[1]) - view.y) / Math.sin(pitch);
  const shift = Math.min(wallDistance, endDistance) * Math.max(1 - orbit.distance, 0);
  const {x, y, z} = direction.multiplyScalar(shift).add(view);
  return {...view, x, y, z};
}
