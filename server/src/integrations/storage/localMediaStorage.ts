import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { streamFile, type MediaStorage } from './mediaStorage';

export function createLocalMediaStorage(rootDirectory: string): MediaStorage {
  // Keys start with a random UUID, so their first two characters spread the files evenly.
  const getFilePath = (key: string): string => path.join(rootDirectory, key.slice(0, 2), key);

  return {
    async putObject(key, content) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      const writeObject = (data: Buffer | Readable): Promise<void> =>
        writeFile(filePath, data, { mode: 0o600, flush: true });
      await (Buffer.isBuffer(content) ? writeObject(content) : streamFile(content, writeObject));
    },
    async getObject(key) {
      const fileHandle = await open(getFilePath(key));
      return fileHandle.createReadStream();
    },
    deleteObject: key => rm(getFilePath(key), { force: true }),
  };
}
