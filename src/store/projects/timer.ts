import type {Project} from '@storage/projectsCollection';

export type Timer = Pick<Project, 'elapsedMs' | 'timerStartedAt'>;

/** A timer that is left running stops this long after the last count, and resumes with the next one. */
export const TIMER_IDLE_TIMEOUT_MS = 60 * 60 * 1000;

export function getElapsedMs({elapsedMs, timerStartedAt}: Timer, now: number): number {
  if (timerStartedAt === null) return elapsedMs;
  // The lower bound covers a device clock that was set back.
  return elapsedMs + Math.min(Math.max(now - timerStartedAt, 0), TIMER_IDLE_TIMEOUT_MS);
}

export function isTimerRunning({timerStartedAt}: Timer, now: number): boolean {
  return timerStartedAt !== null && now - timerStartedAt < TIMER_IDLE_TIMEOUT_MS;
}

export function startTimer(timer: Timer, now: number): Timer {
  return {elapsedMs: getElapsedMs(timer, now), timerStartedAt: now};
}

export function pauseTimer(timer: Timer, now: number): Timer {
  return {elapsedMs: getElapsedMs(timer, now), timerStartedAt: null};
}

/** Formats as H:MM:SS. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  const parts = [Math.floor(seconds / 60) % 60, seconds % 60].map(part => String(part).padStart(2, '0'));
  return [Math.floor(seconds / 3600), ...parts].join(':');
}
