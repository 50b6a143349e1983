import {parseHistoryText} from '@storage/historyText';

/** A + this soon after a − corrects a stray tap. A later one starts a row that was unravelled. */
export const CORRECTION_TIMEOUT_MS = 60_000;

/** Returns the stitch count with which `row` was left, if a step in `direction` returns to it. Otherwise 0. */
export function recoverStitchCount(
  historyText: string,
  direction: 'up' | 'down',
  row: number,
  now: number,
): number {
  // Counting up is the common case, and parses no history unless it follows a step down.
  if (direction === 'up' && !historyText.includes('down')) return 0;
  const entry = parseHistoryText(historyText).find(
    ({kind, previous}) => kind === 'reset' || previous.currentRow === row,
  );
  if (!entry || entry.kind === 'reset') return 0;
  const isCorrection =
    direction === 'up'
      ? entry.kind === 'down' && now - entry.changedAt < CORRECTION_TIMEOUT_MS
      : entry.kind === 'up' || entry.kind === 'finish';
  return isCorrection ? entry.previous.stitchCount : 0;
}
