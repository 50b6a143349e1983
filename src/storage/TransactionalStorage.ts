import {z} from 'zod';

/** The subset of MMKV that the app uses. `set` is atomic per key and throws when the write fails. */
export interface KeyValueStorage {
  getAllKeys(): string[];
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

const UNDO_LOG_KEY = 'undoLog';
const undoLogSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/**
 * Adds an atomic multi-key write by means of an undo log. While a log exists, its transaction is
 * incomplete: reads return the logged values, and the next write first restores them.
 */
export class TransactionalStorage implements KeyValueStorage {
  /** The value of each key before the incomplete transaction; null for a key that was absent. */
  private undoLog: Map<string, string | null>;

  constructor(private readonly storage: KeyValueStorage) {
    this.undoLog = readUndoLog(storage);
  }

  getAllKeys(): string[] {
    return this.storage.getAllKeys().filter(key => key !== UNDO_LOG_KEY && this.undoLog.get(key) !== null);
  }

  getString(key: string): string | undefined {
    return this.undoLog.has(key) ? (this.undoLog.get(key) ?? undefined) : this.storage.getString(key);
  }

  set(key: string, value: string): void {
    this.rollBack();
    this.storage.set(key, value);
  }

  remove(key: string): void {
    this.rollBack();
    this.removeOrThrow(key);
  }

  /** If this throws or the process ends before it returns, no entry takes effect. */
  setAll(entries: readonly [key: string, value: string][]): void {
    this.rollBack();
    const undoLog = new Map(entries.map(([key]) => [key, this.storage.getString(key) ?? null]));
    this.storage.set(UNDO_LOG_KEY, JSON.stringify(Array.from(undoLog)));
    this.undoLog = undoLog;
    for (const [key, value] of entries) this.storage.set(key, value);
    this.clearUndoLog();
  }

  private rollBack(): void {
    if (this.undoLog.size === 0) return;
    // Removals come first, since they free the space that the writes may need.
    for (const [key, value] of this.undoLog) if (value === null) this.removeOrThrow(key);
    for (const [key, value] of this.undoLog) if (value !== null) this.storage.set(key, value);
    this.clearUndoLog();
  }

  private clearUndoLog(): void {
    this.removeOrThrow(UNDO_LOG_KEY);
    this.undoLog.clear();
  }

  /** MMKV's `remove` does not throw when it fails. */
  private removeOrThrow(key: string): void {
    this.storage.remove(key);
    if (this.storage.getString(key) !== undefined) throw new Error(`Failed to remove key "${key}"`);
  }
}

/** A damaged log cannot be applied; the individual records are still valid without it. */
function readUndoLog(storage: KeyValueStorage): Map<string, string | null> {
  try {
    return new Map(undoLogSchema.parse(JSON.parse(storage.getString(UNDO_LOG_KEY) ?? '[]')));
  } catch {
    return new Map();
  }
}
