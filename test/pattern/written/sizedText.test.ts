import type {PatternModel} from '@pattern/model';
import {readPattern} from '@pattern/written/readPattern';
import {chooseAnswer, formatRows} from './support';

const START = 'Sizes: S (M, L)\nCast on 8 sts (10, 12)\nRow 1: k2 (3, 4), p to end\n';

const readSize = (text: string, size: string): PatternModel =>
  readPattern(text, chooseAnswer(text, size)).model;

test("the model's texts have only the chosen size's numbers", () => {
  expect(readSize(START, 'M').parts).toMatchObject([
    {openingTexts: ['Cast on 10 sts'], sections: [{rows: [{text: 'k3, p to end'}]}]},
  ]);
});

test("the model's texts have every size's numbers until one is chosen", () => {
  expect(readPattern(START).model.parts[0].openingTexts).toEqual(['Cast on 8 sts (10, 12)']);
});

test('the model names the chosen size', () => {
  expect(readSize(START, 'M').sizeName).toBe('M');
});

test.each([
  ['6 (7, 7.5) in', '7.5 in', 7.5],
  ['6 1/2 (7, 7 1/4) inches', '7.25 inches', 7.25],
  ['4½” (5½”, 6½”)', '6.5”', 6.5],
  ['15cm (17cm, 19cm)', '19cm', 19],
])('the length %j is %j in the last size', (list, words, value) => {
  expect(readSize(`${START}Repeat row 1 for ${list}`, 'L').parts[0].sections[0].repeat).toMatchObject({
    text: `Repeat row 1 for ${words}`,
    length: {value},
  });
});

test('a conversion is no list of two sizes', () => {
  const model = readSize('Cast on 8 (10)\nKnit every row for 4 in (10 cm)', '10');
  expect(model.parts[0].sections[0].repeat?.text).toBe('Knit every row for 4 in (10 cm)');
});

test.each([
  ['S', 'k2, p6|p8'],
  ['L', 'k4, p8|k12|p12'],
])('a step for other listed sizes is worked only in those, in size %s', (size, expected) => {
  const text = `${START}Sizes Medium and Large only:\nKnit 1 row\nAll sizes:\nPurl 1 row`;
  expect(formatRows(text, chooseAnswer(text, size))).toBe(expected);
});

test("the model has the pattern's own definitions", () => {
  const meaning = 'slip 2 to cn and hold in front, k2, k2 from cn';
  expect(readPattern(`k = knit\nC4F = ${meaning}\nCast on 4\nRow 1: C4F`).model.definitions).toEqual([
    {term: 'C4F', meaning},
  ]);
});
