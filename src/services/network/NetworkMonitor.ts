export interface NetworkMonitor {
  /** Calls `listener` with the current state once it is known, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Reads the state from the system, notifies the listeners and resolves to true when online. */
  refresh(): Promise<boolean>;
}
