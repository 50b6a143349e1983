import type {ZodType} from 'zod';

export type RecordMap<Value = unknown> = Record<string, Value>;

/** The stored format of one Redux slice. Each entry of the slice is one record under its own key. */
export interface Collection {
  /** Returns the schema of the record `id`, or undefined when this release does not know that id. */
  getSchema(id: string): ZodType | undefined;
  /** The field of a record that must equal its id. */
  idField?: string;
  /** A further check of a decoded record from a backup, too slow to run on every record at launch. */
  isContentValid?(data: unknown): boolean;
  /** `migrations[n]` converts data of version n + 1 to version n + 2. Append only. */
  migrations?: readonly ((data: unknown, id: string) => unknown)[];
}

export interface VersionedRecord {
  version: number;
  data: unknown;
}

export type RecordFailure = 'damaged' | 'newer';
export type DecodeResult = {data: unknown} | {failure: RecordFailure};

export function encodeRecord(collection: Collection, data: unknown): VersionedRecord {
  return {version: getCurrentVersion(collection), data};
}

/** Migrates and validates `record`, which is untrusted JSON. Never throws. */
export function decodeRecord(collection: Collection, id: string, record: unknown): DecodeResult {
  if (!isVersionedRecord(record)) return {failure: 'damaged'};
  const schema = collection.getSchema(id);
  if (!schema || record.version > getCurrentVersion(collection)) return {failure: 'newer'};
  try {
    const migrations = collection.migrations?.slice(record.version - 1) ?? [];
    const data = schema.parse(migrations.reduce((previous, migrate) => migrate(previous, id), record.data));
    return collection.idField && (data as RecordMap)[collection.idField] !== id
      ? {failure: 'damaged'}
      : {data};
  } catch {
    return {failure: 'damaged'};
  }
}

function getCurrentVersion(collection: Collection): number {
  return (collection.migrations?.length ?? 0) + 1;
}

function isVersionedRecord(value: unknown): value is VersionedRecord {
  const version = (value as Partial<VersionedRecord> | null | undefined)?.version;
  return typeof version === 'number' && Number.isInteger(version) && version >= 1;
}
