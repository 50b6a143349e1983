import {sql} from 'kysely';
import {RequestError} from '@services/gallery/errorCodes';
import {getReportedPostStatus} from '@services/gallery/postStatus';
import type {GalleryPost, ReportReason} from '@services/gallery/schemas';
import type {Database} from './connection';
import {POST_COLUMNS} from './posts';

interface NewReport {
  postId: string;
  reporterId: string;
  reason: ReportReason;
}

export interface ReportedPost extends GalleryPost {
  reasons: ReportReason[];
}

/** Records the report, once per reporter, and updates the post's status. */
export function insertReport(database: Database, report: NewReport): Promise<void> {
  return database.transaction().execute(async transaction => {
    // The row lock serializes concurrent reports, so each one counts all earlier ones.
    const post = await transaction
      .selectFrom('posts')
      .select('authorId')
      .where('id', '=', report.postId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new RequestError('notFound'));
    if (post.authorId === report.reporterId) {
      throw new RequestError('ownPost');
    }
    const insertedReport = await transaction
      .insertInto('reports')
      .values(report)
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (insertedReport === undefined) {
      return;
    }
    const status = getReportedPostStatus(await countOpenReports(transaction, report.postId));
    await transaction.updateTable('posts').set({status}).where('id', '=', report.postId).execute();
  });
}

/** Returns the posts that have reports not yet dismissed, most recently reported first. */
export function listReportedPosts(database: Database): Promise<ReportedPost[]> {
  return database
    .selectFrom('posts')
    .innerJoin('reports', 'reports.postId', 'posts.id')
    .select(POST_COLUMNS)
    .select(sql<ReportReason[]>`array_agg(reason order by reports.created_at)`.as('reasons'))
    .where('isDismissed', '=', false)
    .groupBy('posts.id')
    .orderBy(sql`max(reports.created_at)`, 'desc')
    .execute();
}

/**
 * Makes the post visible. Its reports are dismissed and kept, so the same reporters neither see it
 * nor hide it again. Returns false if no post has `postId`.
 */
export function restorePost(database: Database, postId: string): Promise<boolean> {
  return database.transaction().execute(async transaction => {
    const {numUpdatedRows} = await transaction
      .updateTable('posts')
      .set({status: 'visible'})
      .where('id', '=', postId)
      .executeTakeFirst();
    await transaction.updateTable('reports').set({isDismissed: true}).where('postId', '=', postId).execute();
    return numUpdatedRows > 0;
  });
}

async function countOpenReports(database: Database, postId: string): Promise<number> {
  const {reportCount} = await database
    .selectFrom('reports')
    .select(sql<number>`count(*)::integer`.as('reportCount'))
    .where('postId', '=', postId)
    .where('isDismissed', '=', false)
    .executeTakeFirstOrThrow();
  return reportCount;
}
