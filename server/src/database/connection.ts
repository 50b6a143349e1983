import {CamelCasePlugin, Kysely, PostgresDialect, type Generated} from 'kysely';
import {Pool, type PoolClient} from 'pg';
import type {GalleryPost, PostStatus, ReportReason} from '@services/gallery/schemas';

export interface Tables {
  authors: {id: string; secretHash: Buffer; isBanned: Generated<boolean>};
  posts: Omit<GalleryPost, 'id' | 'createdAt' | 'status'> & {
    id: Generated<string>;
    createdAt: Date;
    status: Generated<PostStatus>;
    idempotencyKey: string | null;
    /** The moderator restored the post, so reports no longer hide it. */
    isRestored: Generated<boolean>;
  };
  drafts: {authorId: string; idempotencyKey: string; revision: number};
  reports: {
    id: Generated<string>;
    postId: string;
    reporterId: string;
    reason: ReportReason;
    isDismissed: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  imageDeletions: {imageKey: string; dueAt: Generated<Date>};
  rateLimits: {key: string; requestCount: number; expiresAt: Date};
}

export type Database = Kysely<Tables>;

/**
 * The pool replaces a lost connection on the next query and passes the cause to `onConnectionError`.
 * Without `queryTimeoutMs`, queries have no timeout.
 */
export function createPool(
  databaseUrl: string,
  onConnectionError: (message: string) => void,
  queryTimeoutMs?: number,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    statement_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Releases the locks of an instance that became unreachable inside a transaction.
    idle_in_transaction_session_timeout: 30_000,
  });
  // An 'error' event without a listener ends the process, and the pool listens only to idle clients.
  const handleError = (error: Error): void => onConnectionError(error.message);
  pool.on('error', handleError);
  pool.on('acquire', client => client.on('error', handleError));
  pool.on('release', (_error, client) => client.off('error', handleError));
  if (queryTimeoutMs !== undefined) {
    limitCheckoutDuration(pool, 2 * queryTimeoutMs);
  }
  return pool;
}

/**
 * A database that has stopped answering cannot enforce `statement_timeout`. pg's `query_timeout` would return
 * the connection to the pool inside its transaction, so this closes the connection, which rejects its query.
 */
function limitCheckoutDuration(pool: Pool, timeoutMs: number): void {
  const timers = new WeakMap<PoolClient, ReturnType<typeof setTimeout>>();
  pool.on('acquire', client =>
    timers.set(
      client,
      setTimeout(() => client.end(), timeoutMs),
    ),
  );
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({dialect: new PostgresDialect({pool}), plugins: [new CamelCasePlugin()]});
}

/** Runs a migration or an operator command on connections of its own, which have no query timeout. */
export async function withDatabase<Result>(
  databaseUrl: string,
  onConnectionError: (message: string) => void,
  runTask: (database: Database) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, onConnectionError);
  try {
    return await runTask(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
