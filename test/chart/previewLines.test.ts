import fc from 'fast-check';
import {listPreviewLines} from '@chart/previewLines';
import {readPattern} from '@pattern/written/readPattern';
import {SAMPLE_TEXTS} from '../../dev/samples/writtenPatterns';

const listLines = text => listPreviewLines(text, readPattern(text));
const getText = line => line.segments.map(segment => segment.text).join('');

test('the lines show every character of the text once, in order', () => {
  const fragments = [
    ...Object.values(SAMPLE_TEXTS).join('\n').split('\n'),
    '\n',
    '\r\n',
    '. ',
    '  ',
    '🧶',
    '表目',
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...fragments), {maxLength: 12}),
      fc.constantFrom('\n', ' '),
      (parts, separator) => {
        const text = parts.join(separator);
        expect(listLines(text).map(getText).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      },
    ),
    {seed: 1},
  );
});

test('rows on one line each get their own line and count', () => {
  const lines = listLines('Cast on 4\nRow 1: k2, yo, k2. Row 2: p2tog, p3.').slice(1);
  expect(lines.map(line => [getText(line).trim(), line.stitchCount])).toEqual([
    ['Row 1: k2, yo, k2.', 5],
    ['Row 2: p2tog, p3.', 4],
  ]);
});

test('a text without line breaks is cut between whole characters', () => {
  const texts = listLines('🧶'.repeat(2000)).map(getText);
  expect(texts.length).toBeGreaterThan(1);
  expect(texts.filter(text => !/^🧶+$/u.test(text))).toEqual([]);
});
