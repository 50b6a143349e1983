import cors from '@fastify/cors';
import {buildApp} from '../../server/src/app';
import {parseConfig} from '../../server/src/config';

export interface DevServer {
  port: number;
  close: () => Promise<void>;
}

/** Starts the real gallery server with CORS added, which only the browser preview needs. */
export async function startDevServer(environment: Record<string, string | undefined>): Promise<DevServer> {
  const config = parseConfig({LOG_LEVEL: 'warn', ...environment});
  const app = await buildApp(config);
  app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['Deleted-Count'],
  });
  const url = await app.listen({host: config.host, port: config.port});
  return {port: Number(new URL(url).port), close: () => app.close()};
}
