import {sql, type SelectQueryBuilder} from 'kysely';
import {PAGE_SIZE} from '@services/gallery/limits';
import type {PostFields} from '@services/gallery/postFields';
import type {GalleryPost} from '@services/gallery/schemas';
import type {Credentials} from './authors';
import type {Database, Tables} from './connection';
import {cancelImageDeletion} from './imageDeletions';

export const POST_COLUMNS = [
  'posts.id',
  'lessonId',
  'authorId',
  'nickname',
  'caption',
  'imageKey',
  sql<string>`to_char(posts.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as('createdAt'),
  'status',
] as const;

interface PageFilter {
  lessonId: string;
  before: Date | undefined;
  /** Posts that the caller reported are omitted. A wrong secret yields an empty page. */
  caller: Credentials | undefined;
}

interface PostValues extends PostFields {
  authorId: string;
  imageKey: string;
  idempotencyKey: string | undefined;
}

export function buildPageQuery(
  database: Database,
  {lessonId, before, caller}: PageFilter,
): SelectQueryBuilder<Tables, 'posts', GalleryPost> {
  let query = database
    .selectFrom('posts')
    .select(POST_COLUMNS)
    .where('lessonId', '=', lessonId)
    .where('status', '<>', 'hidden');
  if (before !== undefined) {
    query = query.where('posts.createdAt', '<', before);
  }
  if (caller !== undefined) {
    query = query.where(sql<boolean>`
      not exists (select from reports where post_id = posts.id and reporter_id = ${caller.authorId})
      and not exists (select from authors where id = ${caller.authorId} and secret_hash <> ${caller.secretHash})
    `);
  }
  return query.orderBy('posts.createdAt', 'desc').limit(PAGE_SIZE);
}

/**
 * Inserts the post and cancels the scheduled deletion of its image, atomically. If the author has a
 * post with `idempotencyKey`, returns that post and leaves the deletion scheduled.
 */
export function insertPost(database: Database, values: PostValues): Promise<GalleryPost> {
  return database.transaction().execute(async transaction => {
    // `createdAt` is the paging cursor. The lock makes it strictly increasing in commit order within a lesson.
    await sql`select pg_advisory_xact_lock(hashtext(${values.lessonId}))`.execute(transaction);
    const createdAt = sql<Date>`greatest(
      clock_timestamp(),
      (select max(created_at) + interval '1 millisecond' from posts where lesson_id = ${values.lessonId})
    )`;
    const post = await transaction
      .insertInto('posts')
      .values({...values, createdAt})
      // The no-op update makes `returning` yield the existing row.
      .onConflict(conflict =>
        conflict.columns(['authorId', 'idempotencyKey']).doUpdateSet({authorId: values.authorId}),
      )
      .returning(POST_COLUMNS)
      .executeTakeFirstOrThrow();
    await cancelImageDeletion(transaction, post.imageKey);
    return post;
  });
}

/** Deletes the matching posts and schedules the deletion of their images, atomically. Returns the image keys. */
export async function deletePosts(
  database: Database,
  column: 'id' | 'authorId',
  value: string,
): Promise<string[]> {
  const rows = await database
    .with('deletedPosts', query => query.deleteFrom('posts').where(column, '=', value).returning('imageKey'))
    .insertInto('imageDeletions')
    .columns(['imageKey'])
    .expression(builder => builder.selectFrom('deletedPosts').select('imageKey'))
    .returning('imageKey')
    .execute();
  return rows.map(row => row.imageKey);
}

export async function isImageVisible(database: Database, imageKey: string): Promise<boolean> {
  const post = await database
    .selectFrom('posts')
    .select('id')
    .where('imageKey', '=', imageKey)
    .where('status', '<>', 'hidden')
    .executeTakeFirst();
  return post !== undefined;
}
