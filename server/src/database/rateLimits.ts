import {sql} from 'kysely';
import type {Database} from './connection';

interface RateLimitCounter {
  /** Requests in the current window, this one included. */
  requestCount: number;
  remainingSeconds: number;
}

/** Counts one request in the window of `windowLength` that started at the first request with `key`. */
export function incrementCounter(
  database: Database,
  key: string,
  windowLength: '1 hour' | '24 hours',
): Promise<RateLimitCounter> {
  const isExpired = sql`rate_limits.expires_at <= now()`;
  return database
    .insertInto('rateLimits')
    .values({key, requestCount: 1, expiresAt: sql`now() + ${windowLength}::interval`})
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when ${isExpired} then 1 else rate_limits.request_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning([
      'requestCount',
      sql<number>`ceil(extract(epoch from expires_at - now()))::integer`.as('remainingSeconds'),
    ])
    .executeTakeFirstOrThrow();
}

export async function deleteExpiredCounters(database: Database): Promise<void> {
  await database
    .deleteFrom('rateLimits')
    .where('expiresAt', '<=', sql<Date>`now()`)
    .execute();
}
