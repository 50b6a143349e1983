import {createHash, timingSafeEqual} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {parseInput, RequestError} from '@services/gallery/errorCodes';
import {uuidSchema} from '@services/gallery/schemas';
import {findSecretHash, insertAuthorIfAbsent, type Credentials} from '../database/authors';
import type {Database} from '../database/connection';

const headersSchema = z.object({
  'x-author-id': uuidSchema,
  authorization: z.string().regex(/^Bearer [0-9a-f]{64}$/i),
});

/** Returns the caller's author id. An author's first write binds the id to the secret. */
export async function authenticateWriter(request: FastifyRequest): Promise<string> {
  const credentials = parseCredentials(request);
  await insertAuthorIfAbsent(request.server.database, credentials.authorId, credentials.secretHash);
  await verifyCredentials(request.server.database, credentials);
  return credentials.authorId;
}

/** Rejects a request whose path or form names another author than its credentials. */
export function assertSameAuthor(callerId: string, requestedAuthorId: unknown): void {
  if (parseInput(uuidSchema, requestedAuthorId, 'invalidRequest') !== callerId) {
    throw new RequestError('forbidden');
  }
}

export function parseCredentials(request: Pick<FastifyRequest, 'headers'>): Credentials {
  const headers = parseInput(headersSchema, request.headers, 'unauthorized');
  const secret = Buffer.from(headers.authorization.slice('Bearer '.length), 'hex');
  // The secret is 256 random bits, so a password hash's salt and work factor would add nothing.
  return {authorId: headers['x-author-id'], secretHash: createHash('sha256').update(secret).digest()};
}

/** An author who has never written has no stored secret, and passes. */
export async function verifyCredentials(
  database: Database,
  {authorId, secretHash}: Credentials,
): Promise<void> {
  const storedHash = await findSecretHash(database, authorId);
  if (storedHash !== undefined && !timingSafeEqual(storedHash, secretHash)) {
    throw new RequestError('unauthorized');
  }
}
