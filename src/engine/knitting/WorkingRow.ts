import {getArcLengths} from '../curve';
import {COURSE_HEIGHT, LOOP_SPACING} from '../dimensions';
import {getLoopStartIndex, SELVEDGE_POINT_COUNT} from '../fabric/fabricStrand';
import {getCourseDirection} from '../fabric/workingGraph';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX, LOOP_POINT_COUNT} from '../fabric/loopShape';
import {writeLiveCourse, type WorkingFabric} from '../fabric/workingFabric';
import {createStrand} from '../strand';
import {POINT_STRIDE, type Strand} from '../types';
import {getLiveLoop} from './restShapes';
import {REST_GAP} from './stage';

/** The row's strands start with this many points of the course below, where they join the static fabric. */
export const JOINT_POINT_COUNT = 2;
const FIRST_SHAPE_INDEX = JOINT_POINT_COUNT + SELVEDGE_POINT_COUNT / 2;

const BEYOND_EDGE_X = 1e4;

const LIVE_SPAN = getLiveLoop([0, 0, 0], 1, 1).slice(ENTRY_PORT_INDEX, EXIT_PORT_INDEX + 1);

/** Each point's share of the yarn between a live loop's ports. */
const LIVE_SPAN_FRACTIONS = getArcLengths(LIVE_SPAN).map(
  (arcLength, _, arcLengths) => arcLength / arcLengths[arcLengths.length - 1],
);

/** The stage between two stitches. */
export interface RestState {
  /** The loopIndex at the left needle's tip. It is below `leftStart` once that needle is empty. */
  tipLoop: number;
  originX: number;
  /** How far the right fabric is moved aside so that its newest loop clears the stage. */
  gapWidth: number;
  /** Where the fabric below parts. It lies beyond the piece's edge while all of it hangs from one needle. */
  cutX: number;
}

/**
 * The two courses on the needles while one row is worked. Both strands index their points alike: the left
 * course, then the selvedge, then the new course.
 */
export class WorkingRow {
  /** The left course as live loops. */
  readonly leftStrand: Strand;
  /** The left course as worked loops, and the new course as live loops. */
  readonly rightStrand: Strand;
  readonly fabric: WorkingFabric;
  courseIndex = 0;
  /** The loopIndex at which the left course starts, and the one at which the new course starts. */
  leftStart = 0;
  rightStart = 0;
  /** The fabric's control point that is point 0 of both strands. */
  fabricIndex = 0;
  /** +1 if the right side faces the knitter, else -1. It multiplies the fabric's x and z. */
  sideSign = 1;
  originY = 0;
  /** How much taller than usual this row is. The left course's legs are longer by as much. */
  extraHeight = 0;
  /** One before each stitch, and one after the last. */
  restStates: RestState[] = [];
  private portLift = 0;
  private headLift = 0;

  constructor(fabric: WorkingFabric, maxLoopCount: number) {
    this.fabric = fabric;
    const courseCapacity = FIRST_SHAPE_INDEX + maxLoopCount * LOOP_POINT_COUNT + SELVEDGE_POINT_COUNT;
    this.leftStrand = createStrand(courseCapacity);
    this.rightStrand = createStrand(2 * courseCapacity);
  }

  selectCourse(courseIndex: number): void {
    if (courseIndex === this.courseIndex) return;
    const {graph, courseY} = this.fabric;
    this.courseIndex = courseIndex;
    this.leftStart = graph.courseStarts[courseIndex - 1];
    this.rightStart = graph.courseStarts[courseIndex];
    this.fabricIndex = getLoopStartIndex(graph, courseIndex - 1, this.leftStart) - FIRST_SHAPE_INDEX;
    this.sideSign = -getCourseDirection(courseIndex);
    this.originY = courseY[courseIndex] - COURSE_HEIGHT;
    this.extraHeight = this.originY - courseY[courseIndex - 1];
    this.portLift = this.headLift = 0;
    this.restStates = this.listRestStates();
    this.fillStrand(this.leftStrand, courseIndex - 1, this.getFirstIndex(this.rightStart));
    this.fillStrand(this.rightStrand, courseIndex, this.getFirstIndex(graph.courseStarts[courseIndex + 1]));
  }

  /** Returns the first of a loop's LOOP_POINT_COUNT points. */
  getShapeIndex(loopIndex: number): number {
    const selvedgeCount = loopIndex < this.rightStart ? 0 : SELVEDGE_POINT_COUNT;
    return FIRST_SHAPE_INDEX + (loopIndex - this.leftStart) * LOOP_POINT_COUNT + selvedgeCount;
  }

  /** Returns the first point that moves with a loop. Half of each selvedge moves with the loop after it. */
  getFirstIndex(loopIndex: number): number {
    const isCourseStart = loopIndex === this.leftStart || loopIndex === this.rightStart;
    return this.getShapeIndex(loopIndex) - (isCourseStart ? SELVEDGE_POINT_COUNT / 2 : 0);
  }

  /** Returns a node's x as the knitter sees it. */
  getNodeX(loopIndex: number): number {
    return this.sideSign * this.fabric.nodeX[loopIndex];
  }

  /** Raises the ports and the heads of the left course above their usual heights. */
  liftLeftLoops(portLift: number, headLift: number): void {
    if (portLift === this.portLift && headLift === this.headLift) return;
    this.portLift = portLift;
    this.headLift = headLift;
    const {points} = this.leftStrand;
    const nodeY = this.fabric.courseY[this.courseIndex - 1];
    const endOffset = (this.getShapeIndex(this.rightStart) - SELVEDGE_POINT_COUNT) * POINT_STRIDE;
    LIVE_SPAN.forEach((point, index) => {
      const y = nodeY + point[1] + (index === 0 || index === LIVE_SPAN.length - 1 ? portLift : headLift);
      const startOffset = (FIRST_SHAPE_INDEX + ENTRY_PORT_INDEX + index) * POINT_STRIDE + 1;
      for (let offset = startOffset; offset < endOffset; offset += LOOP_POINT_COUNT * POINT_STRIDE)
        points[offset] = y;
    });
    this.leftStrand.version++;
  }

  /** Returns where the room that a node fills ends, on its left (side=-1) or its right (side=1). */
  private getEdgeX(loopIndex: number, side: number): number {
    return this.getNodeX(loopIndex) + (side * this.fabric.nodeWidths[loopIndex] * LOOP_SPACING) / 2;
  }

  /** Returns the state before newLoop is made. */
  private getRestState(newLoop: number, tipLoop: number): RestState {
    const maxOriginX =
      newLoop === this.rightStart ? Infinity : this.getEdgeX(newLoop - 1, -1) - LOOP_SPACING / 2 - REST_GAP;
    if (tipLoop < this.leftStart) return {tipLoop, originX: maxOriginX, gapWidth: 0, cutX: -BEYOND_EDGE_X};
    const originX = this.getNodeX(tipLoop);
    const cutX = tipLoop === this.rightStart - 1 ? BEYOND_EDGE_X : this.getEdgeX(tipLoop, 1);
    return {
      tipLoop,
      originX,
      gapWidth: Math.max(0, this.getEdgeX(tipLoop, 1) - LOOP_SPACING / 2 - maxOriginX),
      cutX,
    };
  }

  private listRestStates(): RestState[] {
    const {courseStarts, parentCounts} = this.fabric.graph;
    let tipLoop = this.rightStart - 1;
    const states = [this.getRestState(this.rightStart, tipLoop)];
    for (let loopIndex = this.rightStart; loopIndex < courseStarts[this.courseIndex + 1]; loopIndex++) {
      tipLoop -= parentCounts[loopIndex];
      states.push(this.getRestState(loopIndex + 1, tipLoop));
    }
    return states;
  }

  private fillStrand(strand: Strand, liveCourseIndex: number, pointCount: number): void {
    const {points} = strand;
    const {courseStarts} = this.fabric.graph;
    const startOffset = this.fabricIndex * POINT_STRIDE;
    points.set(this.fabric.strand.points.subarray(startOffset, startOffset + pointCount * POINT_STRIDE));
    writeLiveCourse(this.fabric, liveCourseIndex, points, this.getShapeIndex(courseStarts[liveCourseIndex]));
    // A clip spreads the plies evenly between a loop's ports, so the resting loop must do the same.
    for (
      let loopIndex = courseStarts[liveCourseIndex];
      loopIndex < courseStarts[liveCourseIndex + 1];
      loopIndex++
    ) {
      const entry = (this.getShapeIndex(loopIndex) + ENTRY_PORT_INDEX) * POINT_STRIDE + 3;
      const length = points[entry + (LIVE_SPAN.length - 1) * POINT_STRIDE] - points[entry];
      for (let index = 1; index < LIVE_SPAN.length - 1; index++) {
        points[entry + index * POINT_STRIDE] = points[entry] + length * LIVE_SPAN_FRACTIONS[index];
      }
    }
    strand.pointCount = pointCount;
    strand.version++;
  }
}
