import {createHash, randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {createCaller, createNewPost} from '../gallery/fixtures';
import {getAuthHeaders, setUpTestServer, startTestServer} from './support/testServer';

const server = setUpTestServer();
const author = createCaller();

describe('authentication', () => {
  it('lists posts without credentials', async () => {
    const post = await server.api.createPost(author, createNewPost());
    expect((await server.app.inject('/lessons/knit/posts')).json()).toEqual([post]);
  });

  it.each([
    ['POST', '/posts'],
    ['POST', '/posts/:id/report'],
    ['DELETE', '/authors/:id/posts'],
    ['DELETE', '/posts/:id'],
    ['DELETE', '/drafts/:id'],
    ['GET', '/lessons/knit/hidden-posts'],
  ] as const)('answers 401 to %s %s with an author id and no secret', async (method, route) => {
    const url = route.replace(':id', author.authorId);
    const response = await server.app.inject({method, url, headers: {'X-Author-Id': author.authorId}});
    expect(response.statusCode).toBe(401);
  });

  it("answers 403 to valid credentials that delete another author's posts", async () => {
    const post = await server.api.createPost(author, createNewPost());
    const url = `/authors/${author.authorId}/posts`;
    const response = await server.app.inject({
      method: 'DELETE',
      url,
      headers: getAuthHeaders(createCaller()),
    });
    expect(response.statusCode).toBe(403);
    expect(await server.api.listPosts(author, 'knit')).toEqual([post]);
  });

  it('treats an upper-case author id as the same author', async () => {
    const post = await server.api.createPost(author, createNewPost());
    const request = server.api.reportPost(
      {...author, authorId: author.authorId.toUpperCase()},
      post.id,
      'spam',
    );
    await expect(request).rejects.toMatchObject({failure: {code: 'ownPost'}});
  });

  it('binds one secret when first writes with different secrets are concurrent', async () => {
    const authorId = randomUUID();
    const results = await Promise.allSettled(
      Array.from({length: 5}, () => server.api.createPost({...createCaller(), authorId}, createNewPost())),
    );
    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
  });

  it("stores only the secret's SHA-256 hash", async () => {
    await server.api.createPost(author, createNewPost());
    const expectedHash = createHash('sha256').update(author.secret, 'hex').digest();
    expect(await server.storage.runQuery('select * from authors where id = $1', [author.authorId])).toEqual([
      {id: author.authorId, secret_hash: expectedHash, is_banned: false},
    ]);
  });
});

describe('errors', () => {
  it.each([
    ['/unknown', 404, 'notFound'],
    ['/lessons/%zz/posts', 400, 'invalidRequest'],
    ['/lessons/knit/posts?before=yesterday', 400, 'invalidRequest'],
    ['/lessons/knit/posts?before=2027-02-30T00:00:00Z', 400, 'invalidRequest'],
    ['/images/..%2Fpackage.json', 404, 'notFound'],
    ['/images/00000000-0000-4000-8000-000000000000', 404, 'notFound'],
    ['/images/00000000-0000-4000-8000-000000000000?size=huge', 400, 'invalidRequest'],
  ])('answers GET %s with %d %s', async (url, status, code) => {
    const response = await server.app.inject(url);
    expect([response.statusCode, response.json()]).toEqual([status, {code, message: expect.any(String)}]);
  });

  it.each(['{"reason": "boring"}', '{}', '{', ''])('answers 400 to the report body %j', async payload => {
    const post = await server.api.createPost(author, createNewPost());
    const headers = {...getAuthHeaders(createCaller()), 'Content-Type': 'application/json'};
    const response = await server.app.inject({
      method: 'POST',
      url: `/posts/${post.id}/report`,
      headers,
      payload,
    });
    expect(response.statusCode).toBe(400);
  });

  it.each(['', '0', '1.5', '2147483648'])('answers 400 to the Draft-Revision %j', async revision => {
    const headers = {...getAuthHeaders(author), 'Draft-Revision': revision};
    const response = await server.app.inject({method: 'DELETE', url: `/drafts/${randomUUID()}`, headers});
    expect(response.statusCode).toBe(400);
  });

  it.each([
    ['es-MX', 'Esta lección no tiene galería.'],
    ['ja', 'このレッスンにはギャラリーがありません。'],
    ['fr, en;q=0.2, ko-KR;q=0.8', '이 레슨에는 갤러리가 없어요.'],
    ['zh-CN', '此课程没有作品集。'],
    ['fr', 'This lesson has no gallery.'],
  ])('words the message for Accept-Language %s', async (language, expectedMessage) => {
    const response = await server.app.inject({
      url: '/lessons/macrame/posts',
      headers: {'Accept-Language': language},
    });
    expect(response.json().message).toBe(expectedMessage);
  });
});

describe('GET /lessons/:lessonId/posts', () => {
  it('forbids caching', async () => {
    expect((await server.app.inject('/lessons/knit/posts')).headers['cache-control']).toBe('no-store');
  });

  it.each(['0000-01-01T00:00:00Z', '2001-01-01T09:00:00+09:00'])('accepts the cursor %s', async before => {
    expect(await server.api.listPosts(author, 'knit', before)).toEqual([]);
  });
});

describe('GET /health', () => {
  it('answers 200 when the database and the image directory are available', async () => {
    expect((await server.app.inject('/health')).statusCode).toBe(200);
  });

  it('answers 500 when no file can be created in the temporary directory', async () => {
    // Permission bits would not stop a test that runs as root.
    const {app} = await startTestServer(server.storage, {TMPDIR: __filename});
    const {statusCode} = await app.inject('/health');
    await app.close();
    expect(statusCode).toBe(500);
  });

  it('answers 500 when the image directory is missing', async () => {
    await rm(server.app.config.imageDirectory, {recursive: true});
    expect((await server.app.inject('/health')).statusCode).toBe(500);
  });
});
