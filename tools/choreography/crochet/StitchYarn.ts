import {addVectors, getDistance, scaleVector, subtractVectors, type Vec3} from '@engine/vec3';

import type {Particle} from '../../solver/Particle';
import {findNearestIndex} from '../../solver/polyline';
import type {Section} from '../../solver/Section';
import type {Pin} from '../../solver/Simulation';
import {checkRestShapes} from '../castOn/restShape';
import type {CrochetBuilder} from './controls';
import {getLastPoint, getStitchPaths, type Stitch, type StitchPaths} from './stitchPaths';
import type {PostLoop} from './stitchShapes';
import type {RestingSection, CrochetFabric} from './CrochetFabric';

const ARCH_RADIUS = 4.8;

/** Divides the working yarn into the sections of one stitch as the hook forms them. */
export class StitchYarn {
  readonly stitch: Stitch;
  private readonly builder: CrochetBuilder;
  private readonly fabric: CrochetFabric;
  private readonly paths: StitchPaths;
  private readonly top: RestingSection;
  private readonly postLoops: RestingSection[] = [];
  /** Taut sections slide freely, so these hold each boundary between two of them. */
  private boundaryPins: Pin[] = [];

  constructor(builder: CrochetBuilder, fabric: CrochetFabric, stitch: Stitch) {
    this.builder = builder;
    this.fabric = fabric;
    this.stitch = stitch;
    this.paths = getStitchPaths(fabric.live.end, stitch);
    this.top = {section: fabric.live.loop, path: this.paths.top};
  }

  getNextPostLoop(): PostLoop | undefined {
    return this.stitch.shape.postLoops[this.postLoops.length];
  }

  /** Returns the point at `height` above the hole that the hook enters next, in work coordinates. */
  getHolePoint(height: number): Vec3 {
    return this.stitch.transformPoint(addVectors(this.getNextPostLoop()?.hole ?? [0, 0, 0], [0, height, 0]));
  }

  /** Lifts `strands` by `height` from their rest shapes, where they pass over that hole. */
  archStrands(strands: RestingSection[], height: number): void {
    const hole = this.getHolePoint(0);
    const lift = subtractVectors(this.getHolePoint(height), hole);
    const archPoint = (point: Vec3): Vec3 =>
      addVectors(point, scaleVector(lift, Math.exp(-((getDistance(point, hole) / ARCH_RADIUS) ** 4))));
    strands.forEach(({section, path}) => this.fabric.restSection({section, path: path.map(archPoint)}));
  }

  /** Makes the working yarn up to the scene point `end` the next post loop, and pins its end to `getTarget()`. */
  splitWrap(end: Vec3, getTarget: () => Vec3): Section {
    const section = this.splitPostLoop(end);
    this.boundaryPins.push(this.builder.yarn.addPin(section, end, getTarget));
    return section;
  }

  /** Makes the loop of working yarn whose head is `head` the next post loop. */
  splitDrawnLoop(head: Particle): Section {
    const end = getLastPoint(this.paths.postLoops[this.postLoops.length]);
    const section = this.splitPostLoop(this.findNearestPoint(this.getLegs(head).front, end));
    this.pinBoundaries();
    return section;
  }

  /** Pins the end of each post loop to its rest position. */
  pinBoundaries(): void {
    this.releaseBoundaries();
    this.boundaryPins = this.postLoops.map(({section, path}) =>
      this.builder.yarn.addPin(section, section.getPoint(1), () =>
        this.fabric.mapWithLean(getLastPoint(path)),
      ),
    );
  }

  /** Pulls loops that have left the hook to their rest shapes. */
  restLoops(sections: Section[]): void {
    for (const loop of [this.top, ...this.postLoops]) {
      if (sections.includes(loop.section)) this.fabric.restSection(loop);
    }
  }

  /** Makes the loop of working yarn whose head is `head` the live loop, and adds the stitch to the work. */
  splitLiveLoop(head: Particle): Section {
    const {yarn} = this.builder;
    const {end} = this.paths;
    const legs = this.getLegs(head);
    const rise = {section: this.fabric.live.workingYarn, path: this.paths.rise};
    const loop = yarn.splitSection(rise.section, this.findNearestPoint(legs.back, end.backLeg[0]));
    const exit = {
      section: yarn.splitSection(loop, this.findNearestPoint(legs.front, end.exit[0])),
      path: end.exit,
    };
    const workingYarn = yarn.splitSection(exit.section, this.fabric.mapToScene(getLastPoint(end.exit)));
    this.releaseBoundaries();
    this.fabric.restSection(rise);
    this.fabric.restSection(exit);
    this.fabric.addStitch(this.stitch, {top: this.top, post: [...this.postLoops, rise, exit]});
    this.fabric.live = {end, loop, workingYarn};
    return loop;
  }

  /** Reports each section that cannot reach its rest shape, which means that the hook made another stitch. */
  checkTopology(): void {
    const {top, post} = this.fabric.getSections(this.stitch);
    const postEntries = post.map(({section}, index) => [`post[${index}]`, section]);
    checkRestShapes(this.builder, {top: top.section, ...Object.fromEntries(postEntries)});
  }

  private splitPostLoop(end: Vec3): Section {
    const {live} = this.fabric;
    const section = live.workingYarn;
    live.workingYarn = this.builder.yarn.splitSection(section, end);
    this.postLoops.push({section, path: this.paths.postLoops[this.postLoops.length]});
    return section;
  }

  private releaseBoundaries(): void {
    this.boundaryPins.forEach(pin => this.builder.yarn.removePin(pin));
  }

  private getLegs(head: Particle): {back: Vec3[]; front: Vec3[]} {
    const {workingYarn} = this.fabric.live;
    const headIndex = workingYarn.particles.indexOf(head);
    const points = workingYarn.getPoints();
    return {back: points.slice(0, headIndex), front: points.slice(headIndex + 1)};
  }

  private findNearestPoint(points: Vec3[], workPoint: Vec3): Vec3 {
    return points[findNearestIndex(points, this.fabric.mapToScene(workPoint))];
  }
}
