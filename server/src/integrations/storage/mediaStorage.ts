import type { Readable } from 'node:stream';

export interface MediaStorage {
  /** Resolves once the object is durable. Without `byteLength`, S3 buffers a stream in memory. */
  putObject(key: string, content: Buffer | Readable, byteLength?: number): Promise<void>;
  getObject(key: string): Promise<Readable>;
  /** Succeeds when the object is already missing. */
  deleteObject(key: string): Promise<void>;
}

/** Any failure of the store. A missing object counts too: its volume can be unmounted. */
export class MediaStorageError extends Error {
  override readonly name = 'MediaStorageError';
  readonly code: string;

  constructor(cause: NodeJS.ErrnoException) {
    super(`Media storage failed: ${cause.message}`, { cause });
    this.code = cause.code ?? cause.name;
  }
}
