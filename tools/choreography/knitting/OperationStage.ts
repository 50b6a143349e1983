import {LOOP_SPACING, NEEDLE_HEIGHT, YARN_RADIUS} from '@engine/dimensions';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '@engine/fabric/loopShape';
import {COURSE_HEIGHT} from '@engine/fabric/workingLayout';
import {
  getClipEndNode,
  getClipEndYarn,
  getLeftBendWeight,
  getRestYarn,
  getRightBendWeight,
  isHeadPoint,
  REST_GAP,
  type YarnSide,
} from '@engine/knitting/stage';
import {getTautYarn} from '@engine/knitting/workingYarn';
import type {Capsule} from '@engine/types';
import {addVectors, lerpVectors, transformVector, type Vec3} from '@engine/vec3';

import type {Section} from '../../solver/Section';
import type {Pin} from '../../solver/Simulation';
import {KnittingStage, toPosition, type StageLoop} from './KnittingStage';
import {getLiveLoop} from '@engine/knitting/restShapes';
import {shapeStitch, type NewLoop} from './stitchMovements';

const PORT_PIN_FORCE = 0.6;
const FINAL_HOLD_FORCE = 0.2;
const MAX_RESIDUAL = 0.7;

function createCapsuleChain(points: readonly Vec3[], radius: number): Capsule[] {
  return points
    .slice(1)
    .map((end, index) => ({start: points[index], end, startRadius: radius, endRadius: radius}));
}

/**
 * The stage of one chart operation. It simulates only the loops to be worked and the working yarn, and keeps
 * them clear of the space that any chart's fabric could occupy.
 */
export class OperationStage extends KnittingStage {
  /** Counted from the left needle's tip. */
  readonly loops: StageLoop[];
  readonly workingYarn: Section;
  private readonly anchorPin: Pin;

  constructor(parentCount: number, yarnSide: YarnSide) {
    super(yarnSide);
    const [anchor, feed] = getRestYarn(yarnSide);
    this.workingYarn = this.yarn.addYarn([anchor, feed]);
    this.yarn.setTaut(this.workingYarn);
    this.yarn.setRole(this.workingYarn, 'workingYarn');
    this.anchorPin = this.yarn.addPin(this.workingYarn, anchor, () => this.getAnchor(), PORT_PIN_FORCE);
    this.yarn.addPin(this.workingYarn, feed, () => this.getFeed(), PORT_PIN_FORCE);
    this.loops = Array.from({length: parentCount}, (_, loopIndex) => this.addLoop(-loopIndex * LOOP_SPACING));
    this.getObstacles = () => [...this.getFabricObstacles(), ...this.getNeighbourObstacles()];
  }

  /** Pulls the stitch into the pose from which playback settles it into the fabric. */
  finishStitch(newLoop: NewLoop, parents: readonly StageLoop[], face: number, yarnSide: YarnSide): void {
    const node = getClipEndNode(parents.length);
    const [anchor, feed] = getClipEndYarn(parents.length, yarnSide);
    const exitPoint = getLiveLoop(node, parents.length, face).at(-1)!;
    this.yarn.removePin(this.anchorPin);
    for (const force of [undefined, FINAL_HOLD_FORCE]) {
      const right = shapeStitch(this, {newLoop, parents, face, node}, force);
      this.yarn.shapeSection(newLoop.workingYarn, [exitPoint, ...getTautYarn(anchor, feed).slice(0, -1)], {
        force,
      });
      const timing = force ? {durationMs: 120} : {durationMs: 800, minSampleCount: 90};
      this.moveControls({right, left: {y: NEEDLE_HEIGHT}, feed: toPosition(feed)}, timing);
    }
    this.checkResiduals(this.yarn.getSections(), MAX_RESIDUAL);
  }

  private getAnchor(): Vec3 {
    const {gap, yarnSide} = this.controls.fabric;
    const [x, y, z] = getRestYarn(1)[0];
    return this.bendPoint([x + gap - REST_GAP - 1.5 * (1 - yarnSide ** 2), y, z * yarnSide]);
  }

  private addLoop(x: number): StageLoop {
    const points = getLiveLoop([x, 0, 0], 1, 1)
      .slice(ENTRY_PORT_INDEX, EXIT_PORT_INDEX + 1)
      .reverse();
    const loop: StageLoop = {
      section: this.yarn.addYarn(points),
      ports: [points[0], points[points.length - 1]],
    };
    for (const port of loop.ports)
      this.yarn.addPin(loop.section, port, () => this.bendPoint(port), PORT_PIN_FORCE);
    this.yarn.setRole(loop.section, 'oldLoop');
    this.hangLoop(loop);
    return loop;
  }

  /** Encloses the nodes under the left needle, whichever stitches they are. */
  private getFabricObstacles(): Capsule[] {
    const profile = [
      [0.6, 1.9],
      [0.6, -1.9],
      [-2.6, 2],
      [-2.6, -2],
    ];
    return profile.flatMap(([y, z]) =>
      createCapsuleChain(
        [1.6, -4, -11, -40].map(x => this.bendPoint([x, y, z])),
        1.9,
      ),
    );
  }

  /** The nearest possible live loop on each needle. */
  private getNeighbourObstacles(): Capsule[] {
    const {left, fabric} = this.controls;
    const bendLoop = (node: Vec3, getWeight: typeof getLeftBendWeight, lift: number): Vec3[] =>
      getLiveLoop(node, 1, 0).map((point, shapeIndex) => {
        const bent = lerpVectors(
          point,
          transformVector(this.rightMatrix, point),
          getWeight(point[0], shapeIndex),
        );
        return isHeadPoint(shapeIndex) ? addVectors(bent, [0, lift, 0]) : bent;
      });
    return [
      bendLoop([-this.loops.length * LOOP_SPACING, 0, 0], getLeftBendWeight, left.y - NEEDLE_HEIGHT),
      bendLoop([LOOP_SPACING + fabric.gap, COURSE_HEIGHT, 0], getRightBendWeight, 0),
    ].flatMap(points =>
      createCapsuleChain(points.slice(ENTRY_PORT_INDEX - 1, EXIT_PORT_INDEX + 2), YARN_RADIUS),
    );
  }
}
