import type { FileService } from '../../src/services/device/files';
import { AppError } from '../../src/utils/errors';

/** Keeps draft files in the Cache API, so that they survive a reload as they do on a phone. */
export async function createBrowserFiles(): Promise<FileService> {
  const cache = await caches.open('documents');
  const objectUrls = new Map<string, string>();

  async function readBlob(relativePath: string): Promise<Blob> {
    const response = await cache.match(`/${relativePath}`);
    if (!response)
      throw new AppError('file_missing', `relativePath (${relativePath}) does not exist`);
    return response.blob();
  }

  for (const request of await cache.keys()) {
    const relativePath = new URL(request.url).pathname.slice(1);
    objectUrls.set(relativePath, URL.createObjectURL(await readBlob(relativePath)));
  }

  return {
    async importFile(sourceUri, relativePath) {
      const blob = await (await fetch(sourceUri)).blob();
      await cache.put(`/${relativePath}`, new Response(blob));
      objectUrls.set(relativePath, URL.createObjectURL(blob));
      return blob.size;
    },
    getUri: relativePath => objectUrls.get(relativePath) ?? '',
    createFormPart: file => readBlob(file.relativePath),
    async deleteFile(relativePath) {
      await cache.delete(`/${relativePath}`);
    },
  };
}
