import type {ErrorCode} from './errorCodes';

export type GalleryFailure =
  /** The build has no gallery address. */
  | {kind: 'unavailable'}
  /** The device has no connection, so the request was not sent. */
  | {kind: 'offline'}
  /** The request failed, timed out or was aborted before a complete response arrived. */
  | {kind: 'noResponse'}
  /** A 4xx response. `message` is the server's text for the user. */
  | {kind: 'rejected'; code: string; message: string}
  /** A 5xx response, or a response that does not match its schema. */
  | {kind: 'server'};

export class GalleryError extends Error {
  readonly failure: GalleryFailure;

  constructor(failure: GalleryFailure, cause?: unknown) {
    super(`Gallery request failed: ${JSON.stringify(failure)}`, {cause});
    this.name = 'GalleryError';
    this.failure = failure;
  }
}

export function getGalleryFailure(error: unknown): GalleryFailure {
  return error instanceof GalleryError ? error.failure : {kind: 'server'};
}

/** True if the server may have carried out the request. A 5xx can follow a commit, as a proxy's 504 does. */
export function isOutcomeUnknown(error: unknown): boolean {
  const {kind} = getGalleryFailure(error);
  return kind === 'noResponse' || kind === 'server';
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  const failure = getGalleryFailure(error);
  return failure.kind === 'rejected' && failure.code === code;
}
