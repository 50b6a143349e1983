import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createCaller} from '../gallery/fixtures';
import {createUploadForm, getAuthHeaders, startTestServer, type TestServer} from './support/testServer';
import {createTestStorage, type TestStorage} from './support/testStorage';

/** `pg_dump --inserts` of a database that the server of release 1.0.0 wrote. Each caption names its post's state. */
const DUMP = readFileSync(path.join(__dirname, 'fixtures/release-1.0.0.sql'), 'utf8');
const AUTHOR = {authorId: '00000000-0000-4000-8000-000000000001', secret: '1'.repeat(64), language: 'en'};

let storage: TestStorage;
let server: TestServer;
let rowsBeforeMigration: unknown[];

const readRows = () =>
  Promise.all(
    ['authors', 'posts', 'reports'].map(table => storage.runQuery(`select * from ${table} order by id`)),
  );
const listCaptions = async () => (await server.api.listPosts(AUTHOR, 'knit')).map(post => post.caption);

beforeEach(async () => {
  storage = await createTestStorage();
  await storage.runQuery(DUMP);
  rowsBeforeMigration = await readRows();
  server = await startTestServer(storage);
});

afterEach(async () => {
  await server.app.close();
  await storage.destroy();
});

describe('a database of release 1.0.0', () => {
  it('keeps every author, post and report', async () => {
    expect(await readRows()).toMatchObject(rowsBeforeMigration);
  });

  it('lists its public posts', async () => {
    expect(await listCaptions()).toEqual(['restored', 'reported', 'visible 編み物 🧶']);
  });

  it("still accepts only an author's own secret", async () => {
    await expect(server.api.deleteOwnPosts({...AUTHOR, secret: createCaller().secret})).rejects.toThrow(
      'unauthorized',
    );
    expect(await server.api.deleteOwnPosts(AUTHOR)).toBe(4);
  });

  it('does not hide a post that was restored before the migration', async () => {
    const [restoredPost] = await server.api.listPosts(AUTHOR, 'knit');
    await server.sendDistinctReports(restoredPost.id, 3);
    expect(await listCaptions()).toContain('restored');
  });
});

it('returns the first post for a repeated Idempotency-Key without Draft-Revision', async () => {
  const headers = {...getAuthHeaders(AUTHOR), 'Idempotency-Key': randomUUID()};
  const firstResponse = await server.sendUpload(headers, createUploadForm(AUTHOR, {caption: 'first'}));
  const secondResponse = await server.sendUpload(headers, createUploadForm(AUTHOR, {caption: 'second'}));
  expect([secondResponse.status, await secondResponse.json()]).toEqual([201, await firstResponse.json()]);
});
