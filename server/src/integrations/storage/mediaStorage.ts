import type { Readable } from 'node:stream';

export interface MediaStorage {
  /** Resolves once the object is durable. */
  putObject(key: string, content: Buffer | Readable): Promise<void>;
  getObject(key: string): Promise<Readable>;
  /** Succeeds when the object is already missing. */
  deleteObject(key: string): Promise<void>;
}
