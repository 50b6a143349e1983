import type {MultipartFields} from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import {RequestError} from '@services/gallery/errorCodes';
import {MAX_IMAGE_BYTES} from '@services/gallery/limits';

interface Upload {
  fields: Record<string, unknown>;
  /** A temporary file that is removed when the response ends. */
  imagePath: string | undefined;
}

const LIMITS = {fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 4096, parts: 9};
/** The image plus the fields, part headers and boundaries. */
const MAX_BODY_BYTES = MAX_IMAGE_BYTES + 64 * 1024;

/**
 * Reads a multipart body. The image goes to disk, so an upload that waits for the encoder holds no memory.
 * Throws a `RequestError` if the body is malformed or exceeds a limit.
 */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new RequestError('imageTooLarge');
  }
  const {files, values} = await request.saveRequestFiles({limits: LIMITS}).catch((error: Error) => {
    const isSystemError = 'syscall' in error;
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isSystemError ? error : new RequestError(isTooLarge ? 'imageTooLarge' : 'invalidRequest');
  });
  return {
    fields: Object.fromEntries(
      Object.entries(values as MultipartFields).map(([name, part]) => [name, getFieldValue(part)]),
    ),
    imagePath: files.find(file => file.fieldname === 'image')?.filepath,
  };
}

/** Returns false, which fails every field's schema, for a repeated or truncated field and for a file. */
function getFieldValue(part: MultipartFields[string]): unknown {
  return !Array.isArray(part) && part?.type === 'field' && !part.valueTruncated && part.value;
}
