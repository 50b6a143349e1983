import {canDrawPart} from '@engine/piece/canDrawPart';
import {samplePiece} from '@engine/piece/centerline';
import {createPiece} from '@engine/piece/createPiece';
import {countPieceYarn, estimatePiece} from '@engine/piece/estimates';
import {CELL_KINDS, CELL_OFFSETS, CELL_STRIDE} from '@engine/piece/types';

import {CROCHET_TEXTS, formatRows, formatSwatch, readFirstPart} from '../../../tools/templates/crochetTexts';
import {measureStrands} from '../piece/fixtures';
import {crochetText} from './fixtures';

const FIRST_ROW = 'sc in 2nd ch from hook and in each ch across';

test.each([
  ['ch 1, 2 sc, 5-dc pc in next st, 3 sc', 'crochet'],
  ['ch 1, 2 sc, fpdc around next st, 3 sc', 'crochet'],
  ['ch 1, 2 sc, esc in next st, 3 sc', 'crochet'],
  ['work the squirrel motif', 'notUnderstood'],
])('a piece stops before "%s"', (rowText, reason) => {
  const {piece, firstUndrawable} = createPiece(readFirstPart(formatRows(7, [FIRST_ROW, rowText])));
  expect([piece?.rowCount, firstUndrawable?.reason, firstUndrawable?.row.number]).toEqual([1, reason, 2]);
});

test('a part whose first row is not drawn has no piece', () => {
  const part = readFirstPart(formatRows(7, ['work the squirrel motif', 'ch 1, sc in each st across']));
  expect([canDrawPart(part), createPiece(part).piece]).toEqual([false, null]);
});

test('a part is stuffed by default if its pattern says so', () => {
  const part = readFirstPart(CROCHET_TEXTS.ball);
  expect(createPiece(part).piece!.bounds).toEqual(crochetText(CROCHET_TEXTS.ball, true).bounds);
});

test('a swatch of single crochet measures what its gauge says', () => {
  const {widthCm, heightCm} = estimatePiece(crochetText(formatSwatch('sc', 1, 16, 18)), {
    stitchCount: 16,
    rowCount: 18,
  });
  expect(widthCm).toBeCloseTo(10, 0);
  expect(heightCm).toBeCloseTo(10, 0);
});

test.each(['ball', 'granny-square', 'half-double-crochet', 'double-crochet'] as const)(
  'the yarn estimate for %s is within 15% of the drawn yarn',
  name => {
    const piece = crochetText(CROCHET_TEXTS[name]);
    expect(Math.abs(countPieceYarn(piece)[0] / measureStrands(samplePiece(piece))[0] - 1)).toBeLessThan(0.15);
  },
);

test('the cells of tall stitches are posts', () => {
  const {cells, layout} = crochetText(CROCHET_TEXTS['double-crochet']);
  const stitches = layout.graph.nodes.filter(({stitchId}) => stitchId === 'dc');
  const kinds = new Set(stitches.map(({index}) => cells[index * CELL_STRIDE + CELL_OFFSETS.kind]));
  expect([...kinds]).toEqual([CELL_KINDS.post]);
});
