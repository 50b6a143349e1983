import {MathUtils} from 'three';

import type {ToolDefinition} from '@engine/clip/types';
import type {ToolPose} from '@engine/tools/pose';
import type {View} from '@engine/types';
import {addVectors, type Vec3} from '@engine/vec3';

import {ClipBuilder} from '../../solver/ClipBuilder';
import {blendChanges, HOOK_DEFINITION, INITIAL_CONTROLS, type CrochetChanges} from '../crochet/controls';
import {getSingleCrochetMovements, type Movement} from '../crochet/stitchMovements';
import type {Stitch} from '../crochet/stitchPaths';
import {convertToPosition, type Direction} from '../poses';
import {getLockedOffset, getMarkerPose, MARKER_OFFSETS} from './markerPoses';
import {getRingLayout, OPEN_RING} from './ringShapes';
import {getStrandPath} from './ringStrand';
import {RoundLesson, type RoundControls} from './RoundLesson';
import {getHolePoint, type SpiralStitch} from './spiralShapes';

type SpiralControls = RoundControls & {marker: ToolPose & {opening: number}};

const MARKER_DEFINITION: ToolDefinition = {name: 'marker', kind: 'marker', length: 0};
const MARKER_OPENING = 0.38;
const HIDDEN_MARKER = {x: -20, y: 0, z: 30, opacity: 0};
/** The hook stretches its loop by this much to make room for the open marker. */
const MARKING_LIFT = 8;
/** Keeps the end of the working yarn out of the marker's view, which looks along it. */
const MARKING_FEED_LIFT = 30;
/** Raises the hook over the step from one round to the next. */
const ROUND_START_LIFT = 3;
/** From a round's first hole. The yarn leaves the work below that hole, and the hook must pass under it. */
const ROUND_START_FEED: Vec3 = [-16, 46, -28];
/** The scene angle of the hole being worked. It puts the two crowns of an increase about level. */
const HOLE_SCENE_ANGLE = -0.05;
const TURN_WAYPOINT_COUNT = 6;
/** A V in a round rises toward the back, so a tip that pointed down as in a row would catch the post below. */
const INSERT_DIRECTION: Direction = {yaw: 1.3, pitch: 0.05};

/** A lesson that continues a closed magic ring in a spiral, with a marker. */
export class SpiralLesson extends RoundLesson {
  declare readonly builder: ClipBuilder<SpiralControls>;
  private lastStitch!: Stitch;
  /** The stitch whose hole is at the top of the scene. */
  private stitchBelow: Stitch | null = null;
  private markedStitch: SpiralStitch | null = null;

  constructor(view: View) {
    super(
      new ClipBuilder<SpiralControls>([HOOK_DEFINITION, MARKER_DEFINITION], {
        ...INITIAL_CONTROLS,
        view,
        ring: {...OPEN_RING, turn: 0, pull: 1},
        marker: {...HIDDEN_MARKER, yaw: -Math.PI / 2, pitch: 0, roll: 0, opening: MARKER_OPENING},
      }),
    );
  }

  /** Lays out round 1 on an open ring and closes it. Returns its stitches. */
  layOutClosedRing(): Stitch[] {
    const {ring} = this.builder.controls;
    const layout = getRingLayout(ring);
    this.controller.layOutWork({...layout, leadPaths: [getStrandPath(ring), ...layout.leadPaths]});
    this.holdRingStrand();
    const stitches = this.closeRing(layout.stitches);
    this.lastStitch = stitches[stitches.length - 1];
    return stitches;
  }

  /** Colors the V that `stitch`, the first of its round, is worked into, and turns it to the top. */
  showRoundStart(stitch: SpiralStitch, view: View): void {
    this.fabric.beginRound();
    this.markTargets(this.getTops([stitch.below]));
    const feed = addVectors([0, Math.hypot(...getHolePoint(stitch.below)), 0], ROUND_START_FEED);
    this.turnToStitch(stitch, ROUND_START_LIFT, {view, feed: convertToPosition(feed)});
    this.builder.settleYarn({durationMs: 1200});
  }

  teachSingleCrochet(stitch: SpiralStitch): void {
    this.teachStitch(stitch, this.getMovements(stitch));
    this.lastStitch = stitch;
  }

  /** Makes `stitches` at working pace, turning the work to each new hole. By default the view follows them. */
  workSingleCrochets(stitches: SpiralStitch[], view?: View): void {
    for (const stitch of stitches) {
      if (stitch.below !== this.stitchBelow) this.turnToStitch(stitch, 0, {view});
      this.workStitch(stitch, this.getMovements(stitch), view);
      this.lastStitch = stitch;
    }
  }

  /** Slides the open marker under the V of `stitch`, from front to back. */
  threadMarker(stitch: SpiralStitch): void {
    const {builder} = this;
    builder.yarn.setRole(this.fabric.live.loop, null);
    this.fabric.setStitchRoles(stitch, 'newLoop', null);
    builder.moveControls(
      {
        hook: this.getLiftedPose(MARKING_LIFT).hook,
        feed: this.getLiftedPose(MARKING_FEED_LIFT).feed,
        marker: this.poseMarker(stitch, 'away'),
        view: this.getMarkerView(stitch),
      },
      {durationMs: 1100},
    );
    builder.moveControls({marker: {...this.poseMarker(stitch, 'aimed'), opacity: 1}}, {durationMs: 700});
    builder.moveControls({marker: this.poseMarker(stitch, 'threaded')}, {durationMs: 1800});
  }

  lockMarker(stitch: SpiralStitch): void {
    const {builder} = this;
    const {hook, feed} = this.getLiftedPose(0);
    this.markedStitch = stitch;
    builder.moveControls({marker: {opening: 0}}, {durationMs: 1200});
    this.fabric.setStitchRoles(stitch, null);
    builder.yarn.setRole(this.fabric.live.loop, 'newLoop');
    builder.moveControls({hook, marker: this.poseMarker(stitch, 'behind')}, {durationMs: 1800});
    this.controller.queueChanges({feed});
  }

  /** Opens the marker on `stitch` and draws it out toward the crocheter. */
  removeMarker(stitch: SpiralStitch): void {
    const {builder} = this;
    const {y} = builder.controls.hook;
    this.markedStitch = null;
    builder.moveControls(
      {hook: {y: y + MARKING_LIFT / 2}, marker: {opening: MARKER_OPENING}},
      {durationMs: 900},
    );
    builder.moveControls(
      [
        {marker: this.poseMarker(stitch, 'aimed')},
        {marker: {...this.poseMarker(stitch, 'away'), opacity: 0}},
      ],
      {durationMs: 2000},
    );
    builder.moveControls({hook: {y}, marker: HIDDEN_MARKER}, {durationMs: 500});
  }

  /** Turns the work, and the marker with it, until the hole of `stitch` is at the top. */
  private turnToStitch(stitch: SpiralStitch, lift: number = 0, changes: CrochetChanges = {}): void {
    const {builder, markedStitch} = this;
    const waypoints = Array.from({length: TURN_WAYPOINT_COUNT}, (_, index) => {
      const progress = (index + 1) / TURN_WAYPOINT_COUNT;
      const turn = MathUtils.lerp(builder.controls.ring.turn, stitch.holeAngle - HOLE_SCENE_ANGLE, progress);
      const waypoint = this.getTurnWaypoint(turn, this.lastStitch, lift * progress);
      if (!markedStitch) return waypoint;
      return {
        ...waypoint,
        marker: getMarkerPose(markedStitch, getLockedOffset(turn - markedStitch.holeAngle), turn),
      };
    });
    this.setWorkFrozen(false);
    builder.moveControls(blendChanges(builder.controls, waypoints, changes), {durationMs: 1100});
    this.ringStrand.isFrozen = true;
    this.fabric.freezeDistantStitches(stitch);
    this.stitchBelow = stitch.below;
  }

  private getMovements({below}: SpiralStitch): Movement[] {
    return getSingleCrochetMovements(this.getTops([below]), INSERT_DIRECTION);
  }

  private poseMarker(stitch: Stitch, offsetName: keyof typeof MARKER_OFFSETS): Partial<ToolPose> {
    return getMarkerPose(stitch, MARKER_OFFSETS[offsetName], this.builder.controls.ring.turn);
  }

  private getLiftedPose(lift: number): CrochetChanges {
    return this.getTurnWaypoint(this.builder.controls.ring.turn, this.lastStitch, lift);
  }

  private getMarkerView(stitch: Stitch): View {
    const target = addVectors(this.fabric.mapToScene(getHolePoint(stitch)), [0, 4, 1]);
    return {...convertToPosition(target), radius: 21, yaw: 0.85, pitch: 0.1};
  }
}
