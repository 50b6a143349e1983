import {MathUtils, Matrix4, Vector3} from 'three';

import {subtractVectors, transformVector, type Vec3} from '@engine/vec3';

import type {Stitch} from './stitchPaths';

/** A rotation of a stitch's +y toward its direction (x, z), by the length of that vector in radians. */
export type Lean = {x: number; z: number};

export const NO_LEAN: Lean = {x: 0, z: 0};

const MAX_LEAN_ANGLE = 0.75;
/** From a crown to the center of a snug loop on the hook. */
const SNUG_DISTANCE = 6;
/** From the stitch's foot to the axis of the rotation. */
const PIVOT_HEIGHT = 1.5;
/** The rotation phases in between these heights above its axis. */
const BEND_START_HEIGHT = 0.5;
const BEND_END_HEIGHT = 6.5;
/** Along the row, the rotation fades out beyond this distance from the crown. */
const RIGID_HALF_WIDTH = 4;
const FADE_LENGTH_AHEAD = 9;
const FADE_LENGTH_BEHIND_PER_HEIGHT = 1.75;

/**
 * The space around the last stitch of a row, which the loop on the hook pulls over instead of stretching.
 * Arguments and results are in work coordinates.
 */
export class LeanRegion {
  /** Maps local coordinates, which have the row along x and the pivot at the origin. */
  private readonly matrix: Matrix4;
  private readonly inverse: Matrix4;
  private readonly localCrown: Vec3;

  constructor({shape, transformPoint}: Stitch) {
    const [rowX, rowY] = subtractVectors(transformPoint([1, 0, 0]), transformPoint([-1, 0, 0]));
    this.matrix = new Matrix4()
      .makeRotationZ(Math.atan2(rowY, rowX))
      .setPosition(...transformPoint([0, PIVOT_HEIGHT, 0]));
    this.inverse = this.matrix.clone().invert();
    this.localCrown = transformVector(this.inverse, transformPoint(shape.crown));
  }

  /** Returns the share of a lean's angle, in [0, 1], by which `point` rotates. */
  getWeight(point: Vec3): number {
    const [x, y] = transformVector(this.inverse, point);
    const [crownX, crownY] = this.localCrown;
    const fadeLength = x > crownX ? FADE_LENGTH_BEHIND_PER_HEIGHT * crownY : FADE_LENGTH_AHEAD;
    const fade = MathUtils.smoothstep(Math.abs(x - crownX) - RIGID_HALF_WIDTH, 0, fadeLength);
    return (1 - fade) * MathUtils.smoothstep(y, BEND_START_HEIGHT, BEND_END_HEIGHT);
  }

  leanPoint(point: Vec3, {x, z}: Lean): Vec3 {
    const angle = Math.hypot(x, z) * this.getWeight(point);
    if (angle === 0) return point;
    const [localX, localY, localZ] = transformVector(this.inverse, point);
    const offset = new Vector3(0, localY, localZ).applyAxisAngle(new Vector3(z, 0, -x).normalize(), angle);
    return transformVector(this.matrix, [localX + offset.x, offset.y, offset.z]);
  }

  /** Returns the least lean that brings the crown within SNUG_DISTANCE of `loopCenter`, up to MAX_LEAN_ANGLE. */
  getLeanToward(loopCenter: Vec3): Lean {
    const [crownX, crownY, crownZ] = this.localCrown;
    const crown = new Vector3(0, crownY, crownZ);
    const center = new Vector3(...subtractVectors(transformVector(this.inverse, loopCenter), [crownX, 0, 0]));
    const snugCosine =
      (crown.lengthSq() + center.lengthSq() - SNUG_DISTANCE ** 2) / (2 * crown.length() * center.length());
    const excessAngle = crown.angleTo(center) - Math.acos(MathUtils.clamp(snugCosine, -1, 1));
    const {x, z} = center.setY(0).setLength(MathUtils.clamp(excessAngle, 0, MAX_LEAN_ANGLE));
    return {x, z};
  }
}
