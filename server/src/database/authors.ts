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
