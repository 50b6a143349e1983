import {addVectors, type Vec3} from '@engine/vec3';

import type {MoveOptions} from '../../solver/ClipBuilder';
import type {Section} from '../../solver/Section';
import type {Pin} from '../../solver/Simulation';
import {aimTool, convertToPosition, type Direction} from '../poses';
import {blendChanges, convertToVector, type CrochetBuilder, type CrochetChanges} from './controls';
import {
  DRAW_ROLL,
  FEED_OFFSETS,
  getCarryPose,
  HOOK_DIRECTIONS,
  LIVE_LOOP_OFFSET,
  OPEN_ROLL,
  CARRY_DEPTH,
} from './hookPoses';
import {HookPlanner} from './HookPlanner';
import {HookRig, LOOP_SPACING, WRAP_DEPTH} from './HookRig';
import {NO_LEAN} from './LeanRegion';
import {StitchColors} from './StitchColors';
import type {Stitch} from './stitchPaths';
import {StitchYarn} from './StitchYarn';
import {CrochetFabric, type RestingSection, type FabricLayout} from './CrochetFabric';

const TENSION = 0.05;
/** A yarn over that stays on the shaft continues from its head to the underside of the hook. */
const KEPT_WRAP_END_ANGLE = 3.2;
/** The top V of the stitch below arches by this much to admit the hook. */
const ARCH_HEIGHT = 2.9;
/** Of the hook's axis above the hole. */
const ENTRY_HEIGHT = 1.1;
/** The strands in a crowded hole need finer steps to move aside for the hook's head. */
const WITHDRAWAL_SAMPLE_COUNT = 160;

/**
 * The movements of the hook. Positions come from the current stitch's placement. Directions are in scene
 * coordinates, so that stitch must be about upright, with its row growing toward -x.
 */
export class HookController {
  readonly builder: CrochetBuilder;
  readonly fabric: CrochetFabric;
  readonly rig: HookRig;
  readonly colors: StitchColors;
  private readonly planner: HookPlanner;
  private stitchYarn!: StitchYarn;
  /** Holds the working yarn from the start of a yarn over until it is a loop on the shaft. */
  private yarnPin!: Pin;
  private backPin: Pin | null = null;
  private archedStrands: RestingSection[] = [];
  private isInserted = false;
  /** The work follows the hook from a stitch's first insertion until its last draw-through. */
  private isLeaning = false;
  private queuedChanges: CrochetChanges = {};

  constructor(builder: CrochetBuilder) {
    this.builder = builder;
    this.fabric = new CrochetFabric(builder);
    this.rig = new HookRig(builder);
    this.planner = new HookPlanner(builder.controls, this.rig, this.fabric);
    this.colors = new StitchColors(builder.yarn, this.rig);
  }

  /** Adds the yarn of `layout`, with its live loop on the hook. */
  layOutWork(layout: FabricLayout): void {
    const stitch = layout.stitches[layout.stitches.length - 1];
    const base = this.mapToScene(stitch.shape.crown, stitch);
    this.moveHook([{...getCarryPose(this.getLiveLoopCenter(stitch)), guides: {loopDepth: CARRY_DEPTH}}]);
    const loopPoints = [-1.7, -0.85, 0, 0.85, 1.7].map(angle => this.rig.getLoopPoint(0, base, angle));
    this.fabric.addYarn(layout, loopPoints, convertToVector(this.builder.controls.feed));
    this.takeLiveYarn();
    this.builder.settleYarn();
  }

  /** Takes control of `work.live`, whose loop must be on the hook at `guides.loopDepth`. */
  takeLiveYarn(): void {
    const {loop} = this.fabric.live;
    this.builder.yarn.setTaut(loop, TENSION);
    this.builder.yarn.setRole(loop, 'newLoop');
    this.takeWorkingYarn();
    this.rig.addLoop(loop, loop.getPoint(0.5), this.createLiveBaseGetter());
    this.rig.spreadLoop();
  }

  /** Tensions the working yarn of `work.live` and leads it to the feed. */
  takeWorkingYarn(): void {
    const {yarn, controls} = this.builder;
    const {workingYarn} = this.fabric.live;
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
    const blended = blendChanges(this.builder.controls, waypoints, this.queuedChanges);
    this.builder.moveControls(this.isLeaning ? this.planner.addLeans(blended) : blended, options);
    this.queuedChanges = {};
  }

  mapToScene(point: Vec3, stitch: Stitch = this.stitchYarn.stitch): Vec3 {
    return this.fabric.mapToScene(stitch.transformPoint(point));
  }

  beginStitch(stitch: Stitch): void {
    this.stitchYarn = new StitchYarn(this.builder, this.fabric, stitch);
    this.fabric.freezeDistantStitches(stitch);
  }

  /** Inserts the hook from front to back into the stitch's next hole, under `strands`. */
  insertHook(strands: RestingSection[], direction: Direction = HOOK_DIRECTIONS.insert): void {
    this.isLeaning = true;
    this.archedStrands = strands;
    this.stitchYarn.archStrands(strands, ARCH_HEIGHT);
    this.stitchYarn.pinBoundaries();
    this.moveHook(this.planner.planApproach(this.getEntryPoint(), direction));
    this.moveHook(this.planner.planInsertion(this.getEntryPoint(), direction));
    this.isInserted = true;
  }

  /** Yarn over: lays the working yarn over the hook from back to front. */
  wrapYarn(): void {
    const {workingYarn} = this.fabric.live;
    const feedOffset = this.isInserted ? FEED_OFFSETS.wrappedBehindWork : FEED_OFFSETS.wrapped;
    this.yarnPin = this.rig.addWrapPin(workingYarn);
    this.backPin = this.isInserted ? this.rig.addBackPin(workingYarn, this.yarnPin) : null;
    this.queueChanges({
      guides: {wrapCount: this.builder.controls.guides.wrapCount + 1},
      feed: convertToPosition(addVectors(this.rig.getPoint(CARRY_DEPTH), feedOffset)),
    });
    this.moveHook(this.isInserted ? [{}] : this.planner.planSweep());
  }

  /** Slides a yarn over onto the shaft, where it counts as a loop. */
  keepWrap(): void {
    const {controls} = this.builder;
    const head = this.rig.getPoint(WRAP_DEPTH, 2);
    const center = this.rig.getPoint(controls.guides.loopDepth - this.rig.loopCount * LOOP_SPACING);
    const getBase = this.createLiveBaseGetter();
    const loopIndex = this.rig.loopCount;
    const getEnd = (): Vec3 => this.rig.getLoopPoint(loopIndex, getBase(), KEPT_WRAP_END_ANGLE);
    const section = this.stitchYarn.splitWrap(this.yarnPin.particle.getPosition(), getEnd);
    this.queueChanges({feed: {...controls.feed}});
    this.mountLoop(section, center, getBase, head);
  }

  /** Catches a yarn over under the lip and rolls the hook toward the crocheter until its throat faces down. */
  catchYarn(): void {
    const wrapPin = this.yarnPin;
    this.yarnPin = this.rig.addThroatPin(this.fabric.live.workingYarn);
    this.builder.moveControls({hook: {roll: OPEN_ROLL + 0.4}}, {durationMs: 300});
    this.builder.yarn.removePin(wrapPin);
    if (this.backPin) this.builder.yarn.removePin(this.backPin);
    this.moveHook([{hook: {roll: DRAW_ROLL}, guides: {latch: 1}}], {durationMs: 800, minSampleCount: 40});
  }

  /** Draws the caught yarn back through the hole and up, which adds a loop to the hook. */
  pullUpLoop(): void {
    this.moveHook(this.planner.planWithdrawal(this.getEntryPoint()), {
      minSampleCount: WITHDRAWAL_SAMPLE_COUNT,
    });
    this.closeHole();
    this.mountPostLoop();
  }

  /** Draws the caught yarn through `loopCount` loops, and first through the hole if the hook is in one. */
  drawThroughLoops(loopCount: number): void {
    const {controls} = this.builder;
    this.rig.keptLoopCount = this.rig.loopCount - loopCount;
    const keptLength = this.rig.keptLoopCount * LOOP_SPACING;
    const lastCenter = this.rig.getPoint(controls.guides.loopDepth - keptLength);
    this.moveHook([{hook: aimTool(lastCenter, -1.5, controls.hook), guides: {loopDepth: keptLength - 1.5}}]);
    this.closeHole();
    const sections = this.rig.releaseLoops(loopCount);
    this.stitchYarn.restLoops(sections);
    if (this.rig.loopCount === 0) this.finishStitch();
    else this.mountPostLoop(sections);
  }

  private getEntryPoint(): Vec3 {
    return this.fabric.mapToScene(this.stitchYarn.getHolePoint(ENTRY_HEIGHT));
  }

  private closeHole(): void {
    this.stitchYarn.archStrands(this.archedStrands, this.stitchYarn.stitch.shape.holeStretch ?? 0);
    this.archedStrands = [];
    this.isInserted = false;
  }

  private mountPostLoop(releasedLoops: Section[] = []): void {
    const {stitch} = this.stitchYarn;
    const hookPosition = this.stitchYarn.getNextPostLoop()?.hookPosition;
    if (!hookPosition) throw new Error('the next post loop of the stitch shape has no hookPosition');
    this.liftYarn(this.mapToScene(hookPosition.center));
    releasedLoops.forEach(loop => this.builder.yarn.setRole(loop, null));
    const section = this.stitchYarn.splitDrawnLoop(this.yarnPin.particle);
    this.colors.markOldestLoop();
    this.mountLoop(section, this.mapToScene(hookPosition.center), () =>
      this.mapToScene(hookPosition.base, stitch),
    );
  }

  private finishStitch(): void {
    const {stitch} = this.stitchYarn;
    this.isLeaning = false;
    this.queueChanges({lean: NO_LEAN});
    this.liftYarn(this.getLiveLoopCenter(stitch));
    const loop = this.stitchYarn.splitLiveLoop(this.yarnPin.particle);
    this.fabric.setStitchRoles(stitch, null);
    this.mountLoop(loop, this.getLiveLoopCenter(stitch), this.createLiveBaseGetter());
    this.stitchYarn.checkTopology();
  }

  /** Carries the caught yarn to `center`. */
  private liftYarn(center: Vec3): void {
    const legPins = this.rig.addLegPins(this.fabric.live.workingYarn, this.yarnPin.particle);
    this.moveHook(this.planner.planLift(center));
    legPins.forEach(pin => this.builder.yarn.removePin(pin));
    this.colors.clearTargets();
  }

  /** Pushes the hook forward until the loop whose head is at `head` is on the shaft, around `center`. */
  private mountLoop(
    section: Section,
    center: Vec3,
    getBase: () => Vec3,
    head: Vec3 = this.yarnPin.particle.getPosition(),
  ): void {
    this.builder.yarn.removePin(this.yarnPin);
    this.builder.yarn.setRole(section, 'newLoop');
    this.rig.addLoop(section, head, getBase);
    this.moveHook(this.planner.planLoopMount(center));
    this.rig.spreadLoop();
  }

  private getLiveLoopCenter(stitch: Stitch): Vec3 {
    const {crown, liveLoopOffset = LIVE_LOOP_OFFSET} = stitch.shape;
    return this.mapToScene(addVectors(crown, liveLoopOffset), stitch);
  }

  private createLiveBaseGetter(): () => Vec3 {
    const crown = this.fabric.getLiveCrown();
    return () => this.fabric.mapWithLean(crown);
  }
}
