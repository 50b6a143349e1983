/** The operator's queries. Each throws an `Error` for an id that matches nothing. */
import {sql, type Expression, type SqlBool} from 'kysely';
import {REPORT_THRESHOLD} from '@services/gallery/limits';
import type {GalleryPost, PostStatus, ReportReason} from '@services/gallery/schemas';
import type {Database} from './connection';
import {POST_COLUMNS} from './posts';
import {OPEN_REPORT_COUNT} from './reports';

export interface ReportedPost extends GalleryPost {
  /** Parallel arrays, oldest report first. */
  reasons: ReportReason[];
  reporterIds: string[];
}

/** Only a ban hides a post here: one whose reports exceeded their address's quota stays `reported`. */
const RECOMPUTED_STATUS = sql<PostStatus>`case
  when (select is_banned from authors where authors.id = posts.author_id) then 'hidden'
  when status = 'hidden' and not is_restored and ${OPEN_REPORT_COUNT} >= ${REPORT_THRESHOLD} then 'hidden'
  when ${OPEN_REPORT_COUNT} > 0 then 'reported'
  else 'visible'
end`;

/** Returns the posts that have reports not yet dismissed, most recently reported first. */
export function listReportedPosts(database: Database): Promise<ReportedPost[]> {
  return database
    .selectFrom('posts')
    .innerJoin('reports', 'reports.postId', 'posts.id')
    .select(POST_COLUMNS)
    .select(sql<ReportReason[]>`array_agg(reason order by reports.created_at)`.as('reasons'))
    .select(sql<string[]>`array_agg(reporter_id order by reports.created_at)`.as('reporterIds'))
    .where('isDismissed', '=', false)
    .groupBy('posts.id')
    .orderBy(sql`max(reports.created_at)`, 'desc')
    .execute();
}

/** Makes the post visible for good. Its reports are dismissed and kept, so their reporters do not see it. */
export async function restorePost(transaction: Database, postId: string): Promise<void> {
  const {authorId, isBanned} = await transaction
    .updateTable('posts')
    .from('authors')
    .set({status: 'visible', isRestored: true})
    .whereRef('authors.id', '=', 'posts.authorId')
    .where('posts.id', '=', postId)
    .returning(['authorId', 'isBanned'])
    .executeTakeFirstOrThrow(() => new Error(`No post has id ${postId}`));
  if (isBanned) {
    throw new Error(`Post ${postId} belongs to the banned author ${authorId}; run unban first`);
  }
  await transaction.updateTable('reports').set({isDismissed: true}).where('postId', '=', postId).execute();
}

/** Dismisses the reporter's open reports and returns their number. */
export async function dismissReports(transaction: Database, reporterId: string): Promise<number> {
  await transaction
    .selectFrom('authors')
    .select('id')
    .where('id', '=', reporterId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Error(`No reporter has id ${reporterId}`));
  const isReported = sql<SqlBool>`id in (select post_id from reports where reporter_id = ${reporterId})`;
  // The locks keep a concurrent report from counting the reports that are being dismissed.
  await transaction.selectFrom('posts').select('id').where(isReported).forUpdate().execute();
  const {numUpdatedRows} = await transaction
    .updateTable('reports')
    .set({isDismissed: true})
    .where(builder => builder.and({reporterId, isDismissed: false}))
    .executeTakeFirst();
  await recomputeStatuses(transaction, isReported);
  return Number(numUpdatedRows);
}

/** A ban hides the author's posts. Lifting it gives each the status that its reports determine. */
export async function setBanned(transaction: Database, authorId: string, isBanned: boolean): Promise<void> {
  await transaction
    .updateTable('authors')
    .set({isBanned})
    .where('id', '=', authorId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`No author has id ${authorId}`));
  await recomputeStatuses(transaction, sql`author_id = ${authorId}`);
}

async function recomputeStatuses(transaction: Database, condition: Expression<SqlBool>): Promise<void> {
  await transaction.updateTable('posts').set({status: RECOMPUTED_STATUS}).where(condition).execute();
}
