import type {FastifyReply, FastifyRequest} from 'fastify';
import {parseInput} from '@services/gallery/errorCodes';
import {uuidSchema} from '@services/gallery/schemas';
import {deletePosts, getPostAuthorId} from '../database/posts';
import {assertSameAuthor, authenticateWriter} from '../http/authentication';
import {enforceAddressLimit} from '../http/rateLimit';
import {deleteImageFiles} from '../images/imageFiles';

export async function handleDeletePost(
  request: FastifyRequest<{Params: {id: string}}>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const {config, database} = request.server;
  await enforceAddressLimit(reply, 'deletionsPerAddress');
  const authorId = await authenticateWriter(request);
  const id = parseInput(uuidSchema, request.params.id, 'notFound');
  assertSameAuthor(authorId, await getPostAuthorId(database, id));

  await deleteImageFiles(config.imageDirectory, await deletePosts(database, {id}));
  return reply.code(204).send();
}
