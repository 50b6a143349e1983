import {MAX_COUNT} from '@constants/projects';
import type {Reminder} from '@storage/projectPartSchema';

export interface ReminderOccurrence {
  message: string;
  row: number;
  /** Starts at 1. */
  number: number;
  /** null for a repeating reminder without an end. */
  totalCount: number | null;
}

/** Returns the first occurrence on or after `fromRow`, or null when none remains. */
export function getNextOccurrence(reminder: Reminder, fromRow: number): ReminderOccurrence | null {
  const {message, startRow, interval, endRow} = reminder;
  if (interval === null)
    return startRow >= fromRow ? {message, row: startRow, number: 1, totalCount: 1} : null;
  const index = Math.max(Math.ceil((fromRow - startRow) / interval), 0);
  const row = startRow + index * interval;
  if (row > (endRow ?? MAX_COUNT)) return null;
  const totalCount = endRow === null ? null : Math.floor((endRow - startRow) / interval) + 1;
  return {message, row, number: index + 1, totalCount};
}

export function getDueOccurrences(reminders: readonly Reminder[], row: number): ReminderOccurrence[] {
  return reminders
    .flatMap(reminder => getNextOccurrence(reminder, row) ?? [])
    .filter(occurrence => occurrence.row === row);
}
