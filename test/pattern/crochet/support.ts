import {formatCrochetRow} from '@pattern/crochet/rowText';
import {listWorkedRows} from '@pattern/workedRows';
import {readPattern} from '@pattern/written/readPattern';

/** Each ends with the label of the row that a test appends. */
export const SPIRAL_OF_12 = 'Rnd 1: 6 sc in a magic ring\nRnd 2: inc x6\nRnd 3: ';
export const JOINED_12_DC = 'Rnd 1: magic ring, ch 3 (counts as dc), 11 dc in ring, join\nRnd 2: ';
export const ROW_OF_7 = 'Ch 8\nRow 1: sc in 2nd ch from hook and in each ch across, turn\nRow 2: ';
export const GRANNY_CENTER =
  'Ch 4, join to form a ring\nRnd 1: ch 3 (counts as dc), 2 dc in ring, ch 2, (3 dc in ring, ch 2) 3 times, join\nRnd 2: ';

export const listRows = (text, answers?) => listWorkedRows(readPattern(text, answers).model.parts[0]);

export const getLastRow = (text, answers?) => listRows(text, answers).at(-1);

export function formatLastRow(text, answers?) {
  const {stitches} = getLastRow(text, answers);
  return stitches && formatCrochetRow(stitches, {language: 'en'});
}

/** Like `formatLastRow`, for a text that must give no question and no problem. */
export function readLastRow(text) {
  const {questions, problems} = readPattern(text);
  expect({questions, problems}).toEqual({questions: [], problems: []});
  return formatLastRow(text);
}

/** Answers the first question with the choice whose label or value is `name`. */
export function answerWith(text, name) {
  const [{id, choices}] = readPattern(text).questions;
  return {[id]: choices.find(({value, label = value}) => label === name).value};
}

export const listProblemKinds = (text, answers?) => readPattern(text, answers).problems.map(({kind}) => kind);
