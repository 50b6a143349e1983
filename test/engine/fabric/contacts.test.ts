import {sampleSpan} from '@engine/curve';
import {completeStrand} from '@engine/fabric/fabricStrand';
import {ContactSolver} from '@engine/fabric/finished/ContactSolver';
import {SEGMENT_STRIDE} from '@engine/fabric/finished/segmentApproach';
import {writeSpanSegments} from '@engine/fabric/finished/spline';
import {SplineSegments} from '@engine/fabric/finished/SplineSegments';
import {createStrand, getControlPoints, sampleCentreline} from '@engine/strand';
import {POINT_STRIDE} from '@engine/types';
import type {Vec3} from '@engine/vec3';

import {getYarnClearance} from '../../support/yarn/clearance';

/** Yarn along the x axis that turns and crosses itself, `gap` in front, with its ninth point. */
function createCrossing(gap: number) {
  const controlPoints: Vec3[] = [
    ...[-6, -2, 0, 2, 6].map((x): Vec3 => [x, 0, 0]),
    [8, 8, gap],
    ...[6, 2, 0, -2, -6].map((y): Vec3 => [0, y, gap]),
  ];
  const strand = createStrand(controlPoints.length);
  strand.points.set(controlPoints.flatMap(point => [...point, 0]));
  completeStrand(strand);
  return strand;
}

function solveCrossing(gap: number) {
  const strand = createCrossing(gap);
  new ContactSolver(strand.points, {min: [-10, -10, -10], max: [10, 10, 10]}).solve();
  return strand;
}

test('the clearance of a crossing is its gap', () => {
  expect(getYarnClearance(sampleCentreline([createCrossing(0.3)]).points)).toBeCloseTo(0.3);
});

test('overlapping yarn is pushed clear', () => {
  expect(getYarnClearance(sampleCentreline([solveCrossing(0.3)]).points)).toBeGreaterThan(1.2);
});

test('the yarn in front stays in front', () => {
  const points = getControlPoints(solveCrossing(0.3));
  expect(points[8][2]).toBeGreaterThan(points[2][2]);
});

test('yarn that is clear does not move', () => {
  expect(solveCrossing(1.5).points).toEqual(createCrossing(1.5).points);
});

test('short segments end on the spline that is drawn', () => {
  const strand = createCrossing(1);
  const samples = sampleSpan(getControlPoints(strand), 4, 0.01);
  const segments = new Float32Array(samples.length * SEGMENT_STRIDE);
  writeSpanSegments(new SplineSegments(strand.points), 4, 0, 1 / samples.length, samples.length, segments, 0);
  const errors = samples.flatMap((sample, index) =>
    sample.map((value, axis) =>
      Math.abs(segments[index * SEGMENT_STRIDE + axis] + segments[index * SEGMENT_STRIDE + 3 + axis] - value),
    ),
  );
  expect(Math.max(...errors)).toBeCloseTo(0, 4);
});

test('segments follow a moved control point', () => {
  const strand = createCrossing(1);
  const segments = new SplineSegments(strand.points);
  strand.points[5 * POINT_STRIDE + 2] += 0.4;
  segments.update(3, 7);
  completeStrand(strand);
  const expected = [...new SplineSegments(strand.points).geometry].map(value => expect.closeTo(value, 4));
  expect([...segments.geometry]).toEqual(expected);
});
