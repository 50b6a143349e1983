// A stockinette swatch for techniques that no chart holds. A clip animates the yarn on the needles, and the
// fabric below follows the needles as it does under a chart.
import {Matrix4} from 'three';

import type {Operation} from '@chart/types';

import type {Controls} from '../clip/types';
import type {Deformation} from '../deformation';
import {LOOP_SPACING} from '../dimensions';
import {getLoopStartIndex} from '../fabric/fabricStrand';
import {linkCourses} from '../fabric/loopGraph';
import {buildWorkingFabric} from '../fabric/workingFabric';
import {POINT_STRIDE, type Strand} from '../types';
import {computeRightMatrix, FOOT_DEPTH} from './stage';

/** Even, so that the right side faces the knitter. */
const ROW_COUNT = 6;

const leftShear = new Matrix4();

/** Returns the swatch up to its live loops. Their nodes lie at y=0, from x=0 toward -x. */
export function createSwatchStrand(stitchCount: number): Strand {
  const courses = Array.from({length: ROW_COUNT + 1}, (_, courseIndex) =>
    new Array<Operation>(stitchCount).fill(courseIndex > 0 && courseIndex % 2 === 0 ? 'p' : 'k'),
  );
  const {graph, strand, nodeX, courseY} = buildWorkingFabric(linkCourses(courses));
  for (let offset = 0; offset < strand.points.length; offset += POINT_STRIDE) {
    strand.points[offset] -= nodeX[graph.loopCount - 1];
    strand.points[offset + 1] -= courseY[ROW_COUNT];
  }
  strand.endIndex = getLoopStartIndex(graph, ROW_COUNT, graph.courseStarts[ROW_COUNT]) - 1;
  return strand;
}

/** Where the swatch lies for given controls. */
export class SwatchPose {
  readonly matrix = new Matrix4();
  readonly deformation: Deformation = {gaps: [0, 0, 0, 0], gapApexY: -FOOT_DEPTH, rightMatrix: new Matrix4()};

  /** `swatch.workedCount` is fractional while the fabric advances, and the gap then moves on by one column. */
  applyControls({left, right, fabric, swatch}: Controls): void {
    const {deformation} = this;
    const advance = swatch.workedCount % 1;
    const gap = fabric.gap + swatch.extraGap;
    deformation.gaps = [
      (advance + 0.5) * LOOP_SPACING,
      gap * (1 - advance),
      (advance - 0.5) * LOOP_SPACING,
      gap * advance,
    ];
    leftShear.makeShear(-Math.tan(left.pitch), 0, 0, 0, 0, 0);
    this.matrix.makeTranslation(swatch.workedCount * LOOP_SPACING, 0, 0).premultiply(leftShear);
    // The right fabric must not inherit the left needle's shear, which acts before the gap opens.
    const unshear = leftShear.invert().setPosition(0, -gap * Math.tan(left.pitch) - swatch.slack, 0);
    computeRightMatrix(right, deformation.rightMatrix).multiply(unshear);
    deformation.gapApexY = -FOOT_DEPTH - LOOP_SPACING * Math.tan(left.pitch);
  }
}
