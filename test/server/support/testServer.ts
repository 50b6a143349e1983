import {once} from 'node:events';
import {mkdir, rm} from 'node:fs/promises';
import {request as createRequest} from 'node:http';
import type {GalleryCaller} from '@services/gallery/GalleryApi';
import {buildApp} from '../../../server/src/app';
import {parseConfig} from '../../../server/src/config';
import {runModerationCommand} from '../../../server/src/moderationCommand';
import {createCaller, createJpegBlob, createPaddedJpeg} from '../../gallery/fixtures';
import {createNodeGalleryApi} from './nodeGalleryApi';
import {createTestStorage, type TestStorage} from './testStorage';

export function getAuthHeaders(caller: GalleryCaller): Record<string, string> {
  return {'X-Author-Id': caller.authorId, Authorization: `Bearer ${caller.secret}`};
}

/** Returns a valid upload form with `overrides` applied; an undefined value omits its field. */
export function createUploadForm(
  caller: GalleryCaller,
  overrides: Record<string, string | Blob | undefined> = {},
) {
  const defaults = {lessonId: 'knit', authorId: caller.authorId, nickname: 'first-author', caption: ''};
  const form = new FormData();
  for (const [name, value] of Object.entries({...defaults, image: createJpegBlob(), ...overrides})) {
    if (value !== undefined) {
      form.append(name, value);
    }
  }
  return form;
}

/** Sends the first half of an upload and leaves the connection open. */
export async function startStalledUpload(serverUrl: string) {
  const caller = createCaller();
  const encodedForm = new Response(
    createUploadForm(caller, {image: createJpegBlob(createPaddedJpeg(100_000))}),
  );
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const headers = {
    ...getAuthHeaders(caller),
    ...Object.fromEntries(encodedForm.headers),
    'Content-Length': body.length,
  };
  const request = createRequest(`${serverUrl}/posts`, {method: 'POST', headers, agent: false});
  request.write(body.subarray(0, body.length / 2));
  return {connectionError: once(request, 'error').then(([error]) => error)};
}

export async function startTestServer(storage: TestStorage, environment: Record<string, string> = {}) {
  const app = await buildApp(parseConfig({...storage.environment, LOG_LEVEL: 'silent', ...environment}));
  const url = await app.listen({host: '127.0.0.1', port: 0});
  const api = createNodeGalleryApi(url);
  return {
    app,
    url,
    api,
    sendUpload: (headers: Record<string, string>, body: FormData | string) =>
      fetch(`${url}/posts`, {method: 'POST', headers, body}),
    runCommand: (...args: string[]) => runModerationCommand(app.database, app.config.imageDirectory, args),
    getImageStatus: async (imageKey: string) => (await app.inject(`/images/${imageKey}`)).statusCode,
    sendDistinctReports: (postId: string, reportCount: number) =>
      Promise.all(Array.from({length: reportCount}, () => api.reportPost(createCaller(), postId, 'spam'))),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Registers hooks that run one server for the enclosing suite and empty its storage before each test. */
export function setUpTestServer(environment: Record<string, string> = {}) {
  const server = {} as TestServer & {storage: TestStorage};
  beforeAll(async () => {
    server.storage = await createTestStorage();
    Object.assign(server, await startTestServer(server.storage, environment));
  }, 60_000);
  beforeEach(async () => {
    await server.storage.runQuery('delete from posts; delete from image_deletions; delete from rate_limits');
    await rm(server.app.config.imageDirectory, {recursive: true, force: true});
    await mkdir(server.app.config.imageDirectory);
  });
  afterAll(async () => {
    await server.app.close();
    await server.storage.destroy();
  }, 60_000);
  return server;
}
