import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {parseInput} from '@services/gallery/errorCodes';
import {reportReasonSchema, uuidSchema} from '@services/gallery/schemas';
import {insertReport} from '../database/reports';
import {authenticateWriter} from '../http/authentication';
import {enforceAddressLimit, enforceLimit, getClientAddress} from '../http/rateLimit';

const bodySchema = z.object({reason: reportReasonSchema});

export async function handleReportPost(
  request: FastifyRequest<{Params: {id: string}}>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const {config, database} = request.server;
  const quota = {address: getClientAddress(request), postCount: config.hiddenPostsPerAddressPerDay};
  await enforceAddressLimit(reply, 'reportsPerAddress');
  const reporterId = await authenticateWriter(request);
  await enforceLimit(reply, 'reportsPerAuthor', reporterId);

  const postId = parseInput(uuidSchema, request.params.id, 'notFound');
  const {reason} = parseInput(bodySchema, request.body, 'invalidRequest');
  const report = {postId, reporterId, reason};
  const outcome = await insertReport(database, report, quota);
  if (outcome !== undefined) {
    request.log.warn({...report, ...outcome}, 'Post reported');
  }
  return reply.code(204).send();
}
