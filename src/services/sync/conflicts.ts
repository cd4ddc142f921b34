import { mediaSchema } from '@kvist/contract/media';
import { difference } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { removeQueueItems, saveDraft } from './drafts';
import { listRecordItems, type SyncContext } from './syncContext';
import type { Attachment, Draft, QueueItem } from '../../types/sync';
import { toAttachment, toAttachmentDetails } from '../../utils/attachments';
import { mergeSettings, pickSettings, type RecordSettings } from '../../utils/conflictSettings';
import { mergeTextFields, pickTextFields, type TextFields } from '../../utils/conflictTexts';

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

export function getConflictSettings({
  item,
  remote,
}: Conflict): Record<'local' | 'remote', RecordSettings> {
  const fieldNames = Object.keys(item.draft.values);
  return {
    local: pickSettings(item.draft.values, fieldNames),
    remote: pickSettings(remote, fieldNames),
  };
}

/** The local attachments without those that the colleague removed, then those that they added. */
function mergeAttachments({ item: { draft }, remote }: Conflict): Attachment[] {
  const removedIds = difference(
    draft.baseMediaIds,
    remote.media.map(({ id }) => id)
  );
  const knownIds = [...draft.baseMediaIds, ...draft.attachments.map(({ id }) => id)];
  const addedMedia = remote.media.filter(media => !knownIds.includes(media.id));
  return [
    ...draft.attachments.filter(({ id }) => !removedIds.includes(id)),
    ...addedMedia.map(toAttachment),
  ];
}

/** The fields that at most one of the two versions has changed, with that version's value. */
function pickUncontestedFields({ item: { draft }, remote }: Conflict): Draft['values'] {
  const baseRecord = remoteRecordSchema.safeParse(draft.baseRecord).data;
  if (baseRecord?.version !== draft.baseVersion) return {};
  const fieldNames = Object.keys(draft.values);
  const [baseFields, localFields, remoteFields] = [baseRecord, draft.values, remote].map(
    (values): Draft['values'] => ({
      ...pickTextFields(values, fieldNames),
      ...pickSettings(values, fieldNames),
    })
  );
  const fields: Draft['values'] = {};
  for (const [name, baseValue] of Object.entries(baseFields)) {
    if (isEqual(localFields[name], baseValue)) fields[name] = remoteFields[name];
    else if (isEqual(remoteFields[name], baseValue)) fields[name] = localFields[name];
  }
  return fields;
}

function rebaseDraft(conflict: Conflict, changes: Draft['values']): Draft {
  const { item, remote } = conflict;
  return {
    ...item.draft,
    values: { ...item.draft.values, ...changes },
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
  return replaceItemsWithDraft(context, { ...rebaseDraft(conflict, {}), isUnchosenVersion: true });
}

/** Saves a draft with the text and attachments of both versions, for the user to finish. */
export function mergeVersions(context: SyncContext, conflict: Conflict): Promise<void> {
  const texts = getConflictTexts(conflict);
  const settings = getConflictSettings(conflict);
  const changes = {
    ...mergeTextFields(texts.remote, texts.local),
    ...mergeSettings(settings.remote, settings.local),
    ...pickUncontestedFields(conflict),
  };
  return replaceItemsWithDraft(context, rebaseDraft(conflict, changes));
}

/** Queues the local version again, and keeps the colleague's version as a draft. */
export async function keepLocalVersion(context: SyncContext, conflict: Conflict): Promise<void> {
  const { item, remote } = conflict;
  const remoteDraft = rebaseDraft(conflict, {
    ...getConflictTexts(conflict).remote,
    ...getConflictSettings(conflict).remote,
  });
  await saveDraft(context, {
    ...remoteDraft,
    baseVersion: remote.version + 1,
    isUnchosenVersion: true,
  });

  const draft = { ...rebaseDraft(conflict, {}), updatedAt: item.draft.updatedAt };
  const body: QueueItem['body'] = { ...item.body, version: remote.version };
  for (const fieldName of ['mediaIds', 'attachmentIds']) {
    if (fieldName in body) body[fieldName] = draft.attachments.map(({ id }) => id);
  }
  if ('photoTags' in body) Object.assign(body, toAttachmentDetails(draft.attachments));
  await context.queue.saveItem({ ...item, draft, body, state: 'queued', errorCode: undefined });
  await removeQueueItems(
    context,
    listRecordItems(context, draft.id).filter(({ id }) => id !== item.id)
  );
}
