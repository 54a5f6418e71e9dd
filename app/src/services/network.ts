export interface NetworkMonitor {
  /** Calls back with whether our server can be reached, now and on each change. */
  watch(handler: (online: boolean) => void): () => void;
}
