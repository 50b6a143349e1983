import {once} from 'node:events';
import {createServer, type Server, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {GalleryApi} from '@services/gallery/GalleryApi';
import {getGalleryFailure} from '@services/gallery/GalleryError';
import {createCaller} from '../gallery/fixtures';
import {createNodeGalleryApi} from './support/nodeGalleryApi';

let server: Server;
let api: GalleryApi;

beforeEach(async () => {
  server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  api = createNodeGalleryApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

async function getListFailure(respond: (response: ServerResponse) => void) {
  server.on('request', (_request, response) => respond(response));
  return api.listPosts(createCaller(), 'knit').catch(getGalleryFailure);
}

it("reports a 4xx as rejected, with the server's message", async () => {
  const failure = await getListFailure(response =>
    response.writeHead(422).end('{"code":"new","message":"Text"}'),
  );
  expect(failure).toEqual({kind: 'rejected', code: 'new', message: 'Text'});
});

it.each([
  [503, '{"code":"serverError","message":"Text"}'],
  [413, '<html>Too large</html>'],
  [200, '[{"id":'],
  [200, '[{"id":"1"}]'],
])('reports status %d with the body %s as a server failure', async (status, body) => {
  expect(await getListFailure(response => response.writeHead(status).end(body))).toEqual({kind: 'server'});
});

it("does not take a captive portal's 200 for a completed deletion", async () => {
  server.on('request', (_request, response) => response.end('<html>Sign in</html>'));
  await expect(api.deleteOwnPosts(createCaller())).rejects.toMatchObject({failure: {kind: 'server'}});
});

it('reports a reset connection as noResponse', async () => {
  expect(await getListFailure(response => response.destroy())).toEqual({kind: 'noResponse'});
});

describe('timeout', () => {
  beforeEach(() => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  });

  it('accepts a response after 9,999 ms', async () => {
    const result = await getListFailure(response => {
      jest.advanceTimersByTime(9_999);
      response.end('[]');
    });
    expect(result).toEqual([]);
  });

  it('reports no response within 10 s as noResponse', async () => {
    expect(await getListFailure(() => jest.advanceTimersByTime(10_000))).toEqual({kind: 'noResponse'});
  });

  it('reports a body that is incomplete after 10 s as noResponse', async () => {
    const failure = await getListFailure(response =>
      response.write('[', () => jest.advanceTimersByTime(10_000)),
    );
    expect(failure).toEqual({kind: 'noResponse'});
  });
});
