export interface AppLifecycle {
  isInForeground(): boolean;
  /** Returns the unsubscribe function. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}
