import {randomUUID} from 'node:crypto';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {parseInput, RequestError} from '@services/gallery/errorCodes';
import {parsePostFields} from '@services/gallery/postFields';
import {uuidSchema, type GalleryPost} from '@services/gallery/schemas';
import {scheduleImageDeletion} from '../database/imageDeletions';
import {insertPost} from '../database/posts';
import {assertSameAuthor, authenticateWriter} from '../http/authentication';
import {enforceAddressLimit, enforceLimit} from '../http/rateLimit';
import {readUpload} from '../http/readUpload';
import {encodeImage} from '../images/encodeImage';
import {deleteImageFiles, writeImageFiles} from '../images/imageFiles';

const idempotencyKeySchema = uuidSchema.optional();

export async function handleCreatePost(request: FastifyRequest, reply: FastifyReply): Promise<GalleryPost> {
  const {config, database} = request.server;
  await enforceAddressLimit(reply, 'postsPerAddress');
  const authorId = await authenticateWriter(request);
  await enforceLimit(reply, 'postsPerAuthor', authorId);

  const idempotencyKey = parseInput(
    idempotencyKeySchema,
    request.headers['idempotency-key'],
    'invalidRequest',
  );
  const upload = await readUpload(request);
  assertSameAuthor(authorId, upload.fields.authorId);
  const fields = parsePostFields(upload.fields);
  if (upload.imagePath === undefined) {
    throw new RequestError('invalidImage');
  }
  const image = await encodeImage(upload.imagePath);

  // The files are written before the row, so a visible post always has its image. They are not
  // deleted here when the insert throws: its commit may have succeeded without an acknowledgement.
  const imageKey = randomUUID();
  await scheduleImageDeletion(database, imageKey);
  await writeImageFiles(config.imageDirectory, imageKey, image);
  const post = await insertPost(database, {...fields, authorId, imageKey, idempotencyKey});
  const isRepeatedRequest = post.imageKey !== imageKey;
  if (isRepeatedRequest) {
    await deleteImageFiles(config.imageDirectory, [imageKey]);
  }
  reply.code(201);
  return post;
}
