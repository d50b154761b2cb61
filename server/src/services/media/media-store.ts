/** Holds immutable objects, which are already encrypted when they get here. It keeps no buffer that it takes or gives. */
export interface MediaStore {
  /** Stores the parts end to end, and resolves once the object is durable. */
  put(key: string, parts: readonly Uint8Array[]): Promise<void>;
  /** Null when there is no such object. */
  get(key: string): Promise<Uint8Array | null>;
  /** Deleting what is not there succeeds. */
  delete(key: string): Promise<void>;
}

/** The store is full, failing or out of reach. Its callers raise this, so a store need not. */
export class MediaStoreError extends Error {
  constructor(cause: unknown) {
    super(`The media store failed: ${String(cause)}`, { cause });
  }
}
