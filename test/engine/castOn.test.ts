import {getDistance} from '@engine/vec3';

import {countLegCrossings, getLoopCurve, readCastOn} from '../support/yarn/castOnReading';
import {getLessonFrame, getRoleCurves} from '../support/yarn/knittingReading';
import {getLinkStrength, readStitch} from '../support/yarn/stitchReading';

describe.each([
  {lessonId: 'knitted-cast-on', loopCounts: [5, 0], entryLength: 25, exitLength: 17},
  {lessonId: 'long-tail-cast-on', loopCounts: [5], entryLength: 14, exitLength: 14},
])('$lessonId', ({lessonId, loopCounts, entryLength, exitLength}) => {
  const {points, tip, loopsByNeedle} = readCastOn(lessonId);
  const [loops] = loopsByNeedle;
  const heads = loops.map(({headIndex}) => points[headIndex]);

  it('ends with five loops on one needle', () => {
    expect(loopsByNeedle.map(({length}) => length)).toEqual(loopCounts);
  });

  it('ends with the tip to the right of the stitches, ready for the first row', () => {
    expect(tip[0]).toBeGreaterThan(heads[4][0]);
  });

  it('adds each loop nearer the tip, at an even spacing', () => {
    const gaps = heads.slice(1).map((head, index) => head[0] - heads[index][0]);
    expect(Math.min(...gaps)).toBeGreaterThan(5);
    expect(Math.max(...gaps) - Math.min(...gaps)).toBeLessThan(1);
  });

  it('mounts every loop with the leg nearer the tip in front', () => {
    const sides = loops.map(({entryIndex, exitIndex}) =>
      [points[entryIndex], points[exitIndex]]
        .sort((first, second) => getDistance(first, tip) - getDistance(second, tip))
        .map(([, , z]) => (z > tip[2] ? 'front' : 'back')),
    );
    expect(sides).toEqual(Array(5).fill(['front', 'back']));
  });

  it('twists none of the loops after the slip knot', () => {
    const curves = loops
      .slice(1)
      .map(({headIndex}) => getLoopCurve(points, headIndex, entryLength, exitLength));
    expect(curves.map(countLegCrossings)).toEqual([0, 0, 0, 0]);
  });
});

describe('knitted-cast-on edge', () => {
  const {points, loopsByNeedle} = readCastOn('knitted-cast-on');
  const curves = loopsByNeedle[0].map(({headIndex}) => getLoopCurve(points, headIndex, 28, 20));
  // readStitch expects a parent that runs clockwise, as the turned loops do. The slip knot runs the other way.
  const [slipKnot, ...turnedLoops] = curves;
  const parents = [
    {points: [...slipKnot.points].reverse(), headIndex: slipKnot.points.length - 1 - slipKnot.headIndex},
    ...turnedLoops,
  ];

  it('knits each loop through the one before it', () => {
    const readings = curves.slice(1).map((curve, index) => readStitch(curve, [parents[index]]));
    expect(readings).toEqual(Array(4).fill('knit 0'));
  });

  it('turns each new loop, so that the leg toward the ball lies in front', () => {
    const sides = loopsByNeedle[0].slice(1).map(({exitIndex}) => Math.sign(points[exitIndex][2]));
    expect(sides).toEqual([1, 1, 1, 1]);
  });

  it('links no loop to the one two before it', () => {
    const readings = curves.slice(2).map((curve, index) => readStitch(curve, [parents[index]]));
    expect(readings).toEqual(Array(3).fill('unlinked 0'));
  });
});

describe('long-tail-cast-on edge', () => {
  const {points, loopsByNeedle} = readCastOn('long-tail-cast-on');
  const [slipKnot, ...loops] = loopsByNeedle[0];
  const tail = points.slice(0, slipKnot.entryIndex);
  const thumbLoops = loops.map(({headIndex}) => {
    const distances = tail.map(point => getDistance(point, points[headIndex]));
    return getLoopCurve(points, distances.indexOf(Math.min(...distances)), 11);
  });

  it('passes each loop through its own loop of the tail and no other', () => {
    const linkedIndices = loops.map(({headIndex}) =>
      thumbLoops.flatMap((thumbLoop, index) =>
        Math.abs(getLinkStrength(getLoopCurve(points, headIndex, 16), thumbLoop)) > 0.5 ? [index] : [],
      ),
    );
    expect(linkedIndices).toEqual([[0], [1], [2], [3]]);
  });

  it('crosses the legs of each thumb loop once', () => {
    expect(thumbLoops.map(countLegCrossings)).toEqual([1, 1, 1, 1]);
  });

  it('shows the heads of the thumb loops as bumps once the needle is turned', () => {
    const headDepths = thumbLoops.map(loop => loop.points[loop.headIndex][2]);
    expect(Math.min(...headDepths)).toBeGreaterThan(1);
  });
});

describe('long-tail-cast-on colours', () => {
  it('shows no old loop before the needle approaches the thumb loop', () => {
    expect(getRoleCurves(getLessonFrame('long-tail-cast-on', 'openSlingshot'), 'oldLoop')).toEqual([]);
  });

  it('shows only the closed thumb loop as the old loop, and not the rest of the tail', () => {
    const curves = getRoleCurves(getLessonFrame('long-tail-cast-on', 'tightenStitch'), 'oldLoop');
    const points = curves.flatMap(curve => curve.points);
    expect(curves).toHaveLength(1);
    expect(Math.max(...points.map(point => getDistance(point, points[0])))).toBeLessThan(12);
  });
});
