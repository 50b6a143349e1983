import {z} from 'zod';
import {decodeRecord, encodeRecord} from '@storage/collection';

const collection = {
  getSchema: () => z.string(),
  migrations: [data => data.concat(' v2'), data => data.concat(' v3')],
};

test.each([
  [1, 'data v2 v3'],
  [2, 'data v3'],
  [3, 'data'],
])('a version %i record passes through the later migrations in order', (version, expected) => {
  expect(decodeRecord(collection, 'id', {version, data: 'data'})).toEqual({data: expected});
});

test('a record is written with the version after the last migration', () => {
  expect(encodeRecord(collection, 'data')).toEqual({version: 3, data: 'data'});
});

test('a record whose migration throws is damaged', () => {
  expect(decodeRecord(collection, 'id', {version: 1, data: null})).toEqual({failure: 'damaged'});
});
