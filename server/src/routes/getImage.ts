import {open} from 'node:fs/promises';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {parseInput, RequestError} from '@services/gallery/errorCodes';
import {imageSizeSchema, uuidSchema} from '@services/gallery/schemas';
import {isImageVisible} from '../database/posts';
import {getImagePath} from '../images/imageFiles';

export async function handleGetImage(
  request: FastifyRequest<{Params: {imageKey: string}; Querystring: {size?: unknown}}>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const {config, database} = request.server;
  const imageKey = parseInput(uuidSchema, request.params.imageKey, 'notFound');
  const size = parseInput(imageSizeSchema, request.query.size ?? 'full', 'invalidRequest');
  if (!(await isImageVisible(database, imageKey))) {
    throw new RequestError('notFound');
  }
  const file = await open(getImagePath(config.imageDirectory, imageKey, size));
  // `private` keeps a shared cache from serving an image after its post is hidden or deleted.
  return reply
    .headers({'Cache-Control': 'private, max-age=3600', 'X-Content-Type-Options': 'nosniff'})
    .type('image/jpeg')
    .send(file.createReadStream());
}
