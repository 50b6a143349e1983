import {spawnSync} from 'node:child_process';
import {on, once} from 'node:events';
import {request as createRequest} from 'node:http';
import {createHttpGalleryApi} from '@services/gallery/httpGalleryApi';
import {createCaller, createNewPost} from '../gallery/fixtures';
import {buildServer, REPOSITORY_ROOT, startServerProcess} from './support/serverProcess';
import {createUploadForm, getAuthHeaders} from './support/testServer';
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
  });

  afterEach(() => server.stop());

  it('logs JSON lines without the secret', async () => {
    let log = '';
    server.child.stdout.on('data', chunk => (log += chunk));
    await createHttpGalleryApi(server.url).createPost(author, createNewPost());
    await server.stop();
    const entries = log
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(entries).toContainEqual(expect.objectContaining({statusCode: 201}));
    expect(log).not.toContain(author.secret);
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
    const api = createHttpGalleryApi(server.url);
    const post = await api.createPost(author, createNewPost());
    await api.reportPost(createCaller(), post.id, 'spam');
    expect(JSON.parse(runNode(['server/dist/moderate.js', 'list'], storage.environment).stdout).id).toBe(
      post.id,
    );
  });
});
