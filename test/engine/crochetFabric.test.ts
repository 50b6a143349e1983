// In the row lessons the holes of the row below are at y = 0, z = 0 and x = -STITCH_WIDTH × columnIndex.
import {loadMotion} from '@engine/loadMotion';

import {STITCH_WIDTH} from '../../tools/choreography/crochet/stitchShapes';
import {
  findHookLoops,
  findPlaneCrossings,
  findTopHeads,
  readCrochetScene,
  type CrochetScene,
} from '../support/yarn/crochetReading';

const ROW_BELOW_TOP_Y = 3.5;

function readLesson(lessonId: string) {
  const motion = loadMotion({lessonId});
  return {start: readCrochetScene(motion, 0), end: readCrochetScene(motion, motion.stepCount)};
}

/** Counts, for each column, the strands that run through its hole from one face of the fabric to the other. */
function countHoleStrands({points}: CrochetScene, columnCount: number) {
  const crossings = findPlaneCrossings(points, 2, 0).filter(index => {
    const span = points.slice(index - 3, index + 3).map(([, , z]) => z);
    return Math.abs(points[index][1] - 0.5) < 1.6 && Math.min(...span) < -1.5 && Math.max(...span) > 1.5;
  });
  return Array.from(
    {length: columnCount},
    (_, columnIndex) =>
      crossings.filter(index => Math.abs(points[index][0] + columnIndex * STITCH_WIDTH) < 2.6).length,
  );
}

/** From the holes that the last stitch stands in to the head of its V, which is level with the next holes. */
function getStitchHeight(lessonId: string) {
  return findTopHeads(readLesson(lessonId).end, ROW_BELOW_TOP_Y).at(-1)![1];
}

describe.each([
  {lessonId: 'crochet-slip-stitch', newTopCount: 3, strandCounts: [2, 2, 2, 2, 2, 0]},
  {lessonId: 'single-crochet', newTopCount: 3, strandCounts: [2, 2, 2, 2, 2, 0]},
  {lessonId: 'half-double-crochet', newTopCount: 3, strandCounts: [2, 2, 2, 2, 2, 0]},
  {lessonId: 'double-crochet', newTopCount: 3, strandCounts: [2, 2, 2, 2, 2, 0]},
  {lessonId: 'crochet-increase', newTopCount: 5, strandCounts: [2, 2, 4, 2, 4, 0]},
  {lessonId: 'crochet-decrease', newTopCount: 3, strandCounts: [2, 2, 2, 2, 2, 2, 2, 0]},
  {lessonId: 'back-loop-crochet', newTopCount: 3, strandCounts: [0, 0, 0, 0, 0, 0]},
])('$lessonId', ({lessonId, newTopCount, strandCounts}) => {
  const {start, end} = readLesson(lessonId);

  it(`adds ${newTopCount} top Vs`, () => {
    expect(findTopHeads(end, ROW_BELOW_TOP_Y).length - findTopHeads(start, ROW_BELOW_TOP_Y).length).toBe(
      newTopCount,
    );
  });

  it(`leaves ${strandCounts.join(', ')} strands under both loops of the stitches below`, () => {
    expect(countHoleStrands(end, strandCounts.length)).toEqual(strandCounts);
  });
});

describe('stitch heights', () => {
  it.each([
    ['half-double-crochet', 1.6],
    ['double-crochet', 2.3],
  ])('makes %s %d times as tall as a single crochet', (lessonId, expectedRatio) => {
    expect(getStitchHeight(lessonId) / getStitchHeight('single-crochet')).toBeCloseTo(expectedRatio, 1);
  });

  it('lays a slip stitch directly on the row below', () => {
    expect(getStitchHeight('crochet-slip-stitch')).toBeLessThan(ROW_BELOW_TOP_Y + 2);
  });
});

describe('back-loop-crochet', () => {
  it('brings both legs of each stitch up between the two loops of the V below', () => {
    const {points} = readLesson('back-loop-crochet').end;
    const legs = findPlaneCrossings(points, 1, 3.2)
      .map(index => points[index])
      .filter(([x, , z]) => x < 3 && z > -1.5);
    expect(legs).toHaveLength(10);
    expect(Math.max(...legs.map(([, , z]) => z))).toBeLessThan(1.5);
  });
});

describe('crochet-chain', () => {
  const {end} = readLesson('crochet-chain');
  const points = end.points.slice(0, findHookLoops(end)[0].startIndex);
  const headIndices = findPlaneCrossings(points, 0, 0).filter(
    index =>
      points[index][1] > 0 &&
      [points[index - 5], points[index + 4]].every(([, y]) => y < points[index][1] - 1),
  );

  it('makes six chains below the loop on the hook', () => {
    expect(headIndices).toHaveLength(6);
  });

  it('gives each chain a V of two strands in front of one bump', () => {
    for (const headIndex of headIndices.slice(1, 6)) {
      const depths = findPlaneCrossings(points, 1, points[headIndex][1] - 6.3).map(index => points[index][2]);
      expect(depths.map(Math.sign)).toEqual([1, 1, -1]);
    }
  });
});
