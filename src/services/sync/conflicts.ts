import { mediaSchema } from '@kvist/contract/media';
import { z } from 'zod';

import { removeQueueItems, saveDraft } from './drafts';
import { listRecordItems, type SyncContext } from './syncContext';
import type { Attachment, Draft, QueueItem } from '../../types/sync';
import { toAttachment } from '../../utils/attachments';
import { mergeTextFields, pickTextFields, type TextFields } from '../../utils/conflicts';

/** What conflict resolution needs from a record of any type. */
export const remoteRecordSchema = z.looseObject({
  version: z.number(),
  media: z.array(mediaSchema).default([]),
});

export interface Conflict {
  /** The record's newest queue item. */
  item: QueueItem;
  remote: z.infer<typeof remoteRecordSchema>;
}

export function getConflictTexts({
  item,
  remote,
}: Conflict): Record<'local' | 'remote', TextFields> {
  const fieldNames = Object.keys(item.draft.values);
  return {
    local: pickTextFields(item.draft.values, fieldNames),
    remote: pickTextFields(remote, fieldNames),
  };
}

/** The local attachments, followed by those that the colleague added. */
function mergeAttachments({ item: { draft }, remote }: Conflict): Attachment[] {
  const knownIds = [...draft.baseMediaIds, ...draft.attachments.map(({ id }) => id)];
  const addedMedia = remote.media.filter(media => !knownIds.includes(media.id));
  return [...draft.attachments, ...addedMedia.map(toAttachment)];
}

function rebaseDraft(conflict: Conflict, texts: TextFields): Draft {
  const { item, remote } = conflict;
  return {
    ...item.draft,
    values: { ...item.draft.values, ...texts },
    attachments: mergeAttachments(conflict),
    baseVersion: remote.version,
    baseMediaIds: remote.media.map(media => media.id),
    updatedAt: new Date().toISOString(),
  };
}

async function replaceItemsWithDraft(context: SyncContext, draft: Draft): Promise<void> {
  await saveDraft(context, draft);
  await removeQueueItems(context, listRecordItems(context, draft.id));
}

/** Leaves the colleague's version on the server, and keeps the local one as a draft. */
export function keepRemoteVersion(context: SyncContext, conflict: Conflict): Promise<void> {
  return replaceItemsWithDraft(context, rebaseDraft(conflict, {}));
}

/** Saves a draft with the text and attachments of both versions, for the user to finish. */
export function mergeVersions(context: SyncContext, conflict: Conflict): Promise<void> {
  const { remote, local } = getConflictTexts(conflict);
  return replaceItemsWithDraft(context, rebaseDraft(conflict, mergeTextFields(remote, local)));
}

/** Queues the local version again, and keeps the colleague's text as a draft. */
export async function keepLocalVersion(context: SyncContext, conflict: Conflict): Promise<void> {
  const { item, remote } = conflict;
  const remoteDraft = rebaseDraft(conflict, getConflictTexts(conflict).remote);
  await saveDraft(context, { ...remoteDraft, baseVersion: remote.version + 1 });

  const draft = { ...rebaseDraft(conflict, {}), updatedAt: item.draft.updatedAt };
  const body: QueueItem['body'] = { ...item.body, version: remote.version };
  for (const fieldName of ['mediaIds', 'attachmentIds']) {
    if (fieldName in body) body[fieldName] = draft.attachments.map(({ id }) => id);
  }
  await context.queue.saveItem({ ...item, draft, body, state: 'queued', errorCode: undefined });
  await removeQueueItems(
    context,
    listRecordItems(context, draft.id).filter(({ id }) => id !== item.id)
  );
}
