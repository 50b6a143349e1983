import type {FastifyReply, FastifyRequest} from 'fastify';
import {parseInput} from '@services/gallery/errorCodes';
import {lessonIdSchema, timestampSchema, type GalleryPost} from '@services/gallery/schemas';
import {listPosts} from '../database/postPage';
import {parseCredentials, verifyCredentials} from '../http/authentication';

const cursorSchema = timestampSchema.transform(timestamp => new Date(timestamp)).optional();

export async function handleListPosts(
  request: FastifyRequest<{Params: {lessonId: string}; Querystring: {before?: unknown}}>,
  reply: FastifyReply,
): Promise<GalleryPost[]> {
  const lessonId = parseInput(lessonIdSchema, request.params.lessonId, 'unknownLesson');
  const before = parseInput(cursorSchema, request.query.before, 'invalidRequest');
  const caller = request.headers.authorization === undefined ? undefined : parseCredentials(request);
  const posts = await listPosts(request.server.pool, {lessonId, before, caller});
  // The page query checks the secret, so only an empty page needs a second round trip.
  if (caller !== undefined && posts.length === 0) {
    await verifyCredentials(request.server.database, caller);
  }
  // Android's HTTP client would otherwise cache the list on disk.
  reply.header('Cache-Control', 'no-store');
  return posts;
}
