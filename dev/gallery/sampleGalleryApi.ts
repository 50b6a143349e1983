import {Asset} from 'expo-asset';
import {randomUUID} from 'expo-crypto';
import type {GalleryApi} from '@services/gallery/GalleryApi';
import type {OpenFile} from '@services/photoPicker/devicePhotoPicker';
import {SAMPLE_GALLERY_LESSON_IDS, SAMPLE_POSTS} from '../samples/galleryPosts';
import {createMemoryGalleryApi} from './memoryGalleryApi';

/** The in-memory gallery, which receives the sample posts when it is first listed. */
export function createSampleGalleryApi(openFile: OpenFile): GalleryApi {
  const api = createMemoryGalleryApi(randomUUID);
  let seeding: Promise<void> | undefined;
  return {
    ...api,
    async listPosts(...args) {
      await (seeding ??= addSamplePosts(api, openFile));
      return api.listPosts(...args);
    },
  };
}

async function addSamplePosts(api: GalleryApi, openFile: OpenFile): Promise<void> {
  for (const {authorId, nickname, caption, photo} of SAMPLE_POSTS) {
    const asset = await Asset.fromModule(photo).downloadAsync();
    const image = await openFile(asset.localUri ?? asset.uri);
    const caller = {authorId, secret: '0'.repeat(64), language: 'en'};
    for (const lessonId of SAMPLE_GALLERY_LESSON_IDS) {
      await api.createPost(caller, {
        lessonId,
        nickname,
        caption,
        image,
        idempotencyKey: randomUUID(),
        revision: 1,
      });
    }
  }
}
