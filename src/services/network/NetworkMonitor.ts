export interface NetworkMonitor {
  /** Calls `listener` with the current state once it is known, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
