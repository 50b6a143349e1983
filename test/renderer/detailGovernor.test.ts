import {DetailGovernor} from '@renderer/DetailGovernor';

const LATE = {intervalMs: 33, waitMs: 16};
const PUNCTUAL = {intervalMs: 16.7, waitMs: 0.2};

function getDetailAfter(...phases) {
  const governor = new DetailGovernor();
  let time = 0;
  for (const [frameCount, {intervalMs, waitMs}] of phases) {
    for (let index = 0; index < frameCount; index++) {
      time += intervalMs;
      governor.recordWait(time - waitMs, time);
    }
  }
  return governor.detail;
}

test('a third of a second at 30 frames a second halves the detail', () => {
  expect(getDetailAfter([10, LATE])).toBe(0.5);
});

test('the detail has a lower bound', () => {
  expect(getDetailAfter([1000, LATE])).toBe(1 / 8);
});

test.each([
  ['one long stall', [1, {intervalMs: 900, waitMs: 880}]],
  ['waiting for vertical sync', [100, {intervalMs: 16.7, waitMs: 12}]],
  ['a slow drag on an idle GPU', [100, {intervalMs: 80, waitMs: 0.2}]],
])('%s keeps the full detail', (_, phase) => {
  expect(getDetailAfter(phase)).toBe(1);
});

test('the detail recovers after ten punctual seconds', () => {
  expect(getDetailAfter([10, LATE], [600, PUNCTUAL])).toBe(1);
});
