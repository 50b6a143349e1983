import type {FastifyReply, FastifyRequest} from 'fastify';
import Negotiator from 'negotiator';
import {getErrorMessage, RequestError, type ErrorCode} from '@services/gallery/errorCodes';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidNickname: 400,
  invalidCaption: 400,
  invalidImage: 400,
  abusiveNickname: 400,
  abusiveCaption: 400,
  unauthorized: 401,
  forbidden: 403,
  ownPost: 403,
  banned: 403,
  notFound: 404,
  unknownLesson: 404,
  imageTooLarge: 413,
  tooManyPixels: 413,
  rateLimited: 429,
  serverError: 500,
};

type HttpError = Error & {statusCode?: number};

/** Answers with `{code, message}`. The details of an unexpected error go only to the log. */
export function handleError(error: HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const code = getErrorCode(error);
  if (code === 'serverError') {
    // Only the stack is logged: a pg error can carry its client, with the connection's parameters.
    request.log.error({stack: error.stack}, 'Request failed');
  }
  reply
    .code(STATUS_BY_CODE[code])
    .header('Cache-Control', 'no-store')
    .send({code, message: getErrorMessage(code, new Negotiator(request).languages())});
}

function getErrorCode(error: HttpError): ErrorCode {
  if (error instanceof RequestError) {
    return error.code;
  }
  return error.statusCode !== undefined && error.statusCode < 500 ? 'invalidRequest' : 'serverError';
}
