import {getErrorMessage, parseInput, RequestError} from '@services/gallery/errorCodes';
import type {GalleryApi, GalleryCaller} from '@services/gallery/GalleryApi';
import {GalleryError} from '@services/gallery/GalleryError';
import {MAX_IMAGE_BYTES, PAGE_SIZE} from '@services/gallery/limits';
import {parsePostFields} from '@services/gallery/postFields';
import {getReportedPostStatus} from '@services/gallery/postStatus';
import {lessonIdSchema, type GalleryPost} from '@services/gallery/schemas';

interface PostRecord {
  post: GalleryPost;
  idempotencyKey: string;
  reporterIds: Set<string>;
}

/** A `GalleryApi` that keeps its posts in memory. It checks a JPEG's markers and does not decode it. */
export function createMemoryGalleryApi(createUuid: () => string): GalleryApi {
  const secretsByAuthorId = new Map<string, string>();
  const imageUrlsByKey = new Map<string, string>();
  /** Newest first. */
  let records: PostRecord[] = [];
  let lastTimestamp = 0;

  async function handleRead<Result>(
    caller: GalleryCaller,
    handler: () => Result | Promise<Result>,
  ): Promise<Result> {
    try {
      if ((secretsByAuthorId.get(caller.authorId) ?? caller.secret) !== caller.secret) {
        throw new RequestError('unauthorized');
      }
      return await handler();
    } catch (error) {
      if (error instanceof RequestError) {
        const message = getErrorMessage(error.code, [caller.language]);
        throw new GalleryError({kind: 'rejected', code: error.code, message});
      }
      throw error;
    }
  }

  function handleWrite<Result>(
    caller: GalleryCaller,
    handler: () => Result | Promise<Result>,
  ): Promise<Result> {
    return handleRead(caller, () => {
      secretsByAuthorId.set(caller.authorId, caller.secret);
      return handler();
    });
  }

  return {
    listPosts: (caller, lessonId, before) =>
      handleRead(caller, () => {
        parseInput(lessonIdSchema, lessonId, 'unknownLesson');
        return records
          .filter(({post, reporterIds}) => post.status !== 'hidden' && !reporterIds.has(caller.authorId))
          .map(({post}) => post)
          .filter(post => post.lessonId === lessonId && (before === undefined || post.createdAt < before))
          .slice(0, PAGE_SIZE);
      }),

    createPost: (caller, {image, idempotencyKey, ...unparsedFields}) =>
      handleWrite(caller, async () => {
        const fields = parsePostFields(unparsedFields);
        const imageUrl = await readJpegAsDataUrl(image);
        const existingRecord = records.find(
          record => record.idempotencyKey === idempotencyKey && record.post.authorId === caller.authorId,
        );
        if (existingRecord !== undefined) {
          return existingRecord.post;
        }
        lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
        const post: GalleryPost = {
          ...fields,
          id: createUuid(),
          authorId: caller.authorId,
          imageKey: createUuid(),
          createdAt: new Date(lastTimestamp).toISOString(),
          status: 'visible',
        };
        imageUrlsByKey.set(post.imageKey, imageUrl);
        records.unshift({post, idempotencyKey, reporterIds: new Set()});
        return post;
      }),

    reportPost: (caller, postId) =>
      handleWrite(caller, () => {
        const record = records.find(({post}) => post.id === postId);
        if (record === undefined) {
          throw new RequestError('notFound');
        }
        if (record.post.authorId === caller.authorId) {
          throw new RequestError('ownPost');
        }
        record.reporterIds.add(caller.authorId);
        record.post = {...record.post, status: getReportedPostStatus(record.reporterIds.size)};
      }),

    deleteOwnPosts: caller =>
      handleWrite(caller, () => {
        records = records.filter(({post}) => post.authorId !== caller.authorId);
      }),

    getImageUrl: imageKey => imageUrlsByKey.get(imageKey) ?? '',
  };
}

async function readJpegAsDataUrl(image: Blob): Promise<string> {
  if (image.size > MAX_IMAGE_BYTES) {
    throw new RequestError('imageTooLarge');
  }
  const bytes = new Uint8Array(await image.arrayBuffer());
  const binaryString = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
  if (!binaryString.startsWith('\xff\xd8\xff') || !binaryString.endsWith('\xff\xd9')) {
    throw new RequestError('invalidImage');
  }
  return `data:image/jpeg;base64,${btoa(binaryString)}`;
}
