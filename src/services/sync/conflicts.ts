import { mediaSchema, type Media } from '@kvist/contract/media';
import { difference } from 'es-toolkit/array';
import { pick, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { isUnapplied, removeQueueItems, saveDraft } from './drafts';
import { listRecordItems, type SyncContext } from './syncContext';
import type { Attachment } from '../../types/attachments';
import type { Draft, QueueItem } from '../../types/sync';
import { toAttachment, toAttachmentDetails } from '../../utils/attachments';
import {
  DISTRIBUTION_SETTING_NAMES,
  mergeSettings,
  pickSettings,
  type RecordSettings,
} from '../../utils/conflictSettings';
import {
  mergePlainText,
  mergeTextFields,
  pickTextFields,
  type TextFields,
} from '../../utils/conflictTexts';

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

/** The record's newest item, based on the attachments that the server had before the refused one. */
export function findConflictItem(context: SyncContext, recordId: string): QueueItem | undefined {
  const items = listRecordItems(context, recordId);
  const item = items.at(-1);
  if (!item) return undefined;
  const { baseMediaIds } = (items.find(isUnapplied) ?? item).draft;
  return { ...item, draft: { ...item.draft, baseMediaIds } };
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

/** Decides a caption that both versions have changed. */
type CaptionResolver = (remote: string, local: string) => string;

const pickRemoteCaption: CaptionResolver = remote => remote;
const pickLocalCaption: CaptionResolver = (_remote, local) => local;

function rebaseAttachment(
  local: Attachment,
  media: Media,
  resolveCaption: CaptionResolver
): Attachment {
  const remote = toAttachment(media);
  const baseCaption = local.media?.caption ?? '';
  let { caption } = local;
  if (local.caption === baseCaption) caption = remote.caption;
  else if (remote.caption !== baseCaption) caption = resolveCaption(remote.caption, local.caption);
  const { taggedChildIds } = local.seenChildIds ? local : remote;
  return { ...local, media, caption, taggedChildIds };
}

function listAddedAttachments({ item: { draft }, remote }: Conflict): Attachment[] {
  const knownIds = [...draft.baseMediaIds, ...draft.attachments.map(({ id }) => id)];
  return remote.media.filter(media => !knownIds.includes(media.id)).map(toAttachment);
}

/** The attachments that the local version would publish without its author having been asked. */
export function listUnconfirmedAttachments(conflict: Conflict): Attachment[] {
  const { body, draft } = conflict.item;
  if ((body.status ?? conflict.remote.status) === 'draft') return [];
  // A request without a status was saved as a draft, which the colleague has since published.
  const wasSavedAsDraft = !body.status && conflict.remote.status === 'published';
  return [...listAddedAttachments(conflict), ...(wasSavedAsDraft ? draft.attachments : [])];
}

/** The local attachments without those that the colleague removed, then those that they added. */
function mergeAttachments(conflict: Conflict, resolveCaption: CaptionResolver): Attachment[] {
  const {
    item: { draft },
    remote,
  } = conflict;
  const removedIds = difference(
    draft.baseMediaIds,
    remote.media.map(({ id }) => id)
  );
  const keptAttachments = draft.attachments
    .filter(({ id }) => !removedIds.includes(id))
    .map(attachment => {
      const media = remote.media.find(({ id }) => id === attachment.id);
      return media ? rebaseAttachment(attachment, media, resolveCaption) : attachment;
    });
  return [...keptAttachments, ...listAddedAttachments(conflict)];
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

/** Never widens the local audience, since the user was asked about photos for that audience only. */
function mergeDistribution(conflict: Conflict): Draft['values'] {
  const { local, remote } = getConflictSettings(conflict);
  const settings: Draft['values'] = {
    ...mergeSettings(remote, local),
    ...pickUncontestedFields(conflict),
  };
  if (local.audience === 'group') settings.audience = 'group';
  return pick(settings, DISTRIBUTION_SETTING_NAMES);
}

function rebaseDraft(
  conflict: Conflict,
  changes: Draft['values'],
  resolveCaption = pickLocalCaption
): Draft {
  const { item, remote } = conflict;
  return {
    ...item.draft,
    values: { ...item.draft.values, ...changes },
    attachments: mergeAttachments(conflict, resolveCaption),
    baseVersion: remote.version,
    baseRecord: remote,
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
  return replaceItemsWithDraft(context, rebaseDraft(conflict, changes, mergePlainText));
}

/**
 * Queues the local version again, and keeps the colleague's version as a draft. The colleague's
 * changes to who reads the record stay in effect.
 */
export async function keepLocalVersion(context: SyncContext, conflict: Conflict): Promise<void> {
  const { item, remote } = conflict;
  const remoteValues = {
    ...getConflictTexts(conflict).remote,
    ...getConflictSettings(conflict).remote,
  };
  await saveDraft(context, {
    ...rebaseDraft(conflict, remoteValues, pickRemoteCaption),
    baseVersion: remote.version + 1,
    isUnchosenVersion: true,
  });

  const distribution = mergeDistribution(conflict);
  const draft = { ...rebaseDraft(conflict, distribution), updatedAt: item.draft.updatedAt };
  const body: QueueItem['body'] = { ...item.body, ...distribution, version: remote.version };
  for (const fieldName of ['mediaIds', 'attachmentIds']) {
    if (fieldName in body) body[fieldName] = draft.attachments.map(({ id }) => id);
  }
  Object.assign(
    body,
    pickBy(toAttachmentDetails(draft.attachments), (_, name) => name in body)
  );
  await context.queue.saveItem({ ...item, draft, body, state: 'queued', errorCode: undefined });
  await removeQueueItems(
    context,
    listRecordItems(context, draft.id).filter(({ id }) => id !== item.id)
  );
}
