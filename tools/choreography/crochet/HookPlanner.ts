import {HOOK_SHAFT_START} from '@engine/tools/hook';
import {addVectors, type Vec3} from '@engine/vec3';

import {aimTool, type Direction} from '../poses';
import {convertToVector, type CrochetChanges, type CrochetControls} from './controls';
import {getCarryPose, HOOK_DIRECTIONS, OPEN_ROLL, CARRY_DEPTH} from './hookPoses';
import {MIN_LOOP_DEPTH, type HookRig} from './HookRig';
import type {CrochetFabric} from './CrochetFabric';

/** Takes the loop on the hook in front of the last stitch. */
const CLEARING_OFFSET: Vec3 = [0, -2, 7];
/** The hole's depth from the tip at each stage of an insertion. */
const HOLE_DEPTHS = {approached: -5, entered: 3, inserted: 17, leaving: 4};
const MAX_INSERTED_PITCH = 0.35;
/** The least distance from the hole to the loops on an inserted hook. */
const MIN_LOOP_DISTANCE = 7;
/** The oldest loop is this share of the last stitch's height from the hole, where that stitch leans over it. */
const LOOP_DISTANCE_PER_HEIGHT = 0.76;
/** From the hole. A tip farther toward +x would leave both legs of the new loop on its near side. */
const WITHDRAWN_TIP_OFFSET: Vec3 = [0, 2, 4.8];
/** The depth of a loop that is still under the lip. */
const LIFTED_LOOP_DEPTH = 4.5;
/** Radians by which the handle rises for each unit that the last stitch stands above a pulled-up loop. */
const PITCH_PER_HEIGHT = 0.04;

/** Computes the waypoints of each hook movement from the current pose. Points are in scene coordinates. */
export class HookPlanner {
  private readonly controls: CrochetControls;
  private readonly rig: HookRig;
  private readonly fabric: CrochetFabric;

  constructor(controls: CrochetControls, rig: HookRig, fabric: CrochetFabric) {
    this.controls = controls;
    this.rig = rig;
    this.fabric = fabric;
  }

  /** From the top of the last stitch to the front of `hole`. */
  planApproach(hole: Vec3, direction: Direction): CrochetChanges[] {
    const {rig} = this;
    const clearPoint = addVectors(rig.getPoint(CARRY_DEPTH), CLEARING_OFFSET);
    return [
      {
        hook: aimTool(clearPoint, HOOK_SHAFT_START, HOOK_DIRECTIONS.lower),
        guides: rig.getLoopGuide(HOOK_SHAFT_START),
      },
      {
        hook: {...aimTool(hole, HOLE_DEPTHS.approached, direction), ...HOOK_DIRECTIONS.approach},
        guides: rig.getLoopGuide(MIN_LOOP_DEPTH),
      },
    ];
  }

  planInsertion(hole: Vec3, {yaw, pitch}: Direction): CrochetChanges[] {
    return [
      this.getHolePose(hole, HOLE_DEPTHS.entered, {yaw, pitch}),
      this.getHolePose(hole, HOLE_DEPTHS.inserted, {yaw, pitch: Math.min(pitch, MAX_INSERTED_PITCH)}),
    ];
  }

  /** Under the working yarn, pivoting about the loop nearest the tip. */
  planSweep(): CrochetChanges[] {
    const center = this.rig.getPoint(CARRY_DEPTH);
    const extraPitch = this.controls.hook.pitch - HOOK_DIRECTIONS.carry.pitch;
    return [HOOK_DIRECTIONS.dip, HOOK_DIRECTIONS.draw].map(({yaw, pitch}) => ({
      hook: aimTool(center, CARRY_DEPTH, {yaw, pitch: pitch + extraPitch}),
    }));
  }

  planWithdrawal(hole: Vec3): CrochetChanges[] {
    const tip = addVectors(hole, WITHDRAWN_TIP_OFFSET);
    return [
      this.getHolePose(hole, HOLE_DEPTHS.leaving, this.controls.hook),
      {hook: aimTool(tip, 0, HOOK_DIRECTIONS.withdraw), guides: this.rig.getLoopGuide(MIN_LOOP_DEPTH)},
    ];
  }

  /** Carries the caught yarn to `center`. The head first turns up and rises, so that both legs hang under it. */
  planLift(center: Vec3): CrochetChanges[] {
    const target = aimTool(center, LIFTED_LOOP_DEPTH, this.getCarryDirection(center));
    const {x, y, pitch} = this.controls.hook;
    return [
      {hook: {y: y + 1, pitch: pitch - 0.18, roll: 0.2}},
      {hook: {x: x - 1.5, y: Math.max(y + 4.5, target.y - 3), pitch: -0.1}},
      {hook: {...target, roll: OPEN_ROLL}, guides: {latch: 0, ...this.rig.getLoopGuide(MIN_LOOP_DEPTH)}},
    ];
  }

  /** Forward, until the loop around `center` is on the shaft. */
  planLoopMount(center: Vec3): CrochetChanges[] {
    return [
      {...getCarryPose(center, this.getCarryDirection(center)), guides: this.rig.getLoopGuide(CARRY_DEPTH)},
    ];
  }

  /** Adds to each waypoint the lean that keeps the oldest loop on the hook snug. */
  addLeans(waypoints: CrochetChanges[]): CrochetChanges[] {
    let {hook, guides} = this.controls;
    return waypoints.map(waypoint => {
      hook = {...hook, ...waypoint.hook};
      guides = {...guides, ...waypoint.guides};
      const loopCenter = aimTool(convertToVector(hook), -this.rig.getLoopDepth(0, guides), hook);
      return {...waypoint, lean: this.fabric.getLeanToward(convertToVector(loopCenter))};
    });
  }

  private getHolePose(hole: Vec3, holeDepth: number, direction: Direction): CrochetChanges {
    const {loopDepth} = this.rig.getLoopGuide(Math.max(MIN_LOOP_DEPTH, holeDepth + MIN_LOOP_DISTANCE));
    const crownDepth = holeDepth + LOOP_DISTANCE_PER_HEIGHT * this.getCrownHeightAbove(hole);
    return {hook: aimTool(hole, holeDepth, direction), guides: {loopDepth: Math.max(loopDepth, crownDepth)}};
  }

  private getCarryDirection(loopCenter: Vec3): Direction {
    const {yaw, pitch} = HOOK_DIRECTIONS.carry;
    return {yaw, pitch: pitch + PITCH_PER_HEIGHT * Math.max(0, this.getCrownHeightAbove(loopCenter))};
  }

  private getCrownHeightAbove([, y]: Vec3): number {
    const [, crownY] = this.fabric.mapToScene(this.fabric.getLiveCrown());
    return crownY - y;
  }
}
