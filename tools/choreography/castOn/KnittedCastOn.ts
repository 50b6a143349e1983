import {WORKING_SPEED} from '@engine/playback';
import type {ToolPose} from '@engine/tools/pose';
import type {View, YarnRole} from '@engine/types';
import {addVectors, normalizeVector, scaleVector, transformVector, type Vec3} from '@engine/vec3';

import {ClipBuilder, type ControlChanges} from '../../solver/ClipBuilder';
import type {Section} from '../../solver/Section';
import type {Pin} from '../../solver/Simulation';
import {
  catchWrap,
  EXIT_LEG_LENGTH,
  listSections,
  LOOP_PARTS,
  WRAP_RADIUS,
  type LoopSections,
  type Wrap,
} from '../knitting/newLoop';
import {aimTool, convertToPosition, type Position} from '../poses';
import {
  CHAIN_ROOT,
  getLoopPaths,
  getLoopPoint,
  KNOT_COLLAR,
  KNOT_ROOT,
  OPEN_LOOP,
  OPENING_CENTER,
  REST_LOOP,
  STITCH_SPACING,
  TRANSFER_CENTER,
  TRANSFER_LOOP,
} from './knittedShapes';
import {HEAD, NEEDLE_LENGTH, reverseLoopShape, type LoopShape} from './needleLoop';
import {checkRestShapes, REST_FORCE} from './restShape';
import {tieSlipKnot, type SlipKnot} from './slipKnot';

type KnittedControls = {
  left: ToolPose;
  right: ToolPose;
  feed: Position;
  wrap: Wrap;
  view: Record<keyof View, number>;
};
type Changes = ControlChanges<KnittedControls>;

/** The distance from the left needle's tip to its nearest loop. */
const TIP_OVERHANG = 7;
/** Keeps the end of the working yarn outside the view. */
const FEED_DISTANCE = 75;
const REST_FEED_DIRECTION: Vec3 = [1, -0.75, -0.45];
const INSERTION_YAW = 0.95;
const INSERTION_PITCH = -0.33;
/** Under the right needle, far enough from the left one for the wrap to be seen. */
const WRAP_START: Vec3 = [9.5, -WRAP_RADIUS, 0];
const REST_VIEW = {y: -4, z: 0, radius: 20, yaw: 0, pitch: 0.2};
const WORKING_VIEW = {...REST_VIEW, radius: 27, pitch: 0.6};

/** The movements of the knitted cast-on. The loops stay in place while the left needle and the view advance. */
export class KnittedCastOn extends ClipBuilder<KnittedControls> {
  private readonly loops: LoopSections[] = [];
  private readonly knot: SlipKnot;
  private workingYarn: Section;
  /** The index of the loop that the right needle works into. */
  private parentIndex = 0;
  /** Keeps the end of the new loop behind its parent while the loop is stretched and turned. */
  private rootPin: Pin | null = null;

  /** Records the steps that tie the slip knot. */
  constructor() {
    super(
      [
        {name: 'left', kind: 'needle', length: NEEDLE_LENGTH},
        {name: 'right', kind: 'needle', length: NEEDLE_LENGTH},
      ],
      {
        left: {x: -20, y: 10, z: 0, yaw: Math.PI, pitch: 0, roll: 0, opacity: 1},
        right: {x: 45, y: 12, z: 20, yaw: 0.4, pitch: 0, roll: 0, opacity: 0},
        feed: {x: 0, y: 0, z: 0},
        wrap: {distance: 0, radius: WRAP_RADIUS, angle: 0},
        view: {x: 0, ...REST_VIEW},
      },
    );
    this.knot = tieSlipKnot(this, {
      toolName: 'left',
      handleSide: -1,
      depth: TIP_OVERHANG + 3,
      tailPath: [
        [-6, -12, 4],
        [-13, -24, 4],
      ],
      ballPath: [[1.5, -11.5, -3.5], this.getFeedPoint(REST_FEED_DIRECTION)],
      finalView: {x: 0, ...REST_VIEW},
    });
    this.workingYarn = this.knot.workingYarn;
  }

  /** Lengthens the slip knot's loop and brings in the right needle. */
  takeNeedles(): void {
    const {yarn, knot} = this;
    const {feed} = this.controls;
    const head = yarn.splitSection(knot.loop, HEAD[0]);
    this.loops.push({entryLeg: knot.loop, head, exitLeg: yarn.splitSection(head, HEAD.at(-1)!)});
    this.setLoopRole(0, 'oldLoop');
    this.hangLoop(0, REST_LOOP);
    yarn.shapeSection(knot.collar, KNOT_COLLAR, {force: REST_FORCE});
    yarn.shapeSection(knot.tail, [[-18, -27, 2], [-16.5, -19, 3], [-13.5, -12.5, 4], KNOT_COLLAR[0]]);
    const root = KNOT_ROOT.exit.at(-1)!;
    yarn.shapeSection(this.workingYarn, [root, this.getFeedPoint(REST_FEED_DIRECTION)]);
    this.moveControls(this.getRestChanges(), {durationMs: 1800});
    yarn.setTaut(this.workingYarn);
    yarn.addPin(this.workingYarn, this.workingYarn.getPoint(1), () => [feed.x, feed.y, feed.z]);
    checkRestShapes(this, {collar: knot.collar, ...this.loops[0]});
  }

  insertNeedle(): void {
    this.loops.forEach((_, index) => this.setLoopRole(index, index === this.parentIndex ? 'oldLoop' : null));
    this.moveControls([{right: this.getInsertedPose(-4)}, {right: this.getInsertedPose(0)}]);
    this.hangLoop(this.parentIndex, OPEN_LOOP);
    this.moveControls({right: this.getInsertedPose(7)}, {durationMs: 450});
    this.moveControls({right: this.getInsertedPose(21), view: this.selectView({pitch: 0.6})});
  }

  /** Carries the working yarn under the right needle's tip, up its left side and over it. */
  wrapYarn(): void {
    const {yarn, workingYarn, tools} = this;
    const getGuidePoint = (): Vec3 => transformVector(tools.right.matrix, WRAP_START);
    const pin = yarn.addPin(workingYarn, workingYarn.getPoint(0.1), getGuidePoint);
    this.moveControls(
      {
        ...this.getFeedChange([0.5, 0.15, -1]),
        left: {opacity: 0.45},
        view: this.selectView({pitch: 1, yaw: -0.2}),
      },
      {durationMs: 700},
    );
    this.moveControls(
      [
        {
          ...this.getFeedChange([-0.35, 0.15, -1]),
          wrap: {distance: 8, radius: WRAP_RADIUS, angle: 1.3},
        },
        {
          ...this.getFeedChange([-1, 0, -0.2]),
          view: this.selectView({pitch: 1.25, z: -4}),
        },
        this.getFeedChange([-0.4, 1, -0.2]),
        this.getFeedChange([0.6, 0.8, -0.35]),
        this.getFeedChange([1, 0, -0.65]),
      ],
      {durationMs: 2100},
    );
    yarn.removePin(pin);
    // Rounds off the corner that the pin leaves, which is too sharp for the clip's control points.
    this.settleYarn({durationMs: 150, minSampleCount: 6});
  }

  drawLoop(): void {
    const {yarn, tools, controls} = this;
    const {workingYarn, ...loop} = catchWrap(yarn, this.workingYarn, tools.right.matrix, controls.wrap);
    this.workingYarn = workingYarn;
    this.loops.push(loop);
    yarn.setLength(loop.exitLeg, EXIT_LEG_LENGTH);
    this.moveControls({
      right: this.getInsertedPose(6),
      wrap: {distance: 2.8, radius: 2.2, angle: 1.5},
      view: {pitch: 0.5, z: 0},
    });
    this.moveControls(
      {right: this.getInsertedPose(-2.5), view: this.selectView(REST_VIEW)},
      {durationMs: 900},
    );
    this.moveControls({
      right: aimTool(this.getScenePoint([3, -7.5, 8.5]), 7, {yaw: 0.35, pitch: -0.15}),
      left: {opacity: 1},
      wrap: {distance: 7, radius: WRAP_RADIUS},
    });
  }

  stretchLoop(): void {
    const loopIndex = this.parentIndex + 1;
    const {exitLeg} = this.loops[loopIndex];
    const root = getLoopPoint(loopIndex, CHAIN_ROOT.exit.at(-1)!);
    this.rootPin = this.yarn.addPin(exitLeg, exitLeg.getPoint(1), () => root);
    this.yarn.setTaut(exitLeg);
    this.moveControls(
      {
        ...this.getFeedChange(REST_FEED_DIRECTION),
        right: aimTool(this.getScenePoint([14, -1, 6]), 7, {yaw: 0.1, pitch: 0}),
        left: {x: this.getScenePoint([TIP_OVERHANG - 2.5, 0, 0])[0]},
        wrap: {angle: 0.5},
        view: {x: this.getScenePoint([4, 0, 0])[0]},
      },
      {durationMs: 1200},
    );
  }

  /** Turns the right needle's tip away from the knitter, so that the new loop faces the left needle's tip. */
  turnLoop(): void {
    const loopIndex = this.parentIndex + 1;
    this.moveControls(
      {
        right: aimTool(this.getScenePoint([13, 3, 3]), 7, {yaw: 1.3, pitch: -0.1}),
        wrap: {angle: -0.4},
        view: this.selectView({yaw: -0.25, y: -2}),
      },
      {durationMs: 1100},
    );
    this.yarn.removePin(this.rootPin!);
    this.shapeLoop(loopIndex, TRANSFER_LOOP);
    this.moveControls(
      {
        right: this.getTransferPose(12),
        view: this.selectView({yaw: -0.5, pitch: 0.27}),
      },
      {durationMs: 750, minSampleCount: 48},
    );
    checkRestShapes(this, this.loops[loopIndex]);
  }

  enterLoop(): void {
    this.moveControls(
      {left: {x: this.getScenePoint([STITCH_SPACING + TIP_OVERHANG + 7, 0, 0])[0]}},
      {durationMs: 1100},
    );
  }

  /** Withdraws the right needle and closes the new loop round the left one. */
  tightenLoop(): void {
    this.moveControls({right: this.getTransferPose(-6)});
    this.hangLoop(this.parentIndex, REST_LOOP);
    this.hangLoop(++this.parentIndex, REST_LOOP);
    this.moveControls(this.getRestChanges(), {durationMs: 1100});
    this.loops.slice(-2).forEach(loop => checkRestShapes(this, loop));
  }

  showResult(): void {
    this.loops.forEach((_, index) => this.setLoopRole(index, null));
    const width = this.parentIndex * STITCH_SPACING;
    this.moveControls(
      {right: {opacity: 0}, view: {x: width / 2 - 4, y: -8, radius: width / 2 + 16, pitch: 0.1}},
      {durationMs: 2500},
    );
  }

  /** At working pace the view keeps one angle instead of following each movement. */
  private selectView(view: Partial<View>): Partial<View> {
    return this.speed < WORKING_SPEED ? view : WORKING_VIEW;
  }

  /** Maps a point from the parent loop's frame to the scene. */
  private getScenePoint(point: Vec3): Vec3 {
    return getLoopPoint(this.parentIndex, point);
  }

  private getInsertedPose(depth: number): Partial<ToolPose> {
    return aimTool(this.getScenePoint(OPENING_CENTER), depth, {yaw: INSERTION_YAW, pitch: INSERTION_PITCH});
  }

  private getTransferPose(depth: number): Partial<ToolPose> {
    return aimTool(getLoopPoint(this.parentIndex + 1, TRANSFER_CENTER), depth, {yaw: 1.75, pitch: 0});
  }

  private getFeedPoint(direction: Vec3): Vec3 {
    return this.getScenePoint(
      addVectors(OPENING_CENTER, scaleVector(normalizeVector(direction), FEED_DISTANCE)),
    );
  }

  private getFeedChange(direction: Vec3): Changes {
    return {feed: convertToPosition(this.getFeedPoint(direction))};
  }

  private getRestChanges(): Changes {
    const [x] = this.getScenePoint([0, 0, 0]);
    return {
      ...this.getFeedChange(REST_FEED_DIRECTION),
      left: {x: x + TIP_OVERHANG},
      right: {x: x + 10, y: -5, z: 6, yaw: 0.5, pitch: -0.25, opacity: 1},
      view: {x, ...this.selectView(REST_VIEW)},
    };
  }

  private setLoopRole(loopIndex: number, role: YarnRole | null): void {
    listSections(this.loops[loopIndex]).forEach(section => this.yarn.setRole(section, role));
  }

  /** Each loop after the slip knot has been turned, so its yarn runs through `shape` in reverse. */
  private hangLoop(loopIndex: number, shape: LoopShape): void {
    this.shapeLoop(loopIndex, loopIndex === 0 ? shape : reverseLoopShape(shape));
  }

  private shapeLoop(loopIndex: number, shape: LoopShape): void {
    const paths = getLoopPaths(loopIndex, shape);
    for (const part of LOOP_PARTS) {
      this.yarn.shapeSection(this.loops[loopIndex][part], paths[part], {force: REST_FORCE});
    }
  }
}
