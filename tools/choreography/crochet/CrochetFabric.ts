import {Matrix4} from 'three';

import type {YarnRole} from '@engine/types';
import {getDistance, lerpVectors, transformVector, type Vec3} from '@engine/vec3';

import type {Section} from '../../solver/Section';
import type {YarnEditor} from '../../solver/YarnEditor';
import {REST_FORCE} from '../castOn/restShape';
import type {CrochetBuilder} from './controls';
import {LeanRegion, NO_LEAN, type Lean} from './LeanRegion';
import {getLastPoint, getSequencePaths, type Stitch, type StitchEnd} from './stitchPaths';

/** Yarn is simulated within this distance of the stitch being made, or above this weight in the lean region. */
const ACTIVE_RADIUS = 8.5;
const MIN_ACTIVE_WEIGHT = 0.1;

/** A finished section and its rest shape in work coordinates. */
export interface RestingSection {
  section: Section;
  path: Vec3[];
}

export interface StitchSections {
  top: RestingSection;
  /** The post loops, the rise and the exit. */
  post: RestingSection[];
}

/** The yarn that leaves the last stitch: the loop on the hook, then the way to the ball. */
export interface LiveYarn {
  end: StitchEnd;
  loop: Section;
  workingYarn: Section;
}

export interface FabricLayout {
  /** From the tail's end to the start of `start.backLeg`. Each path becomes one section. */
  leadPaths: Vec3[][];
  start: StitchEnd;
  stitches: Stitch[];
}

/** A piece of crochet whose finished stitches are held in their rest shapes. */
export class CrochetFabric {
  /** Maps work coordinates to the scene. A control listener may change it to move the whole piece. */
  readonly matrix = new Matrix4();
  live!: LiveYarn;
  /** Null until the current row or round has a stitch. */
  private leanRegion: LeanRegion | null = null;
  private readonly stitches = new Map<Stitch, StitchSections>();
  private readonly yarn: YarnEditor;
  private readonly lean: Lean;

  constructor({yarn, controls}: CrochetBuilder) {
    this.yarn = yarn;
    this.lean = controls.lean;
  }

  /** Maps a point of the upright work. */
  readonly mapToScene = (point: Vec3): Vec3 => transformVector(this.matrix, point);

  /** Maps a point of the work as it leans now. */
  readonly mapWithLean = (point: Vec3): Vec3 =>
    this.mapToScene(this.leanRegion?.leanPoint(point, this.lean) ?? point);

  /** Returns the lean that keeps the live loop snug around the scene point `loopCenter`. */
  getLeanToward(loopCenter: Vec3): Lean {
    return this.leanRegion?.getLeanToward(this.mapFromScene(loopCenter)) ?? NO_LEAN;
  }

  /** Makes the finished stitches the round below, which does not lean. */
  beginRound(): void {
    this.leanRegion = null;
  }

  /** Returns, in work coordinates, where the live loop leaves the work, or the working yarn if there is no loop. */
  getLiveCrown(): Vec3 {
    const {backLeg, frontLeg, exit} = this.live.end;
    return backLeg.length === 0 ? getLastPoint(exit) : lerpVectors(backLeg[0], getLastPoint(frontLeg), 0.5);
  }

  restSection({section, path}: RestingSection): void {
    this.yarn.shapeSection(section, path, {transform: this.mapWithLean, force: REST_FORCE});
  }

  /**
   * Adds the yarn of `layout`. The live loop passes through `loopPoints` and the yarn ends at `feedPoint`, both
   * in scene coordinates.
   */
  addYarn({leadPaths, start, stitches}: FabricLayout, loopPoints: Vec3[], feedPoint: Vec3): void {
    const {stitchPaths, yarnPaths, end} = getSequencePaths(start, stitches);
    const loopPath = [end.backLeg[0], ...loopPoints.map(point => this.mapFromScene(point)), end.exit[0]];
    const workingPath = [getLastPoint(end.exit), this.mapFromScene(feedPoint)];
    const paths = [...leadPaths, ...yarnPaths, loopPath, end.exit, workingPath];

    const sections = this.addSections(paths);
    const getSection = (path: Vec3[]): RestingSection => sections[paths.indexOf(path)];
    stitchPaths.forEach(({top, postLoops, rise, end: {exit}}, index) =>
      this.addStitch(stitches[index], {
        top: getSection(top),
        post: [...postLoops, rise, exit].map(getSection),
      }),
    );
    this.live = {end, loop: getSection(loopPath).section, workingYarn: getSection(workingPath).section};
  }

  /** Freezes the stitches that do not move while `stitch` is made. `matrix` must not change afterwards. */
  freezeDistantStitches({shape, transformPoint}: Stitch): void {
    const holes = shape.postLoops.flatMap(({hole}) => (hole ? [hole] : []));
    const centers = [[0, 0, 0] as const, shape.crown, ...holes].map(transformPoint);
    const isActive = (point: Vec3): boolean =>
      (this.leanRegion?.getWeight(point) ?? 0) > MIN_ACTIVE_WEIGHT ||
      centers.some(center => getDistance(point, center) <= ACTIVE_RADIUS);
    for (const {section} of [...this.stitches.values()].flatMap(({top, post}) => [top, ...post])) {
      section.isFrozen = !section.getPoints().some(point => isActive(this.mapFromScene(point)));
    }
  }

  addStitch(stitch: Stitch, sections: StitchSections): void {
    this.stitches.set(stitch, sections);
    this.leanRegion = new LeanRegion(stitch);
  }

  getSections(stitch: Stitch): StitchSections {
    const sections = this.stitches.get(stitch);
    if (!sections) throw new Error(`the stitch at [${stitch.transformPoint([0, 0, 0])}] is not finished`);
    return sections;
  }

  setStitchRoles(stitch: Stitch, topRole: YarnRole | null, postRole: YarnRole | null = topRole): void {
    const {top, post} = this.getSections(stitch);
    this.yarn.setRole(top.section, topRole);
    post.forEach(({section}) => this.yarn.setRole(section, postRole));
  }

  /** Divides the top V of `stitch` at its head. The loop that was at the back when it was made comes first. */
  splitTop(stitch: Stitch): [RestingSection, RestingSection] {
    const {section, path} = this.getSections(stitch).top;
    const headIndex = Math.floor(path.length / 2);
    const remainder = this.yarn.splitSection(section, this.mapToScene(path[headIndex]));
    return [
      {section, path: path.slice(0, headIndex + 1)},
      {section: remainder, path: path.slice(headIndex)},
    ];
  }

  private mapFromScene(point: Vec3): Vec3 {
    return transformVector(this.matrix.clone().invert(), point);
  }

  private addSections(paths: Vec3[][]): RestingSection[] {
    const points = [paths[0][0], ...paths.flatMap(path => path.slice(1))];
    let section = this.yarn.addYarn(points.map(this.mapToScene));
    const sections = paths.map((path, index) => {
      if (index > 0) section = this.yarn.splitSection(section, this.mapToScene(path[0]));
      return {section, path};
    });
    sections.forEach(restingSection => this.restSection(restingSection));
    return sections;
  }
}
