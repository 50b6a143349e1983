import {createAction} from '@reduxjs/toolkit';
import type {RecordsByCollection} from '@storage/collections';

export const AUTOSAVE_DELAY_MS = 1000;

/** Writes every deferred or previously failed change before the dispatch returns. */
export const flushWrites = createAction('persistence/flushWrites');

/** Adds validated records to the state, replacing those with the same id. */
export const recordsImported = createAction<Partial<RecordsByCollection>>('persistence/recordsImported');

/** A `prepare` callback for actions that are written AUTOSAVE_DELAY_MS after the first unsaved one. */
export function prepareDeferredWrite<Payload>(payload: Payload): {
  payload: Payload;
  meta: {deferWrite: true};
} {
  return {payload, meta: {deferWrite: true}};
}

export function isDeferredWrite(action: unknown): boolean {
  return (action as {meta?: {deferWrite?: boolean}}).meta?.deferWrite === true;
}
