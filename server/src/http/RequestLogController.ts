import {LogController, type FastifyReply, type FastifyRequest} from 'fastify';

/** Writes one line per request, on completion, without the client's address or any header. */
export class RequestLogController extends LogController {
  incomingRequest(): void {}

  requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    request.log.info(
      {
        method: request.method,
        url: request.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        error: error?.message,
      },
      'Request completed',
    );
  }
}
