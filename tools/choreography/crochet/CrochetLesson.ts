import type {View} from '@engine/types';
import {addVectors, type Vec3} from '@engine/vec3';

import {ClipBuilder} from '../../solver/ClipBuilder';
import {convertToPosition, HOOK_DEFINITION, INITIAL_CONTROLS, type CrochetBuilder} from './controls';
import {Crocheter} from './Crocheter';
import type {Movement, Subject} from './stitchMovements';
import type {Stitch} from './stitchPaths';
import type {RestingSection, Work, WorkLayout} from './Work';

const TEACHING_SPEED = 0.8;
const WORKING_SPEED = 2.4;

/** A view of the point at `height`, a fraction of the stitch's own, under its crown. */
type Shot = Pick<View, 'radius' | 'yaw' | 'pitch'> & {height: number; offset: Vec3};

const SHOTS: Record<Subject | 'topEdge' | 'wholeStitch' | 'swatch', Shot> = {
  topEdge: {height: 0.3, offset: [2, 0, 0], radius: 17, yaw: -0.35, pitch: 0.85},
  hole: {height: 0.5, offset: [1.5, 1, 3], radius: 20, yaw: -0.35, pitch: 0.4},
  behindWork: {height: 0.2, offset: [1, 0, -4], radius: 17, yaw: -0.75, pitch: 1},
  yarnOver: {height: 1, offset: [-2, 1, 0], radius: 19, yaw: -0.35, pitch: 0.7},
  loops: {height: 1, offset: [-1, 1, 2], radius: 19, yaw: -0.2, pitch: 0.45},
  wholeStitch: {height: 0.6, offset: [2, 0, 0], radius: 24, yaw: -0.2, pitch: 0.5},
  swatch: {height: 0.2, offset: [6, 0, 0], radius: 31, yaw: 0, pitch: 0.4},
};

/** Divides crochet movements into a lesson's steps and directs its view. */
export class CrochetLesson {
  readonly builder: CrochetBuilder;
  readonly crocheter: Crocheter;
  readonly work: Work;

  constructor(builder: CrochetBuilder = new ClipBuilder([HOOK_DEFINITION], INITIAL_CONTROLS)) {
    this.builder = builder;
    this.crocheter = new Crocheter(builder);
    this.work = this.crocheter.work;
  }

  getView(stitch: Stitch, shotName: keyof typeof SHOTS): View {
    const {height, offset, radius, yaw, pitch} = SHOTS[shotName];
    const [x, y, z] = stitch.shape.crown;
    const target = addVectors(this.crocheter.mapToScene([x, height * y, z], stitch), offset);
    return {...convertToPosition(target), radius, yaw, pitch};
  }

  getTop(stitch: Stitch): RestingSection {
    return this.work.getSections(stitch).top;
  }

  /** Lays out the work and frames it around the first stitch that the lesson will make. */
  openWith(layout: WorkLayout, firstStitch: Stitch): void {
    this.crocheter.queueChanges({view: this.getView(firstStitch, 'swatch')});
    this.crocheter.layOutWork(layout);
    this.work.freezeDistantStitches(firstStitch);
  }

  /** A step that colours the `strands` that `stitch` will be worked under. */
  showStrands(stepId: string, stitch: Stitch, strands: RestingSection[]): void {
    this.builder.beginStep(stepId);
    this.builder.settleYarn({durationMs: 300});
    strands.forEach(({section}) => this.builder.yarn.setRole(section, 'oldLoop'));
    this.holdView(this.getView(stitch, 'topEdge'));
  }

  /** Makes `stitch` slowly, in one step for each movement. */
  teachStitch(stitch: Stitch, movements: Movement[]): void {
    this.builder.speed = TEACHING_SPEED;
    this.work.freezeDistantStitches(stitch);
    this.crocheter.beginStitch(stitch);
    for (const {stepId, subject, run} of movements) {
      this.builder.beginStep(stepId);
      this.crocheter.queueChanges({view: this.getView(stitch, subject)});
      run(this.crocheter);
    }
    this.builder.speed = 1;
  }

  /** Makes `stitch` at working pace, within the current step. */
  workStitch(stitch: Stitch, movements: Movement[]): void {
    this.builder.speed = WORKING_SPEED;
    this.work.freezeDistantStitches(stitch);
    this.crocheter.beginStitch(stitch);
    this.crocheter.queueChanges({view: this.getView(stitch, 'wholeStitch')});
    movements.forEach(({run}) => run(this.crocheter));
    this.builder.speed = 1;
  }

  /** The last step. It colours `strands` in place of the live loop. */
  showResult(strands: RestingSection[], view: View): void {
    this.builder.beginStep('result');
    this.builder.yarn.setRole(this.work.live.loop, null);
    strands.forEach(({section}) => this.builder.yarn.setRole(section, 'newLoop'));
    this.holdView(view);
  }

  private holdView(view: View): void {
    this.crocheter.moveHook([{view}], {durationMs: 1500});
    this.builder.settleYarn({durationMs: 1500});
  }
}
