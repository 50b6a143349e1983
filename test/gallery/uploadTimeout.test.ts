import {uploadWithTimeout} from '@services/gallery/transport';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts an upload that never gets a response, and returns the options that its transport received. */
function startUpload(options = {}) {
  const sendUpload = jest.fn(() => new Promise(() => {}));
  void uploadWithTimeout(sendUpload, {}, options);
  return sendUpload.mock.calls[0][1];
}

function expectAbortAfter(signal: AbortSignal, durationMs: number) {
  jest.advanceTimersByTime(durationMs - 1);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
}

it('times out after 10 s without any progress', () => {
  expectAbortAfter(startUpload().signal, 10_000);
});

it('times out 10 s after the last progress', () => {
  const {signal, onProgress} = startUpload();
  for (let bytesSent = 1000; bytesSent <= 10_000; bytesSent += 1000) {
    jest.advanceTimersByTime(9000);
    onProgress({bytesSent, totalBytes: 450_000});
  }
  expectAbortAfter(signal, 10_000);
});

it('allows 450 KB in the socket buffer 36 s to leave', () => {
  const {signal, onProgress} = startUpload();
  onProgress({bytesSent: 450_000, totalBytes: 450_000});
  expectAbortAfter(signal, 36_000 + 10_000);
});

it('sends nothing when already aborted', async () => {
  const sendUpload = jest.fn();
  await expect(uploadWithTimeout(sendUpload, {}, {signal: AbortSignal.abort()})).rejects.toThrow();
  expect(sendUpload).not.toHaveBeenCalled();
});
