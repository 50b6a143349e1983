import {addVectors, type Vec3} from '@engine/vec3';

import type {Section} from '../../solver/Section';
import type {Pin} from '../../solver/Simulation';
import {
  catchWrap,
  EXIT_LEG_LENGTH,
  listSections,
  LOOP_PARTS,
  WRAP_RADIUS,
  type LoopSections,
} from '../knitting/newLoop';
import {REST_COLLAR, REST_LOOP, SLACK_COLLAR, STITCH_SPACING} from './longTailShapes';
import {getNeedleTransform, PinnedArc} from './PinnedArc';
import {checkRestShapes} from './restShape';
import {COLLAR_VIEW, getNeedlePose, getScenePoint, SPREAD_THUMB, STITCH_VIEW} from './slingshotPoses';
import {REST_NEEDLE_POSE, SlingshotStage, THUMB_ARC, TIP_OVERHANG} from './SlingshotStage';
import {TIGHT_KNOT} from './slipKnotShapes';

const HALF_CLOSED_COLLAR_LENGTH = 52;
/** Where the needle lifts the thumb's loop, and where that loop starts, in the hand's coordinates. */
const LIFT_POINT: Vec3 = [-24, 19, 23];
const COLLAR_START: Vec3 = [-18, 23, 19];

/** The movements of one stitch of the long-tail cast-on, in order. */
export class LongTailCastOn extends SlingshotStage {
  private readonly loops: LoopSections[] = [];
  /** Each is a thumb loop, which closes round the legs of its stitch. */
  private readonly collars: Section[] = [];
  private readonly tailWrap = new PinnedArc(
    this.yarn,
    this.controls.tailArc,
    getNeedleTransform(this.tools.needle),
  );
  private tailPin: Pin | null = null;

  /** Takes the tip under the strand on the near side of the thumb and up through the thumb's loop. */
  enterThumbLoop(): void {
    this.clearRoles();
    const collar = this.yarn.splitSection(this.tail, getScenePoint(COLLAR_START));
    this.collars.push(collar);
    this.yarn.setRole(collar, 'oldLoop');
    // Only the first stitch ends in COLLAR_VIEW.
    if (this.loops.length === 1) this.moveControls({view: STITCH_VIEW}, {durationMs: 1000});
    this.moveControls([
      {needle: getNeedlePose([-24, 16, 30], 5, 28)},
      {needle: getNeedlePose([-22.5, 18, 20], -5, 45)},
      {
        needle: getNeedlePose([-24.5, 21.5, 19], 5, 40),
        tailArc: {distance: 2.5, radius: 2.2, startAngle: -1.6, endAngle: 0},
      },
    ]);
    this.tailWrap.attachYarn(collar, getScenePoint(LIFT_POINT));
    this.moveControls([
      {needle: getNeedlePose([-22, 26, 28], 35, 20), tailArc: {distance: 5, radius: 2.8}},
      {needle: getNeedlePose([-24, 32, 35], 36, 0), tailArc: {distance: 13, radius: WRAP_RADIUS}},
    ]);
  }

  /** Takes the tip over the index finger's strand, down behind it and back under it. */
  catchIndexStrand(): void {
    const {yarn, controls} = this;
    this.moveControls([
      {needle: getNeedlePose([-8, 41, 33], 100, 15), tailArc: {distance: 15}},
      {needle: getNeedlePose([-11.5, 40, 22], 95, 50)},
      {needle: getNeedlePose([-19, 38, 22], 60, 45), wrap: {distance: 5, radius: 2.7, angle: 0.6}},
    ]);
    const pin = yarn.addPin(this.workingYarn, this.getWrapTop(), () => this.getWrapTop());
    this.moveControls({needle: getNeedlePose([-23, 33, 34], 45, 5), wrap: {angle: 0}});
    yarn.removePin(pin);
    const {workingYarn, ...loop} = catchWrap(yarn, this.workingYarn, this.tools.needle.matrix, controls.wrap);
    this.workingYarn = workingYarn;
    this.loops.push(loop);
    yarn.setLength(loop.exitLeg, EXIT_LEG_LENGTH);
  }

  /** Brings the caught strand back through the thumb's loop and mounts it beside the previous stitch. */
  drawLoop(): void {
    this.moveControls(
      [
        {
          needle: getNeedlePose([-20, 29, 32], 50, 8),
          wrap: {distance: 3, radius: 2.3},
          tailArc: {distance: 8, radius: 6.5, startAngle: -2.2, endAngle: 0.3},
        },
        {needle: getNeedlePose([-15, 23, 32], 50, 8), tailArc: {distance: 0}},
        {needle: getNeedlePose([-13, 18.5, 33], 45, 4), tailArc: {distance: -5, radius: 5.5}},
      ],
      {durationMs: 1800},
    );
    this.moveControls({
      needle: getNeedlePose([-15, 20, 40], 40, 0),
      tailArc: {distance: -4, radius: 6, startAngle: -3.2, endAngle: -2.6},
    });
    this.tailWrap.releaseYarn();
    this.moveControls({
      needle: REST_NEEDLE_POSE,
      wrap: {distance: TIP_OVERHANG - STITCH_SPACING, radius: WRAP_RADIUS},
    });
    const loop = this.loops.at(-1)!;
    const previousEnd =
      this.loops.length === 1 ? TIGHT_KNOT.loop.at(-1)! : this.getStitchPoint(REST_LOOP.exitLeg.at(-1)!, 1);
    for (const part of LOOP_PARTS) {
      const points = REST_LOOP[part].map(point => this.getStitchPoint(point));
      this.shapeEdge(loop[part], part === 'entryLeg' ? [previousEnd, ...points] : points);
    }
    this.settleYarn({durationMs: 400});
  }

  /** Bends the thumb until its loop slips off. */
  releaseThumb(): void {
    const {yarn} = this;
    const collar = this.collars.at(-1)!;
    this.tailPin = yarn.addPin(collar, collar.getPoint(0), () =>
      this.getEdgePoint(this.getStitchPoint(REST_COLLAR[0])),
    );
    this.moveControls(
      {hand: {thumbSpread: 1, thumbLift: 0.35, thumbCurl: 0.55}, thumbArc: {distance: 13}},
      {durationMs: 1300},
    );
    this.thumbWrap.releaseYarn();
    this.shapeCollar(SLACK_COLLAR);
    this.moveControls(
      {
        hand: {thumbSpread: 0.9, thumbLift: 0.15, thumbCurl: 0.4},
        view: this.loops.length === 1 ? COLLAR_VIEW : {},
      },
      {durationMs: 1100, minSampleCount: 60},
    );
  }

  /** Hooks the thumb under the tail again and spreads it, which closes the collar. */
  tightenStitch(): void {
    const {yarn} = this;
    const collar = this.collars.at(-1)!;
    this.moveControls({
      needle: getNeedlePose([-43, 48, 30], 15, 15, 20),
      hand: {thumbSpread: 0.55, thumbLift: 0.2, thumbCurl: 0.2},
      thumbArc: {distance: 5, startAngle: -1.9, endAngle: -1},
    });
    this.thumbWrap.attachYarn(this.tail);
    yarn.setLength(collar, HALF_CLOSED_COLLAR_LENGTH);
    this.moveControls({
      hand: {thumbSpread: 0.7, thumbLift: 0.7},
      thumbArc: {distance: 3, startAngle: -1.5, endAngle: 0.2},
    });
    yarn.removePin(this.tailPin!);
    this.shapeCollar(REST_COLLAR);
    this.moveControls({
      needle: REST_NEEDLE_POSE,
      hand: SPREAD_THUMB,
      thumbArc: THUMB_ARC,
      edge: {depth: this.controls.edge.depth + STITCH_SPACING},
    });
    checkRestShapes(this, {collar, ...this.loops.at(-1)});
  }

  removeHand(): void {
    this.clearRoles();
    this.releaseStrands(this.getStitchPoint(REST_COLLAR[0]), this.getStitchPoint(REST_LOOP.exitLeg.at(-1)!));
  }

  private clearRoles(): void {
    const sections = [...this.collars, ...this.loops.flatMap(listSections)];
    sections.forEach(section => this.yarn.setRole(section, null));
  }

  /** Pulls the newest collar to `shape` and joins it to the previous stitch. */
  private shapeCollar(shape: Vec3[]): void {
    const previousEnd =
      this.loops.length === 1 ? TIGHT_KNOT.collar[0] : this.getStitchPoint(REST_COLLAR[0], 1);
    this.shapeEdge(this.collars.at(-1)!, [...shape.map(point => this.getStitchPoint(point)), previousEnd]);
  }

  private getWrapTop(): Vec3 {
    const {distance, radius, angle} = this.controls.wrap;
    return getNeedleTransform(this.tools.needle)(distance, radius, angle);
  }

  /** Maps a point of the newest stitch, or of the one `age` stitches before it, to the slip knot's frame. */
  private getStitchPoint(point: Vec3, age = 0): Vec3 {
    return addVectors(point, [(age - this.loops.length) * STITCH_SPACING, 0, 0]);
  }
}
