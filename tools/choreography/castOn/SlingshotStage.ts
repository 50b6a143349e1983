import {INDEX_FINGER, THUMB, type HandJoints} from '@engine/tools/handRig';
import {applyToolPose, createTool, type ToolPose} from '@engine/tools/pose';
import type {View} from '@engine/types';
import {addVectors, transformVector, type Vec3} from '@engine/vec3';

import {ClipBuilder} from '../../solver/ClipBuilder';
import type {Section} from '../../solver/Section';
import {WRAP_RADIUS, type Wrap} from '../knitting/newLoop';
import {aimTool} from '../poses';
import {NEEDLE_LENGTH} from './needleLoop';
import {getDigitTransform, PinnedArc, type Arc} from './PinnedArc';
import {REST_FORCE} from './restShape';
import {
  getNeedlePose,
  getScenePoint,
  getScenePosition,
  GRIPPED_BALL_YARN,
  GRIPPED_TAIL,
  HAND_POSE,
  HAND_VIEW,
  LOOSE_BALL_YARN,
  LOOSE_TAIL,
  PINCH_JOINTS,
  SLINGSHOT_JOINTS,
  STITCH_VIEW,
  type StrandPath,
} from './slingshotPoses';
import {tieSlipKnot} from './slipKnot';
import {TIGHT_KNOT} from './slipKnotShapes';

type SlingshotControls = {
  needle: ToolPose;
  hand: ToolPose & HandJoints;
  /** The distance from the needle's tip to the slip knot. */
  edge: {depth: number};
  /** The tail and the working yarn where they lie over the needle. */
  tailArc: Arc;
  wrap: Wrap;
  thumbArc: Arc;
  indexArc: Arc;
  view: Record<keyof View, number>;
};

/** The distance from the needle's tip to its nearest loop. */
export const TIP_OVERHANG = 21;
export const REST_NEEDLE_POSE = getNeedlePose([-22, 38, 36], 35, 12, 30);
export const THUMB_ARC: Arc = {distance: 1.5, radius: 5.1, startAngle: -1.3, endAngle: 1.3};
const INDEX_ARC: Arc = {distance: 0, radius: 4.3, startAngle: -1.1, endAngle: 1.1};

const PARTING_NEEDLE_POSE = getNeedlePose([-58, 40, 26], -25, 25, 30);
/** Clear of both ends of the yarn while the slip knot is tied. */
const HIDDEN_HAND = {x: -70, y: -110, z: -70, opacity: 0};
const HAND_BEHIND_STRANDS = {...getScenePosition([0, 0, -40]), opacity: 1};
const EDGE_VIEW: View = {x: 0, y: -7, z: 0, radius: 32, yaw: 0, pitch: 0.1};
const FREE_STRAND_LENGTH = 45;
const RELEASED_STRAND_LENGTH = 28;

/** A needle with a slip knot, and the left hand that holds both of the knot's strands. */
export class SlingshotStage extends ClipBuilder<SlingshotControls> {
  readonly thumbWrap: PinnedArc;
  /** The strands between the closed fingers and the needle. */
  readonly tail: Section;
  workingYarn: Section;
  private readonly indexWrap: PinnedArc;
  private readonly grippedTail: Section;
  private readonly grippedBallYarn: Section;

  /** Records the steps that tie the slip knot. */
  constructor() {
    super(
      [
        {name: 'needle', kind: 'needle', length: NEEDLE_LENGTH},
        {name: 'hand', kind: 'hand', length: 0},
      ],
      {
        needle: {x: 20, y: 10, z: 0, yaw: 0, pitch: 0, roll: 0, opacity: 1},
        hand: {...HAND_POSE, ...HIDDEN_HAND, ...PINCH_JOINTS, grip: 0},
        edge: {depth: TIP_OVERHANG},
        tailArc: {distance: 0, radius: WRAP_RADIUS, startAngle: 0, endAngle: 0},
        wrap: {distance: 0, radius: WRAP_RADIUS, angle: 0},
        thumbArc: THUMB_ARC,
        indexArc: INDEX_ARC,
        view: HAND_VIEW,
      },
    );
    const {yarn, tools, controls} = this;
    const {tail, collar, loop, workingYarn} = tieSlipKnot(this, {
      toolName: 'needle',
      handleSide: 1,
      depth: TIP_OVERHANG,
      tailPath: [
        [-4, -11, 7],
        [-12, -85, 65],
      ],
      ballPath: [
        [1, -11.5, -2.5],
        [75, -95, 10],
      ],
      finalView: {x: 0, y: -5, z: 0, radius: 22, yaw: 0, pitch: 0.3},
    });
    this.grippedTail = tail;
    this.tail = yarn.splitSection(tail, tail.getPoint(1 - FREE_STRAND_LENGTH / tail.getLength()));
    this.workingYarn = workingYarn;
    this.grippedBallYarn = yarn.splitSection(
      workingYarn,
      workingYarn.getPoint(FREE_STRAND_LENGTH / workingYarn.getLength()),
    );
    this.thumbWrap = new PinnedArc(yarn, controls.thumbArc, getDigitTransform(tools.hand, THUMB));
    this.indexWrap = new PinnedArc(yarn, controls.indexArc, getDigitTransform(tools.hand, INDEX_FINGER));
    yarn.setRole(loop, null);
    this.shapeEdge(collar, TIGHT_KNOT.collar);
    this.shapeEdge(loop, TIGHT_KNOT.loop);
  }

  /** Maps a point from the slip knot's frame on the needle to the scene. */
  getEdgePoint([x, y, z]: Vec3): Vec3 {
    return transformVector(this.tools.needle.matrix, [x + this.controls.edge.depth, y, z]);
  }

  /** Holds `section` on the needle, along `points` in the slip knot's frame. */
  shapeEdge(section: Section, points: Vec3[]): void {
    this.yarn.shapeSection(section, points, {
      force: REST_FORCE,
      transform: point => this.getEdgePoint(point),
    });
  }

  /** Brings the pinched thumb and index finger up between the strands. */
  partStrands(): void {
    this.shapeStrands(LOOSE_TAIL, LOOSE_BALL_YARN);
    this.moveControls(
      {needle: PARTING_NEEDLE_POSE, hand: HAND_BEHIND_STRANDS, view: HAND_VIEW},
      {durationMs: 1600},
    );
    this.moveControls({hand: HAND_POSE}, {durationMs: 1600});
  }

  gripStrands(): void {
    this.shapeStrands(GRIPPED_TAIL, GRIPPED_BALL_YARN);
    this.moveControls({hand: {grip: 0.7}}, {durationMs: 1190});
    this.moveControls({hand: {grip: 1}}, {durationMs: 510});
  }

  openSlingshot(): void {
    this.thumbWrap.attachYarn(this.tail);
    this.indexWrap.attachYarn(this.workingYarn);
    this.yarn.setTaut(this.tail);
    this.yarn.setTaut(this.workingYarn);
    this.moveControls(
      {hand: SLINGSHOT_JOINTS, needle: getNeedlePose([-50, 46, 29], 0, 22, 30)},
      {durationMs: 1300},
    );
    this.moveControls({needle: REST_NEEDLE_POSE, view: STITCH_VIEW}, {durationMs: 1300});
  }

  /** Lets go of both strands and shows the edge. The roots are where they leave it, in the slip knot's frame. */
  protected releaseStrands(tailRoot: Vec3, ballRoot: Vec3): void {
    this.moveControls(
      {hand: {grip: 0}, thumbArc: {distance: 13}, indexArc: {distance: 11}, view: HAND_VIEW},
      {durationMs: 1000},
    );
    this.thumbWrap.releaseYarn();
    this.indexWrap.releaseYarn();
    for (const section of [this.tail, this.workingYarn]) this.yarn.setLength(section, RELEASED_STRAND_LENGTH);
    this.moveControls({hand: {...HAND_BEHIND_STRANDS, opacity: 0}}, {durationMs: 900});

    const hangStrand = (section: Section, root: Vec3, offsets: Vec3[]): void =>
      this.shapeEdge(
        section,
        offsets.map(offset => addVectors(root, offset)),
      );
    hangStrand(this.grippedTail, tailRoot, [
      [-3.5, -24, 2],
      [-3, -12, 1],
    ]);
    hangStrand(this.tail, tailRoot, [
      [-3, -12, 1],
      [-2.2, -3, 0],
      [0, 0, 0],
    ]);
    hangStrand(this.workingYarn, ballRoot, [
      [0, 0, 0],
      [-4, -2.5, -1],
      [-12, -20, -2],
    ]);
    hangStrand(this.grippedBallYarn, ballRoot, [
      [-12, -20, -2],
      [-42, -90, -4],
    ]);
    this.moveControls({needle: this.getDisplayPose(0), view: EDGE_VIEW}, {durationMs: 1800});
    // The invisible hand still collides, so it leaves the space in which the needle turns.
    this.moveControls({hand: HIDDEN_HAND}, {durationMs: 1200});
  }

  /** Turns the needle so that its tip points toward +x, as it is held for the first row. */
  turnNeedle(): void {
    const waypoints = [1, 2, 3, 4, 5, 6].map(index => ({
      needle: this.getDisplayPose((-index * Math.PI) / 6),
    }));
    this.moveControls(waypoints, {durationMs: 2800});
  }

  /** Over the next move, lays out both strands from the knot at PARTING_NEEDLE_POSE. */
  private shapeStrands(tailPath: StrandPath, ballPath: StrandPath): void {
    const {yarn} = this;
    const needle = createTool('needle', NEEDLE_LENGTH);
    applyToolPose(needle, PARTING_NEEDLE_POSE);
    const getSpan = ([x, y, z]: Vec3, {span, end}: StrandPath): Vec3[] => [
      transformVector(needle.matrix, [x + TIP_OVERHANG, y, z]),
      ...[...span, end[0]].map(getScenePoint),
    ];
    yarn.shapeSection(this.grippedTail, tailPath.end.map(getScenePoint).reverse(), {force: REST_FORCE});
    yarn.shapeSection(this.tail, getSpan(TIGHT_KNOT.collar[0], tailPath).reverse());
    yarn.shapeSection(this.workingYarn, getSpan(TIGHT_KNOT.loop.at(-1)!, ballPath));
    yarn.shapeSection(this.grippedBallYarn, ballPath.end.map(getScenePoint), {force: REST_FORCE});
  }

  /** Returns the pose of a level needle whose row of stitches is centered on the origin. */
  private getDisplayPose(yaw: number): Partial<ToolPose> {
    return {
      ...aimTool([0, 0, 0], (this.controls.edge.depth + TIP_OVERHANG / 2) / 2, {yaw, pitch: 0}),
      roll: 0,
    };
  }
}
