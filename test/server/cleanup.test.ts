import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import {runCleanup} from '../../server/src/cleanup';
import {deletePosts} from '../../server/src/database/posts';
import {getImagePath} from '../../server/src/images/imageFiles';
import {createCaller, createNewPost} from '../gallery/fixtures';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();

it('removes the images scheduled after one that cannot be removed', async () => {
  const {database, config} = server.app;
  const blockedKey = randomUUID();
  await mkdir(getImagePath(config.imageDirectory, blockedKey, 'full'), {recursive: true});
  await server.storage.runQuery('insert into image_deletions values ($1)', [blockedKey]);
  const post = await server.api.createPost(createCaller(), createNewPost());
  await deletePosts(database, {id: post.id});

  await expect(runCleanup(database, config.imageDirectory)).rejects.toMatchObject({code: 'ERR_FS_EISDIR'});
  expect(existsSync(getImagePath(config.imageDirectory, post.imageKey, 'full'))).toBe(false);
});

it('removes the image that a later revision replaced', async () => {
  const author = createCaller();
  const newPost = createNewPost();
  await server.api.createPost(author, newPost);
  const {imageKey} = await server.api.createPost(author, {...newPost, revision: 2});
  await runCleanup(server.app.database, server.app.config.imageDirectory);
  expect(await server.storage.listImageFiles()).toEqual(Array(2).fill(expect.stringContaining(imageKey)));
});
