import type {FastifyRequest} from 'fastify';
import {RequestError} from '@services/gallery/errorCodes';
import {MAX_IMAGE_BYTES} from '@services/gallery/limits';

interface Upload {
  fields: Record<string, unknown>;
  image: Buffer | undefined;
}

const LIMITS = {fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 4096, parts: 9};
/** The image plus the fields, part headers and boundaries. */
const MAX_BODY_BYTES = MAX_IMAGE_BYTES + 64 * 1024;

/** Reads a multipart body into memory. Throws a `RequestError` if it is malformed or exceeds a limit. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new RequestError('imageTooLarge');
  }
  const upload: Upload = {fields: {}, image: undefined};
  try {
    for await (const part of request.parts({limits: LIMITS})) {
      if (part.type === 'field') {
        // `false` fails the field's schema, so a truncated value is never stored.
        upload.fields[part.fieldname] = !part.valueTruncated && part.value;
      } else {
        const file = await part.toBuffer();
        upload.image = part.fieldname === 'image' ? file : undefined;
      }
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new RequestError(isTooLarge ? 'imageTooLarge' : 'invalidRequest');
  }
  return upload;
}
