import type { PublicationStatus } from '@kvist/contract/common';
import { randomUUID } from 'expo-crypto';

import { deleteUnusedFiles } from './localFiles';
import { listRecordItems, type SyncContext } from './syncContext';
import type { Draft, QueueItem, SyncRequest } from '../../types/sync';

export interface SubmitOptions {
  /** `baseVersion` is the version that the request will find on the server; null to create. */
  buildRequest: (baseVersion: number | null) => SyncRequest;
  /** Defaults to the record id. Messages use their thread's id. */
  orderingKey?: string;
}

/** Builds the POST that creates a record, or the PATCH that edits `baseVersion` of it. */
export function buildRecordRequest(
  collectionPath: string,
  { id, ...fields }: { id: string } & Record<string, unknown>,
  baseVersion: number | null
): SyncRequest {
  if (baseVersion === null)
    return { method: 'post', path: collectionPath, body: { id, ...fields } };
  return {
    method: 'patch',
    path: `${collectionPath}/${id}`,
    body: { ...fields, version: baseVersion },
  };
}

/**
 * An edit omits status draft, so that a colleague's publication is a conflict that can be resolved.
 * After the author's own publication it keeps it, so that the server refuses the unfinished edit.
 */
export function getRequestStatus(
  { baseVersion, mayBePublished }: Draft<unknown>,
  status: PublicationStatus
): PublicationStatus | undefined {
  return status === 'draft' && baseVersion !== null && !mayBePublished ? undefined : status;
}

type DraftBase = Pick<Draft, 'baseVersion' | 'baseMediaIds'>;

function getBase({ baseVersion, baseMediaIds }: Draft): DraftBase {
  return { baseVersion, baseMediaIds };
}

/** The base of an edit that follows `item`. */
function getResultingBase({ draft }: QueueItem): DraftBase {
  return {
    baseVersion: (draft.baseVersion ?? 0) + 1,
    baseMediaIds: draft.attachments.map(({ id }) => id),
  };
}

/** True when the server is known not to have applied the item. */
export function isUnapplied(item: Pick<QueueItem, 'state'>): boolean {
  return item.state === 'queued' || item.state === 'rejected';
}

/** Returns the newest local content of a record: its draft, or else its last queue item. */
export function findEditableDraft(context: SyncContext, recordId: string): Draft | undefined {
  const lastItem = listRecordItems(context, recordId).pop();
  const queuedDraft = lastItem && { ...lastItem.draft, ...getResultingBase(lastItem) };
  return context.drafts.findItem(recordId) ?? queuedDraft;
}

export async function saveDraft(context: SyncContext, draft: Draft): Promise<void> {
  const previousAttachments = context.drafts.findItem(draft.id)?.attachments ?? [];
  await context.drafts.saveItem(draft);
  await deleteUnusedFiles(context, previousAttachments);
}

export async function deleteDraft(context: SyncContext, recordId: string): Promise<void> {
  const attachments = context.drafts.findItem(recordId)?.attachments ?? [];
  await context.drafts.removeItem(recordId);
  await deleteUnusedFiles(context, attachments);
}

export async function removeQueueItems(context: SyncContext, items: QueueItem[]): Promise<void> {
  await Promise.all(items.map(item => context.queue.removeItem(item.id)));
  await deleteUnusedFiles(
    context,
    items.flatMap(item => item.draft.attachments)
  );
}

/**
 * Moves a draft to the queue. It replaces the record's items that the server has not applied, and
 * follows those that it may have.
 */
export async function submitDraft(
  context: SyncContext,
  draft: Draft,
  { buildRequest, orderingKey = draft.id }: SubmitOptions
): Promise<void> {
  const recordItems = listRecordItems(context, draft.id);
  const [replacedItem, ...laterItems] = recordItems.filter(isUnapplied);
  const precedingItem = recordItems.filter(item => !isUnapplied(item)).pop();

  let base = getBase(draft);
  if (replacedItem) base = getBase(replacedItem.draft);
  else if (precedingItem) base = getResultingBase(precedingItem);

  const request = buildRequest(base.baseVersion);
  const mayBePublished = draft.mayBePublished || request.body.status === 'published';
  const lastSequence = Math.max(0, ...context.queue.listItems().map(item => item.sequence));
  // Reusing the replaced item's key makes the replacement one atomic write.
  await context.queue.saveItem({
    ...request,
    formatVersion: 1,
    id: replacedItem?.id ?? randomUUID(),
    sequence: replacedItem?.sequence ?? lastSequence + 1,
    orderingKey,
    draft: { ...draft, ...base, mayBePublished },
    uploadedMediaIds: recordItems.flatMap(item => item.uploadedMediaIds),
    state: 'queued',
  });
  await removeQueueItems(context, laterItems);
  await deleteDraft(context, draft.id);
  await deleteUnusedFiles(context, replacedItem?.draft.attachments ?? []);
}

/** Turns the record's unapplied queue items back into a draft, which also aborts their upload. */
export async function cancelSubmission(context: SyncContext, recordId: string): Promise<void> {
  const items = listRecordItems(context, recordId).filter(isUnapplied);
  const draft = findEditableDraft(context, recordId);
  if (items.length === 0 || !draft) return;
  // Started together, so that the queue cannot send an item between the two writes.
  await Promise.all([
    saveDraft(context, { ...draft, ...getBase(items[0].draft) }),
    removeQueueItems(context, items),
  ]);
}

export async function discardRecord(context: SyncContext, recordId: string): Promise<void> {
  await removeQueueItems(context, listRecordItems(context, recordId));
  await deleteDraft(context, recordId);
}

/** Deletes the drafts left behind when the app was killed in the middle of `submitDraft`. */
export async function deleteSubmittedDrafts(context: SyncContext): Promise<void> {
  for (const { draft } of context.queue.listItems()) {
    const storedDraft = context.drafts.findItem(draft.id);
    if (storedDraft?.updatedAt === draft.updatedAt) await deleteDraft(context, draft.id);
  }
}
