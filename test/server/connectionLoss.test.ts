import {runCleanup} from '../../server/src/cleanup';
import {createCaller, createNewPost} from '../gallery/fixtures';
import {startDatabaseProxy} from './support/databaseProxy';
import {setUpTestServer, startTestServer, type TestServer} from './support/testServer';

const SERVER_FAILURE = {failure: {kind: 'server'}};

const directServer = setUpTestServer();
const author = createCaller();
let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
let server: TestServer;

beforeEach(async () => {
  proxy = await startDatabaseProxy(directServer.storage.environment.DATABASE_URL);
  server = await startTestServer(directServer.storage, {DATABASE_URL: proxy.url});
});

afterEach(async () => {
  await server.app.close();
  proxy.close();
});

async function runCleanupAfterDelay() {
  await directServer.storage.runQuery('update image_deletions set due_at = now()');
  await runCleanup(server.app.database, server.app.config.imageDirectory);
}

it.each(['/health', '/lessons/knit/posts'])('answers GET %s with 500 and no detail', async url => {
  proxy.disconnect();
  const response = await server.app.inject(url);
  expect([response.statusCode, response.json()]).toEqual([
    500,
    {code: 'serverError', message: 'Try again later'},
  ]);
});

it('recovers when the database returns', async () => {
  const post = await server.api.createPost(author, createNewPost());
  proxy.disconnect();
  await expect(server.api.listPosts(author, 'knit')).rejects.toMatchObject(SERVER_FAILURE);
  proxy.reconnect();
  expect(await server.api.listPosts(author, 'knit')).toEqual([post]);
});

it('leaves no post or file when the connection is lost before the commit', async () => {
  proxy.disconnectAt('commit', {isExecuted: false});
  await expect(server.api.createPost(author, createNewPost())).rejects.toMatchObject(SERVER_FAILURE);
  proxy.reconnect();
  await runCleanupAfterDelay();
  expect(await server.api.listPosts(author, 'knit')).toEqual([]);
  expect(await directServer.storage.listImageFiles()).toEqual([]);
});

it('keeps the image of a post whose commit was not acknowledged', async () => {
  proxy.disconnectAt('commit', {isExecuted: true});
  await expect(server.api.createPost(author, createNewPost())).rejects.toMatchObject(SERVER_FAILURE);
  proxy.reconnect();
  await runCleanupAfterDelay();
  const [post] = await server.api.listPosts(author, 'knit');
  expect(await server.getImageStatus(post.imageKey)).toBe(200);
});

it('removes the files of posts whose deletion was not acknowledged', async () => {
  await server.api.createPost(author, createNewPost());
  proxy.disconnectAt('delete from "posts"', {isExecuted: true});
  await expect(server.api.deleteOwnPosts(author)).rejects.toMatchObject(SERVER_FAILURE);
  proxy.reconnect();
  await runCleanup(server.app.database, server.app.config.imageDirectory);
  expect(await directServer.storage.listImageFiles()).toEqual([]);
});
