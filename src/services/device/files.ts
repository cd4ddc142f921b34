import { File, Paths } from 'expo-file-system';

import type { LocalFile } from '../../types/attachments';
import { AppError } from '../../utils/errors';

/** A file from the camera, a picker or another app, at a URI that may be temporary. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string;
  bytes?: number;
}

/** Files in the app's document directory, addressed by relative path. */
export interface FileService {
  /** Copies the file and returns its size in bytes. */
  importFile(sourceUri: string, relativePath: string): Promise<number>;
  getUri(relativePath: string): string;
  createFormPart(file: LocalFile): Promise<Blob>;
  deleteFile(relativePath: string): Promise<void>;
}

function getFile(relativePath: string): File {
  return new File(Paths.document, relativePath);
}

/** Deletes a camera's or picker's temporary copy, so that no child's photo is left in the cache. */
export function deleteIfTemporary(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

export const expoFiles: FileService = {
  async importFile(sourceUri, relativePath) {
    const destination = getFile(relativePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination);
    deleteIfTemporary(sourceUri);
    return destination.size;
  },
  getUri: relativePath => getFile(relativePath).uri,
  async createFormPart({ relativePath, mime }) {
    const file = getFile(relativePath);
    if (!file.exists)
      throw new AppError('file_missing', `relativePath (${relativePath}) does not exist`);
    // React Native's FormData streams a { uri } part from disk; the DOM types know only Blob.
    return { uri: file.uri, name: 'upload', type: mime } as unknown as Blob;
  },
  async deleteFile(relativePath) {
    const file = getFile(relativePath);
    if (file.exists) file.delete();
  },
};
