import {z} from 'zod';
import type {GalleryApi, GalleryCaller} from './GalleryApi';
import {GalleryError} from './GalleryError';
import {errorBodySchema, galleryPostSchema, type GalleryPost} from './schemas';
import {fetchWithTimeout, uploadWithTimeout, type HttpResponse, type SendUpload} from './transport';

interface WriteOptions {
  method: 'POST' | 'DELETE';
  headers?: Record<string, string>;
  body?: string;
}

const pageSchema = z.array(galleryPostSchema);

export function createHttpGalleryApi(serverUrl: string, sendUpload: SendUpload): GalleryApi {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  const getUrl = (...segments: string[]): string => [baseUrl, ...segments.map(encodeURIComponent)].join('/');
  return {
    listPosts(caller, lessonId, before) {
      const query = before === undefined ? '' : `?before=${encodeURIComponent(before)}`;
      return fetchPosts(getUrl('lessons', lessonId, 'posts') + query, caller);
    },

    listOwnHiddenPosts: (caller, lessonId) => fetchPosts(getUrl('lessons', lessonId, 'hidden-posts'), caller),

    async createPost(caller, {lessonId, nickname, caption, image, idempotencyKey, revision}, options = {}) {
      const request = {
        url: getUrl('posts'),
        headers: {
          ...getCallerHeaders(caller),
          'Idempotency-Key': idempotencyKey,
          'Draft-Revision': String(revision),
        },
        fields: {lessonId, authorId: caller.authorId, nickname, caption},
        image,
      };
      const response = await uploadWithTimeout(sendUpload, request, options);
      assertStatus(response, 201);
      return parseJson(galleryPostSchema, response.body);
    },

    async withdrawDraft(caller, {idempotencyKey, revision}) {
      await sendWrite(getUrl('drafts', idempotencyKey), caller, {
        method: 'DELETE',
        headers: {'Draft-Revision': String(revision)},
      });
    },

    async reportPost(caller, postId, reason) {
      await sendWrite(getUrl('posts', postId, 'report'), caller, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify({reason}),
      });
    },

    async deletePost(caller, postId) {
      await sendWrite(getUrl('posts', postId), caller, {method: 'DELETE'});
    },

    async deleteOwnPosts(caller) {
      const headers = await sendWrite(getUrl('authors', caller.authorId, 'posts'), caller, {
        method: 'DELETE',
      });
      return parseJson(z.int(), headers.get('Deleted-Count') ?? '');
    },

    getImageUrl: (imageKey, size) => `${getUrl('images', imageKey)}?size=${size}`,
  };
}

function getCallerHeaders(caller: GalleryCaller): Record<string, string> {
  return {
    'Accept-Language': caller.language,
    Authorization: `Bearer ${caller.secret}`,
    'X-Author-Id': caller.authorId,
  };
}

async function fetchPosts(url: string, caller: GalleryCaller): Promise<GalleryPost[]> {
  const response = await fetchWithTimeout(url, {credentials: 'omit', headers: getCallerHeaders(caller)});
  assertStatus(response, 200);
  return parseJson(pageSchema, response.body);
}

/** Returns the headers of the 204 response. */
async function sendWrite(url: string, caller: GalleryCaller, options: WriteOptions): Promise<Headers> {
  const response = await fetchWithTimeout(url, {
    ...options,
    credentials: 'omit',
    headers: {...getCallerHeaders(caller), ...options.headers},
  });
  assertStatus(response, 204);
  return response.headers;
}

/** Any other status than `expectedStatus` is a failure, a captive portal's 200 too. */
function assertStatus({status, body}: HttpResponse, expectedStatus: number): void {
  if (status >= 400 && status < 500) {
    throw new GalleryError({kind: 'rejected', ...parseJson(errorBodySchema, body)});
  }
  if (status !== expectedStatus) {
    throw new GalleryError({kind: 'server'}, `status ${status}`);
  }
}

function parseJson<Value>(schema: z.ZodType<Value>, json: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new GalleryError({kind: 'server'}, error);
  }
}
