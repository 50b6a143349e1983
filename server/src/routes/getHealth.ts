import {access, constants} from 'node:fs/promises';
import type {FastifyRequest} from 'fastify';
import {sql} from 'kysely';

export async function handleGetHealth(request: FastifyRequest): Promise<{status: 'ok'}> {
  await sql`select 1`.execute(request.server.database);
  await access(request.server.config.imageDirectory, constants.W_OK);
  return {status: 'ok'};
}
