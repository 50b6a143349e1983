import {createCaller, createJpegBlob, createNewPost, createPaddedJpeg} from '../gallery/fixtures';
import {startDatabaseProxy} from './support/databaseProxy';
import {startHttpProxy} from './support/httpProxy';
import {createNodeGalleryApi} from './support/nodeGalleryApi';
import {setUpTestServer, startStalledUpload, startTestServer} from './support/testServer';

const server = setUpTestServer();
const author = createCaller();

describe('with an idle timeout of 3 s', () => {
  const idleServer = setUpTestServer({IDLE_TIMEOUT_SECONDS: '3'});

  it('posts 450 KB at 300 kbit/s', async () => {
    const proxy = await startHttpProxy(Number(new URL(idleServer.url).port));
    proxy.setFaults({uploadBytesPerSecond: 37_500});
    const newPost = createNewPost({image: createJpegBlob(createPaddedJpeg(450_000))});
    const post = await createNodeGalleryApi(proxy.url).createPost(author, newPost).finally(proxy.close);
    expect(await idleServer.api.listPosts(author, 'knit')).toEqual([post]);
  });

  it('closes a stalled upload', async () => {
    const {connectionError} = await startStalledUpload(idleServer.url);
    expect(await connectionError).toMatchObject({code: 'ECONNRESET'});
  });
});

it('stores no aborted upload that arrives after its withdrawal', async () => {
  const proxy = await startHttpProxy(Number(new URL(server.url).port));
  const api = createNodeGalleryApi(proxy.url);
  const controller = new AbortController();
  const newPost = createNewPost();
  proxy.setFaults({barrier: proxy.waitUntil('answered', 'DELETE')});
  void proxy.waitUntil('received', 'POST').then(() => controller.abort());
  await expect(api.createPost(author, newPost, {signal: controller.signal})).rejects.toThrow('noResponse');

  proxy.setFaults({});
  await Promise.all([
    proxy.waitUntil('answered', 'POST'),
    api.withdrawDraft(author, {...newPost, revision: 2}),
  ]);
  proxy.close();
  expect(await server.api.listPosts(author, 'knit')).toEqual([]);
});

describe('with a query timeout of 2 s', () => {
  let proxy, proxiedServer;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(server.storage.environment.DATABASE_URL);
    proxiedServer = await startTestServer(server.storage, {
      DATABASE_URL: proxy.url,
      QUERY_TIMEOUT_SECONDS: '2',
    });
  });

  afterEach(async () => {
    await proxiedServer.app.close();
    proxy.close();
  });

  it('cancels a slow statement in the database', async () => {
    await expect(proxiedServer.app.pool.query('select pg_sleep(60)')).rejects.toThrow('statement timeout');
  });

  it('answers 500 when the database stops answering', async () => {
    proxy.stallAt('select 1');
    expect((await proxiedServer.app.inject('/health')).statusCode).toBe(500);
  });

  it('does not commit a timed-out transaction with a later one', async () => {
    proxy.stallAt('commit');
    await expect(proxiedServer.api.createPost(author, createNewPost())).rejects.toThrow('server');
    proxy.reconnect();
    const post = await proxiedServer.api.createPost(author, createNewPost());
    expect(await server.api.listPosts(author, 'knit')).toEqual([post]);
  });
});
