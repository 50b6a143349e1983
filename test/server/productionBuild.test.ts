import {spawnSync} from 'node:child_process';
import {on, once} from 'node:events';
import {watch} from 'node:fs';
import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {request as createRequest} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {createCaller, createNewPost} from '../gallery/fixtures';
import {createNodeGalleryApi} from './support/nodeGalleryApi';
import {buildServer, REPOSITORY_ROOT, startServerProcess} from './support/serverProcess';
import {createUploadForm, getAuthHeaders, startStalledUpload} from './support/testServer';
import {createTestStorage, type TestStorage} from './support/testStorage';

jest.setTimeout(60_000);

const author = createCaller();
let storage: TestStorage;

beforeAll(async () => {
  buildServer();
  storage = await createTestStorage();
});

afterAll(() => storage.destroy());

function runNode(args: string[], environment = {}) {
  const env = {NODE_ENV: 'production' as const, ...environment};
  return spawnSync(process.execPath, args, {cwd: REPOSITORY_ROOT, env, encoding: 'utf8'});
}

it('exits with status 1 and names DATABASE_URL when it is missing', () => {
  expect(runNode(['server/dist/main.js'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('DATABASE_URL'),
  });
});

describe('the running server', () => {
  let server: Awaited<ReturnType<typeof startServerProcess>>;

  beforeEach(async () => {
    server = await startServerProcess(['server/dist/main.js'], storage.environment);
    await storage.runQuery('delete from posts');
  });

  afterEach(() => server.stop());

  /** Stops the server after `sendRequests`, and returns the entries that it logged meanwhile. */
  async function captureLog(sendRequests: () => Promise<unknown>) {
    const entries = [];
    createInterface({input: server.child.stdout}).on('line', line => entries.push(JSON.parse(line)));
    await sendRequests();
    await server.stop();
    return entries;
  }

  it('logs JSON lines without the secret', async () => {
    const entries = await captureLog(() =>
      createNodeGalleryApi(server.url).createPost(author, createNewPost()),
    );
    expect(entries).toContainEqual(expect.objectContaining({statusCode: 201}));
    expect(JSON.stringify(entries)).not.toContain(author.secret);
  });

  it('logs one warning for a report that is sent twice', async () => {
    const api = createNodeGalleryApi(server.url);
    const reporter = createCaller();
    const post = await api.createPost(author, createNewPost());
    const entries = await captureLog(async () => {
      await api.reportPost(reporter, post.id, 'offensive');
      await api.reportPost(reporter, post.id, 'offensive');
    });
    expect(entries.filter(entry => entry.level === 40)).toMatchObject([
      {
        msg: 'Post reported',
        postId: post.id,
        reporterId: reporter.authorId,
        reason: 'offensive',
        status: 'reported',
        reporterCount: 1,
      },
    ]);
  });

  it('finishes an upload in progress on SIGTERM and exits with status 0', async () => {
    const encodedForm = new Response(createUploadForm(author));
    const headers = {
      ...getAuthHeaders(author),
      ...Object.fromEntries(encodedForm.headers),
      Expect: '100-continue',
    };
    const request = createRequest(`${server.url}/posts`, {method: 'POST', headers});
    await once(request, 'continue');
    const exitCode = server.stop();
    for await (const [chunk] of on(server.child.stdout, 'data')) {
      if (chunk.includes('Shutting down')) {
        break;
      }
    }
    request.end(Buffer.from(await encodedForm.arrayBuffer()));
    const [response] = await once(request, 'response');
    expect([response.resume().statusCode, await exitCode]).toEqual([201, 0]);
  });

  it('shares its data with the operator command', async () => {
    const api = createNodeGalleryApi(server.url);
    const post = await api.createPost(author, createNewPost());
    await api.reportPost(createCaller(), post.id, 'spam');
    expect(JSON.parse(runNode(['server/dist/moderate.js', 'list'], storage.environment).stdout).id).toBe(
      post.id,
    );
  });
});

it('leaves no upload in the temporary directory after SIGKILL', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'purlscope-uploads-'));
  const server = await startServerProcess(['server/dist/main.js'], {
    ...storage.environment,
    TMPDIR: directory,
  });
  const watcher = watch(directory);
  const [upload] = await Promise.all([startStalledUpload(server.url), once(watcher, 'change')]);
  watcher.close();
  // A whole later upload gives the stalled one time to reach its file.
  await createNodeGalleryApi(server.url).createPost(author, createNewPost());
  server.child.kill('SIGKILL');
  await upload.connectionError;
  const fileNames = await readdir(directory);
  await rm(directory, {recursive: true});
  expect(fileNames).toEqual([]);
});
