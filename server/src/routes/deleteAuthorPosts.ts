import type {FastifyReply, FastifyRequest} from 'fastify';
import {deletePosts} from '../database/posts';
import {assertSameAuthor, authenticateWriter} from '../http/authentication';
import {enforceAddressLimit} from '../http/rateLimit';
import {deleteImageFiles} from '../images/imageFiles';

export async function handleDeleteAuthorPosts(
  request: FastifyRequest<{Params: {authorId: string}}>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const {config, database} = request.server;
  await enforceAddressLimit(reply, 'deletionsPerAddress');
  const authorId = await authenticateWriter(request);
  assertSameAuthor(authorId, request.params.authorId);

  const imageKeys = await deletePosts(database, {authorId});
  await deleteImageFiles(config.imageDirectory, imageKeys);
  return reply.code(204).header('Deleted-Count', imageKeys.length).send();
}
