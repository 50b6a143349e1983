import fc from 'fast-check';

import {parseChartText} from '@chart/chartText';
import {STITCH_CODES} from '@chart/types';
import {getChainStartIndex} from '@engine/fabric/finished/bindOff';
import {buildBoundOffGraph} from '@engine/fabric/finished/boundOffGraph';
import {buildFinishedFabric} from '@engine/fabric/finishedFabric';
import {sampleCentreline, type Centreline} from '@engine/strand';
import {getStitchPatternChart} from '@lessons/catalog';
import {STITCH_PATTERN_IDS} from '@lessons/lessonIds';

import {createRandomChart, getValidChartArbitrary} from '../../support/randomCharts';
import {getYarnClearance} from '../../support/yarn/clearance';
import {findMisreadStitches, getLinkStrength} from '../../support/yarn/stitchReading';
import {SPECIAL_CHARTS, tileChart} from './fixtures';

const MIN_CLEARANCE = 1.2;
const MIN_LINK_STRENGTH = 0.4;

const randomCharts = fc.sample(getValidChartArbitrary({maxHeight: 8}), {seed: 4, numRuns: 15});

function getCurve({points, sampleIndices}: Centreline, startIndex: number, endIndex: number) {
  const middleIndex = Math.floor((startIndex + endIndex) / 2);
  return {
    points: points.slice(sampleIndices[startIndex], sampleIndices[endIndex] + 1),
    headIndex: sampleIndices[middleIndex] - sampleIndices[startIndex],
  };
}

describe.each([
  ...SPECIAL_CHARTS,
  ...STITCH_PATTERN_IDS.map(id => [id, getStitchPatternChart(id)] as const),
  ...randomCharts.map(grid => [`a random ${grid.width}×${grid.height} chart`, grid] as const),
  [
    'a row that moves every loop far sideways',
    parseChartText(`${'.'.repeat(30)} ${'o'.repeat(20)}${'^'.repeat(10)}`),
  ] as const,
])('%s', (_, grid) => {
  test('the yarn is clear of itself', () => {
    const {points} = sampleCentreline([buildFinishedFabric(grid).strand]);
    expect(getYarnClearance(points)).toBeGreaterThan(MIN_CLEARANCE);
  });

  test('every stitch reads back', () => {
    const {strand, getLoops} = buildFinishedFabric(grid);
    expect(findMisreadStitches(grid, sampleCentreline([strand]), getLoops())).toEqual([]);
  });
});

test.each([
  ['every stitch', STITCH_CODES],
  ['knits and purls', ['K', 'P']],
  ['sparse lace', ['K', 'K', 'K', 'K', 'K', 'K', 'P', 'YO', 'YO', 'K2TOG', 'SSK']],
] as const)('a random chart of the largest size with %s is clear of itself', (_, codes) => {
  const {strand} = buildFinishedFabric(createRandomChart({seed: 5, width: 60, height: 80, codes}));
  expect(getYarnClearance(sampleCentreline([strand]).points)).toBeGreaterThan(MIN_CLEARANCE);
});

describe.each([
  ['stockinette', tileChart('.', 6, 4)],
  ['garter stitch', tileChart('. - .', 6, 1)],
  ['rib', tileChart('..-', 3, 4)],
])('the edges of %s', (_, grid) => {
  const graph = buildBoundOffGraph(grid);
  const {strand, getLoops} = buildFinishedFabric(grid);
  const centreline = sampleCentreline([strand]);
  const loops = getLoops().map(({startIndex, endIndex}) => getCurve(centreline, startIndex, endIndex));
  const chain = Array.from({length: grid.width - 1}, (_loop, offset) =>
    getCurve(
      centreline,
      getChainStartIndex(graph, loops.length + offset),
      getChainStartIndex(graph, loops.length + offset + 1) - 1,
    ),
  );

  test('each cast-on loop is drawn through the tail', () => {
    const tail = getCurve(centreline, 0, getLoops()[0].startIndex - 1);
    const strengths = loops.slice(0, grid.width).map(loop => Math.abs(getLinkStrength(loop, tail)));
    expect(Math.min(...strengths)).toBeGreaterThan(MIN_LINK_STRENGTH);
  });

  test('each bound-off loop is drawn through a loop of the last row', () => {
    const strengths = chain.map((loop, offset) =>
      Math.abs(getLinkStrength(loop, loops[loops.length - 1 - offset])),
    );
    expect(Math.min(...strengths)).toBeGreaterThan(MIN_LINK_STRENGTH);
  });

  test('each bound-off loop is drawn through the previous one', () => {
    const strengths = chain.slice(1).map((loop, offset) => Math.abs(getLinkStrength(loop, chain[offset])));
    expect(Math.min(...strengths)).toBeGreaterThan(MIN_LINK_STRENGTH);
  });
});

test.each([...SPECIAL_CHARTS, ['Old Shale', getStitchPatternChart('old-shale')] as const])(
  'the bounds of %s contain the yarn',
  (_, grid) => {
    const {strand, bounds} = buildFinishedFabric(grid);
    const outside = sampleCentreline([strand]).points.filter(point =>
      point.some((value, axis) => value - 1 < bounds.min[axis] || value + 1 > bounds.max[axis]),
    );
    expect(outside).toEqual([]);
  },
);

test('the same chart gives the same fabric', () => {
  const [grid] = randomCharts;
  expect(buildFinishedFabric(grid).strand.points).toEqual(buildFinishedFabric(grid).strand.points);
});

test('the stitch reader rejects a fabric whose decrease leans the other way', () => {
  const {strand, getLoops} = buildFinishedFabric(parseChartText('.... ./o.'));
  const misreadings = findMisreadStitches(
    parseChartText('.... .\\o.'),
    sampleCentreline([strand]),
    getLoops(),
  );
  expect(misreadings).toEqual(['rowIndex=0 stitchIndex=2: expected ssk, got "knit 1, knit 0"']);
});
