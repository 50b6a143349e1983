import type {FastifyReply, FastifyRequest} from 'fastify';
import {parseInput} from '@services/gallery/errorCodes';
import {lessonIdSchema, type GalleryPost} from '@services/gallery/schemas';
import {listHiddenPosts} from '../database/posts';
import {parseCredentials, verifyCredentials} from '../http/authentication';

export async function handleListHiddenPosts(
  request: FastifyRequest<{Params: {lessonId: string}}>,
  reply: FastifyReply,
): Promise<GalleryPost[]> {
  const lessonId = parseInput(lessonIdSchema, request.params.lessonId, 'unknownLesson');
  const caller = parseCredentials(request);
  await verifyCredentials(request.server.database, caller);
  reply.header('Cache-Control', 'no-store');
  return listHiddenPosts(request.server.database, caller.authorId, lessonId);
}
