import {randomUUID} from 'node:crypto';
import type {GalleryApi} from '@services/gallery/GalleryApi';
import {createMemoryGalleryApi} from '../../dev/gallery/memoryGalleryApi';
import {createCaller, createJpegBlob, createNewPost, createPaddedJpeg, JPEG_BYTES} from '../gallery/fixtures';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();

function expectRejection(request: Promise<unknown>, code: string) {
  return expect(request).rejects.toMatchObject({failure: {kind: 'rejected', code}});
}

describe.each([
  ['in-memory', () => createMemoryGalleryApi(randomUUID)],
  ['HTTP', () => server.api],
])('%s GalleryApi', (_name, createApi) => {
  const author = createCaller();
  const reader = createCaller();
  let api: GalleryApi;

  beforeEach(() => {
    api = createApi();
  });

  const createPost = (overrides = {}) => api.createPost(author, createNewPost(overrides));
  const listPosts = (caller = reader) => api.listPosts(caller, 'knit');

  describe('createPost', () => {
    it('returns the GalleryPost record', async () => {
      expect(await createPost()).toEqual({
        id: expect.any(String),
        lessonId: 'knit',
        authorId: author.authorId,
        nickname: 'first-author',
        caption: 'A swatch',
        imageKey: expect.any(String),
        createdAt: expect.stringMatching(/^\d{4}-.+\.\d{3}Z$/),
        status: 'visible',
      });
    });

    it('makes the image available at its URL', async () => {
      const response = await fetch(api.getImageUrl((await createPost()).imageKey, 'thumbnail'));
      expect((await response.blob()).type).toBe('image/jpeg');
    });

    it.each([
      '',
      '初めての靴下🧦 첫 목도리 第一条围巾 ¡añil! وشاح 👩🏽‍🦱',
      'e\u0301 stays decomposed',
      'two\nlines',
      `ten${'\n'.repeat(9)}lines`,
      `<b>"'); drop table posts; --</b> %00 \\n`,
      '🧶'.repeat(200),
    ])('returns the caption %j as typed', async caption => {
      await createPost({caption});
      expect((await listPosts())[0].caption).toBe(caption);
    });

    it('trims the nickname and the caption', async () => {
      const post = await createPost({nickname: '  編み物 ', caption: ' hat\n'});
      expect(post).toMatchObject({nickname: '編み物', caption: 'hat'});
    });

    it('accepts an image of exactly 2 MB', async () => {
      await createPost({image: createJpegBlob(createPaddedJpeg(2_097_152))});
      expect(await listPosts()).toHaveLength(1);
    });

    it.each([
      ['an unknown lesson', {lessonId: 'macrame'}, 'unknownLesson'],
      ['a nickname of 2 code points', {nickname: ' 🧶🧶 '}, 'invalidNickname'],
      ['a nickname of 21 code points', {nickname: 'a'.repeat(21)}, 'invalidNickname'],
      ['a nickname with a line break', {nickname: 'ab\ncd'}, 'invalidNickname'],
      ['a nickname of invisible characters', {nickname: '\u200b\u3164\u200b'}, 'invalidNickname'],
      ['a nickname of blank Braille cells', {nickname: '\u2800'.repeat(3)}, 'invalidNickname'],
      ['a nickname of combining marks', {nickname: '\u0301'.repeat(3)}, 'invalidNickname'],
      ['a caption of 11 lines', {caption: `a${'\n'.repeat(10)}b`}, 'invalidCaption'],
      ['a caption of 198 line separators', {caption: `a${'\u2028'.repeat(198)}b`}, 'invalidCaption'],
      ['a caption of 201 code points', {caption: '🧶'.repeat(201)}, 'invalidCaption'],
      ['a caption with a NUL character', {caption: 'a\0b'}, 'invalidCaption'],
      ['a file that is not a JPEG', {image: createJpegBlob(Buffer.from('GIF89a'))}, 'invalidImage'],
      ['an empty file', {image: createJpegBlob(Buffer.alloc(0))}, 'invalidImage'],
      ['a truncated JPEG', {image: createJpegBlob(JPEG_BYTES.subarray(0, -10))}, 'invalidImage'],
      ['an image of 2 MB and 1 byte', {image: createJpegBlob(createPaddedJpeg(2_097_153))}, 'imageTooLarge'],
      ['an image of 8 MB', {image: createJpegBlob(createPaddedJpeg(8_000_000))}, 'imageTooLarge'],
    ])('rejects %s', async (_description, overrides, code) => {
      await expectRejection(createPost(overrides), code);
    });

    it("words a rejection in the caller's language", async () => {
      await expect(
        api.createPost(createCaller('zh-Hans'), createNewPost({nickname: 'a'})),
      ).rejects.toMatchObject({
        failure: {message: '昵称须为 3 至 20 个字符。'},
      });
    });

    it('creates one post for concurrent requests with one idempotency key', async () => {
      const idempotencyKey = randomUUID();
      const [first, second] = await Promise.all([createPost({idempotencyKey}), createPost({idempotencyKey})]);
      expect(second).toEqual(first);
      expect(await listPosts()).toEqual([first]);
    });
  });

  describe('listPosts', () => {
    it("returns one lesson's posts, newest first", async () => {
      const older = await createPost();
      await createPost({lessonId: 'purl'});
      const newer = await createPost();
      expect(await listPosts()).toEqual([newer, older]);
    });

    it('pages concurrently created posts by 30 without skipping or repeating one', async () => {
      // Small batches keep each request far below the client's timeout on a loaded machine.
      const posts = [];
      while (posts.length < 35)
        posts.push(...(await Promise.all(Array.from({length: 5}, () => createPost()))));
      const firstPage = await listPosts();
      const secondPage = await api.listPosts(reader, 'knit', firstPage[29].createdAt);
      expect(firstPage).toHaveLength(30);
      expect([...firstPage, ...secondPage].map(post => post.id).sort()).toEqual(
        posts.map(post => post.id).sort(),
      );
    });

    it('rejects an unknown lesson', async () => {
      await expectRejection(api.listPosts(reader, 'macrame'), 'unknownLesson');
    });
  });

  describe('reportPost', () => {
    async function createReportedPost(reporters = [createCaller()]) {
      const post = await createPost();
      for (const reporter of reporters) {
        await api.reportPost(reporter, post.id, 'spam');
      }
    }

    it('hides the post from its reporter', async () => {
      await createReportedPost([reader]);
      expect(await listPosts()).toEqual([]);
    });

    it('keeps a post with two reporters visible to others', async () => {
      await createReportedPost([createCaller(), createCaller()]);
      expect(await listPosts()).toMatchObject([{status: 'reported'}]);
    });

    it('hides a post with three reporters from everyone', async () => {
      await createReportedPost([createCaller(), createCaller(), createCaller()]);
      expect([...(await listPosts()), ...(await listPosts(author))]).toEqual([]);
    });

    it('lists a hidden post for its author only', async () => {
      await createPost();
      await createReportedPost([createCaller(), createCaller(), createCaller()]);
      expect(await api.listOwnHiddenPosts(author, 'knit')).toMatchObject([{status: 'hidden'}]);
      expect(await api.listOwnHiddenPosts(reader, 'knit')).toEqual([]);
    });

    it('counts a repeated report once', async () => {
      const reporter = createCaller();
      await createReportedPost([reporter, reporter, reporter]);
      expect(await listPosts()).toHaveLength(1);
    });

    it("rejects a report of the caller's own post", async () => {
      await expectRejection(createReportedPost([author]), 'ownPost');
    });

    it('rejects a report of an unknown post', async () => {
      await expectRejection(api.reportPost(reader, randomUUID(), 'offensive'), 'notFound');
    });
  });

  describe('deletePost', () => {
    it('deletes only that post', async () => {
      const keptPost = await createPost();
      await api.deletePost(author, (await createPost()).id);
      expect(await listPosts()).toEqual([keptPost]);
    });

    it("rejects another author's post and keeps it", async () => {
      const post = await createPost();
      await expectRejection(api.deletePost(reader, post.id), 'forbidden');
      expect(await listPosts()).toEqual([post]);
    });

    it('rejects an unknown post', async () => {
      await expectRejection(api.deletePost(author, randomUUID()), 'notFound');
    });
  });

  describe('deleteOwnPosts', () => {
    it("deletes the caller's posts in every lesson", async () => {
      await createPost();
      await createPost({lessonId: 'purl'});
      await api.deleteOwnPosts(author);
      expect([...(await listPosts()), ...(await api.listPosts(reader, 'purl'))]).toEqual([]);
    });

    it.each([0, 2])('returns the count %d', async postCount => {
      await Promise.all(Array.from({length: postCount}, () => createPost()));
      expect(await api.deleteOwnPosts(author)).toBe(postCount);
    });

    it("keeps other authors' posts", async () => {
      const post = await createPost();
      await api.deleteOwnPosts(reader);
      expect(await listPosts()).toEqual([post]);
    });
  });

  describe("with a known authorId and another author's secret", () => {
    const impersonator = {...author, secret: reader.secret};

    it.each([
      ['posting', () => api.createPost(impersonator, createNewPost())],
      ['reporting', (postId: string) => api.reportPost(impersonator, postId, 'spam')],
      ['deleting', () => api.deleteOwnPosts(impersonator)],
      ['listing hidden posts', () => api.listOwnHiddenPosts(impersonator, 'knit')],
      ['listing', () => listPosts(impersonator)],
    ])('rejects %s and changes nothing', async (_action, sendRequest) => {
      const authorPost = await createPost();
      const readerPost = await api.createPost(reader, createNewPost());
      await expectRejection(sendRequest(readerPost.id), 'unauthorized');
      expect(await listPosts(author)).toEqual([readerPost, authorPost]);
    });
  });
});
