import {writeFile, type FileHandle} from 'node:fs/promises';
import type {FastifyRequest} from 'fastify';
import {RequestError} from '@services/gallery/errorCodes';
import {MAX_IMAGE_BYTES} from '@services/gallery/limits';

/** A repeated or truncated field, and a file, have the value false, which fails every field's schema. */
type UploadFields = Record<string, unknown>;

const LIMITS = {fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 4096, parts: 9};
/** The image plus the fields, part headers and boundaries. */
const MAX_BODY_BYTES = MAX_IMAGE_BYTES + 64 * 1024;

/**
 * Reads a multipart body. Its file goes to `imageFile`, so an upload that waits for the encoder holds no memory.
 * Throws a `RequestError` if the body is malformed or exceeds a limit.
 */
export async function readUpload(request: FastifyRequest, imageFile: FileHandle): Promise<UploadFields> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new RequestError('imageTooLarge');
  }
  // The parser would wait forever for the events of a request that has already closed.
  if (request.raw.destroyed) {
    throw new RequestError('invalidRequest');
  }
  const fields = await readParts(request, imageFile).catch((error: Error) => {
    const isSystemError = 'syscall' in error;
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isSystemError ? error : new RequestError(isTooLarge ? 'imageTooLarge' : 'invalidRequest');
  });
  // The idle timeout is for a stalled client, not for a complete upload that waits for the encoder.
  request.raw.setTimeout(0);
  return fields;
}

async function readParts(request: FastifyRequest, imageFile: FileHandle): Promise<UploadFields> {
  const fields: UploadFields = {};
  for await (const part of request.parts({limits: LIMITS})) {
    const isRepeated = part.fieldname in fields;
    fields[part.fieldname] = !isRepeated && part.type === 'field' && !part.valueTruncated && part.value;
    if (part.type === 'file') {
      await writeFile(imageFile, part.file);
    }
  }
  return fields;
}
