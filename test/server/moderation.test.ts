import {existsSync} from 'node:fs';
import type {GalleryPost} from '@services/gallery/schemas';
import {createCaller, createNewPost} from '../gallery/fixtures';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();
const author = createCaller();
let post: GalleryPost;

const runCommand = (...args: string[]) => server.runCommand(...args);
const getStoredStatus = async () => (await server.storage.runQuery('select status from posts'))[0].status;

beforeEach(async () => {
  post = await server.api.createPost(author, createNewPost());
});

it.each([
  [2, 'reported'],
  [3, 'hidden'],
  [12, 'hidden'],
])('gives a post with %d concurrent reporters the status %s', async (reportCount, expectedStatus) => {
  await server.sendDistinctReports(post.id, reportCount);
  expect(await getStoredStatus()).toBe(expectedStatus);
});

it('counts concurrent reports by one reporter once', async () => {
  const reporter = createCaller();
  await Promise.all(Array.from({length: 5}, () => server.api.reportPost(reporter, post.id, 'spam')));
  expect(await server.storage.runQuery('select from reports')).toHaveLength(1);
});

it("stops serving a hidden post's image", async () => {
  await server.sendDistinctReports(post.id, 3);
  expect(await server.getImageStatus(post.imageKey)).toBe(404);
});

it("stops serving a deleted post's image", async () => {
  await server.api.deleteOwnPosts(author);
  expect(await server.getImageStatus(post.imageKey)).toBe(404);
});

it("removes the files of an author's deleted posts, hidden ones included", async () => {
  await server.sendDistinctReports(post.id, 3);
  await server.api.createPost(author, createNewPost());
  await server.api.deleteOwnPosts(author);
  expect(await server.storage.listImageFiles()).toEqual([]);
});

it('removes the files of one deleted post', async () => {
  await server.api.deletePost(author, post.id);
  expect(await server.storage.listImageFiles()).toEqual([]);
});

describe('operator command', () => {
  it('lists only reported posts, with their reasons', async () => {
    await server.api.createPost(author, createNewPost());
    await server.api.reportPost(createCaller(), post.id, 'notKnitting');
    expect((await runCommand('list')).map(line => JSON.parse(line))).toMatchObject([
      {id: post.id, status: 'reported', reasons: ['notKnitting']},
    ]);
  });

  it("lists the path of a hidden post's image", async () => {
    await server.sendDistinctReports(post.id, 3);
    const [line] = await runCommand('list');
    expect(existsSync(JSON.parse(line).imagePath)).toBe(true);
  });

  it('restores a hidden post', async () => {
    await server.sendDistinctReports(post.id, 3);
    await runCommand('restore', post.id);
    expect(await server.api.listPosts(author, 'knit')).toEqual([post]);
  });

  it('does not count dismissed reports towards hiding a restored post', async () => {
    await server.sendDistinctReports(post.id, 3);
    await runCommand('restore', post.id);
    await server.sendDistinctReports(post.id, 2);
    expect(await getStoredStatus()).toBe('reported');
  });

  it('lists a restored post with three new reporters, and does not hide it', async () => {
    await server.sendDistinctReports(post.id, 3);
    await runCommand('restore', post.id);
    await server.sendDistinctReports(post.id, 3);
    expect(JSON.parse((await runCommand('list'))[0])).toMatchObject({id: post.id, status: 'reported'});
  });

  it('ignores a dismissed reporter who reports again', async () => {
    const reporter = createCaller();
    await server.api.reportPost(reporter, post.id, 'spam');
    await runCommand('restore', post.id);
    await server.api.reportPost(reporter, post.id, 'spam');
    expect(await runCommand('list')).toEqual([]);
  });

  it('removes a post with its files', async () => {
    await runCommand('remove', post.id);
    expect(await server.storage.runQuery('select from posts')).toEqual([]);
    expect(await server.storage.listImageFiles()).toEqual([]);
  });

  it.each([
    [[], 'Usage'],
    [['remove'], 'Usage'],
    [['remove', '42'], 'postId must be a UUID'],
    [['restore', '00000000-0000-4000-8000-000000000000'], 'No post has id'],
    [['ban', '42'], 'authorId must be a UUID'],
    [['ban', '00000000-0000-4000-8000-000000000000'], 'No author has id'],
    [['undo-reports', '00000000-0000-4000-8000-000000000000'], 'No reporter has id'],
  ])('rejects the arguments %j', async (args, expectedMessage) => {
    await expect(runCommand(...args)).rejects.toThrow(expectedMessage);
  });
});

describe('undo-reports', () => {
  it.each([
    [1, 'visible'],
    [3, 'reported'],
    [4, 'hidden'],
  ])('for one of %d listed reporters leaves the status %s', async (reportCount, expectedStatus) => {
    await server.sendDistinctReports(post.id, reportCount);
    const [line] = await runCommand('list');
    await runCommand('undo-reports', JSON.parse(line).reporterIds[0]);
    expect(await getStoredStatus()).toBe(expectedStatus);
  });

  it("dismisses the reporter's reports in every lesson", async () => {
    const reporter = createCaller();
    for (const {id} of [post, await server.api.createPost(author, createNewPost({lessonId: 'purl'}))]) {
      await server.api.reportPost(reporter, id, 'spam');
    }
    await runCommand('undo-reports', reporter.authorId);
    expect(await runCommand('list')).toEqual([]);
  });
});

describe('a banned author', () => {
  let bannedAuthor, bannedPost;

  beforeEach(async () => {
    bannedAuthor = createCaller();
    bannedPost = await server.api.createPost(bannedAuthor, createNewPost());
    await runCommand('ban', bannedAuthor.authorId);
  });

  it('has no public post', async () => {
    expect(await server.api.listPosts(author, 'knit')).toEqual([post]);
  });

  it('gets no post back through a new report', async () => {
    await server.sendDistinctReports(bannedPost.id, 1);
    expect(await server.api.listPosts(author, 'knit')).toEqual([post]);
  });

  it('gets no post back through restore', async () => {
    await expect(runCommand('restore', bannedPost.id)).rejects.toThrow('run unban first');
    expect(await server.api.listPosts(author, 'knit')).toEqual([post]);
  });

  it.each([
    ['post', () => server.api.createPost(bannedAuthor, createNewPost())],
    ['report', () => server.api.reportPost(bannedAuthor, post.id, 'spam')],
  ])('cannot %s', async (_action, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({failure: {code: 'banned'}});
  });

  it('can delete their posts', async () => {
    expect(await server.api.deleteOwnPosts(bannedAuthor)).toBe(1);
  });

  it('has their old and new posts listed after unban', async () => {
    await runCommand('unban', bannedAuthor.authorId);
    const newPost = await server.api.createPost(bannedAuthor, createNewPost());
    expect(await server.api.listPosts(author, 'knit')).toEqual([newPost, bannedPost, post]);
  });
});
