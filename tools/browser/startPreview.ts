import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {promisify} from 'node:util';
import sirv from 'sirv';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dev/dist');

/**
 * Exports the dev entry for the web, serves it until the process exits and sets PREVIEW_URL.
 * Does nothing when PREVIEW_URL already names a running preview, such as that of `npm run dev`.
 */
export default async function startPreview(): Promise<void> {
  if (process.env.PREVIEW_URL) return;
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, 'dev'],
    {
      cwd: PROJECT_ROOT,
      env: {...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
  const server = createServer(sirv(OUTPUT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  server.unref();
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
