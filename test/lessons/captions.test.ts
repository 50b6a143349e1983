import {getStepCaption, getStepIds} from '@lessons/captions';

jest.mock('@i18n/captionTables', () => ({
  CAPTION_TABLES: {
    en: {
      sides: {left: 'left', right: 'right'},
      lessons: {knit: {insert: 'the {{right}} tip, {{left}} to {{right}}', draw: 'to the {{left}}'}},
    },
    ja: {sides: {left: '左', right: '右'}, lessons: {knit: {insert: '{{right}}針'}}},
  },
}));

const query = {lessonId: 'knit', stepId: 'insert', language: 'en', handedness: 'right'};

test('stepIds follow the order of the English table', () => {
  expect(getStepIds('knit')).toEqual(['insert', 'draw']);
});

test('a left-handed caption swaps every left and right', () => {
  expect(getStepCaption({...query, handedness: 'left'})).toBe('the left tip, right to left');
});

test('sides are named in the language of the caption', () => {
  expect(getStepCaption({...query, language: 'ja'})).toBe('右針');
});

test('a missing translation falls back to English, sides included', () => {
  expect(getStepCaption({...query, stepId: 'draw', language: 'ja'})).toBe('to the left');
});

test('an unknown stepId throws', () => {
  expect(() => getStepCaption({...query, stepId: 'twist'})).toThrow('lessonId=knit, stepId=twist');
});
