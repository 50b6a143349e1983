import type {ToolDefinition} from '@engine/clip/types';
import type {View} from '@engine/types';

import {ClipBuilder} from '../../solver/ClipBuilder';
import {checkRestShapes, REST_FORCE} from '../castOn/restShape';
import {HOOK_DEFINITION, INITIAL_CONTROLS} from '../crochet/controls';
import {HOOK_DIRECTIONS} from '../crochet/hookPoses';
import type {Stitch} from '../crochet/stitchPaths';
import {convertToPosition} from '../poses';
import {holdOnPath} from './animatedHold';
import {getUnwoundPath, getWoundPath, WITHDRAWN_HAND, WRAP_ANGLES, WRAPPING_HAND} from './fingerWrap';
import {getCrossingEnd, getFootAngle, OPEN_RING} from './ringShapes';
import {getStrandPath, type RingPose} from './ringStrand';
import {RoundLesson, type RoundControls} from './RoundLesson';

type RingControls = RoundControls & {hand: typeof WRAPPING_HAND; wrap: {angle: number}};

const HAND_DEFINITION: ToolDefinition = {name: 'hand', kind: 'hand', length: 0};

/** As it leaves the fingers, the ring is small and has its crossing on the palm's side. */
const FINGER_RING: RingPose = {radius: 8, closure: 0, turn: getFootAngle(OPEN_RING) - 1.2, pull: 0};

const HIDDEN_HOOK = {x: 20, y: 14, z: 20, ...HOOK_DIRECTIONS.carry, opacity: 0};
const READY_HOOK = {x: -4, y: 12.5, z: 4, opacity: 1};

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
    this.work.live = {end: getCrossingEnd(OPEN_RING), loop: strand, workingYarn};
    holdOnPath(strand, () => getWoundPath(controls.wrap.angle));
    holdOnPath(workingYarn, () => getUnwoundPath(controls.wrap.angle));
    yarn.setRole(strand, 'oldLoop');
    yarn.setRole(workingYarn, 'workingYarn');
    this.builder.settleYarn();
  }

  /** Winds the yarn around the fingers up to `angle`. */
  windYarn(angle: number, view: View): void {
    this.builder.moveControls({wrap: {angle}, view}, {durationMs: 3400});
    this.builder.settleYarn({durationMs: 600});
  }

  /** Withdraws the hand, widens the ring and turns its crossing to the top, where the hook appears. */
  slideRingOff(view: View): void {
    const {builder, crocheter, work, ringStrand} = this;
    const feed = convertToPosition(work.live.workingYarn.getPoint(1));
    builder.moveControls({hand: WITHDRAWN_HAND, feed, view: {yaw: -1}}, {durationMs: 1500});
    crocheter.takeWorkingYarn();
    builder.yarn.shapeSection(ringStrand, getStrandPath(FINGER_RING).map(work.mapToScene), {
      force: REST_FORCE,
    });
    builder.moveControls({hand: {z: WITHDRAWN_HAND.z - 30, opacity: 0}}, {durationMs: 800});
    this.holdRingStrand();
    const ring = {...OPEN_RING, turn: getFootAngle(OPEN_RING)};
    builder.moveControls({ring, feed: this.getCarryPose([0, 0, 0]).feed, view}, {durationMs: 1600});
    builder.moveControls({hook: READY_HOOK}, {durationMs: 900});
    checkRestShapes(builder, {ringStrand});
  }

  /** Turns the ring until the position of stitch `stitchIndex` is at the top. */
  turnToStitch(stitchIndex: number, lastStitch: Stitch): void {
    this.setWorkFrozen(false);
    this.builder.moveControls(this.getTurnWaypoint(getFootAngle(OPEN_RING, stitchIndex), lastStitch), {
      durationMs: 600,
    });
  }
}
