import {existsSync} from 'node:fs';
import type {GalleryPost} from '@services/gallery/schemas';
import {runModerationCommand} from '../../server/src/moderationCommand';
import {createCaller, createNewPost} from '../gallery/fixtures';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();
const author = createCaller();
let post: GalleryPost;

const runCommand = (...args: string[]) =>
  runModerationCommand(server.app.database, server.app.config.imageDirectory, args);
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
  ])('rejects the arguments %j', async (args, expectedMessage) => {
    await expect(runCommand(...args)).rejects.toThrow(expectedMessage);
  });
});
