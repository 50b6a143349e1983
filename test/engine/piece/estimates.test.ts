import {STITCH_WIDTH} from '@engine/layout/stitchSizes';
import {samplePiece} from '@engine/piece/centerline';
import {createPiece} from '@engine/piece/createPiece';
import {countOpenRepeatRows, estimatePiece} from '@engine/piece/estimates';
import {readPattern} from '@pattern/written/readPattern';

import {knitRows, measureStrands} from './fixtures';

const GAUGE = {stitchCount: 20, rowCount: 28};

const readPart = (text: string) => readPattern(text).model.parts[0];

test('a gauge swatch measures 10 cm each way', () => {
  const {widthCm, heightCm} = estimatePiece(knitRows(['k20', 'p20'], {rowCount: 28}), GAUGE);
  expect([widthCm, heightCm].map(Math.round)).toEqual([10, 10]);
});

test('the width of a tube is its circumference', () => {
  expect(estimatePiece(knitRows(['k100'], {rowCount: 10, isCircular: true}), GAUGE).widthCm).toBeCloseTo(
    50,
    0,
  );
});

test.each([
  ['stranded rows', ['[k3, k1 B] 5 times', '[p1 B, p3] 5 times']],
  ['mosaic rows', ['k20', 'k20', '[k2 B, sl1 wyib, k1 B] 5 times', '[k1 B, sl1 wyif, k2 B] 5 times']],
])('the yarn estimate of %s is within 8%% of each drawn strand', (_, rowTexts) => {
  const piece = knitRows(rowTexts, {rowCount: 16});
  // At this gauge a yarn radius is 1 cm.
  const {yarnLengthsCm} = estimatePiece(piece, {stitchCount: 10 / STITCH_WIDTH});
  const errors = measureStrands(samplePiece(piece)).map((length, index) =>
    Math.abs(yarnLengthsCm[index] / length - 1),
  );
  expect(Math.max(...errors)).toBeLessThan(0.08);
});

describe('an open repeat', () => {
  const part = readPart(
    'Cast on 20\nRows 1-6: *k1, p1; rep from * to end\nRow 7: knit\nRepeat row 7 until the piece measures 8 in from the cast-on edge',
  );
  const sectionIndex = part.sections.length - 1;

  test('is worked to its stated length', () => {
    const rowCounts = countOpenRepeatRows(part, GAUGE);
    const {piece} = createPiece(part, {getMinRowCount: (_, index) => rowCounts[index]});
    expect(estimatePiece(piece!, GAUGE).heightCm / (8 * 2.54)).toBeCloseTo(1, 1);
  });

  test('takes the row count that the user chose instead', () => {
    expect(countOpenRepeatRows(part, GAUGE, {[sectionIndex]: 12})[sectionIndex]).toBe(12);
  });
});
