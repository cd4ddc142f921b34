import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';

import { ZipArchive } from 'archiver';
import { uniqBy } from 'es-toolkit';

import { renderArchivePage } from './renderArchivePage';
import { isRecordList, type Archive, type ArchiveAttachment, type ArchiveRecord } from './types';
import { queryRows } from '../../../db/query';
import { getStorageKey } from '../../media/service';
import type { MediaContext } from '../../retention/media';

// File systems allow 255 bytes, and a character takes up to four.
const MAX_FILE_NAME_LENGTH = 56;

/** Keeps the end of `name`, where its extension is, in characters that every file system allows. */
export function toSafeFileName(name: string): string {
  const safeName = name.normalize().replace(/[^\p{L}\p{N}._-]/gu, '_');
  return Array.from(safeName).slice(-MAX_FILE_NAME_LENGTH).join('');
}

function listAttachments(records: ArchiveRecord[]): ArchiveAttachment[] {
  return records.flatMap(({ attachments = [], ...fields }) => [
    ...attachments,
    ...Object.values(fields).filter(isRecordList).flatMap(listAttachments),
  ]);
}

/** Every image is stored as JPEG, whatever its uploaded name says. */
function getFilePath({ kind, fileName }: ArchiveAttachment, index: number): string {
  const name = kind === 'image' ? fileName.replace(/(\.\w+)?$/, '.jpg') : fileName;
  return `files/${String(index + 1).padStart(4, '0')}-${toSafeFileName(name)}`;
}

/**
 * Streams `index.html`, `data.json` and the full-size files to `destination` as a ZIP, with one
 * file open at a time. A failure destroys `destination`, so a partial ZIP never looks complete.
 */
export async function writeArchive(
  { db, mediaStorage }: MediaContext,
  archive: Archive,
  destination: Writable
): Promise<void> {
  const attachments = uniqBy(
    listAttachments(Object.values(archive.sections).flat()),
    ({ id }) => id
  );
  const pathByMediaId = Object.fromEntries(
    attachments.map((attachment, index) => [attachment.id, getFilePath(attachment, index)])
  );
  const media = await queryRows<{ id: string; storageRef: string; createdAt: string }>(
    db,
    'select id, storage_ref, created_at from media where id = any(:ids)',
    { ids: Object.keys(pathByMediaId) }
  );

  // Photos are already compressed.
  const zip = new ZipArchive({ zlib: { level: 1 } });
  zip.append(renderArchivePage(archive, pathByMediaId), { name: 'index.html' });
  zip.append(JSON.stringify({ ...archive.sections, pathByMediaId }, null, 2), {
    name: 'data.json',
  });
  const outputPromise = pipeline(zip, destination);

  async function appendMedia(): Promise<void> {
    for (const { id, storageRef, createdAt } of media) {
      const content = await mediaStorage.getObject(getStorageKey(storageRef, 'full'));
      // archiver neither forwards a source's error nor closes the source when the output fails.
      const entryPromise = Promise.all([once(zip, 'entry'), finished(content)]);
      zip.append(content, { name: pathByMediaId[id], date: createdAt });
      await Promise.race([entryPromise, outputPromise]).finally(() => content.destroy());
    }
    await zip.finalize();
  }

  await Promise.all([outputPromise, appendMedia().catch(error => zip.destroy(error))]);
}
