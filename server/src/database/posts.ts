import {sql} from 'kysely';
import {RequestError} from '@services/gallery/errorCodes';
import {PAGE_SIZE} from '@services/gallery/limits';
import type {PostFields} from '@services/gallery/postFields';
import type {GalleryPost} from '@services/gallery/schemas';
import {assertNotBanned} from './authors';
import type {Database} from './connection';
import {claimRevision, type AuthorDraft} from './drafts';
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

type PostFilter = {id: string} | {authorId: string; idempotencyKey?: string};

/**
 * Stores the post and cancels the scheduled deletion of its image, atomically. If the author has a post with
 * `idempotencyKey`, the draft's latest `revision` replaces its text and image. Any other request returns
 * that post unchanged and leaves the deletion scheduled.
 */
export function savePost(
  database: Database,
  values: PostValues,
  revision: number | undefined,
): Promise<GalleryPost> {
  const {authorId, idempotencyKey} = values;
  return database.transaction().execute(async transaction => {
    await assertNotBanned(transaction, authorId);
    const post =
      idempotencyKey === undefined || revision === undefined
        ? await insertPost(transaction, values)
        : await saveRevision(transaction, values, {authorId, idempotencyKey, revision});
    await cancelImageDeletion(transaction, post.imageKey);
    return post;
  });
}

async function saveRevision(
  transaction: Database,
  values: PostValues,
  draft: AuthorDraft,
): Promise<GalleryPost> {
  const isLatest = await claimRevision(transaction, draft);
  const post = await transaction
    .selectFrom('posts')
    .select(POST_COLUMNS)
    .where('authorId', '=', draft.authorId)
    .where('idempotencyKey', '=', draft.idempotencyKey)
    .forUpdate()
    .executeTakeFirst();
  if (post !== undefined) {
    return isLatest ? replaceContent(transaction, post, values) : post;
  }
  if (!isLatest) {
    throw new RequestError('notFound');
  }
  return insertPost(transaction, values);
}

async function insertPost(transaction: Database, values: PostValues): Promise<GalleryPost> {
  // `createdAt` is the paging cursor. The lock makes it strictly increasing in commit order within a lesson.
  await sql`select pg_advisory_xact_lock(hashtext(${values.lessonId}))`.execute(transaction);
  const createdAt = sql<Date>`greatest(
    clock_timestamp(),
    (select max(created_at) + interval '1 millisecond' from posts where lesson_id = ${values.lessonId})
  )`;
  return transaction
    .insertInto('posts')
    .values({...values, createdAt})
    .onConflict(conflict =>
      // The no-op update makes `returning` yield the existing row.
      conflict.columns(['authorId', 'idempotencyKey']).doUpdateSet({authorId: values.authorId}),
    )
    .returning(POST_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** The post keeps its reports and status. It loses `isRestored`, since the moderator has not seen the content. */
async function replaceContent(
  transaction: Database,
  post: GalleryPost,
  {nickname, caption, imageKey}: PostValues,
): Promise<GalleryPost> {
  await transaction.insertInto('imageDeletions').values({imageKey: post.imageKey}).execute();
  return transaction
    .updateTable('posts')
    .set({nickname, caption, imageKey, isRestored: false})
    .where('id', '=', post.id)
    .returning(POST_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Deletes the matching posts and schedules the deletion of their images, atomically. Returns the image keys. */
export async function deletePosts(database: Database, filter: PostFilter): Promise<string[]> {
  const rows = await database
    .with('deletedPosts', query =>
      query
        .deleteFrom('posts')
        .where(builder => builder.and(filter))
        .returning('imageKey'),
    )
    .insertInto('imageDeletions')
    .columns(['imageKey'])
    .expression(builder => builder.selectFrom('deletedPosts').select('imageKey'))
    .returning('imageKey')
    .execute();
  return rows.map(row => row.imageKey);
}

/** Deletes the draft's post unless a later revision has arrived. Returns the image keys, as `deletePosts` does. */
export function withdrawDraft(database: Database, draft: AuthorDraft): Promise<string[]> {
  const {authorId, idempotencyKey} = draft;
  return database
    .transaction()
    .execute(async transaction =>
      (await claimRevision(transaction, draft)) ? deletePosts(transaction, {authorId, idempotencyKey}) : [],
    );
}

export async function getPostAuthorId(database: Database, postId: string): Promise<string> {
  const {authorId} = await database
    .selectFrom('posts')
    .select('authorId')
    .where('id', '=', postId)
    .executeTakeFirstOrThrow(() => new RequestError('notFound'));
  return authorId;
}

export function listHiddenPosts(
  database: Database,
  authorId: string,
  lessonId: string,
): Promise<GalleryPost[]> {
  return database
    .selectFrom('posts')
    .select(POST_COLUMNS)
    .where(builder => builder.and({authorId, lessonId, status: 'hidden'}))
    .orderBy('posts.createdAt', 'desc')
    .limit(PAGE_SIZE)
    .execute();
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
