import {
  getCentroid,
  getDistance,
  getDotProduct,
  normalizeVector,
  subtractVectors,
  type Vec3,
} from '@engine/vec3';

import {
  CROCHET_TEXTS,
  formatBall,
  formatGrannySquare,
  formatRounds,
  listIncreaseRounds,
  repeatText,
} from '../../../tools/templates/crochetTexts';
import {getExtent} from '../piece/fixtures';
import {crochetText, getCrowns, type CrochetPiece} from './fixtures';

/** Returns the greatest distance of `points` from their centroid over the least. */
function getRadiusRatio(points: Vec3[]): number {
  const center = getCentroid(points);
  const radii = points.map(point => getDistance(point, center));
  return Math.max(...radii) / Math.min(...radii);
}

/** Returns the angle in degrees between the lines through the centers of two pairs of rounds. */
function getBend(piece: CrochetPiece, ...rowRanges: [number, number][]): number {
  const [first, second] = rowRanges.map(([start, end]) =>
    normalizeVector(
      subtractVectors(getCentroid(getCrowns(piece, end)), getCentroid(getCrowns(piece, start))),
    ),
  );
  return (Math.acos(Math.min(getDotProduct(first, second), 1)) * 180) / Math.PI;
}

function crochetLimb(shapingRound: string): CrochetPiece {
  const plainRounds = repeatText(5, 'sc around');
  return crochetText(
    formatRounds([...listIncreaseRounds(3), ...plainRounds, ...repeatText(4, shapingRound), ...plainRounds]),
    true,
  );
}

test.each([4, 6, 12])('a stuffed ball of %i increase rounds is round', size => {
  expect(getRadiusRatio(getCrowns(crochetText(formatBall(size), true)))).toBeLessThan(1.15);
});

test('a ball without stuffing is lower than it is wide', () => {
  const crowns = getCrowns(crochetText(formatBall(6)));
  expect(getExtent(crowns, 1) / getExtent(crowns, 0)).toBeLessThan(0.8);
});

test('six increases a round lie flat', () => {
  expect(getExtent(getCrowns(crochetText(formatRounds(listIncreaseRounds(8)))), 1)).toBeLessThan(1);
});

test('three increases a round make a cone', () => {
  const crowns = getCrowns(
    crochetText(formatRounds(['6 sc in a magic ring', ...listIncreaseRounds(10, 3).slice(2)])),
  );
  expect(getExtent(crowns, 1) / getExtent(crowns, 0)).toBeGreaterThan(0.65);
});

test('twelve increases a round ruffle', () => {
  const edge = getCrowns(crochetText(formatRounds(listIncreaseRounds(7, 12))), 6);
  const meanLevel = getCentroid(edge)[1];
  const crossings = edge.filter(
    ([, y], index) => y > meanLevel + 5 !== edge.at(index - 1)![1] > meanLevel + 5,
  );
  expect(crossings.length).toBeGreaterThanOrEqual(6);
});

test('plain rounds make a straight limb', () => {
  expect(getBend(crochetLimb('sc around'), [3, 7], [12, 16])).toBeLessThan(5);
});

test('increases on one side and decreases on the other bend a limb', () => {
  expect(getBend(crochetLimb('dec, 6 sc, inc x2, 6 sc, dec'), [3, 7], [8, 11])).toBeGreaterThan(20);
});

test('taller stitches on one side bend a limb', () => {
  expect(getBend(crochetLimb('5 sc, 8 dc, 5 sc'), [3, 7], [12, 16])).toBeGreaterThan(30);
});

test('rounds along a chain make a flat oval', () => {
  const crowns = getCrowns(crochetText(CROCHET_TEXTS.oval));
  expect(getExtent(crowns, 0) / getExtent(crowns, 2)).toBeGreaterThan(1.4);
  expect(getExtent(crowns, 1)).toBeLessThan(1);
});

test.each([4, 16])('a granny square of %i rounds has corners', roundCount => {
  expect(
    getRadiusRatio(getCrowns(crochetText(formatGrannySquare(roundCount)), roundCount - 1)),
  ).toBeGreaterThan(1.25);
});

test('a blanket’s corners do not reach beyond a square’s', () => {
  expect(getRadiusRatio(getCrowns(crochetText(formatGrannySquare(22)), 21))).toBeLessThan(1.46);
});

test('a granny square lies with its sides along the axes', () => {
  const edge = getCrowns(crochetText(formatGrannySquare(4)), 3);
  const center = getCentroid(edge);
  const diagonal = 2 * Math.max(...edge.map(point => getDistance(point, center)));
  expect(diagonal / getExtent(edge, 0)).toBeGreaterThan(1.2);
});

test('a round in the back loops keeps a stuffed base flat', () => {
  const getBaseDepth = (round: string): number => {
    const piece = crochetText(
      formatRounds([...listIncreaseRounds(5), round, ...repeatText(8, 'sc around')]),
      true,
    );
    return getExtent(
      [0, 1, 2, 3, 4].flatMap(rowIndex => getCrowns(piece, rowIndex)),
      1,
    );
  };
  expect(getBaseDepth('in back loops only, sc around')).toBeLessThan(getBaseDepth('sc around') / 3);
});

test('shells scallop the edge', () => {
  expect(getExtent(getCrowns(crochetText(CROCHET_TEXTS.shells), 4).slice(3, -3), 1)).toBeGreaterThan(4);
});
