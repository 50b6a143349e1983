import {formatOperations} from '@pattern/rowText';
import {listWorkedRows} from '@pattern/workedRows';
import {readPattern} from '@pattern/written/readPattern';

export const listRows = (text, answers?, partIndex = 0) =>
  listWorkedRows(readPattern(text, answers).model.parts[partIndex]);

/** Returns the first part's rows in notation, joined by "|". A row without stitches is "?". */
export const formatRows = (text, answers?) =>
  listRows(text, answers)
    .map(({stitches}) => (stitches ? formatOperations(stitches.operations, {language: 'en'}) : '?'))
    .join('|');

/** Like `formatRows`, for a text that must give no question and no problem. */
export function readRows(text) {
  const {questions, problems} = readPattern(text);
  expect({questions, problems}).toEqual({questions: [], problems: []});
  return formatRows(text);
}

export const listSpanTexts = (text, state, answers?) =>
  readPattern(text, answers)
    .spans.filter(span => span.state === state)
    .map(({start, end}) => text.slice(start, end));

export const listChoiceLabels = text =>
  readPattern(text).questions[0].choices.map(({value, label = value}) => label);

/** Answers the first question with the choice that has `label`. */
export function chooseAnswer(text, label) {
  const [{id, choices}] = readPattern(text).questions;
  return {[id]: choices.find(choice => choice.label === label)?.value ?? label};
}

export const repeatRows = (rows, count) => Array(count).fill(rows).join('|');
