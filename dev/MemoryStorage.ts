import type {KeyValueStorage} from '@storage/TransactionalStorage';

/** A stand-in for MMKV in tests and benchmarks. */
export class MemoryStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;

  constructor(entries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  getAllKeys(): string[] {
    return Array.from(this.entries.keys());
  }

  getString(key: string): string | undefined {
    return this.entries.get(key);
  }

  set(key: string, value: string): void {
    this.entries.set(key, value);
  }

  remove(key: string): void {
    this.entries.delete(key);
  }
}
