import {createCaller, createNewPost} from '../gallery/fixtures';
import {getAuthHeaders, setUpTestServer} from './support/testServer';

describe('after one address has reported 12 posts three times each', () => {
  const server = setUpTestServer({TRUSTED_PROXIES: '127.0.0.1'});
  const listPosts = () => server.api.listPosts(createCaller(), 'knit');

  beforeEach(async () => {
    for (let index = 0; index < 12; index++) {
      const post = await server.api.createPost(createCaller(), createNewPost());
      await server.sendDistinctReports(post.id, 3);
    }
  });

  it('two posts are still public', async () => {
    expect(await listPosts()).toMatchObject([{status: 'reported'}, {status: 'reported'}]);
  });

  it("all 12 are on the moderator's list", async () => {
    expect(await server.runCommand('list')).toHaveLength(12);
  });

  it('a report from another address hides a further post', async () => {
    const [{id}] = await listPosts();
    await server.app.inject({
      method: 'POST',
      url: `/posts/${id}/report`,
      headers: {...getAuthHeaders(createCaller()), 'X-Forwarded-For': '192.0.2.1'},
      payload: {reason: 'spam'},
    });
    expect(await listPosts()).toHaveLength(1);
  });

  it.each([
    ['23 hours', 2],
    ['24 hours', 1],
  ])('its next report %s later leaves %d public', async (elapsedTime, expectedCount) => {
    await server.storage.runQuery('update rate_limits set expires_at = expires_at - $1::interval', [
      elapsedTime,
    ]);
    await server.sendDistinctReports((await listPosts())[0].id, 1);
    expect(await listPosts()).toHaveLength(expectedCount);
  });
});
