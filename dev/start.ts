import {fork} from 'node:child_process';
import {once} from 'node:events';
import {exitWithError} from '../server/src/exitWithError';
import {startDevServer} from './gallery/startDevServer';

/** Runs `expo start` with `expoArgs`, and the gallery server beside it when DATABASE_URL is set. */
async function startDevelopment(expoArgs: string[]): Promise<void> {
  // Like Metro, the server accepts phones on the local network unless --localhost is passed.
  const host = expoArgs.includes('--localhost') ? 'localhost' : '0.0.0.0';
  const server = process.env.DATABASE_URL ? await startDevServer({HOST: host, ...process.env}) : undefined;
  console.log(
    server
      ? `Gallery: server on port ${server.port}`
      : 'Gallery: in memory; set DATABASE_URL to run the server',
  );

  const expo = fork(require.resolve('expo/bin/cli'), ['start', __dirname, '--dev-client', ...expoArgs], {
    execArgv: [],
    env: {...process.env, EXPO_PUBLIC_DEV_GALLERY_PORT: server?.port.toString()},
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  [process.exitCode] = await once(expo, 'exit');
  await server?.close();
}

startDevelopment(process.argv.slice(2)).catch(exitWithError);
