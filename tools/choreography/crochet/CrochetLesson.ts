import {WORKING_SPEED} from '@engine/playback';
import type {View} from '@engine/types';
import {addVectors, getCentroid, getDistance, type Vec3} from '@engine/vec3';

import {ClipBuilder} from '../../solver/ClipBuilder';
import {aimTool, convertToPosition} from '../poses';
import {HOOK_DEFINITION, INITIAL_CONTROLS, type CrochetBuilder} from './controls';
import {HookController} from './HookController';
import {HOOK_DIRECTIONS, CARRY_DEPTH} from './hookPoses';
import {MIN_LOOP_DEPTH} from './HookRig';
import type {Movement, Subject} from './stitchMovements';
import type {Stitch} from './stitchPaths';
import type {RestingSection, CrochetFabric, FabricLayout} from './CrochetFabric';

const TEACHING_SPEED = 0.8;

/** A view of the point at `offset` from the hook's throat, the stitch's foot or the middle of its post. */
type CameraPreset = Pick<View, 'radius' | 'yaw' | 'pitch'> & {anchor: 'hook' | 'foot' | 'post'; offset: Vec3};

type CameraPresetName = Subject | 'topEdge' | 'usedHole' | 'wholeStitch' | 'swatch';

const CAMERA_PRESETS: Record<CameraPresetName, CameraPreset> = {
  topEdge: {anchor: 'post', offset: [2, -1, 0], radius: 19, yaw: -0.3, pitch: 0.95},
  usedHole: {anchor: 'post', offset: [4, 0, 0], radius: 18, yaw: -0.15, pitch: 0.4},
  insertion: {anchor: 'foot', offset: [4, 4, 4], radius: 21, yaw: -0.8, pitch: 0.7},
  hole: {anchor: 'post', offset: [1.5, 1, 3], radius: 20, yaw: -0.5, pitch: 0.42},
  behindWork: {anchor: 'foot', offset: [2, 3, 1], radius: 21, yaw: -1.2, pitch: 0.8},
  yarnOver: {anchor: 'hook', offset: [3, -2, 0], radius: 18, yaw: -0.35, pitch: 0.7},
  loops: {anchor: 'hook', offset: [4, 0, 2], radius: 19, yaw: -0.2, pitch: 0.45},
  wholeStitch: {anchor: 'post', offset: [2, 1, 0], radius: 24, yaw: -0.2, pitch: 0.5},
  swatch: {anchor: 'post', offset: [6, -3, 0], radius: 31, yaw: 0, pitch: 0.4},
};

/** High enough to show both loops of each V, and low enough to show the posts. */
const RESULT_ANGLES = {yaw: 0.1, pitch: 0.4};
const RESULT_MARGIN = 11;
/** Toward the hook's tip and the fabric. */
const RESULT_OFFSET: Vec3 = [-2, -4, 0];

function frameStrands(strands: RestingSection[]): View {
  const points = strands.flatMap(({section}) => section.getPoints());
  const center = getCentroid(points);
  const radius = Math.max(...points.map(point => getDistance(point, center))) + RESULT_MARGIN;
  return {...convertToPosition(addVectors(center, RESULT_OFFSET)), radius, ...RESULT_ANGLES};
}

/** Divides crochet movements into a lesson's steps and directs its view. */
export class CrochetLesson {
  readonly builder: CrochetBuilder;
  readonly controller: HookController;
  readonly fabric: CrochetFabric;

  constructor(builder: CrochetBuilder = new ClipBuilder([HOOK_DEFINITION], INITIAL_CONTROLS)) {
    this.builder = builder;
    this.controller = new HookController(builder);
    this.fabric = this.controller.fabric;
  }

  getView(stitch: Stitch, presetName: CameraPresetName): View {
    const {anchor, offset, radius, yaw, pitch} = CAMERA_PRESETS[presetName];
    const [x, y, z] = stitch.shape.crown;
    const anchors = {
      hook: this.controller.rig.getPoint(MIN_LOOP_DEPTH),
      foot: this.controller.mapToScene([x, 0, z], stitch),
      post: this.controller.mapToScene([x, y / 2, z], stitch),
    };
    return {...convertToPosition(addVectors(anchors[anchor], offset)), radius, yaw, pitch};
  }

  getTops(stitches: Stitch[]): RestingSection[] {
    return stitches.map(stitch => this.fabric.getSections(stitch).top);
  }

  getStrands(stitches: Stitch[]): RestingSection[] {
    return stitches.map(stitch => this.fabric.getSections(stitch)).flatMap(({top, post}) => [top, ...post]);
  }

  markTargets(strands: RestingSection[]): void {
    this.controller.colors.markTargets(strands.map(({section}) => section));
  }

  /** Lays out the work and frames it around the first stitch that the lesson will make. */
  layOutWork(layout: FabricLayout, firstStitch: Stitch): void {
    this.controller.queueChanges({view: this.getView(firstStitch, 'swatch')});
    this.controller.layOutWork(layout);
    this.fabric.freezeDistantStitches(firstStitch);
  }

  /** A step that colors the `strands` that `stitch` will be worked under. */
  showStrands(
    stepId: string,
    stitch: Stitch,
    strands: RestingSection[],
    presetName: CameraPresetName = 'topEdge',
  ): void {
    this.builder.beginStep(stepId);
    this.builder.settleYarn({durationMs: 300});
    this.markTargets(strands);
    this.holdView(this.getView(stitch, presetName));
  }

  /** Makes `stitch` slowly, in one step for each movement. */
  teachStitch(stitch: Stitch, movements: Movement[]): void {
    this.builder.speed = TEACHING_SPEED;
    this.controller.beginStitch(stitch);
    for (const {stepId, subject, run} of movements) {
      this.builder.beginStep(stepId);
      this.controller.queueChanges({view: this.getView(stitch, subject)});
      run(this.controller);
    }
    this.builder.speed = 1;
  }

  /** Begins a step of stitches made at working pace, by widening the view to the first of them. */
  beginWorkingStep(stepId: string, firstStitch: Stitch): void {
    this.builder.beginStep(stepId);
    this.controller.moveHook([{view: this.getView(firstStitch, 'wholeStitch')}], {durationMs: 900});
  }

  /** Makes `stitch` at working pace, within the current step. */
  workStitch(stitch: Stitch, movements: Movement[], view: View = this.getView(stitch, 'wholeStitch')): void {
    this.builder.speed = WORKING_SPEED;
    this.controller.beginStitch(stitch);
    this.controller.queueChanges({view});
    movements.forEach(({run}) => run(this.controller));
    this.builder.speed = 1;
  }

  /** The last step. It colors `strands` in place of the live loop. */
  showResult(strands: RestingSection[], view: View = frameStrands(strands)): void {
    this.builder.beginStep('result');
    this.builder.yarn.setRole(this.fabric.live.loop, null);
    strands.forEach(({section}) => this.builder.yarn.setRole(section, 'newLoop'));
    this.controller.queueChanges({
      hook: aimTool(this.controller.rig.getPoint(CARRY_DEPTH), CARRY_DEPTH, HOOK_DIRECTIONS.reveal),
    });
    this.holdView(view);
  }

  private holdView(view: View): void {
    this.controller.moveHook([{view}], {durationMs: 1500});
    this.builder.settleYarn({durationMs: 1500});
  }
}
