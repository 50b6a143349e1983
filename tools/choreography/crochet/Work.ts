import {Matrix4} from 'three';

import type {YarnRole} from '@engine/types';
import {getDistance, transformVector, type Vec3} from '@engine/vec3';

import type {Section} from '../../solver/Section';
import type {YarnEditor} from '../../solver/YarnEditor';
import {REST_FORCE} from '../castOn/restShape';
import {getLastPoint, getStitchPaths, type Stitch, type StitchEnd} from './stitchPaths';

const ACTIVE_RADIUS = 8.5;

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

export interface WorkLayout {
  /** From the tail's end to the start of `start.backLeg`. Each path becomes one section. */
  leadPaths: Vec3[][];
  start: StitchEnd;
  stitches: Stitch[];
}

/** A piece of crochet whose finished stitches are held in their rest shapes. */
export class Work {
  /** Maps work coordinates to the scene. A control listener may change it to move the whole piece. */
  readonly matrix = new Matrix4();
  live!: LiveYarn;
  private readonly stitches = new Map<Stitch, StitchSections>();
  private readonly yarn: YarnEditor;

  constructor(yarn: YarnEditor) {
    this.yarn = yarn;
  }

  readonly mapToScene = (point: Vec3): Vec3 => transformVector(this.matrix, point);

  restSection({section, path}: RestingSection): void {
    this.yarn.shapeSection(section, path, {transform: this.mapToScene, force: REST_FORCE});
  }

  /**
   * Adds the yarn of `layout` and returns the sections of its lead paths. The live loop passes through
   * `loopPoints` and the yarn ends at `feedPoint`, both in scene coordinates.
   */
  addYarn({leadPaths, start, stitches}: WorkLayout, loopPoints: Vec3[], feedPoint: Vec3): RestingSection[] {
    const inverse = this.matrix.clone().invert();
    const paths = [...leadPaths];
    let end = start;
    const stitchPaths = stitches.map(stitch => {
      const next = getStitchPaths(end, stitch);
      paths.push(next.top, end.exit, ...next.postLoops, next.rise);
      end = next.end;
      return next;
    });
    const loopPath = [
      end.backLeg[0],
      ...loopPoints.map(point => transformVector(inverse, point)),
      end.exit[0],
    ];
    const workingPath = [getLastPoint(end.exit), transformVector(inverse, feedPoint)];
    paths.push(loopPath, end.exit, workingPath);

    const sections = this.addSections(paths);
    const getSection = (path: Vec3[]): RestingSection => sections[paths.indexOf(path)];
    stitchPaths.forEach(({top, postLoops, rise, end: {exit}}, index) =>
      this.addStitch(stitches[index], {
        top: getSection(top),
        post: [...postLoops, rise, exit].map(getSection),
      }),
    );
    this.live = {end, loop: getSection(loopPath).section, workingYarn: getSection(workingPath).section};
    return leadPaths.map(getSection);
  }

  /** Freezes the stitches that are far from `stitch`. `matrix` must not change afterwards. */
  freezeDistantStitches({shape, placePoint}: Stitch): void {
    const holes = shape.postLoops.flatMap(({hole}) => (hole ? [hole] : []));
    const centres = [shape.crown, [0, 0, 0] as const, ...holes].map(placePoint).map(this.mapToScene);
    for (const {section} of [...this.stitches.values()].flatMap(({top, post}) => [top, ...post])) {
      section.isFrozen = section
        .getPoints()
        .every(point => centres.every(centre => getDistance(point, centre) > ACTIVE_RADIUS));
    }
  }

  addStitch(stitch: Stitch, sections: StitchSections): void {
    this.stitches.set(stitch, sections);
  }

  getSections(stitch: Stitch): StitchSections {
    const sections = this.stitches.get(stitch);
    if (!sections) throw new Error(`the stitch at [${stitch.placePoint([0, 0, 0])}] is not finished`);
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
