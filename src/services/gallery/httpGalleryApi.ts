import {z} from 'zod';
import type {GalleryApi, GalleryCaller, NewPost} from './GalleryApi';
import {GalleryError} from './GalleryError';
import {REQUEST_TIMEOUT_MS} from './limits';
import {errorBodySchema, galleryPostSchema} from './schemas';

interface RequestOptions {
  method: 'GET' | 'POST' | 'DELETE';
  expectedStatus: number;
  headers?: Record<string, string>;
  body?: FormData | string;
}

const pageSchema = z.array(galleryPostSchema);

export function createHttpGalleryApi(serverUrl: string): GalleryApi {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  return {
    async listPosts(caller, lessonId, before) {
      const query = before === undefined ? '' : `?before=${encodeURIComponent(before)}`;
      const url = `${baseUrl}/lessons/${encodeURIComponent(lessonId)}/posts${query}`;
      return parseBody(pageSchema, await sendRequest(url, caller, {method: 'GET', expectedStatus: 200}));
    },

    async createPost(caller, post) {
      const body = await sendRequest(`${baseUrl}/posts`, caller, {
        method: 'POST',
        expectedStatus: 201,
        headers: {'Idempotency-Key': post.idempotencyKey},
        body: createPostForm(caller, post),
      });
      return parseBody(galleryPostSchema, body);
    },

    async reportPost(caller, postId, reason) {
      await sendRequest(`${baseUrl}/posts/${encodeURIComponent(postId)}/report`, caller, {
        method: 'POST',
        expectedStatus: 204,
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify({reason}),
      });
    },

    async deleteOwnPosts(caller) {
      const url = `${baseUrl}/authors/${encodeURIComponent(caller.authorId)}/posts`;
      await sendRequest(url, caller, {method: 'DELETE', expectedStatus: 204});
    },

    getImageUrl(imageKey, size) {
      return `${baseUrl}/images/${encodeURIComponent(imageKey)}?size=${size}`;
    },
  };
}

function createPostForm(caller: GalleryCaller, post: NewPost): FormData {
  const form = new FormData();
  form.append('lessonId', post.lessonId);
  form.append('authorId', caller.authorId);
  form.append('nickname', post.nickname);
  form.append('caption', post.caption);
  form.append('image', post.image, 'photo.jpg');
  return form;
}

/** Returns the response body. Any other status than `expectedStatus` is a failure, a captive portal's 200 too. */
async function sendRequest(url: string, caller: GalleryCaller, options: RequestOptions): Promise<string> {
  const {status, body} = await fetchWithTimeout(url, {
    method: options.method,
    body: options.body,
    credentials: 'omit',
    headers: {
      'Accept-Language': caller.language,
      Authorization: `Bearer ${caller.secret}`,
      'X-Author-Id': caller.authorId,
      ...options.headers,
    },
  });
  if (status === options.expectedStatus) {
    return body;
  }
  if (status >= 400 && status < 500) {
    throw new GalleryError({kind: 'rejected', ...parseBody(errorBodySchema, body)});
  }
  throw new GalleryError({kind: 'server'}, `status ${status}`);
}

/** expo/fetch has no default timeout. This one covers the request and the response body. */
async function fetchWithTimeout(url: string, init: RequestInit): Promise<{status: number; body: string}> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {...init, signal: controller.signal});
    return {status: response.status, body: await response.text()};
  } catch (error) {
    throw new GalleryError({kind: 'offline'}, error);
  } finally {
    clearTimeout(timer);
  }
}

function parseBody<Body>(schema: z.ZodType<Body>, body: string): Body {
  try {
    return schema.parse(JSON.parse(body));
  } catch (error) {
    throw new GalleryError({kind: 'server'}, error);
  }
}
