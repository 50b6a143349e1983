import {decodeRecord, encodeRecord, type RecordFailure, type RecordMap} from './collection';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  createEmptyRecords,
  isCollectionName,
  type CollectionName,
  type RecordsByCollection,
} from './collections';
import {readRecordName} from './readRecordName';
import {TransactionalStorage, type KeyValueStorage} from './TransactionalStorage';

export interface UnreadableRecord {
  key: string;
  collectionName: CollectionName;
  id: string;
  failure: RecordFailure;
  /** The pattern's or project's name, if that much can be read. */
  name: string | null;
}

// A record whose key holds unreadable text is written under that key plus this suffix.
const SUCCESSOR_SUFFIX = '~';
// Marks a damaged key whose successor was deleted, so that it is not reported again.
const TOMBSTONE_PREFIX = 'deleted/';
const KEY_PATTERN = /^([^/]+)\/([^~]+)~*$/;

/** Stores each record as JSON under `<collection>/<id>`, and never modifies an unreadable one. */
export class RecordRepository {
  private readonly storage: TransactionalStorage;
  private readonly unreadableRecords = new Map<string, UnreadableRecord>();
  /** The data that storage holds, updated after each successful write. */
  private readonly savedRecords = new Map(COLLECTION_NAMES.map(name => [name, new Map<string, unknown>()]));

  constructor(storage: KeyValueStorage) {
    this.storage = new TransactionalStorage(storage);
  }

  /** Must be called before any write, since it identifies the keys that writes have to avoid. */
  loadRecords(): RecordsByCollection {
    const records = createEmptyRecords();
    // Sorting puts a successor after the key that it supersedes.
    for (const key of this.storage.getAllKeys().sort()) {
      const [, name, id] = KEY_PATTERN.exec(key) ?? [];
      if (!isCollectionName(name)) continue;
      const json = this.readJson(key);
      const result = decodeRecord(COLLECTIONS[name], id, json);
      if ('data' in result) {
        records[name][id] = result.data;
        this.savedRecords.get(name)!.set(id, result.data);
      } else {
        this.unreadableRecords.set(key, {
          ...result,
          key,
          collectionName: name,
          id,
          name: readRecordName(json),
        });
      }
    }
    return records;
  }

  /** Omits a damaged record once a successor has replaced it. */
  listUnreadableRecords(): UnreadableRecord[] {
    return Array.from(this.unreadableRecords.values()).filter(
      ({key, failure}) =>
        failure === 'newer' || !(this.hasKey(key + SUCCESSOR_SUFFIX) || this.hasKey(TOMBSTONE_PREFIX + key)),
    );
  }

  /**
   * Writes the entries of `records` that differ by identity from the saved ones, and removes absent ones.
   * If it throws, the next call resumes with the entries that are still unsaved.
   */
  saveCollection(name: CollectionName, records: RecordMap): void {
    const saved = this.savedRecords.get(name)!;
    const ids = Object.keys(records);
    const values = Object.values(records);
    // Each count runs this loop over every project. Without a JIT, indexing is faster than `records[id]`.
    for (let index = 0; index < ids.length; index++) {
      if (values[index] === saved.get(ids[index])) continue;
      this.storage.set(...this.serializeRecord(name, ids[index], values[index]));
      saved.set(ids[index], values[index]);
    }
    if (saved.size === ids.length) return;
    for (const id of saved.keys()) {
      if (id in records) continue;
      this.removeRecord(name, id);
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
    return [this.listRecordKeys(name, id)[0], JSON.stringify(encodeRecord(COLLECTIONS[name], data))];
  }

  private removeRecord(name: CollectionName, id: string): void {
    for (const key of this.listRecordKeys(name, id)) {
      const failure = this.unreadableRecords.get(key)?.failure;
      if (!failure) this.storage.remove(key);
      else if (failure === 'damaged') this.storage.set(TOMBSTONE_PREFIX + key, 'true');
    }
  }

  /** Returns undefined for invalid JSON. */
  private readJson(key: string): unknown {
    try {
      return JSON.parse(this.storage.getString(key) ?? '');
    } catch {
      return undefined;
    }
  }

  private hasKey(key: string): boolean {
    return this.storage.getString(key) !== undefined;
  }

  /** Returns the record's current key, followed by the keys that it supersedes. */
  private listRecordKeys(name: CollectionName, id: string): string[] {
    const keys = [`${name}/${id}`];
    while (this.unreadableRecords.has(keys[0]) || this.hasKey(keys[0] + SUCCESSOR_SUFFIX)) {
      keys.unshift(keys[0] + SUCCESSOR_SUFFIX);
    }
    return keys;
  }
}
