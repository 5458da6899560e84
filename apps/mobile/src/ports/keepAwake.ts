export interface KeepAwakePort {
  /** Keeps the screen on until the returned function is called. `tag` identifies the caller. */
  acquireLock(tag: string): () => void;
}
