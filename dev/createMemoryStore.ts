import type {KeyValueStorage} from '@storage/TransactionalStorage';
import {createAppStore, type AppStore} from '@store/store';
import {MemoryStorage} from './MemoryStorage';

/** The real store with fixed credentials and no native module. Reusing `storage` simulates a relaunch. */
export function createMemoryStore(storage: KeyValueStorage = new MemoryStorage()): AppStore {
  return createAppStore(storage, {
    language: 'en',
    installId: '00000000-0000-4000-8000-000000000001',
    installSecret: '01'.repeat(32),
  });
}
