import {
  decodeRecord,
  encodeRecord,
  type DecodeResult,
  type RecordFailure,
  type RecordMap,
} from './collection';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  createEmptyRecords,
  isCollectionName,
  type CollectionName,
  type RecordsByCollection,
} from './collections';
import {TransactionalStorage, type KeyValueStorage} from './TransactionalStorage';

export interface UnreadableRecord {
  key: string;
  failure: RecordFailure;
}

// A record whose key holds unreadable text is written under that key plus this suffix.
const SUCCESSOR_SUFFIX = '~';
const KEY_PATTERN = /^([^/]+)\/([^~]+)~*$/;

/** Stores each record as JSON under `<collection>/<id>`, and never modifies an unreadable one. */
export class RecordRepository {
  private readonly storage: TransactionalStorage;
  private readonly unreadableKeys = new Set<string>();
  /** The data that storage holds, updated after each successful write. */
  private readonly savedRecords = new Map(COLLECTION_NAMES.map(name => [name, new Map<string, unknown>()]));

  constructor(storage: KeyValueStorage) {
    this.storage = new TransactionalStorage(storage);
  }

  /** Must be called before any write, since it identifies the keys that writes have to avoid. */
  loadRecords(): {records: RecordsByCollection; unreadableRecords: UnreadableRecord[]} {
    const records = createEmptyRecords();
    const unreadableRecords: UnreadableRecord[] = [];
    // Sorting puts a successor after the key that it supersedes.
    for (const key of this.storage.getAllKeys().sort()) {
      const [, name, id] = KEY_PATTERN.exec(key) ?? [];
      if (!isCollectionName(name)) continue;
      const result = this.readRecord(key, name, id);
      if ('data' in result) {
        records[name][id] = result.data;
        this.savedRecords.get(name)!.set(id, result.data);
      } else {
        unreadableRecords.push({key, failure: result.failure});
        this.unreadableKeys.add(key);
      }
    }
    return {records, unreadableRecords};
  }

  /**
   * Writes the entries of `records` that differ by identity from the saved ones, and removes absent ones.
   * If it throws, the next call resumes with the entries that are still unsaved.
   */
  saveCollection(name: CollectionName, records: RecordMap): void {
    const saved = this.savedRecords.get(name)!;
    const ids = Object.keys(records);
    for (const id of ids) {
      if (records[id] === saved.get(id)) continue;
      this.storage.set(...this.serializeRecord(name, id, records[id]));
      saved.set(id, records[id]);
    }
    if (saved.size === ids.length) return;
    for (const id of saved.keys()) {
      if (id in records) continue;
      for (const key of this.getWritableKeys(name, id)) this.storage.remove(key);
      saved.delete(id);
    }
  }

  /** Adds `records`, replacing those with the same id. If it throws, none of them is stored. */
  importRecords(records: RecordsByCollection): void {
    const entries = COLLECTION_NAMES.flatMap(name =>
      Object.entries(records[name]).map(([id, data]) => ({name, id, data})),
    );
    this.storage.setAll(entries.map(({name, id, data}) => this.serializeRecord(name, id, data)));
    for (const {name, id, data} of entries) this.savedRecords.get(name)!.set(id, data);
  }

  private serializeRecord(name: CollectionName, id: string, data: unknown): [key: string, value: string] {
    return [this.getWritableKeys(name, id)[0], JSON.stringify(encodeRecord(COLLECTIONS[name], data))];
  }

  private readRecord(key: string, name: CollectionName, id: string): DecodeResult {
    try {
      return decodeRecord(COLLECTIONS[name], id, JSON.parse(this.storage.getString(key) ?? ''));
    } catch {
      return {failure: 'damaged'};
    }
  }

  /** Returns the record's current key, followed by any readable keys that it supersedes. */
  private getWritableKeys(name: CollectionName, id: string): string[] {
    const keys = [`${name}/${id}`];
    while (
      this.unreadableKeys.has(keys[0]) ||
      this.storage.getString(keys[0] + SUCCESSOR_SUFFIX) !== undefined
    ) {
      keys.unshift(keys[0] + SUCCESSOR_SUFFIX);
    }
    return keys.filter(key => !this.unreadableKeys.has(key));
  }
}
