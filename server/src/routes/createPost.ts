import {randomUUID} from 'node:crypto';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {parseInput, RequestError} from '@services/gallery/errorCodes';
import {parsePostFields, type PostFields} from '@services/gallery/postFields';
import {uuidSchema, type GalleryPost} from '@services/gallery/schemas';
import {scheduleImageDeletion} from '../database/imageDeletions';
import {savePost} from '../database/posts';
import {isAbusive} from '../filter/isAbusive';
import {assertSameAuthor, authenticateWriter} from '../http/authentication';
import {enforceAddressLimit, enforceLimit} from '../http/rateLimit';
import {readUpload} from '../http/readUpload';
import {revisionSchema} from '../http/revisionSchema';
import {encodeImage, type EncodedImage} from '../images/encodeImage';
import {deleteImageFiles, writeImageFiles} from '../images/imageFiles';
import {withTemporaryFile} from '../images/temporaryFile';

const headersSchema = z.object({'idempotency-key': uuidSchema, 'draft-revision': revisionSchema}).partial();

export async function handleCreatePost(request: FastifyRequest, reply: FastifyReply): Promise<GalleryPost> {
  const {config, database} = request.server;
  await enforceAddressLimit(reply, 'postsPerAddress');
  const authorId = await authenticateWriter(request);
  await enforceLimit(reply, 'postsPerAuthor', authorId);

  const headers = parseInput(headersSchema, request.headers, 'invalidRequest');
  const {image, ...fields} = await readPost(request, authorId);

  // The files are written before the row, so a visible post always has its image. They are not
  // deleted here when the insert throws: its commit may have succeeded without an acknowledgement.
  const imageKey = randomUUID();
  await scheduleImageDeletion(database, imageKey);
  await writeImageFiles(config.imageDirectory, imageKey, image);
  const values = {...fields, authorId, imageKey, idempotencyKey: headers['idempotency-key']};
  const post = await savePost(database, values, headers['draft-revision']);
  const isRepeatedRequest = post.imageKey !== imageKey;
  if (isRepeatedRequest) {
    await deleteImageFiles(config.imageDirectory, [imageKey]);
  }
  reply.code(201);
  return post;
}

function readPost(request: FastifyRequest, authorId: string): Promise<PostFields & {image: EncodedImage}> {
  return withTemporaryFile(request.server.config.temporaryDirectory, async imageFile => {
    const uploadFields = await readUpload(request, imageFile);
    assertSameAuthor(authorId, uploadFields.authorId);
    const fields = parsePostFields(uploadFields);
    if (isAbusive(fields.nickname)) {
      throw new RequestError('abusiveNickname');
    }
    if (isAbusive(fields.caption)) {
      throw new RequestError('abusiveCaption');
    }
    if (!('image' in uploadFields)) {
      throw new RequestError('invalidImage');
    }
    return {...fields, image: await encodeImage(imageFile)};
  });
}
