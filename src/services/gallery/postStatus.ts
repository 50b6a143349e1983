import {REPORT_THRESHOLD} from './limits';
import type {PostStatus} from './schemas';

/** Returns the status of a post that has `reporterCount` (at least 1) distinct reporters. */
export function getReportedPostStatus(reporterCount: number): PostStatus {
  return reporterCount >= REPORT_THRESHOLD ? 'hidden' : 'reported';
}
