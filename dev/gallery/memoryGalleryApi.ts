import {getErrorMessage, parseInput, RequestError} from '@services/gallery/errorCodes';
import type {DraftRevision, GalleryApi, GalleryCaller} from '@services/gallery/GalleryApi';
import {GalleryError} from '@services/gallery/GalleryError';
import {MAX_IMAGE_BYTES, PAGE_SIZE} from '@services/gallery/limits';
import {parsePostFields} from '@services/gallery/postFields';
import {getReportedPostStatus} from '@services/gallery/postStatus';
import {lessonIdSchema, type GalleryPost} from '@services/gallery/schemas';

interface PostRecord {
  post: GalleryPost;
  draftId: string;
  reporterIds: Set<string>;
}

/** A `GalleryApi` that keeps its posts in memory. It checks a JPEG's markers and does not decode it. */
export function createMemoryGalleryApi(createUuid: () => string): GalleryApi {
  const secretsByAuthorId = new Map<string, string>();
  const imageUrlsByKey = new Map<string, string>();
  const revisionsByDraft = new Map<string, number>();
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

  /** Returns false if the draft already has this revision or a later one. */
  function claimRevision(draftId: string, revision: number): boolean {
    const isLatest = revision > (revisionsByDraft.get(draftId) ?? 0);
    if (isLatest) revisionsByDraft.set(draftId, revision);
    return isLatest;
  }

  function getRecord(postId: string): PostRecord {
    const record = records.find(({post}) => post.id === postId);
    if (record === undefined) {
      throw new RequestError('notFound');
    }
    return record;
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

    listOwnHiddenPosts: (caller, lessonId) =>
      handleRead(caller, () =>
        records
          .map(({post}) => post)
          .filter(
            post =>
              post.status === 'hidden' && post.authorId === caller.authorId && post.lessonId === lessonId,
          )
          .slice(0, PAGE_SIZE),
      ),

    createPost: (caller, newPost) =>
      handleWrite(caller, async () => {
        const {lessonId, ...text} = parsePostFields(newPost);
        const content = {...text, imageKey: createUuid()};
        imageUrlsByKey.set(content.imageKey, await readJpegAsDataUrl(newPost.image));
        const draftId = getDraftId(caller, newPost);
        const isLatest = claimRevision(draftId, newPost.revision);
        const existingRecord = records.find(record => record.draftId === draftId);
        if (existingRecord !== undefined) {
          if (isLatest) existingRecord.post = {...existingRecord.post, ...content};
          return existingRecord.post;
        }
        if (!isLatest) {
          throw new RequestError('notFound');
        }
        lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
        const post: GalleryPost = {
          ...content,
          id: createUuid(),
          lessonId,
          authorId: caller.authorId,
          createdAt: new Date(lastTimestamp).toISOString(),
          status: 'visible',
        };
        records.unshift({post, draftId, reporterIds: new Set()});
        return post;
      }),

    withdrawDraft: (caller, draft) =>
      handleWrite(caller, () => {
        const draftId = getDraftId(caller, draft);
        if (claimRevision(draftId, draft.revision)) {
          records = records.filter(record => record.draftId !== draftId);
        }
      }),

    reportPost: (caller, postId) =>
      handleWrite(caller, () => {
        const record = getRecord(postId);
        if (record.post.authorId === caller.authorId) {
          throw new RequestError('ownPost');
        }
        record.reporterIds.add(caller.authorId);
        record.post = {...record.post, status: getReportedPostStatus(record.reporterIds.size)};
      }),

    deletePost: (caller, postId) =>
      handleWrite(caller, () => {
        if (getRecord(postId).post.authorId !== caller.authorId) {
          throw new RequestError('forbidden');
        }
        records = records.filter(({post}) => post.id !== postId);
      }),

    deleteOwnPosts: caller =>
      handleWrite(caller, () => {
        const previousCount = records.length;
        records = records.filter(({post}) => post.authorId !== caller.authorId);
        return previousCount - records.length;
      }),

    getImageUrl: imageKey => imageUrlsByKey.get(imageKey) ?? '',
  };
}

function getDraftId(caller: GalleryCaller, draft: DraftRevision): string {
  return `${caller.authorId}:${draft.idempotencyKey}`;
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
