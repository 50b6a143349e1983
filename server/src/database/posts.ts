import {sql} from 'kysely';
import type {PostFields} from '@services/gallery/postFields';
import type {GalleryPost} from '@services/gallery/schemas';
import type {Database} from './connection';
import {cancelImageDeletion} from './imageDeletions';

export const CREATED_AT_AS_ISO = `to_char(posts.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const POST_COLUMNS = [
  'posts.id',
  'lessonId',
  'authorId',
  'nickname',
  'caption',
  'imageKey',
  sql.raw<string>(CREATED_AT_AS_ISO).as('createdAt'),
  'status',
] as const;

interface PostValues extends PostFields {
  authorId: string;
  imageKey: string;
  idempotencyKey: string | undefined;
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
