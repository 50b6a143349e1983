import {MathUtils, PerspectiveCamera, Vector2} from 'three';

import type {View} from '@engine/types';

import {clampPitch} from './orbit';
import type {Orbit} from './types';

/** The tangent of half the field of view across the viewport's shorter side. */
const HALF_FOV_TANGENT = 0.24;

/** The near plane follows the distance, which keeps a 16-bit depth buffer precise around the target. */
const NEAR_PER_DISTANCE = 0.25;

/** In view radii behind the target. The fog bounds how much of a large fabric an edge-on view draws. */
const FOG_START = 2;
const FOG_END = 5;

export class OrbitCamera extends PerspectiveCamera {
  /** The size in pixels of one yarn radius at the target. */
  pixelsPerUnit = 1;
  fogStart = 0;
  readonly viewportSize = new Vector2();
  private shorterSide = 1;

  setViewportSize(width: number, height: number): void {
    this.shorterSide = Math.min(width, height);
    this.viewportSize.set(width, height);
    this.aspect = width / height;
    this.fov = 2 * MathUtils.radToDeg(Math.atan((HALF_FOV_TANGENT * height) / this.shorterSide));
  }

  /** The size of one pixel at unit depth. */
  getPixelAngle(): number {
    return (2 * HALF_FOV_TANGENT) / this.shorterSide;
  }

  setPose(view: View, orbit: Orbit, isMirrored: boolean): void {
    const sign = isMirrored ? -1 : 1;
    const yaw = sign * view.yaw + orbit.yaw;
    const pitch = clampPitch(view.pitch + orbit.pitch);
    const radius = view.radius * orbit.distance;
    const distance = radius / HALF_FOV_TANGENT;
    this.rotation.set(-pitch, yaw, 0, 'YXZ');
    this.position.set(sign * view.x, view.y, view.z);
    this.translateZ(distance);
    this.near = distance * NEAR_PER_DISTANCE;
    this.fogStart = distance + FOG_START * radius;
    this.far = distance + FOG_END * radius;
    this.pixelsPerUnit = 1 / (distance * this.getPixelAngle());
    this.updateProjectionMatrix();
    this.updateMatrixWorld();
  }
}
