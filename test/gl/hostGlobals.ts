// The globals that Hermes and React Native add to a bare JavaScript runtime, as far as the renderer uses them.
import 'core-js/actual/atob';

const callbacks = new Map();
let lastRequestId = 0;
let displayTime = 0;

export const consoleWarnings = [];

const recordMessage = (...values) => consoleWarnings.push(values.join(' '));

Object.assign(globalThis, {
  // expo-gl logs that it ignores two pixelStorei parameters. three sets both to their no-op values.
  console: {log() {}, warn: recordMessage, error: recordMessage},
  performance: {now: Date.now},
  requestAnimationFrame(callback) {
    callbacks.set(++lastRequestId, callback);
    return lastRequestId;
  },
  cancelAnimationFrame: requestId => callbacks.delete(requestId),
});

/** Runs one refresh of a 60 Hz display, without waiting for it. */
export function refreshDisplay() {
  const dueCallbacks = [...callbacks.values()];
  callbacks.clear();
  displayTime += 1000 / 60;
  dueCallbacks.forEach(callback => callback(displayTime));
}

export function refreshUntilIdle() {
  while (callbacks.size > 0) refreshDisplay();
}
