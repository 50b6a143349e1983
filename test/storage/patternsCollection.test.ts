import {createSinglePartModel} from '@pattern/singlePartModel';
import {readPattern} from '@pattern/written/readPattern';
import {parseBackup, serializeBackup} from '@storage/backup';
import {decodeRecord} from '@storage/collection';
import {formatModelText, parseModelText} from '@storage/modelText';
import {patternsCollection} from '@storage/patternsCollection';
import {getPatternModel, selectPatternModel, writtenPatternSaved} from '@store/patternsSlice';
import {createMemoryStore} from '../../dev/createMemoryStore';
import {MemoryStorage} from '../../dev/MemoryStorage';
import {SAMPLE_TEXTS} from '../../dev/samples/writtenPatterns';
import backupV1 from '../fixtures/backup-v1.json';
import {createRow, createStitch} from '../pattern/builders';

const IDENTITY = {id: 'c0000000-0000-4000-8000-000000000001', name: 'Swatch'};
const DRAFT = {text: 'Cast on 4\r\n\r\n Row 1: purl ', answers: {size: 'M'}};
// It differs from any reading of the text, so only the stored copy can give it.
const MODEL = createSinglePartModel({kind: 'castOn', stitchCount: 9, yarnIndex: 0}, [
  createRow([createStitch('k', 9)]),
]);
const saveAction = () => writtenPatternSaved(IDENTITY, DRAFT, {model: MODEL, questions: []});
const PATTERN = saveAction().payload;

function parseBackupOf(pattern) {
  const records = {...createMemoryStore(new MemoryStorage()).getState(), patterns: {[pattern.id]: pattern}};
  return parseBackup(serializeBackup({createdAt: PATTERN.createdAt, records}));
}

test.each(Object.entries(backupV1.collections.patterns))(
  'the version 1 pattern %s opens unchanged',
  (id, record) => {
    expect(decodeRecord(patternsCollection, id, record)).toEqual({data: record.data});
  },
);

test('a relaunch gives the text, the answers and the model as they were saved', () => {
  const storage = new MemoryStorage();
  createMemoryStore(storage).dispatch(saveAction());
  const state = createMemoryStore(storage).getState();
  expect(state.patterns[IDENTITY.id]).toMatchObject(DRAFT);
  expect(selectPatternModel(state, IDENTITY.id)).toEqual(MODEL);
});

test.each(Object.keys(SAMPLE_TEXTS))('the stored form of the model of %s loses nothing', sampleName => {
  const {model} = readPattern(SAMPLE_TEXTS[sampleName]);
  expect(parseModelText(formatModelText(model))).toEqual(model);
});

test('saving again keeps createdAt', () => {
  const store = createMemoryStore(new MemoryStorage());
  const createdAt = '2026-01-01T00:00:00.000Z';
  store.dispatch({...saveAction(), payload: {...PATTERN, createdAt}});
  store.dispatch(saveAction());
  expect(store.getState().patterns[IDENTITY.id].createdAt).toBe(createdAt);
});

test('a backup holds a written pattern whole', () => {
  expect(parseBackupOf(PATTERN).backup.records.patterns[IDENTITY.id]).toEqual(PATTERN);
});

test.each([
  ['truncated', PATTERN.modelText.slice(0, -5)],
  ['with an unknown stitch', PATTERN.modelText.replace('"9 k"', '"9 zz"')],
])('a backup is refused when a model is %s', (_, modelText) => {
  expect(parseBackupOf({...PATTERN, modelText}).failure).toMatchObject({reason: 'damagedRecord'});
});

test('a stored pattern whose model is damaged is followed as text', () => {
  const {rows} = getPatternModel({...PATTERN, modelText: '{'}).parts[0].sections[0];
  expect(rows.map(row => row.text)).toEqual(['Cast on 4', 'Row 1: purl']);
});
