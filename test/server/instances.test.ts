import {createCaller, createNewPost} from '../gallery/fixtures';
import {startTestServer, type TestServer} from './support/testServer';
import {createTestStorage, type TestStorage} from './support/testStorage';

describe('two instances started concurrently on one empty database', () => {
  let storage: TestStorage;
  let first: TestServer;
  let second: TestServer;

  beforeAll(async () => {
    storage = await createTestStorage();
    const environment = {POSTS_PER_AUTHOR_PER_HOUR: '1'};
    [first, second] = await Promise.all([
      startTestServer(storage, environment),
      startTestServer(storage, environment),
    ]);
  }, 60_000);

  afterAll(async () => {
    await Promise.all([first.app.close(), second.app.close()]);
    await storage.destroy();
  }, 60_000);

  it('apply each migration once', async () => {
    expect(await storage.runQuery('select name from kysely_migration')).toEqual([
      {name: '001-createGallery'},
      {name: '002-addDraftsAndBans'},
    ]);
  });

  it("list each other's posts", async () => {
    const post = await first.api.createPost(createCaller(), createNewPost({lessonId: 'purl'}));
    expect(await second.api.listPosts(createCaller(), 'purl')).toEqual([post]);
  });

  it("serve each other's images", async () => {
    const post = await first.api.createPost(createCaller(), createNewPost());
    expect(await second.getImageStatus(post.imageKey)).toBe(200);
  });

  it('hide a post whose three reports are split between them', async () => {
    const post = await first.api.createPost(createCaller(), createNewPost({lessonId: 'ssk'}));
    await Promise.all([first.sendDistinctReports(post.id, 2), second.sendDistinctReports(post.id, 1)]);
    expect(await second.api.listPosts(createCaller(), 'ssk')).toEqual([]);
  });

  it('give concurrent posts distinct timestamps', async () => {
    const servers = [first, second, first, second, first, second];
    const createPost = ({api}: TestServer) =>
      api.createPost(createCaller(), createNewPost({lessonId: 'kfb'}));
    // After a post in the future, the clock no longer separates the timestamps.
    await createPost(first);
    await storage.runQuery(`update posts set created_at = '2999-01-01' where lesson_id = 'kfb'`);
    const posts = await Promise.all(servers.map(createPost));
    expect(new Set(posts.map(post => post.createdAt)).size).toBe(servers.length);
  });

  it("share an author's secret", async () => {
    const {authorId} = await first.api.createPost(createCaller(), createNewPost());
    await expect(second.api.deleteOwnPosts({...createCaller(), authorId})).rejects.toMatchObject({
      failure: {code: 'unauthorized'},
    });
  });

  it('share rate limits', async () => {
    const author = createCaller();
    await first.api.createPost(author, createNewPost());
    await expect(second.api.createPost(author, createNewPost())).rejects.toMatchObject({
      failure: {code: 'rateLimited'},
    });
  });
});
