/**
 * Files and rows cannot change in one transaction, so every image file that no post references has
 * a row in `image_deletions`. After a crash or a lost connection the cleanup job removes that file.
 */
import {sql} from 'kysely';
import type {Database} from './connection';

const BATCH_SIZE = 1000;

/** Call before writing an upload's files. The delay exceeds the duration of any request. */
export async function scheduleImageDeletion(database: Database, imageKey: string): Promise<void> {
  await database
    .insertInto('imageDeletions')
    .values({imageKey, dueAt: sql`now() + interval '1 hour'`})
    .execute();
}

export async function cancelImageDeletion(database: Database, imageKey: string): Promise<void> {
  await database.deleteFrom('imageDeletions').where('imageKey', '=', imageKey).execute();
}

export async function listDueImageKeys(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('imageDeletions')
    .select('imageKey')
    .where('dueAt', '<=', sql<Date>`now()`)
    .limit(BATCH_SIZE)
    .execute();
  return rows.map(row => row.imageKey);
}
