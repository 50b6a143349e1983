import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {RequestError} from '@services/gallery/errorCodes';
import type {Config} from '../config';
import {incrementCounter} from '../database/rateLimits';

type LimitName = keyof Config['hourlyLimits'];

/** An IPv6 /64 counts as one address. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export function enforceAddressLimit(reply: FastifyReply, limitName: LimitName): Promise<void> {
  return enforceLimit(reply, limitName, getClientAddress(reply.request));
}

/** An author id passed as `subject` must be authenticated, or anyone could exhaust that author's limit. */
export async function enforceLimit(
  reply: FastifyReply,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  const {config, database} = reply.server;
  const {requestCount, remainingSeconds} = await incrementCounter(
    database,
    `${limitName}:${subject}`,
    '1 hour',
  );
  if (requestCount > config.hourlyLimits[limitName]) {
    reply.header('Retry-After', remainingSeconds);
    throw new RequestError('rateLimited');
  }
}
