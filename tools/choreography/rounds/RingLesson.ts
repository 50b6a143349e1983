import {MathUtils} from 'three';

import type {ToolDefinition} from '@engine/clip/types';
import type {View} from '@engine/types';
import {addVectors, getDistance, lerpVectors, type Vec3} from '@engine/vec3';

import {ClipBuilder} from '../../solver/ClipBuilder';
import {checkRestShapes, REST_FORCE} from '../castOn/restShape';
import {blendChanges, HOOK_DEFINITION, INITIAL_CONTROLS} from '../crochet/controls';
import {FEED_OFFSETS, HOOK_DIRECTIONS} from '../crochet/hookPoses';
import type {Stitch} from '../crochet/stitchPaths';
import {convertToPosition} from '../poses';
import {holdOnPath} from './animatedHold';
import {getUnwoundPath, getWoundPath, WITHDRAWN_HAND, WRAP_ANGLES, WRAPPING_HAND} from './fingerWrap';
import {getPinchPose, type HandPose} from './pinchPoses';
import {getPolarPoint} from './polar';
import {CLOSED_RING, getCrossingEnd, getFootAngle, getRingCenter, OPEN_RING} from './ringShapes';
import {getStrandPath, type RingPose} from './ringStrand';
import {RoundLesson, type RoundControls} from './RoundLesson';

type RingControls = RoundControls & {hand: HandPose; wrap: {angle: number}};

const HAND_DEFINITION: ToolDefinition = {name: 'hand', kind: 'hand', length: 0};

/** As it leaves the fingers, the ring is small and has its crossing on the palm's side. */
const FINGER_RING: RingPose = {radius: 8, closure: 0, turn: getFootAngle(OPEN_RING) - 1.2, pull: 0};

const HIDDEN_HOOK = {x: 20, y: 14, z: 20, ...HOOK_DIRECTIONS.carry, opacity: 0};
const READY_HOOK = {x: -4, y: 12.5, z: 4, opacity: 1};

/** The scene point at which the hand holds the ring and the tail. The ring slides through it as it turns. */
const RING_PINCH_POINT = addVectors(getRingCenter(OPEN_RING), getPolarPoint(OPEN_RING.radius, 1.7, 0));
/** From a pinched point to where the open hand is clear of the yarn. */
const APPROACH_OFFSET: Vec3 = [-12, -5, 0];
const TURNING_POINT: Vec3 = [-34, -8, -12];
/** From the tail's end to where the hand holds it. */
const TAIL_PINCH_DISTANCE = 4;
const PULL_WAYPOINT_COUNT = 6;

/** `pose.turn` must be 0. */
function getTailPinchPoint(pose: RingPose): Vec3 {
  const [end, bend] = getStrandPath(pose);
  return lerpVectors(end, bend, TAIL_PINCH_DISTANCE / getDistance(end, bend));
}

/** A lesson that winds a magic ring on the left hand and works round 1 into it. */
export class RingLesson extends RoundLesson {
  declare readonly builder: ClipBuilder<RingControls>;

  constructor(view: View) {
    super(
      new ClipBuilder<RingControls>([HOOK_DEFINITION, HAND_DEFINITION], {
        ...INITIAL_CONTROLS,
        hook: {...INITIAL_CONTROLS.hook, ...HIDDEN_HOOK},
        view,
        ring: FINGER_RING,
        hand: WRAPPING_HAND,
        wrap: {angle: WRAP_ANGLES.straight},
      }),
    );
  }

  /** Adds the yarn, lying across the front of the fingers. */
  layOutYarn(): void {
    const {yarn, controls} = this.builder;
    const [start, end] = getUnwoundPath(controls.wrap.angle);
    const strand = yarn.addYarn([...getWoundPath(controls.wrap.angle), end]);
    const workingYarn = yarn.splitSection(strand, start);
    // The chain starts with no loop on the hook, so the ring is the yarn that it continues from.
    this.fabric.live = {end: getCrossingEnd(OPEN_RING), loop: strand, workingYarn};
    holdOnPath(strand, () => getWoundPath(controls.wrap.angle));
    holdOnPath(workingYarn, () => getUnwoundPath(controls.wrap.angle));
    this.controller.colors.markTargets([strand]);
    yarn.setRole(workingYarn, 'workingYarn');
    this.builder.settleYarn();
  }

  /** Winds the yarn around the fingers up to `angle`. */
  windYarn(angle: number, view: View): void {
    this.builder.moveControls({wrap: {angle}, view}, {durationMs: 3400});
    this.builder.settleYarn({durationMs: 600});
  }

  /** Withdraws the fingers, turns the ring's crossing to the top, and pinches the ring beside it. */
  slideRingOff(view: View): void {
    const {builder, controller, fabric, ringStrand} = this;
    const feed = convertToPosition(fabric.live.workingYarn.getPoint(1));
    builder.moveControls({hand: WITHDRAWN_HAND, feed, view: {yaw: -1, radius: 34}}, {durationMs: 1300});
    controller.takeWorkingYarn();
    builder.yarn.shapeSection(ringStrand, getStrandPath(FINGER_RING).map(fabric.mapToScene), {
      force: REST_FORCE,
    });
    builder.moveControls(
      {hand: getPinchPose(TURNING_POINT, 'turning'), view: {yaw: -0.5}},
      {durationMs: 700},
    );
    this.holdRingStrand();
    const ring = {...OPEN_RING, turn: getFootAngle(OPEN_RING)};
    builder.moveControls(
      {
        ring,
        hand: getPinchPose(addVectors(RING_PINCH_POINT, APPROACH_OFFSET), 'open'),
        feed: convertToPosition(FEED_OFFSETS.raised),
        view,
      },
      {durationMs: 1000},
    );
    builder.moveControls(
      [{hand: getPinchPose(RING_PINCH_POINT, 'open')}, {hand: getPinchPose(RING_PINCH_POINT, 'twoStrands')}],
      {durationMs: 800},
    );
    builder.moveControls({hook: READY_HOOK}, {durationMs: 1200});
    checkRestShapes(builder, {ringStrand});
  }

  /** Colors the ring and turns it until the position of stitch `stitchIndex` is at the top. */
  turnToStitch(stitchIndex: number, lastStitch: Stitch): void {
    this.setWorkFrozen(false);
    this.controller.colors.markTargets([this.ringStrand]);
    this.builder.moveControls(this.getTurnWaypoint(getFootAngle(OPEN_RING, stitchIndex), lastStitch), {
      durationMs: 600,
    });
  }

  /** Releases the ring and takes the tail near its end. */
  pinchTail(view: View): void {
    const {builder} = this;
    const point = getTailPinchPoint({...builder.controls.ring, pull: 1});
    const waypoints = [RING_PINCH_POINT, point].map(target => ({
      hand: getPinchPose(addVectors(target, APPROACH_OFFSET), 'open'),
    }));
    this.controller.colors.markTargets([this.ringStrand]);
    builder.moveControls(blendChanges(builder.controls, waypoints, {view}), {durationMs: 1600});
    builder.moveControls({ring: {pull: 1}}, {durationMs: 900});
    builder.moveControls([{hand: getPinchPose(point, 'open')}, {hand: getPinchPose(point, 'oneStrand')}], {
      durationMs: 800,
    });
  }

  /** Closes the ring with the hand on the tail, and returns the stitches of the closed round. */
  pullTail(openStitches: Stitch[]): Stitch[] {
    const waypoints = Array.from({length: PULL_WAYPOINT_COUNT}, (_, index) => {
      const closure = (index + 1) / PULL_WAYPOINT_COUNT;
      const radius = MathUtils.lerp(OPEN_RING.radius, CLOSED_RING.radius, closure);
      const ring = {...this.builder.controls.ring, radius, closure};
      return {ring, hand: getPinchPose(getTailPinchPoint(ring), 'oneStrand')};
    });
    const stitches = this.closeRing(openStitches, waypoints);
    this.controller.colors.clearTargets();
    return stitches;
  }
}
