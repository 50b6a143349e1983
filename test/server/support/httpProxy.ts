import {once} from 'node:events';
import {createServer, request as createRequest, type IncomingMessage, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {buffer as readStream} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';

interface ProxyFaults {
  /** Resets the connection without forwarding the request. */
  dropsRequest?: boolean;
  /** Forwards the request only after this resolves. */
  barrier?: Promise<unknown>;
  uploadBytesPerSecond?: number;
  responseDelayMs?: number;
  /** Resets the connection after the server has answered. */
  dropsResponse?: boolean;
}

const CHUNK_BYTES = 4096;

/**
 * Starts a slow or failing HTTP proxy to `targetPort` on loopback. Like a phone's socket buffer, it accepts a
 * whole request at once and delivers it even after the client has disconnected.
 */
export async function startHttpProxy(targetPort: number) {
  let currentFaults: ProxyFaults = {};

  async function forwardRequest(request: IncomingMessage, response: ServerResponse) {
    const {method, url: path, headers} = request;
    // Only a browser sends a preflight request.
    const faults = method === 'OPTIONS' ? {} : currentFaults;
    const body = await readStream(request);
    server.emit(`received ${method}`);
    if (faults.dropsRequest) return response.destroy();
    await faults.barrier;

    const upstream = createRequest({
      host: '127.0.0.1',
      port: targetPort,
      method,
      path,
      headers,
      agent: false,
    });
    async function writeBody() {
      for (let offset = 0; offset < body.length; offset += CHUNK_BYTES) {
        upstream.write(body.subarray(offset, offset + CHUNK_BYTES));
        if (faults.uploadBytesPerSecond) await sleep((1000 * CHUNK_BYTES) / faults.uploadBytesPerSecond);
      }
      upstream.end();
    }
    const [[upstreamResponse]] = await Promise.all([once(upstream, 'response'), writeBody()]);
    const responseBody = await readStream(upstreamResponse);
    server.emit(`answered ${method}`);
    await sleep(faults.responseDelayMs ?? 0, undefined, {ref: false});
    if (faults.dropsResponse) return response.destroy();
    response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers).end(responseBody);
  }

  const server = createServer((request, response) => {
    forwardRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    /** Applies to the requests that start from now on. */
    setFaults(faults: ProxyFaults) {
      currentFaults = faults;
    },
    /** Resolves when the proxy has received, or the server has answered, the next request with `method`. */
    waitUntil: (stage: 'received' | 'answered', method: string) => once(server, `${stage} ${method}`),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
