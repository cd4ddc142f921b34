import type { Media } from '@kvist/contract/media';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { AppError } from '../../utils/errors';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
// File systems allow 255 bytes, and a character takes up to four.
const MAX_CACHED_NAME_LENGTH = 63;

export type RemoteDocument = Pick<Media, 'id' | 'url' | 'fileName' | 'mime'>;

export interface LocalDocument extends Pick<Media, 'fileName' | 'mime'> {
  uri: string;
}

interface RemoteFile extends Pick<Media, 'url' | 'fileName' | 'mime'> {
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface DocumentService {
  /** Returns the URI of the file that `downloadDocument` stored, if it still exists. */
  findCachedDocument(document: Pick<Media, 'id' | 'fileName'>): Promise<string | undefined>;
  /** Stores the document in the cache and returns its URI. */
  downloadDocument(document: RemoteDocument): Promise<string>;
  readBase64(uri: string): Promise<string>;
  openInAnotherApp(document: LocalDocument): Promise<void>;
  /** Opens the share sheet for a file made of `text`, such as a calendar event. */
  shareTextFile(file: { fileName: string; mime: string; text: string }): Promise<void>;
  /** Streams a response of any size to a file, and opens the share sheet for it. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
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
  const shortName = Array.from(fileName).slice(-MAX_CACHED_NAME_LENGTH).join('');
  return new File(directory, shortName.replace(/[/\\:*?"<>|%#[\]]|^\.+/g, '_'));
}

async function downloadDocument({ id, url, fileName }: RemoteDocument): Promise<string> {
  // On Android an interrupted download leaves a partial file, which must not count as cached.
  const partialFile = await File.downloadFileAsync(
    url,
    createCachedFile('partial', randomUUID())
  ).catch(error => {
    throw new AppError('network', `Cannot download id (${id}): ${error}`);
  });
  const file = createCachedFile(id, fileName);
  await partialFile.move(file, { overwrite: true });
  return file.uri;
}

export const expoDocuments: DocumentService = {
  async findCachedDocument({ id, fileName }) {
    const file = createCachedFile(id, fileName);
    return file.exists ? file.uri : undefined;
  },
  downloadDocument,
  readBase64: uri => new File(uri).base64(),
  async openInAnotherApp({ uri, fileName, mime }) {
    const openShareSheet = (): Promise<void> => Sharing.shareAsync(uri, { dialogTitle: fileName });
    if (Platform.OS !== 'android') return openShareSheet();
    // Rejects when no installed app can view the type.
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      // Without a type, Android derives one from the file's extension.
      type: mime === 'application/octet-stream' ? undefined : mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    }).catch(openShareSheet);
  },
  async shareTextFile({ fileName, mime, text }) {
    const file = createCachedFile('text', fileName);
    file.write(text);
    await Sharing.shareAsync(file.uri, { mimeType: mime });
  },
  async shareRemoteFile({ url, headers, signal, fileName, mime }) {
    const file = createCachedFile('shared', fileName);
    await File.downloadFileAsync(url, file, { headers, signal, idempotent: true }).catch(error => {
      if (file.exists) file.delete();
      throw new AppError('network', `Cannot download url (${url}): ${error}`);
    });
    await Sharing.shareAsync(file.uri, { mimeType: mime, dialogTitle: fileName });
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
