import {MathUtils} from 'three';

import {addVectors, scaleVector, type Vec3} from '@engine/vec3';

import {aimNeedle, type KnittingStage, type NeedlePose, type StageLoop} from './KnittingStage';

/** The sign of z of a loop's right leg. A Western mount has it in front of the needle. */
export type Mount = 1 | -1;
export const WESTERN: Mount = 1;
export const REVERSED: Mount = -1;

/** The sign of z on the side from which the right needle enters, and toward which it draws the new loop. */
export type EntrySide = 1 | -1;
export const FROM_FRONT: EntrySide = 1;
export const FROM_BACK: EntrySide = -1;

/** The distance between loops that lie side by side on a needle. */
export const LOOP_PITCH = 2.2;

/** Half the distance between the legs of a loop that the right needle has not entered. */
const CLOSED_WIDTH = 1.4;
const CLOSED_FLARE = 0.45;

/** Returns the waypoints of a loop over a needle that lies along x, from its left leg to its right leg. */
export function getNeedleArc([x, y, z]: Vec3, mount: Mount, spread = 1, radius = 3.1): Vec3[] {
  return [-110, -60, 0, 60, 110].map(degrees => {
    const angle = MathUtils.degToRad(degrees);
    return [x + (spread * degrees) / 110, y + radius * Math.cos(angle), z + mount * radius * Math.sin(angle)];
  });
}

/** The geometry of loops that hold both needles, with the right needle crossing under the left. */
export class Insertion {
  /** Counted from the left needle's tip. */
  readonly loops: readonly StageLoop[];
  readonly side: EntrySide;
  readonly mount: Mount;
  /** True if the needle enters from the far side of the near leg, as for a knit, which opens loops to a figure eight. */
  readonly isCrosswise: boolean;
  readonly center: Vec3;
  readonly yawDegrees: number;

  constructor(loops: readonly StageLoop[], side: EntrySide, mount: Mount = WESTERN) {
    this.loops = loops;
    this.side = side;
    this.mount = mount;
    this.isCrosswise = side === mount;
    const portSum = loops.reduce((sum, {ports}) => sum + ports[0][0] + ports[1][0], 0);
    const x = portSum / (2 * loops.length);
    this.center = [x, 4.8 + 1.1 * (loops.length - 1) ** 2 - 0.25 * x, 0];
    this.yawDegrees = side * (this.isCrosswise ? 55 : 42);
  }

  /** The loops in the order that the needle enters them. The first ends on the stitch's knit face. */
  getEntryOrder(): readonly StageLoop[] {
    return this.isCrosswise ? [...this.loops].reverse() : this.loops;
  }

  getLeftY(): number {
    return this.center[1] + (this.isCrosswise ? 6 : 5.6);
  }

  /** The depth at which the right needle's tip is just outside the loops. */
  getClearDepth(): number {
    return -1.2 - 1.2 * this.loops.length;
  }

  /** The left needle's tip x that keeps all the loops on it. */
  getLeftTipX(): number {
    return this.center[0] + 5 + this.loops.length;
  }

  /** A pose on the right needle's way from rest to the loops, clear of the left needle. */
  getApproachPose(): NeedlePose {
    return aimNeedle([this.center[0] + 2.5, this.getLeftY() + 0.5, 6.8 * this.side], this.yawDegrees / 2, 0);
  }

  getRightPose(depth: number): NeedlePose {
    return aimNeedle(this.center, this.yawDegrees, depth);
  }

  /** Over the next move, gathers the closed loops with one leg on either side of the right needle's path. */
  alignLoops(stage: KnittingStage): void {
    this.shapeLoops(stage, CLOSED_WIDTH, CLOSED_WIDTH, CLOSED_FLARE);
  }

  /** Over the next move, opens the loops by the given distances to the left and right of the needle's axis. */
  openLoops(stage: KnittingStage, leftWidth: number, rightWidth: number): void {
    this.shapeLoops(stage, leftWidth, rightWidth, 1);
  }

  /** Over the next move, lets the loops hang side by side from the left needle alone. */
  closeLoops(stage: KnittingStage, rightPose: NeedlePose, spread = 1): void {
    this.loops.forEach((loop, loopIndex) => {
      const center: Vec3 = [this.center[0] + this.getLoopOffset(loopIndex), this.getLeftY(), 0];
      stage.shapeLoop(loop, getNeedleArc(center, this.mount, spread), rightPose);
    });
  }

  /** Swings the right needle, which has drawn a wrap through, clear of the loops, and pushes it into the wrap. */
  mountWrap(stage: KnittingStage): void {
    const {center, side, loops} = this;
    const mountedPose = aimNeedle(
      [center[0] + 1, center[1] + 2.5, (6.6 + 0.6 * loops.length) * side],
      12 * side,
      6,
    );
    this.closeLoops(stage, mountedPose, 2);
    stage.moveControls(
      [
        {
          right: aimNeedle([center[0] + 3.5, center[1] + 0.8, (6.4 + loops.length) * side], 30 * side, 3.5),
          wrap: {distance: 3.5},
        },
        {right: mountedPose, left: {opacity: 1}, wrap: {distance: 6, radius: 2.9, angle: side * 1.25}},
      ],
      {durationMs: 650},
    );
  }

  /** `flare` scales how far the legs of a figure eight spread along the left needle. */
  protected shapeLoops(stage: KnittingStage, leftWidth: number, rightWidth: number, flare: number): void {
    const {center, side, isCrosswise} = this;
    const yaw = MathUtils.degToRad(this.yawDegrees);
    const axis: Vec3 = [Math.cos(yaw), 0, Math.sin(yaw)];
    const lateral: Vec3 = [side * axis[2], 0, -side * axis[0]];
    this.loops.forEach((loop, loopIndex) => {
      const offset = this.getLoopOffset(loopIndex);
      const x = center[0] + offset;
      const ringCenter = addVectors(center, scaleVector(axis, isCrosswise ? -offset : offset));
      const arc = getNeedleArc([x, this.getLeftY(), 0], this.mount, isCrosswise ? 2.6 * flare : 1);
      const getCrossing = (direction: number): Vec3[] =>
        isCrosswise ? [[x + 3.9 * flare * direction, center[1] + 2.7, 0.2 * direction * side]] : [];
      const waypoints = [
        addVectors(ringCenter, scaleVector(lateral, -leftWidth)),
        ...getCrossing(-1),
        ...arc,
        ...getCrossing(1),
        addVectors(ringCenter, scaleVector(lateral, rightWidth)),
      ];
      stage.shapeLoop(loop, waypoints, this.getRightPose(0));
    });
  }

  private getLoopOffset(loopIndex: number): number {
    return LOOP_PITCH * ((this.loops.length - 1) / 2 - loopIndex);
  }
}
