import closeWithGrace from 'close-with-grace';
import type {FastifyInstance} from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Serves until a termination signal, then finishes the requests in progress and exits. */
export async function listenUntilSignal(app: FastifyInstance): Promise<void> {
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger: app.log}, async ({signal, err}) => {
    app.log[err ? 'error' : 'info']({signal, stack: err?.stack}, 'Shutting down');
    await app.close();
  });
  await app.listen({host: app.config.host, port: app.config.port});
}
