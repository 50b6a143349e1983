import fc from 'fast-check';
import {CROCHET_STITCHES} from '@pattern/crochet/registry';
import {formatCrochetRow} from '@pattern/crochet/rowText';
import {patternModelSchema} from '@pattern/model';
import {listWorkedRows} from '@pattern/workedRows';
import {readPattern} from '@pattern/written/readPattern';
import {GRANNY_CENTER, JOINED_12_DC, ROW_OF_7, SPIRAL_OF_12} from './support';

const FRAGMENTS = (
  'sc, |2 sc |dc |3 dc |hdc 2, |inc, |dec, |inv dec |dc3tog |fpdc |sl st |picot, |shell |scbl |ch 1, |ch 3, |ch 0, |ch 99999, |' +
  'skip 1, |skip first st, |skip next sp, |in next st, |in same sp, |in each st around, |in each ch-2 sp, |in last st, |' +
  'in next corner, |in 2nd ch from hook, |in 99999th ch |in ring, |in top of ch-3, |between next 2 sts, |in center dc of next shell, |' +
  'sc around, |sc across, |(dc, ch 1, dc) |on the other side, |join, |turn, |BLO |(counts as dc) |(counts as dc, ch 9) |' +
  'with B, |join B in any sp, |(|) |*|** |rep from * |around |to corner, |x6 |0 |99999 |ending last rep at **, |' +
  'omit last sc, |leave remaining sts unworked, |(12) |gently |. |\nRnd 4: |\nRow 3: |\nCh 6\n|\nFasten off\n|\nShell: '
).split('|');

const TEXTS = fc
  .tuple(
    fc.constantFrom('sc\nRow 1: ', SPIRAL_OF_12, JOINED_12_DC, ROW_OF_7, GRANNY_CENTER),
    fc.array(fc.constantFrom(...FRAGMENTS), {maxLength: 9}),
    fc.constantFrom('', 'sc in each st across', 'leave remaining sts unworked'),
  )
  .map(([start, fragments, end]) => start + fragments.join('') + end);

const checkTexts = (seed, assertion) => fc.assert(fc.property(TEXTS, assertion), {seed, numRuns: 400});

test('every character but white space is in exactly one span', () => {
  checkTexts(1, text => {
    const spanned = readPattern(text).spans.map(({start, end}) => text.slice(start, end));
    expect(spanned.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });
});

test('every model can be stored', () => {
  checkTexts(2, text => {
    const answers = Object.fromEntries(
      readPattern(text).questions.map(({id, choices}) => [id, choices.at(-1)?.value ?? '8']),
    );
    expect(patternModelSchema.safeParse(readPattern(text, answers).model).error).toBeUndefined();
  });
});

const listReferences = insertion =>
  insertion.chains ?? [insertion.operation, insertion.before, insertion.after].filter(Boolean);

function expectEarlierTargets(part) {
  const rows = listWorkedRows(part);
  const getOperationCount = rowIndex =>
    rowIndex === -1 ? part.foundation.stitchCount : (rows[rowIndex].stitches?.operations.length ?? Infinity);
  rows.forEach(({row, stitches}, rowIndex) => {
    if (!stitches?.placements || row.startCount !== undefined) return;
    expect(formatCrochetRow(stitches, {language: 'en'})).not.toMatch(/undefined|{{/);
    stitches.placements.forEach(({insertions}, operationIndex) => {
      expect(insertions).toHaveLength(
        CROCHET_STITCHES[stitches.operations[operationIndex].stitchId].targetCount,
      );
      for (const {rowOffset, index} of insertions.flatMap(listReferences)) {
        expect(index).toBeLessThan(
          rowOffset === 0 ? operationIndex : getOperationCount(rowIndex - rowOffset),
        );
      }
    });
  });
}

test('every stitch is worked into operations that were made before it', () => {
  checkTexts(3, text => readPattern(text).model.parts.forEach(expectEarlierTargets));
});

test.each(['zq', 'lnkdc', 'spike'])('the unknown word "%s" is never accepted silently', word => {
  const words = 'ch 1 , * sc in next 2 sts , 2 sc in next st ; rep from * around , join ( 16 )'.split(' ');
  const silentRows = words
    .map((_, index) => [...words.slice(0, index), word, ...words.slice(index)].join(' '))
    .filter(row => {
      const {questions, problems} = readPattern(SPIRAL_OF_12 + row);
      return questions.length + problems.length === 0;
    });
  expect(silentRows).toEqual([]);
});
