export type GalleryFailure =
  /** The build has no gallery address. */
  | {kind: 'unavailable'}
  /** There is no connection, or no response arrived within the timeout. */
  | {kind: 'offline'}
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
