import {Euler, MathUtils, Vector3} from 'three';

import type {Bounds} from '@engine/piece/types';
import type {View} from '@engine/types';

import {clampPitch, DEFAULT_ORBIT, MAX_DISTANCE, MIN_DISTANCE, VIEW_PRESETS, type ViewPreset} from './orbit';
import type {Orbit} from './types';

const TRANSITION_DURATION_MS = 450;

/** The view radius at the closest zoom on a finished fabric: about four stitches across. */
const MIN_FABRIC_RADIUS = 14;

interface Pose extends Orbit {
  /** Offsets of the default view's target, in scene units. */
  panX: number;
  panY: number;
  panZ: number;
  /** The angles that replace the default view's, which change during a lesson. */
  lockedYaw: number;
  lockedPitch: number;
  /** 0 follows the default view's angles and 1 keeps the locked ones. */
  lockWeight: number;
}

const DEFAULT_POSE: Pose = {
  ...DEFAULT_ORBIT,
  panX: 0,
  panY: 0,
  panZ: 0,
  lockedYaw: 0,
  lockedPitch: 0,
  lockWeight: 0,
};
const POSE_KEYS = Object.keys(DEFAULT_POSE) as (keyof Pose)[];

type ViewAngles = Pick<View, 'yaw' | 'pitch'>;

function lockAngles({yaw, pitch}: ViewAngles): Partial<Pose> {
  return {lockedYaw: yaw, lockedPitch: pitch, lockWeight: 1};
}

/** The user's camera. Screen offsets are in halves of the viewport's shorter side, with y up. */
export class OrbitController {
  private pose = DEFAULT_POSE;
  private transition: {start: Pose; progress: number} | null = null;
  private view: View = {x: 0, y: 0, z: 0, radius: 1, yaw: 0, pitch: 0};

  /** With `bounds`, the target pans within them and the zoom reaches single stitches. */
  constructor(
    private readonly onChange: () => void,
    private readonly bounds?: Bounds,
  ) {}

  /** Returns the orbit at the end of any transition. */
  getOrbit(): Orbit {
    const {yaw, pitch, distance} = this.pose;
    return {yaw, pitch, distance};
  }

  /** Advances any transition, and returns the camera for a frame whose default view is `view`. */
  computeCamera(view: View, elapsedMs: number): {view: View; orbit: Orbit} {
    this.view = view;
    if (this.transition) {
      this.transition.progress += elapsedMs / TRANSITION_DURATION_MS;
      if (this.transition.progress < 1) this.onChange();
      else this.transition = null;
    }
    const pose = this.getDisplayedPose();
    return {
      view: {
        ...view,
        ...this.getBaseAngles(pose),
        x: view.x + pose.panX,
        y: view.y + pose.panY,
        z: view.z + pose.panZ,
      },
      orbit: pose,
    };
  }

  /** The resulting angle stays fixed until resetView. */
  rotateView(yawChange: number, pitchChange: number): void {
    const pose = this.getDisplayedPose();
    const base = this.getBaseAngles(pose);
    const totalPitch = clampPitch(clampPitch(base.pitch + pose.pitch) + pitchChange);
    this.setPose({...lockAngles(base), yaw: pose.yaw + yawChange, pitch: totalPitch - base.pitch});
  }

  /** Magnifies by `scale`. With bounds, the point at the screen offset (focusX, focusY) stays in place. */
  zoomView(scale: number, focusX = 0, focusY = 0): void {
    const previousDistance = this.getDisplayedPose().distance;
    const minDistance = this.bounds
      ? Math.min(MIN_FABRIC_RADIUS / this.view.radius, MIN_DISTANCE)
      : MIN_DISTANCE;
    const distance = MathUtils.clamp(previousDistance / scale, minDistance, MAX_DISTANCE);
    const shift = 1 - previousDistance / distance;
    this.setPose({distance});
    this.panView(focusX * shift, focusY * shift);
  }

  /** Moves the fabric by a screen offset. Without bounds the camera follows the default view's target. */
  panView(offsetX: number, offsetY: number): void {
    if (!this.bounds) return;
    const {min, max} = this.bounds;
    const pose = this.getDisplayedPose();
    const base = this.getBaseAngles(pose);
    const pan = new Vector3(offsetX, offsetY, 0)
      .multiplyScalar(-this.view.radius * pose.distance)
      .applyEuler(new Euler(-clampPitch(base.pitch + pose.pitch), base.yaw + pose.yaw, 0, 'YXZ'))
      .add({x: pose.panX, y: pose.panY, z: pose.panZ})
      .clamp(new Vector3(...min).sub(this.view), new Vector3(...max).sub(this.view));
    this.setPose({panX: pan.x, panY: pan.y, panZ: pan.z});
  }

  resetView(isAnimated: boolean): void {
    this.startTransition(DEFAULT_POSE, isAnimated);
  }

  /** Turns to a fixed angle, keeping the zoom. */
  showPreset(preset: ViewPreset, isAnimated: boolean): void {
    const base = this.getBaseAngles(this.getDisplayedPose());
    const {yaw, pitch} = VIEW_PRESETS[preset];
    this.setPose(lockAngles(base));
    this.startTransition({...this.pose, ...lockAngles({yaw: 0, pitch}), yaw, pitch: 0}, isAnimated);
  }

  /** Turns to angles relative to the default view's, keeping the zoom. */
  turnView(yaw: number, pitch: number, isAnimated: boolean): void {
    this.startTransition({...this.pose, yaw, pitch}, isAnimated);
  }

  private startTransition(end: Pose, isAnimated: boolean): void {
    const start = this.getDisplayedPose();
    const fullTurns = 2 * Math.PI * Math.round((start.yaw - end.yaw) / (2 * Math.PI));
    this.setPose(end);
    if (isAnimated) this.transition = {start: {...start, yaw: start.yaw - fullTurns}, progress: 0};
  }

  /** Returns the angles to which the orbit of `pose` is added. */
  private getBaseAngles({lockedYaw, lockedPitch, lockWeight}: Pose): ViewAngles {
    return {
      yaw: MathUtils.lerp(this.view.yaw, lockedYaw, lockWeight),
      pitch: MathUtils.lerp(this.view.pitch, lockedPitch, lockWeight),
    };
  }

  private getDisplayedPose(): Pose {
    if (!this.transition) return this.pose;
    const {start, progress} = this.transition;
    const pose = {...start};
    for (const key of POSE_KEYS)
      pose[key] = MathUtils.lerp(start[key], this.pose[key], MathUtils.smootherstep(progress, 0, 1));
    return pose;
  }

  private setPose(changes: Partial<Pose>): void {
    this.pose = {...this.getDisplayedPose(), ...changes};
    this.transition = null;
    this.onChange();
  }
}
