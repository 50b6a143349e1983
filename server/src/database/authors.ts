import {RequestError} from '@services/gallery/errorCodes';
import type {Database} from './connection';

export interface Credentials {
  authorId: string;
  secretHash: Buffer;
}

export async function findSecretHash(database: Database, authorId: string): Promise<Buffer | undefined> {
  const author = await database
    .selectFrom('authors')
    .select('secretHash')
    .where('id', '=', authorId)
    .executeTakeFirst();
  return author?.secretHash;
}

export async function insertAuthorIfAbsent(
  database: Database,
  id: string,
  secretHash: Buffer,
): Promise<void> {
  await database
    .insertInto('authors')
    .values({id, secretHash})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** The row lock makes a concurrent ban wait for `transaction`, so the ban also covers what it writes. */
export async function assertNotBanned(transaction: Database, authorId: string): Promise<void> {
  const {isBanned} = await transaction
    .selectFrom('authors')
    .select('isBanned')
    .where('id', '=', authorId)
    .forShare()
    .executeTakeFirstOrThrow();
  if (isBanned) {
    throw new RequestError('banned');
  }
}
