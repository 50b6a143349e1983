import {randomUUID} from 'node:crypto';
import type {GalleryApi} from '@services/gallery/GalleryApi';
import {createMemoryGalleryApi} from '../../dev/gallery/memoryGalleryApi';
import {createCaller, createNewPost} from '../gallery/fixtures';
import {setUpTestServer} from './support/testServer';

const ARRIVAL_ORDERS = [
  [1, 2, 3],
  [1, 3, 2],
  [2, 1, 3],
  [2, 3, 1],
  [3, 1, 2],
  [3, 2, 1],
];

const server = setUpTestServer();
const author = createCaller();

describe.each(['in-memory', 'HTTP'])("one form's requests to the %s gallery", backend => {
  let api: GalleryApi;
  let idempotencyKey: string;

  beforeEach(() => {
    api = backend === 'HTTP' ? server.api : createMemoryGalleryApi(randomUUID);
    idempotencyKey = randomUUID();
  });

  const sendUpload = (revision: number) =>
    api.createPost(author, createNewPost({idempotencyKey, revision, caption: `Revision ${revision}`}));
  const sendWithdrawal = (revision: number) => api.withdrawDraft(author, {idempotencyKey, revision});
  const listCaptions = async () => (await api.listPosts(author, 'knit')).map(post => post.caption);

  async function sendInOrder(revisions: number[], withdrawalRevision?: number) {
    for (const revision of revisions) {
      await Promise.allSettled([
        revision === withdrawalRevision ? sendWithdrawal(revision) : sendUpload(revision),
      ]);
    }
  }

  describe.each(ARRIVAL_ORDERS)('arriving in the order %d, %d, %d', (...revisions) => {
    it('leave one post with the latest text', async () => {
      await sendInOrder(revisions);
      expect(await listCaptions()).toEqual(['Revision 3']);
    });

    it('leave no post when the latest is a withdrawal', async () => {
      await sendInOrder(revisions, 3);
      expect(await listCaptions()).toEqual([]);
    });

    it('leave the post that follows a withdrawal', async () => {
      await sendInOrder(revisions, 2);
      expect(await listCaptions()).toEqual(['Revision 3']);
    });
  });

  it('leave the latest text when concurrent', async () => {
    await Promise.all([4, 1, 5, 3, 2].map(sendUpload));
    expect(await listCaptions()).toEqual(['Revision 5']);
  });

  it('replace the photo of the same post', async () => {
    const firstPost = await sendUpload(1);
    const secondPost = await sendUpload(2);
    expect(secondPost.id).toBe(firstPost.id);
    expect(secondPost.imageKey).not.toBe(firstPost.imageKey);
  });

  it('do not make a hidden post visible', async () => {
    const {id} = await sendUpload(1);
    await Promise.all([1, 2, 3].map(() => api.reportPost(createCaller(), id, 'spam')));
    await sendUpload(2);
    expect(await listCaptions()).toEqual([]);
  });

  it("are unaffected by another author's withdrawal of the same key", async () => {
    await sendUpload(1);
    await api.withdrawDraft(createCaller(), {idempotencyKey, revision: 2});
    expect(await listCaptions()).toEqual(['Revision 1']);
  });
});
