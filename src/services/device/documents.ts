import type { Media } from '@kvist/contract/media';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export type RemoteDocument = Pick<Media, 'id' | 'url' | 'fileName' | 'mime'>;

export interface DocumentService {
  /** Downloads the document and opens the system's share sheet for it. */
  shareDocument(document: RemoteDocument): Promise<void>;
  /** Opens the share sheet for a file made of `text`, such as a calendar event. */
  shareTextFile(file: { fileName: string; mime: string; text: string }): Promise<void>;
  /** Downloads a photo as a data URI, the only image source that printing supports on iOS. */
  readPhotoDataUri(photo: Pick<Media, 'id' | 'url'>): Promise<string>;
  clearCache(): Promise<void>;
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'documents');
}

/** Returns a file in the cache that sign-out clears. */
export function createCachedFile(directoryName: string, fileName: string): File {
  const directory = new Directory(getCacheDirectory(), directoryName);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName.replace(/[/\\:*?"<>|%#[\]]|^\.+/g, '_'));
}

export const expoDocuments: DocumentService = {
  async shareDocument({ id, url, fileName }) {
    const file = await File.downloadFileAsync(url, createCachedFile(id, fileName), {
      idempotent: true,
    });
    await Sharing.shareAsync(file.uri, { dialogTitle: fileName });
  },
  async shareTextFile({ fileName, mime, text }) {
    const file = createCachedFile('text', fileName);
    file.write(text);
    await Sharing.shareAsync(file.uri, { mimeType: mime });
  },
  async readPhotoDataUri({ id, url }) {
    const file = await File.downloadFileAsync(url, createCachedFile('print', id), {
      idempotent: true,
    });
    const base64 = await file.base64();
    file.delete();
    return `data:image/jpeg;base64,${base64}`;
  },
  async clearCache() {
    const directory = getCacheDirectory();
    if (directory.exists) directory.delete();
  },
};
