import {addVectors, lerpVectors, type Vec3} from '@engine/vec3';

import type {MoveOptions} from '../../solver/ClipBuilder';
import type {Section} from '../../solver/Section';
import type {Pin} from '../../solver/Simulation';
import {aimTool, convertToPosition} from '../poses';
import {blendChanges, convertToVector, type CrochetBuilder, type CrochetChanges} from './controls';
import {DRAW_ROLL, HOOK_DIRECTIONS, OPEN_ROLL, type HookDirection} from './hookPoses';
import {HookRig, LOOP_SPACING, MIN_LOOP_DEPTH, WRAP_DEPTH} from './HookRig';
import {getLastPoint, type Stitch} from './stitchPaths';
import {StitchYarn} from './StitchYarn';
import {Work, type RestingSection, type WorkLayout} from './Work';

const TENSION = 0.05;
/** The depth of the loop nearest the tip, between movements. */
export const SEAT_DEPTH = 15.5;
/** The depth of the hole, and of the loop nearest the tip, with the hook inserted. */
const INSERTED_HOLE_DEPTH = 16;
const INSERTED_LOOP_DEPTH = 24;
/** A yarn over that stays on the shaft continues from its head to the underside of the hook. */
const KEPT_WRAP_END_ANGLE = 2.9;
const LIVE_LOOP_OFFSET: Vec3 = [0, 6.2, 0];
/** The top V of the stitch below arches by this much to admit the hook. */
const ARCH_HEIGHT = 2.6;
/** The far end of the working yarn, relative to the loop nearest the tip, before and after a yarn over. */
export const RAISED_FEED: Vec3 = [-42, 22, -30];
const LOWERED_FEED: Vec3 = [-53, 5, -19];

/**
 * The movements of the hook. Positions come from the current stitch's placement. Directions are in scene
 * coordinates, so that stitch must be about upright, with its row growing toward -x.
 */
export class Crocheter {
  readonly builder: CrochetBuilder;
  readonly work: Work;
  readonly rig: HookRig;
  private stitchYarn!: StitchYarn;
  /** Holds the working yarn from the start of a yarn over until it is a loop on the shaft. */
  private yarnPin!: Pin;
  private archedStrands: RestingSection[] = [];
  private isInserted = false;
  private queuedChanges: CrochetChanges = {};

  constructor(builder: CrochetBuilder) {
    this.builder = builder;
    this.work = new Work(builder.yarn);
    this.rig = new HookRig(builder);
  }

  /** Adds the yarn of `layout`, with its live loop on the hook. Returns the sections of its lead paths. */
  layOutWork(layout: WorkLayout): RestingSection[] {
    const stitch = layout.stitches[layout.stitches.length - 1];
    const base = this.mapToScene(stitch.shape.crown, stitch);
    this.moveHook([this.getSeatedPose(this.getLiveLoopCentre(stitch), 1)]);
    const loopPoints = [-1.7, -0.85, 0, 0.85, 1.7].map(angle => this.rig.getLoopPoint(0, base, angle));
    const leadSections = this.work.addYarn(layout, loopPoints, convertToVector(this.builder.controls.feed));
    this.takeLiveYarn();
    this.builder.settleYarn();
    return leadSections;
  }

  /** Takes control of `work.live`, whose loop must be on the hook at `guides.loopDepth`. */
  takeLiveYarn(): void {
    const {loop} = this.work.live;
    this.builder.yarn.setTaut(loop, TENSION);
    this.takeWorkingYarn();
    this.rig.addLoop(loop, loop.getPoint(0.5), this.createLiveBaseGetter());
    this.rig.spreadLoop();
  }

  /** Tensions the working yarn of `work.live` and leads it to the feed. */
  takeWorkingYarn(): void {
    const {yarn, controls} = this.builder;
    const {workingYarn} = this.work.live;
    yarn.setTaut(workingYarn, TENSION);
    yarn.setRole(workingYarn, 'workingYarn');
    yarn.addPin(workingYarn, workingYarn.getPoint(1), () => convertToVector(controls.feed));
  }

  /** Adds `changes`, for example of the view or of the hook's opacity, to the next move. */
  queueChanges(changes: CrochetChanges): void {
    this.queuedChanges = {...this.queuedChanges, ...changes};
  }

  /** Moves through `waypoints`, with the queued changes spread evenly over them. */
  moveHook(waypoints: CrochetChanges[], options?: MoveOptions): void {
    this.builder.moveControls(blendChanges(this.builder.controls, waypoints, this.queuedChanges), options);
    this.queuedChanges = {};
  }

  mapToScene(point: Vec3, stitch: Stitch = this.stitchYarn.stitch): Vec3 {
    return this.work.mapToScene(stitch.placePoint(point));
  }

  beginStitch(stitch: Stitch): void {
    this.stitchYarn = new StitchYarn(this.builder, this.work, stitch);
    this.builder.yarn.setRole(this.work.live.loop, 'oldLoop');
  }

  /** Inserts the hook from front to back into the stitch's next hole, under `strands`. */
  insertHook(strands: RestingSection[], direction: HookDirection = HOOK_DIRECTIONS.insert): void {
    const entry = this.getEntryPoint();
    const front = convertToVector(aimTool(entry, -6, direction));
    const clearPoint = addVectors(this.rig.getPoint(SEAT_DEPTH), [0, -1, 8]);
    this.archedStrands = strands;
    this.stitchYarn.archStrands(strands, ARCH_HEIGHT);
    this.stitchYarn.pinBoundaries();
    this.moveHook([
      {hook: aimTool(clearPoint, 13, HOOK_DIRECTIONS.lower), guides: this.getLoopGuide(13)},
      {hook: aimTool(front, 0, HOOK_DIRECTIONS.approach), guides: this.getLoopGuide(MIN_LOOP_DEPTH)},
    ]);
    this.moveHook([
      {hook: aimTool(entry, 3, direction)},
      {
        hook: aimTool(entry, INSERTED_HOLE_DEPTH, {...direction, pitch: direction.pitch / 3}),
        guides: this.getLoopGuide(INSERTED_LOOP_DEPTH),
      },
    ]);
    this.isInserted = true;
  }

  /** Yarn over: lays the working yarn over the hook from back to front. */
  wrapYarn(): void {
    const centre = this.rig.getPoint(SEAT_DEPTH);
    this.yarnPin = this.rig.addWrapPin(this.work.live.workingYarn);
    this.queueChanges({
      guides: {wrapCount: this.builder.controls.guides.wrapCount + 1},
      feed: convertToPosition(addVectors(centre, LOWERED_FEED)),
    });
    const sweep = [HOOK_DIRECTIONS.dip, HOOK_DIRECTIONS.draw];
    this.moveHook(
      this.isInserted ? [{}] : sweep.map(direction => ({hook: aimTool(centre, SEAT_DEPTH, direction)})),
    );
  }

  /** Slides a yarn over onto the shaft, where it counts as a loop. */
  keepWrap(): void {
    const {controls} = this.builder;
    const head = this.rig.getPoint(WRAP_DEPTH, 2);
    const centre = this.rig.getPoint(controls.guides.loopDepth - this.rig.loopCount * LOOP_SPACING);
    const getBase = this.createLiveBaseGetter();
    const loopIndex = this.rig.loopCount;
    const getEnd = (): Vec3 => this.rig.getLoopPoint(loopIndex, getBase(), KEPT_WRAP_END_ANGLE);
    const section = this.stitchYarn.splitWrap(this.yarnPin.particle.getPosition(), getEnd);
    this.queueChanges({feed: {...controls.feed}});
    this.seatLoop(section, centre, getBase, head);
  }

  /** Catches a yarn over under the lip and rolls the hook toward the crocheter until its throat faces down. */
  catchYarn(): void {
    const wrapPin = this.yarnPin;
    this.yarnPin = this.rig.addThroatPin(this.work.live.workingYarn);
    this.builder.moveControls({hook: {roll: OPEN_ROLL + 0.4}}, {durationMs: 300});
    this.builder.yarn.removePin(wrapPin);
    this.moveHook([{hook: {roll: DRAW_ROLL}, guides: {latch: 1}}], {durationMs: 800, minSampleCount: 40});
  }

  /** Draws the caught yarn back through the hole and up, which adds a loop to the hook. */
  pullUpLoop(): void {
    const {hook} = this.builder.controls;
    const entry = this.getEntryPoint();
    this.moveHook([
      {hook: aimTool(entry, 4, hook), guides: this.getLoopGuide(MIN_LOOP_DEPTH + 1)},
      {hook: aimTool(entry, -4.5, hook), guides: this.getLoopGuide(MIN_LOOP_DEPTH)},
    ]);
    this.closeHole();
    this.seatPostLoop();
  }

  /** Draws the caught yarn through `loopCount` loops, and first through the hole if the hook is in one. */
  drawThroughLoops(loopCount: number): void {
    const {controls} = this.builder;
    this.rig.keptLoopCount = this.rig.loopCount - loopCount;
    const keptLength = this.rig.keptLoopCount * LOOP_SPACING;
    const lastCentre = this.rig.getPoint(controls.guides.loopDepth - keptLength);
    this.moveHook([{hook: aimTool(lastCentre, -1.5, controls.hook), guides: {loopDepth: keptLength - 1.5}}]);
    this.closeHole();
    const sections = this.rig.releaseLoops(loopCount);
    this.stitchYarn.restLoops(sections);
    if (this.rig.loopCount === 0) this.finishStitch();
    else this.seatPostLoop(sections);
  }

  private getEntryPoint(): Vec3 {
    return this.work.mapToScene(this.stitchYarn.getHolePoint(0.9));
  }

  private closeHole(): void {
    this.stitchYarn.archStrands(this.archedStrands, this.stitchYarn.stitch.shape.holeStretch ?? 0);
    this.archedStrands.forEach(({section}) => this.builder.yarn.setRole(section, null));
    this.archedStrands = [];
    this.isInserted = false;
  }

  private seatPostLoop(releasedLoops: Section[] = []): void {
    const {stitch} = this.stitchYarn;
    const seat = this.stitchYarn.getNextPostLoop()?.seat;
    if (!seat) throw new Error('the next post loop of the stitch shape has no seat');
    this.liftYarn(this.mapToScene(seat.centre));
    releasedLoops.forEach(loop => this.builder.yarn.setRole(loop, null));
    const section = this.stitchYarn.splitDrawnLoop(this.yarnPin.particle);
    this.seatLoop(section, this.mapToScene(seat.centre), () => this.mapToScene(seat.base, stitch));
  }

  private finishStitch(): void {
    const {stitch} = this.stitchYarn;
    this.liftYarn(this.getLiveLoopCentre(stitch));
    const loop = this.stitchYarn.splitLiveLoop(this.yarnPin.particle);
    this.work.setStitchRoles(stitch, null);
    this.seatLoop(loop, this.getLiveLoopCentre(stitch), this.createLiveBaseGetter());
    this.stitchYarn.checkTopology();
  }

  /** Carries the caught yarn to `centre`. The head first turns up and rises, so that both legs hang under it. */
  private liftYarn(centre: Vec3): void {
    const legPins = this.rig.addLegPins(this.work.live.workingYarn, this.yarnPin.particle);
    const target = aimTool(centre, 4.5, HOOK_DIRECTIONS.carry);
    const {y} = this.builder.controls.hook;
    this.moveHook([
      {hook: {y: y + 1, pitch: 0, roll: 0.2}},
      {hook: {y: Math.max(y + 4.5, target.y - 4), pitch: -0.15}},
      {hook: {...target, roll: OPEN_ROLL}, guides: {latch: 0, ...this.getLoopGuide(MIN_LOOP_DEPTH)}},
    ]);
    legPins.forEach(pin => this.builder.yarn.removePin(pin));
  }

  /** Pushes the hook forward until the loop whose head is at `head` is on the shaft, around `centre`. */
  private seatLoop(
    section: Section,
    centre: Vec3,
    getBase: () => Vec3,
    head: Vec3 = this.yarnPin.particle.getPosition(),
  ): void {
    this.builder.yarn.removePin(this.yarnPin);
    this.builder.yarn.setRole(section, 'newLoop');
    this.rig.addLoop(section, head, getBase);
    this.moveHook([this.getSeatedPose(centre, this.rig.loopCount)]);
    this.rig.spreadLoop();
  }

  private getSeatedPose(centre: Vec3, loopCount: number): CrochetChanges {
    return {
      hook: {...aimTool(centre, SEAT_DEPTH, HOOK_DIRECTIONS.carry), opacity: 1},
      guides: this.getLoopGuide(SEAT_DEPTH, loopCount),
      feed: convertToPosition(addVectors(centre, RAISED_FEED)),
    };
  }

  /** Returns the guide that puts the loop nearest the tip at `depth`. */
  private getLoopGuide(depth: number, loopCount: number = this.rig.loopCount): CrochetChanges['guides'] {
    return {loopDepth: depth + (loopCount - 1) * LOOP_SPACING};
  }

  private getLiveLoopCentre(stitch: Stitch): Vec3 {
    const {crown, liveLoopOffset = LIVE_LOOP_OFFSET} = stitch.shape;
    return this.mapToScene(addVectors(crown, liveLoopOffset), stitch);
  }

  private createLiveBaseGetter(): () => Vec3 {
    const {backLeg, frontLeg} = this.work.live.end;
    return () => this.work.mapToScene(lerpVectors(backLeg[0], getLastPoint(frontLeg), 0.5));
  }
}
