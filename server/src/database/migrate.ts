import {Migrator, type Migration} from 'kysely';
import type {Database} from './connection';
import * as createGallery from './migrations/001-createGallery';
import * as addDraftsAndBans from './migrations/002-addDraftsAndBans';

/** Applied in key order. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-createGallery': createGallery,
  '002-addDraftsAndBans': addDraftsAndBans,
};

/** Applies pending migrations in one transaction, under a lock that serializes concurrent instances. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({db: database, provider: {getMigrations: async () => MIGRATIONS}});
  const {error} = await migrator.migrateToLatest();
  if (error !== undefined) {
    throw error;
  }
}
