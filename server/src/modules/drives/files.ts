import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@kvist/contract/common';
import type {
  DriveImport,
  DriveItem,
  DriveItemQuery,
  DriveProviderName,
} from '@kvist/contract/drives';
import { MAX_ATTACHMENT_BYTES, MAX_FILE_NAME_LENGTH } from '@kvist/contract/limits';
import type { Media } from '@kvist/contract/media';

import { runWithAccessToken } from './tokens';
import type { RequestContext } from '../../context';
import type { CreateResult } from '../../http/router';
import type { DriveFile } from '../../integrations/drives/driveProvider';
import { createFileTooLargeError } from '../media/multipart';
import { createMedia } from '../media/service';

const MAX_SKIPPED_PAGE_COUNT = 5;

/** Skips the empty pages that providers can return, which the app would show as "no files". */
export function listDriveItems(
  context: RequestContext,
  provider: DriveProviderName,
  query: DriveItemQuery
): Promise<Page<DriveItem>> {
  return runWithAccessToken(context, provider, async (drive, accessToken) => {
    let page = await drive.listItems(accessToken, query);
    for (let skippedCount = 0; skippedCount < MAX_SKIPPED_PAGE_COUNT; skippedCount += 1) {
      if (page.items.length > 0 || !page.nextCursor) break;
      page = await drive.listItems(accessToken, { ...query, cursor: page.nextCursor });
    }
    return page;
  });
}

/** Checks the declared size before the download, and the actual size during it. */
async function* downloadWithinLimit(file: DriveFile): AsyncIterable<Uint8Array> {
  if ((file.bytes ?? 0) > MAX_ATTACHMENT_BYTES) throw createFileTooLargeError();
  let receivedBytes = 0;
  for await (const chunk of file.download()) {
    receivedBytes += chunk.length;
    if (receivedBytes > MAX_ATTACHMENT_BYTES) throw createFileTooLargeError();
    yield chunk;
  }
}

/** Copies a drive file to the caller's media, with the same checks as an upload. */
export function importDriveFile(
  context: RequestContext,
  provider: DriveProviderName,
  { id, fileId }: DriveImport
): Promise<CreateResult<Media>> {
  return runWithAccessToken(context, provider, async (drive, accessToken) => {
    const file = await drive.getFile(accessToken, fileId);
    // The end of a long name is kept, because it holds the extension.
    const fileName = file.fileName.normalize().slice(-MAX_FILE_NAME_LENGTH).toWellFormed();
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'kvist-drive-'));
    try {
      const filePath = path.join(temporaryDirectory, 'download');
      await writeFile(filePath, downloadWithinLimit(file));
      return await createMedia(context, { id, fileName, source: 'drive' }, filePath);
    } finally {
      await rm(temporaryDirectory, { recursive: true, force: true });
    }
  });
}
