import {formatDuration, getElapsedMs, pauseTimer, TIMER_IDLE_TIMEOUT_MS} from '@store/projects/timer';

const runningTimer = {elapsedMs: 5000, timerStartedAt: 100_000};

test('a running timer adds the time since it started', () => {
  expect(getElapsedMs(runningTimer, 103_000)).toBe(8000);
});

test('a paused timer keeps its time', () => {
  expect(getElapsedMs(pauseTimer(runningTimer, 103_000), 900_000)).toBe(8000);
});

test('a timer left running stops at the idle timeout', () => {
  expect(getElapsedMs(runningTimer, 50 * TIMER_IDLE_TIMEOUT_MS)).toBe(5000 + TIMER_IDLE_TIMEOUT_MS);
});

test('a clock set back subtracts no time', () => {
  expect(getElapsedMs(runningTimer, 0)).toBe(5000);
});

test.each([
  [999, '0:00:00'],
  [3_725_000, '1:02:05'],
  [360_000_000, '100:00:00'],
])('%i ms is formatted as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
