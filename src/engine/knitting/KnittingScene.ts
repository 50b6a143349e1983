import {Matrix4} from 'three';

import {applyGaps, blendTransform, getBendWeight, type Deformation} from '../deformation';
import {ENTRY_PORT_INDEX, EXIT_PORT_INDEX} from '../fabric/loopShape';
import type {WorkingFabric} from '../fabric/workingFabric';
import {addRoleRange, clearStrand, createStrand} from '../strand';
import {applyToolPose, createTool} from '../tools/pose';
import {POINT_STRIDE, type Frame, type Strand} from '../types';
import {CHART_VIEW} from './lessonViews';
import {computeRightMatrix, FOOT_DEPTH, getLiveBendWeight, getOldLoopTint} from './stage';
import {colourFrom} from './strandWriting';
import {JOINT_POINT_COUNT, WorkingRow} from './WorkingRow';

/** The live loops on each needle that lie where the fabric bends. They are recomputed in every frame. */
const NEAR_LOOP_COUNT = 3;
const MOVING_POINT_CAPACITY = 400;
const NEEDLE_SPARE_LENGTH = 75;

type Pose = Readonly<Record<string, number>>;

function measureCourses({graph, nodeX}: WorkingFabric): {maxLoopCount: number; maxWidth: number} {
  const starts = [...graph.courseStarts.subarray(0, graph.courseCount)];
  const ends = graph.courseStarts.subarray(1);
  return {
    maxLoopCount: Math.max(...starts.map((start, index) => ends[index] - start)),
    maxWidth: Math.max(...starts.map((start, index) => Math.abs(nodeX[ends[index] - 1] - nodeX[start]))),
  };
}

/**
 * Assembles frames from five strands: the finished courses, the left needle's far loops, the moving loops near
 * its tip, the right needle's far loops, and the moving yarn near its tip. Only the moving two are rewritten,
 * so a frame costs the same in any chart. Callers append the moving yarn in yarn order.
 */
export class KnittingScene {
  readonly frame: Frame;
  readonly row: WorkingRow;
  /** The moving strand that is being appended to. */
  strand: Strand;
  private readonly deformation: Deformation = {gaps: [0, 0, 0, 0], gapApexY: 0, rightMatrix: new Matrix4()};
  private readonly fabricStrand: Strand;
  private readonly leftTipStrand = createStrand(MOVING_POINT_CAPACITY);
  private readonly rightTipStrand = createStrand(MOVING_POINT_CAPACITY);
  private originX = 0;

  /** With colorsYarnOvers, a yarn over stays colored until the second stitch after it settles. */
  constructor(
    fabric: WorkingFabric,
    private readonly colorsYarnOvers = false,
  ) {
    const {maxLoopCount, maxWidth} = measureCourses(fabric);
    this.row = new WorkingRow(fabric, maxLoopCount);
    this.fabricStrand = fabric.strand;
    this.strand = this.leftTipStrand;
    const {leftStrand, rightStrand} = this.row;
    fabric.strand.deformation = leftStrand.deformation = this.deformation;
    // Worked loops can lean across a gap's cut, so their matrix moves them aside as a whole instead.
    rightStrand.deformation = {...this.deformation, gaps: [0, 0, 0, 0]};
    const needleLength = maxWidth + NEEDLE_SPARE_LENGTH;
    this.frame = {
      strands: [fabric.strand, leftStrand, this.leftTipStrand, rightStrand, this.rightTipStrand],
      isYarnCut: false,
      tools: [createTool('needle', needleLength), createTool('needle', needleLength)],
      view: {...CHART_VIEW},
    };
  }

  /** Poses the needles and the fabric, and empties the moving strands. */
  beginFrame(originX: number, gaps: Deformation['gaps'], leftPose: Pose, rightPose: Pose): void {
    const {row, deformation, fabricStrand} = this;
    this.originX = originX;
    deformation.gaps = gaps;
    deformation.gapApexY = -row.extraHeight - FOOT_DEPTH;
    computeRightMatrix(rightPose, deformation.rightMatrix);
    // The needles change hands at every turn.
    applyToolPose(this.frame.tools[(row.courseIndex + 1) % 2], leftPose);
    applyToolPose(this.frame.tools[row.courseIndex % 2], rightPose);

    fabricStrand.endIndex = row.fabricIndex + JOINT_POINT_COUNT - 1;
    fabricStrand.matrix.makeScale(row.sideSign, 1, row.sideSign).setPosition(-originX, -row.originY, 0);
    row.leftStrand.matrix.copy(fabricStrand.matrix);
    row.rightStrand.matrix
      .copy(fabricStrand.matrix)
      .setPosition(gaps[1] + gaps[3] - originX, -row.originY, 0);
    this.leftTipStrand.matrix.identity();
    this.rightTipStrand.matrix.identity();
    clearStrand(this.leftTipStrand);
    clearStrand(this.rightTipStrand);
    this.strand = this.leftTipStrand;
  }

  /** Appends the left needle's loops up to lastLoop, and colours those from firstOldLoop on by `strength`. */
  appendLeftLoops(lastLoop: number, firstOldLoop: number, strength: number): void {
    const {row, strand} = this;
    const {leftStrand} = row;
    const firstLoop = Math.max(row.leftStart, lastLoop + 1 - NEAR_LOOP_COUNT);
    const hasFarLoops = firstLoop > row.leftStart;
    leftStrand.startIndex = JOINT_POINT_COUNT - 1;
    leftStrand.endIndex = hasFarLoops ? row.getFirstIndex(firstLoop) - 1 : leftStrand.startIndex;
    this.appendFabricPoint(leftStrand.endIndex - 1);
    this.appendFabricPoint(leftStrand.endIndex);
    strand.startIndex = 1;
    for (let loopIndex = firstLoop; loopIndex <= lastLoop; loopIndex++) {
      const footIndex = strand.pointCount + row.getShapeIndex(loopIndex) - row.getFirstIndex(loopIndex);
      this.appendLeftPoints(loopIndex, row.getFirstIndex(loopIndex), row.getFirstIndex(loopIndex + 1));
      if (loopIndex >= firstOldLoop)
        this.addOldLoopRole(footIndex, strength * getOldLoopTint(lastLoop - loopIndex));
    }
  }

  /** Colours the legs and head of the appended loop whose first foot point is at footIndex. */
  addOldLoopRole(footIndex: number, strength: number): void {
    const startIndex = footIndex + ENTRY_PORT_INDEX - 1;
    addRoleRange(this.strand, {
      role: 'oldLoop',
      startIndex,
      endIndex: footIndex + EXIT_PORT_INDEX + 1,
      strength,
    });
  }

  /** Appends the points [startIndex, endIndex) of a live loop on the left needle. */
  appendLeftPoints(loopIndex: number, startIndex: number, endIndex: number): void {
    const shapeIndex = this.row.getShapeIndex(loopIndex);
    for (let index = startIndex; index < endIndex; index++) {
      const offset = this.appendStagePoint(this.row.leftStrand, index, 0);
      this.bendLivePoint(offset, index - shapeIndex, 0);
    }
  }

  /**
   * Appends the worked loops from firstWorkedLoop on, and the right needle's loops before newLoop.
   * farthestStrength is the role strength of the loop that leaves the moving strand next.
   */
  appendRightLoops(firstWorkedLoop: number, newLoop: number, farthestStrength = 1): void {
    const {row} = this;
    const {rightStrand} = row;
    const firstLoop = Math.max(row.rightStart, newLoop - NEAR_LOOP_COUNT + 1);
    rightStrand.startIndex = row.getFirstIndex(firstWorkedLoop);
    rightStrand.endIndex = row.getFirstIndex(firstLoop) - 1;
    if (rightStrand.endIndex > rightStrand.startIndex) {
      this.appendRightPoints(firstWorkedLoop, rightStrand.startIndex, rightStrand.startIndex + 2);
      this.strand.endIndex = this.strand.pointCount - 2;
      this.strand = this.rightTipStrand;
      this.strand.startIndex = 1;
      this.appendRightPoints(firstLoop - 1, rightStrand.endIndex - 1, rightStrand.endIndex + 1);
    }
    for (let loopIndex = firstLoop; loopIndex < newLoop; loopIndex++) {
      const startIndex = this.strand.pointCount;
      this.appendRightPoints(loopIndex, row.getFirstIndex(loopIndex), row.getFirstIndex(loopIndex + 1));
      if (this.shouldKeepColor(loopIndex))
        colourFrom(this.strand, startIndex, 'newLoop', loopIndex === newLoop - 1 ? 1 : farthestStrength);
    }
  }

  /** Returns whether a new loop keeps its color after it has settled. */
  shouldKeepColor(loopIndex: number): boolean {
    return this.colorsYarnOvers && this.row.fabric.graph.operations[loopIndex] === 'yo';
  }

  /** Appends a point of one of the row's strands, in stage coordinates and moved aside. Returns its offset. */
  appendStagePoint(source: Strand, pointIndex: number, shiftX: number): number {
    const {points} = this.strand;
    const {sideSign, originY} = this.row;
    const sourcePoints = source.points;
    const sourceOffset = pointIndex * POINT_STRIDE;
    const offset = this.strand.pointCount++ * POINT_STRIDE;
    points[offset] = sideSign * sourcePoints[sourceOffset] - this.originX + shiftX;
    points[offset + 1] = sourcePoints[sourceOffset + 1] - originY;
    points[offset + 2] = sideSign * sourcePoints[sourceOffset + 2];
    points[offset + 3] = sourcePoints[sourceOffset + 3];
    return offset;
  }

  bendPoint(offset: number, weight: number): void {
    if (weight > 0) blendTransform(this.deformation.rightMatrix, weight, this.strand.points, offset);
  }

  endFrame(): Frame {
    this.strand.endIndex = this.strand.pointCount - 1;
    return this.frame;
  }

  private bendLivePoint(offset: number, shapeIndex: number, needleWeight: number): void {
    const {points} = this.strand;
    this.bendPoint(offset, getLiveBendWeight(points[offset], points[offset + 1], shapeIndex, needleWeight));
  }

  private appendRightPoints(loopIndex: number, startIndex: number, endIndex: number): void {
    const {gaps} = this.deformation;
    const shapeIndex = this.row.getShapeIndex(loopIndex);
    for (let index = startIndex; index < endIndex; index++) {
      const offset = this.appendStagePoint(this.row.rightStrand, index, gaps[1] + gaps[3]);
      this.bendLivePoint(offset, index - shapeIndex, 1);
    }
  }

  /** Appends a point exactly where the left strand draws it. */
  private appendFabricPoint(pointIndex: number): void {
    const {points} = this.strand;
    const offset = this.appendStagePoint(this.row.leftStrand, pointIndex, 0);
    points[offset] = applyGaps(this.deformation, points[offset], points[offset + 1]);
    this.bendPoint(offset, getBendWeight(points[offset], points[offset + 1]));
  }
}
