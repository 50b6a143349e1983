import {runCleanup} from '../../server/src/cleanup';
import {createCaller, createNewPost} from '../gallery/fixtures';
import {createUploadForm, getAuthHeaders, setUpTestServer, type TestServer} from './support/testServer';

const RATE_LIMITED = {failure: {code: 'rateLimited'}};

function sendPost(server: TestServer, caller = createCaller(), headers = {}) {
  return server.sendUpload({...getAuthHeaders(caller), ...headers}, createUploadForm(caller));
}

async function getForwardedPostStatuses(server: TestServer, addresses: string[]) {
  const statuses = [];
  for (const address of addresses) {
    statuses.push((await sendPost(server, createCaller(), {'X-Forwarded-For': address})).status);
  }
  return statuses;
}

describe('per-author limits', () => {
  const server = setUpTestServer({POSTS_PER_AUTHOR_PER_HOUR: '1', REPORTS_PER_AUTHOR_PER_HOUR: '1'});
  const author = createCaller();

  it('answers a post over the limit with 429 and Retry-After', async () => {
    await sendPost(server, author);
    const response = await sendPost(server, author);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('rejects a report over the limit', async () => {
    const post = await server.api.createPost(createCaller(), createNewPost());
    await server.api.reportPost(author, post.id, 'spam');
    await expect(server.api.reportPost(author, post.id, 'spam')).rejects.toMatchObject(RATE_LIMITED);
  });

  it('does not limit another author at the same address', async () => {
    await sendPost(server, author);
    expect((await sendPost(server)).status).toBe(201);
  });

  it('does not count a request with a wrong secret against the author', async () => {
    await server.api.deleteOwnPosts(author);
    await sendPost(server, {...createCaller(), authorId: author.authorId});
    expect((await sendPost(server, author)).status).toBe(201);
  });

  it('accepts a post after the window has expired', async () => {
    await sendPost(server, author);
    await server.storage.runQuery('update rate_limits set expires_at = now()');
    expect((await sendPost(server, author)).status).toBe(201);
  });
});

describe('per-address limits', () => {
  const server = setUpTestServer({
    POSTS_PER_ADDRESS_PER_HOUR: '1',
    REPORTS_PER_ADDRESS_PER_HOUR: '1',
    DELETIONS_PER_ADDRESS_PER_HOUR: '1',
  });

  it('rejects a post by a second author, ignoring X-Forwarded-For', async () => {
    expect(await getForwardedPostStatuses(server, ['192.0.2.1', '192.0.2.2'])).toEqual([201, 429]);
  });

  it('rejects a report by a second reporter', async () => {
    const post = await server.api.createPost(createCaller(), createNewPost());
    await server.sendDistinctReports(post.id, 1);
    await expect(server.sendDistinctReports(post.id, 1)).rejects.toMatchObject(RATE_LIMITED);
  });

  it('rejects a deletion by a second author', async () => {
    await server.api.deleteOwnPosts(createCaller());
    await expect(server.api.deleteOwnPosts(createCaller())).rejects.toMatchObject(RATE_LIMITED);
  });

  it('keeps no address after cleanup of the expired window', async () => {
    await sendPost(server);
    await server.storage.runQuery('update rate_limits set expires_at = now()');
    await runCleanup(server.app.database, server.app.config.imageDirectory);
    expect(await server.storage.runQuery('select from rate_limits')).toEqual([]);
  });
});

describe('behind a trusted proxy', () => {
  const server = setUpTestServer({POSTS_PER_ADDRESS_PER_HOUR: '1', TRUSTED_PROXIES: '127.0.0.1'});

  it('limits each forwarded address separately', async () => {
    expect(await getForwardedPostStatuses(server, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([
      201, 201, 429,
    ]);
  });

  it('counts an IPv6 /64 as one address', async () => {
    expect(await getForwardedPostStatuses(server, ['2001:db8::1', '2001:db8::2'])).toEqual([201, 429]);
  });
});
