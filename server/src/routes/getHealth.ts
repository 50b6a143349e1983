import type {FastifyRequest} from 'fastify';
import {sql} from 'kysely';
import {withTemporaryFile} from '../images/temporaryFile';

export async function handleGetHealth(request: FastifyRequest): Promise<{status: 'ok'}> {
  const {config, database} = request.server;
  await sql`select 1`.execute(database);
  // A write also detects a full disk, which a permission check would not.
  for (const directory of [config.imageDirectory, config.temporaryDirectory]) {
    await withTemporaryFile(directory, file => file.write('health'));
  }
  return {status: 'ok'};
}
