import {expandAbbreviations} from '@pattern/spokenText';
import {findRowStep} from '@store/projects/rowSteps';
import {formatSpokenRow, getRowGroups, listRemarks} from '@store/projects/rowWords';
import {SAMPLE_TEXTS} from '../../../dev/samples/writtenPatterns';
import {SCARF_TEXT} from '../../support/projects';
import {createCounter} from './createCounter';

const locateRow = (text, currentRow) => createCounter({text, currentRow}).getPosition().inPattern;

describe('the steps of "k3, [yo, k2tog] 4 times, p1"', () => {
  const findStep = stitchCount =>
    findRowStep(
      getRowGroups(locateRow('Cast on 12\nRow 1: k3, [yo, k2tog] 4 times, p1', 1), 'en'),
      stitchCount,
    );

  test.each([
    [0, {groupIndex: 0, previousStitchCount: 0, nextStitchCount: 3}],
    [5, {groupIndex: 1, passIndex: 1, previousStitchCount: 3, nextStitchCount: 7}],
    [6, {groupIndex: 1, passIndex: 1, previousStitchCount: 5, nextStitchCount: 7}],
    [12, {groupIndex: 3, previousStitchCount: 11, nextStitchCount: 12}],
  ])('after %i stitches', (stitchCount, expected) => {
    expect(findStep(stitchCount)).toMatchObject(expected);
  });
});

test('a crochet increase counts as two stitches of its group', () => {
  expect(getRowGroups(locateRow(SAMPLE_TEXTS.bear, 4), 'en')).toEqual([
    {text: '[2 sc, inc] 6 times', operationCount: 24, passCount: 6},
  ]);
});

test.each([
  [11, []],
  [12, ['Insert the safety eyes.']],
])('the remarks of round %i are %j', (row, expected) => {
  expect(listRemarks(locateRow(SAMPLE_TEXTS.bear, row), 'en')).toEqual(expected);
});

test.each([
  ['K2, yo, k2tog, ssk', 'knit 2, yarn over, knit 2 together, slip slip knit'],
  [
    'k1, *p1 tbl; rep from * to last 2 sts',
    'knit 1, star purl through the back loop; repeat from star to last 2 stitches',
  ],
  ['(2sc, inc) x6', '(2 single crochet, increase) 6 times'],
  [
    'ch 3, dc2tog, sl st in 1st st',
    'chain 3, double crochet 2 stitches together, slip stitch in first stitch',
  ],
  ['Keep the purl stitches', 'Keep the purl stitches'],
])('"%s" is spoken as words', (text, expected) => {
  expect(expandAbbreviations(text, 'en')).toBe(expected);
});

test('UK terms are spoken by their UK names', () => {
  expect(expandAbbreviations('1 htr, 1 tr', 'en', true)).toBe('1 half treble, 1 treble');
});

test("a written row is spoken in the app's language", () => {
  expect(formatSpokenRow(locateRow(SCARF_TEXT, 5), 'ja')).toBe('表2目、裏8目、表2目');
});

test('Spanish runs are spoken without their abbreviations', () => {
  expect(expandAbbreviations('2 der, laz, 3 rev', 'es')).toBe('2 del derecho, lazada, 3 del revés');
});
