import {Matrix4} from 'three';

import {ROLE_FADE_SAMPLE_COUNT} from '@engine/clip/YarnReader';
import type {View} from '@engine/types';
import {addVectors, scaleVector, transformVector} from '@engine/vec3';

import type {ClipBuilder, ControlChanges} from '../../solver/ClipBuilder';
import type {Section} from '../../solver/Section';
import {checkRestShapes} from '../castOn/restShape';
import type {CrochetControls} from '../crochet/controls';
import {CrochetLesson} from '../crochet/CrochetLesson';
import {getCarryPose, LIVE_LOOP_OFFSET} from '../crochet/hookPoses';
import {getStitchEnd, type Stitch} from '../crochet/stitchPaths';
import type {RestingSection} from '../crochet/CrochetFabric';
import {holdOnPath} from './animatedHold';
import {CLOSED_RING, getRestPaths, getRingCenter, getRingStitches} from './ringShapes';
import {getStrandPath, type RingPose} from './ringStrand';

export type RoundControls = CrochetControls & {ring: Record<keyof RingPose, number>};

/** Maps work coordinates to the scene by turning the work about its center. */
function getWorkMatrix(pose: RingPose): Matrix4 {
  const center = getRingCenter(pose);
  const rotation = new Matrix4().makeRotationZ(-pose.turn).setPosition(...center);
  return rotation.multiply(new Matrix4().makeTranslation(...scaleVector(center, -1)));
}

/** A crochet lesson whose work grows from a magic ring and turns under the hook. */
export class RoundLesson extends CrochetLesson {
  declare readonly builder: ClipBuilder<RoundControls>;

  constructor(builder: ClipBuilder<RoundControls>) {
    super(builder);
    const updateMatrix = (): Matrix4 => this.fabric.matrix.copy(getWorkMatrix(builder.controls.ring));
    updateMatrix();
    builder.controlListeners.push(updateMatrix);
  }

  /** The tail and the ring, up to the crossing. */
  get ringStrand(): Section {
    return this.builder.yarn.getSections()[0];
  }

  /** Makes the ring strand follow the `ring` controls. */
  holdRingStrand(): void {
    holdOnPath(this.ringStrand, () => getStrandPath(this.builder.controls.ring).map(this.fabric.mapToScene));
  }

  /** Frozen work does not follow the `ring` controls. */
  setWorkFrozen(isFrozen: boolean): void {
    for (const section of [this.ringStrand, ...this.getStitchSections()]) section.isFrozen = isFrozen;
  }

  /** Returns the waypoint that has the angle `turn` at the top, and the hook over `lastStitch`, raised by `lift`. */
  getTurnWaypoint(turn: number, lastStitch: Stitch, lift: number = 0): ControlChanges<RoundControls> {
    const matrix = getWorkMatrix({...this.builder.controls.ring, turn});
    const crown = transformVector(matrix, lastStitch.transformPoint(lastStitch.shape.crown));
    return {...getCarryPose(addVectors(crown, LIVE_LOOP_OFFSET, [0, lift, 0])), ring: {turn}};
  }

  /** Colors the V of each of `stitches` in turn, and no other yarn on the hook or beyond it. */
  countStitches(stitches: Stitch[], view: View): void {
    const {builder, fabric} = this;
    builder.yarn.setRole(fabric.live.loop, null);
    builder.yarn.setRole(fabric.live.workingYarn, null);
    this.setWorkFrozen(true);
    builder.moveControls({view}, {durationMs: 1200});
    for (const [stitchIndex, stitch] of stitches.entries()) {
      // Adjacent Vs in one color would merge.
      fabric.setStitchRoles(stitch, stitchIndex % 2 === 0 ? 'newLoop' : 'oldLoop', null);
      builder.settleYarn({durationMs: 550, minSampleCount: 2 * ROLE_FADE_SAMPLE_COUNT});
    }
  }

  clearCount(stitches: Stitch[]): void {
    const {builder, fabric} = this;
    stitches.forEach(stitch => fabric.setStitchRoles(stitch, null));
    builder.settleYarn({durationMs: 400, minSampleCount: ROLE_FADE_SAMPLE_COUNT});
    builder.yarn.setRole(fabric.live.loop, 'newLoop');
    builder.yarn.setRole(fabric.live.workingYarn, 'workingYarn');
    this.setWorkFrozen(false);
  }

  /**
   * Pulls the tail until `openStitches` form a disc, and returns them there. `ring.turn` must be 0, and
   * `waypoints` must end at CLOSED_RING.
   */
  closeRing(
    openStitches: Stitch[],
    waypoints: ControlChanges<RoundControls>[] = [{ring: CLOSED_RING}],
  ): Stitch[] {
    const {builder, fabric} = this;
    const {ring} = builder.controls;
    const sections = this.getStitchSections();
    let paths = getRestPaths(ring);
    this.setWorkFrozen(false);
    sections.forEach((section, index) => holdOnPath(section, () => paths[index].map(fabric.mapToScene)));
    builder.controlListeners.push(() => (paths = getRestPaths(ring)));
    builder.moveControls(waypoints, {durationMs: 4500});
    builder.controlListeners.pop();
    builder.settleYarn({durationMs: 400});
    checkRestShapes(builder, Object.fromEntries([this.ringStrand, ...sections].entries()));

    // The packed yarn differs slightly from its paths. Resting it as it lies removes the strain.
    const restInCurrentShape = ({section}: RestingSection): RestingSection => {
      const restingSection = {section, path: section.getPoints()};
      fabric.restSection(restingSection);
      return restingSection;
    };
    const stitches = getRingStitches(ring);
    stitches.forEach((stitch, index) => {
      const {top, post} = fabric.getSections(openStitches[index]);
      fabric.addStitch(stitch, {top: restInCurrentShape(top), post: post.map(restInCurrentShape)});
    });
    fabric.live.end = getStitchEnd(stitches[stitches.length - 1]);
    return stitches;
  }

  /** Returns the sections of the chain and of every finished stitch, in yarn order. */
  private getStitchSections(): Section[] {
    const otherSections = [this.ringStrand, this.fabric.live.loop, this.fabric.live.workingYarn];
    return this.builder.yarn.getSections().filter(section => !otherSections.includes(section));
  }
}
