import {CamelCasePlugin, Kysely, PostgresDialect, type Generated} from 'kysely';
import {Pool} from 'pg';
import type {GalleryPost, PostStatus, ReportReason} from '@services/gallery/schemas';

export interface Tables {
  authors: {id: string; secretHash: Buffer};
  posts: Omit<GalleryPost, 'id' | 'createdAt' | 'status'> & {
    id: Generated<string>;
    createdAt: Date;
    status: Generated<PostStatus>;
    idempotencyKey: string | null;
  };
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

/** The pool replaces a lost connection on the next query and passes the cause to `onConnectionError`. */
export function createPool(databaseUrl: string, onConnectionError: (message: string) => void): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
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
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({dialect: new PostgresDialect({pool}), plugins: [new CamelCasePlugin()]});
}
