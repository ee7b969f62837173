/** Reports whether the app is in the foreground, where the OS does not limit its running time. */
export interface AppStateMonitor {
  isInForeground(): boolean;
  /** Calls `callback` when `isInForeground` changes. Returns a function that unsubscribes. */
  subscribeToChanges(callback: () => void): () => void;
}
