import {sql} from 'kysely';
import {RequestError} from '@services/gallery/errorCodes';
import {getReportedPostStatus} from '@services/gallery/postStatus';
import type {PostStatus, ReportReason} from '@services/gallery/schemas';
import {assertNotBanned} from './authors';
import type {Database} from './connection';
import {incrementCounter} from './rateLimits';

interface NewReport {
  postId: string;
  reporterId: string;
  reason: ReportReason;
}

/** The number of posts that reports from `address` may hide within 24 hours. */
interface HidingQuota {
  address: string;
  postCount: number;
}

interface ReportOutcome {
  status: PostStatus;
  reporterCount: number;
}

/** In a query on `posts`: the number of the post's reports that are not dismissed. */
export const OPEN_REPORT_COUNT = sql<number>`(
  select count(*)::integer from reports where post_id = posts.id and not is_dismissed
)`;

/** Records the report and updates the post's status. Returns undefined if the reporter had already reported it. */
export function insertReport(
  database: Database,
  report: NewReport,
  quota: HidingQuota,
): Promise<ReportOutcome | undefined> {
  return database.transaction().execute(async transaction => {
    await assertNotBanned(transaction, report.reporterId);
    const postQuery = transaction.selectFrom('posts').where('id', '=', report.postId);
    // The row lock serializes concurrent reports, so each one counts all earlier ones.
    const post = await postQuery
      .select(['authorId', 'status', 'isRestored'])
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
      return undefined;
    }
    const {reporterCount} = await postQuery
      .select(OPEN_REPORT_COUNT.as('reporterCount'))
      .executeTakeFirstOrThrow();
    const isEligible = getReportedPostStatus(reporterCount) === 'hidden' && !post.isRestored;
    const isHidden = post.status === 'hidden' || (isEligible && (await consumeQuota(transaction, quota)));
    const status = isHidden ? 'hidden' : 'reported';
    await transaction.updateTable('posts').set({status}).where('id', '=', report.postId).execute();
    return {status, reporterCount};
  });
}

/** Returns false if the quota is exhausted. */
async function consumeQuota(database: Database, {address, postCount}: HidingQuota): Promise<boolean> {
  const {requestCount} = await incrementCounter(database, `hiddenPostsPerAddress:${address}`, '24 hours');
  return requestCount <= postCount;
}
