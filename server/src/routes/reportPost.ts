import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {parseInput} from '@services/gallery/errorCodes';
import {reportReasonSchema, uuidSchema} from '@services/gallery/schemas';
import {insertReport} from '../database/reports';
import {authenticateWriter} from '../http/authentication';
import {enforceAddressLimit, enforceLimit} from '../http/rateLimit';

const bodySchema = z.object({reason: reportReasonSchema});

export async function handleReportPost(
  request: FastifyRequest<{Params: {id: string}}>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  await enforceAddressLimit(reply, 'reportsPerAddress');
  const reporterId = await authenticateWriter(request);
  await enforceLimit(reply, 'reportsPerAuthor', reporterId);

  const postId = parseInput(uuidSchema, request.params.id, 'notFound');
  const {reason} = parseInput(bodySchema, request.body, 'invalidRequest');
  await insertReport(request.server.database, {postId, reporterId, reason});
  return reply.code(204).send();
}
