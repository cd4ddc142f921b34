import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';

/** A file on disk, which a store reads as a stream. */
export interface FileContent {
  filePath: string;
  byteLength: number;
}

export interface MediaStorage {
  /** Resolves once the object is durable. */
  putObject(key: string, content: Buffer | FileContent): Promise<void>;
  getObject(key: string): Promise<Readable>;
  /** Succeeds when the object is already missing. */
  deleteObject(key: string): Promise<void>;
}

/** Closes the file even when `consumeStream` fails before it has read to the end. */
export async function streamFile(
  { filePath }: FileContent,
  consumeStream: (stream: Readable) => Promise<unknown>
): Promise<void> {
  const stream = createReadStream(filePath, { highWaterMark: 1024 * 1024 });
  try {
    await consumeStream(stream);
  } finally {
    stream.destroy();
  }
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
