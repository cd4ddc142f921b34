import { z } from 'zod';

import type { SyncContext } from './syncContext';
import type { QueueItem } from '../../types/sync';
import { getErrorStatus } from '../../utils/errors';
import { uploadMedia } from '../api/uploadMedia';

// A record or an empty 204. A captive portal's 200 with HTML must not count as an acknowledgement.
const acknowledgementSchema = z.union([z.object({}), z.literal('')]);

/** One run of one queue item. It ends when the item is replaced or removed, or the queue stops. */
export interface SendAttempt {
  signal: AbortSignal;
  getItem(): QueueItem;
  /** Throws when the attempt has ended, so that it cannot overwrite a newer item. */
  updateItem(changes: Partial<QueueItem>): Promise<void>;
  reportProgress(fraction: number): void;
}

async function uploadFiles({ api, files }: SyncContext, attempt: SendAttempt): Promise<void> {
  const { attachments, scope } = attempt.getItem().draft;
  for (const [index, attachment] of attachments.entries()) {
    const { uploadedMediaIds } = attempt.getItem();
    const { id, localFile } = attachment;
    if (!localFile || uploadedMediaIds.includes(id)) continue;
    await uploadMedia(api, files, {
      attachment,
      localFile,
      scope,
      signal: attempt.signal,
      onProgress: fraction => attempt.reportProgress((index + fraction) / attachments.length),
    });
    await attempt.updateItem({ uploadedMediaIds: [...uploadedMediaIds, id] });
  }
}

async function uploadAndSend(context: SyncContext, attempt: SendAttempt): Promise<void> {
  await uploadFiles(context, attempt);
  attempt.reportProgress(1);
  // Stored before sending: from here on, the server may have applied the request.
  await attempt.updateItem({ state: 'attempted' });
  const { method, path, body, draft } = attempt.getItem();
  await context.api.sendRequest({
    method,
    path,
    body,
    scope: draft.scope,
    schema: acknowledgementSchema,
    signal: attempt.signal,
  });
}

async function listStoredMediaIds({ api }: SyncContext, item: QueueItem): Promise<string[]> {
  const storedIds: string[] = [];
  for (const id of item.uploadedMediaIds) {
    try {
      await api.sendRequest({ path: `/media/${id}`, scope: item.draft.scope });
      storedIds.push(id);
    } catch (error) {
      if (getErrorStatus(error) !== 404) throw error;
    }
  }
  return storedIds;
}

/** Uploads the item's files, then sends its request. */
export async function sendQueueItem(context: SyncContext, attempt: SendAttempt): Promise<void> {
  try {
    await uploadAndSend(context, attempt);
  } catch (error) {
    if (getErrorStatus(error) !== 404) throw error;
    // The server purges uploads that stay unattached. Upload those again and retry once.
    const uploadedMediaIds = await listStoredMediaIds(context, attempt.getItem());
    if (uploadedMediaIds.length === attempt.getItem().uploadedMediaIds.length) throw error;
    await attempt.updateItem({ uploadedMediaIds });
    await uploadAndSend(context, attempt);
  }
}
