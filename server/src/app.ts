import {mkdir} from 'node:fs/promises';
import multipart from '@fastify/multipart';
import {fastify, type FastifyInstance} from 'fastify';
import type {Pool} from 'pg';
import {RequestError} from '@services/gallery/errorCodes';
import {runCleanup} from './cleanup';
import type {Config} from './config';
import {createDatabase, createPool, withDatabase, type Database} from './database/connection';
import {migrateDatabase} from './database/migrate';
import {handleError} from './http/errorHandler';
import {RequestLogController} from './http/RequestLogController';
import {handleCreatePost} from './routes/createPost';
import {handleDeleteAuthorPosts} from './routes/deleteAuthorPosts';
import {handleDeletePost} from './routes/deletePost';
import {handleGetHealth} from './routes/getHealth';
import {handleGetImage} from './routes/getImage';
import {handleListHiddenPosts} from './routes/listHiddenPosts';
import {handleListPosts} from './routes/listPosts';
import {handleReportPost} from './routes/reportPost';
import {handleWithdrawDraft} from './routes/withdrawDraft';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    database: Database;
    pool: Pool;
  }
}

const CLEANUP_INTERVAL_MS = 60_000;
/** Exceeds the 168 s that `MAX_IMAGE_BYTES` take at `MIN_UPLOAD_BYTES_PER_SECOND`. */
const MAX_REQUEST_DURATION_MS = 300_000;

/** Migrates the database and returns an app that is not yet listening. `close()` releases its resources. */
export async function buildApp(config: Config): Promise<FastifyInstance> {
  const app = fastify({
    logger: {level: config.logLevel},
    logController: new RequestLogController(),
    trustProxy: config.trustedProxies ?? false,
    // Applies to JSON bodies; readUpload limits multipart bodies.
    bodyLimit: 1024,
    connectionTimeout: config.idleTimeoutMs,
    requestTimeout: MAX_REQUEST_DURATION_MS,
    // Node checks `requestTimeout` at this interval, whose default is 30 s.
    http: {connectionsCheckingInterval: 1000},
    frameworkErrors: handleError,
  });
  const logConnectionError = (reason: string): void => app.log.warn({reason}, 'Database connection lost');
  await mkdir(config.imageDirectory, {recursive: true});
  await withDatabase(config.databaseUrl, logConnectionError, migrateDatabase);
  const pool = createPool(config.databaseUrl, logConnectionError, config.queryTimeoutMs);
  const database = createDatabase(pool);

  const cleanupTimer = setInterval(() => {
    runCleanup(database, config.imageDirectory).catch((error: Error) =>
      app.log.error({stack: error.stack}, 'Cleanup failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await pool.end();
  });
  // A connection that is busy when shutdown starts would otherwise stay open for the keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  app.decorate('config', config);
  app.decorate('database', database);
  app.decorate('pool', pool);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(new RequestError('notFound'), request, reply));

  app.get('/health', handleGetHealth);
  app.get('/lessons/:lessonId/posts', handleListPosts);
  app.get('/lessons/:lessonId/hidden-posts', handleListHiddenPosts);
  app.get('/images/:imageKey', handleGetImage);
  app.post('/posts/:id/report', handleReportPost);
  app.delete('/posts/:id', handleDeletePost);
  app.delete('/drafts/:idempotencyKey', handleWithdrawDraft);
  app.delete('/authors/:authorId/posts', handleDeleteAuthorPosts);
  app.register(async uploadScope => {
    await uploadScope.register(multipart);
    uploadScope.post('/posts', handleCreatePost);
  });
  return app;
}
