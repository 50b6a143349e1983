import type {FastifyReply, FastifyRequest} from 'fastify';
import {parseInput} from '@services/gallery/errorCodes';
import {uuidSchema} from '@services/gallery/schemas';
import {withdrawDraft} from '../database/posts';
import {authenticateWriter} from '../http/authentication';
import {enforceAddressLimit} from '../http/rateLimit';
import {revisionSchema} from '../http/revisionSchema';
import {deleteImageFiles} from '../images/imageFiles';

export async function handleWithdrawDraft(
  request: FastifyRequest<{Params: {idempotencyKey: string}}>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const {config, database} = request.server;
  await enforceAddressLimit(reply, 'deletionsPerAddress');
  const draft = {
    authorId: await authenticateWriter(request),
    idempotencyKey: parseInput(uuidSchema, request.params.idempotencyKey, 'invalidRequest'),
    revision: parseInput(revisionSchema, request.headers['draft-revision'], 'invalidRequest'),
  };

  await deleteImageFiles(config.imageDirectory, await withdrawDraft(database, draft));
  return reply.code(204).send();
}
