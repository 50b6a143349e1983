import {fitIsotonic} from '@engine/layout/isotonicRegression';

test('values that decrease are replaced with their mean', () => {
  const values = Float32Array.of(0, 5, 6, 1, 7);
  fitIsotonic(values, 0, 5);
  expect([...values]).toEqual([0, 4, 4, 4, 7]);
});

test('values outside the range are unchanged', () => {
  const values = Float32Array.of(9, 3, 1, 0);
  fitIsotonic(values, 1, 3);
  expect([...values]).toEqual([9, 2, 2, 0]);
});

test('a tied value equals its predecessor', () => {
  const values = Float32Array.of(0, 2, 4, 6);
  fitIsotonic(values, 0, 4, Uint8Array.of(0, 0, 1, 0));
  expect([...values]).toEqual([0, 3, 3, 6]);
});
