import {readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import licenses from '../../src/assets/licenses.json';

// three 0.186 throws on require(), and 0.187 needs FinalizationRegistry, which Hermes lacks.
test('three is pinned to the last release that runs on Hermes', () => {
  expect(dependencies.three).toBe('0.185.1');
});

test('src/ has no module that the bundler would substitute in a browser', () => {
  expect(readdirSync('src', {recursive: true}).filter(fileName => fileName.includes('.web.'))).toEqual([]);
});

test('the licence list names every dependency, and libraries that have only native code', () => {
  expect(licenses.map(({name}) => name)).toEqual(
    expect.arrayContaining([...Object.keys(dependencies), 'expo-image-loader', 'Hermes']),
  );
});
