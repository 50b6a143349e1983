import {Matrix4} from 'three';

import type {Controls} from '@engine/clip/types';
import type {ToolPose} from '@engine/tools/pose';
import type {View} from '@engine/types';
import {addVectors, normalizeVector, scaleVector, transformVector, type Vec3} from '@engine/vec3';

import type {ClipBuilder, ControlChanges} from '../../solver/ClipBuilder';
import {getPolylineLength} from '../../solver/polyline';
import type {Section} from '../../solver/Section';
import {checkRestShapes, REST_FORCE} from './restShape';
import {
  ARCH_STAGE,
  CROSSED_STAGE,
  LIFTED_STAGE,
  RING_STAGE,
  STRAIGHT_STAGE,
  SWING_STAGE,
  TIGHT_KNOT,
  type KnotStage,
} from './slipKnotShapes';

/** In yarn order. `collar` is the knot itself, which encircles both legs of `loop`. */
const PART_NAMES = ['tail', 'collar', 'loop', 'workingYarn'] as const;

type KnotPaths = Record<(typeof PART_NAMES)[number], Vec3[]>;
export type SlipKnot = Record<(typeof PART_NAMES)[number], Section>;

export interface SlipKnotOptions {
  toolName: string;
  /** The sign of x on the side of the tool's handle. */
  handleSide: 1 | -1;
  /** The final distance from the tool's tip to the loop. */
  depth: number;
  /** Maps slipKnotShapes.ts to the scene. It may translate, and reverse x or z. */
  matrix?: Matrix4;
  /** The final paths of both ends in scene coordinates, each leading away from the knot. */
  tailPath: Vec3[];
  ballPath: Vec3[];
  finalView: View;
}

function getTightPaths(matrix: Matrix4, {tailPath, ballPath}: SlipKnotOptions): KnotPaths {
  const collar = TIGHT_KNOT.collar.map(point => transformVector(matrix, point));
  const loop = TIGHT_KNOT.loop.map(point => transformVector(matrix, point));
  return {
    tail: [collar[0], ...tailPath].reverse(),
    collar,
    loop,
    workingYarn: [loop[loop.length - 1], ...ballPath],
  };
}

/** Each end is as long as it is in `tightPaths`. */
function getStagePaths(stage: KnotStage, matrix: Matrix4, tightPaths: KnotPaths): KnotPaths {
  const transformPath = (path: Vec3[]): Vec3[] => path.map(point => transformVector(matrix, point));
  const getRay = (start: Vec3, direction: Vec3, tightPath: Vec3[]): Vec3[] => {
    const offset = scaleVector(normalizeVector(direction), getPolylineLength(tightPath));
    return transformPath([start, addVectors(start, offset)]);
  };
  return {
    tail: getRay(stage.collar[0], stage.tailDirection, tightPaths.tail).reverse(),
    collar: transformPath(stage.collar),
    loop: transformPath(stage.loop),
    workingYarn: getRay(stage.loop[stage.loop.length - 1], stage.ballDirection, tightPaths.workingYarn),
  };
}

/**
 * Adds the clip's yarn and ties it onto a tool in the steps slipKnotRing, slipKnotStrand, slipKnotLift and
 * slipKnotTighten. Call it before any other step. It leaves every section held in scene coordinates.
 */
export function tieSlipKnot<T extends Controls>(builder: ClipBuilder<T>, options: SlipKnotOptions): SlipKnot {
  const {toolName, handleSide, depth, matrix = new Matrix4(), finalView} = options;
  const {yarn} = builder;
  const [x, y, z] = transformVector(matrix, [0, 0, 0]);
  const tightPaths = getTightPaths(matrix, options);

  /** `tipX` is measured toward the handle. */
  const getToolChange = (
    tipX: number,
    tipY: number,
    pitch: number,
    view: Partial<View> = {},
  ): ControlChanges<T> => {
    const yaw = handleSide === 1 ? 0 : Math.PI;
    const pose: Partial<ToolPose> = {x: x + handleSide * tipX, y: y + tipY, z, yaw, pitch};
    const changes: ControlChanges<Controls> = {[toolName]: pose, view};
    return changes as ControlChanges<T>;
  };

  const startPaths = getStagePaths(STRAIGHT_STAGE, matrix, tightPaths);
  const tail = yarn.addYarn([startPaths.tail[0], ...PART_NAMES.flatMap(name => startPaths[name].slice(1))]);
  const collar = yarn.splitSection(tail, startPaths.collar[0]);
  const loop = yarn.splitSection(collar, startPaths.loop[0]);
  const workingYarn = yarn.splitSection(loop, startPaths.workingYarn[0]);
  const knot: SlipKnot = {tail, collar, loop, workingYarn};
  const shapeKnot = (paths: KnotPaths): void =>
    PART_NAMES.forEach(name => yarn.shapeSection(knot[name], paths[name], {force: REST_FORCE}));
  const shapeStage = (stage: KnotStage): void => shapeKnot(getStagePaths(stage, matrix, tightPaths));

  yarn.setRole(loop, 'workingYarn');
  yarn.setRole(workingYarn, 'workingYarn');
  shapeKnot(startPaths);
  builder.moveControls(getToolChange(15, 8, 0.3, {x, y: y - 6, z, radius: 24, yaw: 0, pitch: 1.15}));

  builder.beginStep('slipKnotRing');
  for (const stage of [ARCH_STAGE, RING_STAGE]) {
    shapeStage(stage);
    builder.settleYarn({durationMs: 1100});
  }

  builder.beginStep('slipKnotStrand');
  for (const stage of [SWING_STAGE, CROSSED_STAGE]) {
    shapeStage(stage);
    builder.settleYarn({durationMs: 1100});
  }

  builder.beginStep('slipKnotLift');
  yarn.setRole(loop, 'newLoop');
  builder.moveControls([getToolChange(5, -7, 0.7), getToolChange(-3, -9.5, 0.55, {radius: 20, pitch: 0.95})]);
  shapeStage(LIFTED_STAGE);
  builder.moveControls([getToolChange(-5.5, -4.8, 0.2), getToolChange(-depth, 0, 0)], {durationMs: 1300});

  builder.beginStep('slipKnotTighten');
  shapeKnot(tightPaths);
  builder.moveControls(getToolChange(-depth, 0, 0, finalView), {durationMs: 2200});
  builder.settleYarn({durationMs: 300});
  checkRestShapes(builder, {collar, loop});
  return knot;
}
