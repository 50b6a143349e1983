import type {UploadOptions} from './GalleryApi';
import {GalleryError} from './GalleryError';
import {MIN_UPLOAD_BYTES_PER_SECOND, REQUEST_TIMEOUT_MS} from './limits';

export interface HttpResponse {
  status: number;
  body: string;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  image: Blob;
}

/** POSTs `fields` and the file part `image` as multipart form data. Resolves for any status. */
export type SendUpload = (
  request: UploadRequest,
  options: {signal: AbortSignal; onProgress: (progress: {bytesSent: number; totalBytes: number}) => void},
) => Promise<HttpResponse>;

/** expo/fetch has no default timeout. This one covers the request and the response body. */
export function fetchWithTimeout(url: string, init: RequestInit): Promise<HttpResponse & {headers: Headers}> {
  return runWithTimeout(async ({signal}) => {
    const response = await fetch(url, {...init, signal});
    return {status: response.status, headers: response.headers, body: await response.text()};
  });
}

/**
 * The timeout runs from the last progress. Progress counts bytes written to the socket, whose buffer can hold
 * a whole photo, so they count as in progress until the slowest supported connection would have sent them.
 */
export function uploadWithTimeout(
  sendUpload: SendUpload,
  request: UploadRequest,
  {signal, onProgress}: UploadOptions,
): Promise<HttpResponse> {
  const startTime = performance.now();
  return runWithTimeout((controller, restartTimeout) => {
    if (signal?.aborted) throw new Error('The upload was aborted before it started');
    signal?.addEventListener('abort', () => controller.abort());
    return sendUpload(request, {
      signal: controller.signal,
      onProgress({bytesSent, totalBytes}) {
        const drainTime = startTime + (1000 * bytesSent) / MIN_UPLOAD_BYTES_PER_SECOND;
        restartTimeout(Math.max(0, drainTime - performance.now()));
        onProgress?.(bytesSent / totalBytes);
      },
    });
  });
}

async function runWithTimeout<Result>(
  sendRequest: (
    controller: AbortController,
    restartTimeout: (extensionMs: number) => void,
  ) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(extensionMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS + extensionMs);
  }

  restartTimeout(0);
  try {
    return await sendRequest(controller, restartTimeout);
  } catch (error) {
    throw new GalleryError({kind: 'noResponse'}, error);
  } finally {
    clearTimeout(timer);
  }
}
