import {randomBytes} from 'node:crypto';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Client} from 'pg';

const ADMIN_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

async function runQuery(connectionString: string, text: string, values: unknown[] = []) {
  const client = new Client({connectionString});
  await client.connect().catch(cause => {
    throw new Error('PostgreSQL is not reachable. Start it or set DATABASE_URL.', {cause});
  });
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database and an empty image directory. */
export async function createTestStorage() {
  const databaseName = `purlscope_test_${randomBytes(8).toString('hex')}`;
  await runQuery(ADMIN_URL, `create database ${databaseName} encoding 'UTF8' template template0`);
  const url = new URL(ADMIN_URL);
  url.pathname = databaseName;
  const imageDirectory = await mkdtemp(path.join(tmpdir(), 'purlscope-images-'));
  return {
    environment: {DATABASE_URL: url.href, IMAGE_DIRECTORY: imageDirectory, HOST: '127.0.0.1', PORT: '0'},
    runQuery: (text: string, values?: unknown[]) => runQuery(url.href, text, values),
    listImageFiles: async () =>
      (await readdir(imageDirectory, {recursive: true})).filter(name => name.endsWith('.jpg')),
    async destroy() {
      await runQuery(ADMIN_URL, `drop database ${databaseName} with (force)`);
      await rm(imageDirectory, {recursive: true, force: true});
    },
  };
}

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;
