import { randomUUID } from 'node:crypto';

import type { CopyScope } from '@kvist/contract/documentation';
import { difference, isEqual, omit, pickBy } from 'es-toolkit';

import { applyAttachmentChange, type TaggedAttachment } from './copyAttachments';
import { insertEntryRow, updateEntryRow, type LogEntryRow, type SharedContent } from './entryRows';
import { logEntryAccess } from '../../access/learningLog';
import { lockEditableRecord, type EditableRecordAccess } from '../../access/recordAccess';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { recordAuditEvent } from '../audit/events';
import { saveRecordGoals } from '../goals/recordGoals';
import { restoreRecord, softDeleteRecord } from '../records/deletion';
import { claimRecordId } from '../records/idempotency';

/** What a blog post or log entry passes on to its copies. */
export interface CopySource {
  batchId: string;
  content: SharedContent;
  goalIds: string[];
  attachments: TaggedAttachment[];
  childQuote?: string;
  perChildNotes?: Record<string, string>;
}

/** A blog post has no `batchId` column: its own id is that of its copies. */
interface SourceRow {
  batchId?: string;
  deletedAt: string | null;
}

/** Locks the copies that the principal may edit, deleted ones too. */
function lockBatch(transaction: RequestContext, batchId: string): Promise<LogEntryRow[]> {
  return transaction
    .db('logEntries')
    .where({ batchId })
    .where(logEntryAccess.buildEditFilter(transaction))
    .orderBy('id')
    .forUpdate();
}

export async function lockCopies(
  transaction: RequestContext,
  batchId: string
): Promise<LogEntryRow[]> {
  return (await lockBatch(transaction, batchId)).filter(copy => !copy.deletedAt);
}

/** Creates a copy for each child in `ownerUserIds` who has none. */
export async function insertCopies(
  transaction: RequestContext,
  source: CopySource,
  ownerUserIds: string[]
): Promise<void> {
  const { batchId, content, childQuote, perChildNotes } = source;
  const existingOwnerIds = (await lockCopies(transaction, batchId)).map(copy => copy.ownerUserId);
  const copies = difference(ownerUserIds, existingOwnerIds).map(ownerUserId => ({
    id: randomUUID(),
    ownerUserId,
    perChildNote: perChildNotes?.[ownerUserId],
  }));
  for (const copy of copies) {
    await claimRecordId(transaction, logEntryAccess.type, copy.id);
    await insertEntryRow(transaction, { ...copy, ...content, batchId, childQuote });
    await applyAttachmentChange(transaction.db, copy, { before: [], after: source.attachments });
    await recordAuditEvent(transaction, 'log.create', copy.id);
  }
  const copyIds = copies.map(copy => copy.id);
  await saveRecordGoals(transaction, copyIds, source.goalIds);
}

/**
 * Repeats only what differs between `before` and `after`, so that a copy keeps its own edits. A text
 * that was edited in one copy is never replaced.
 */
export async function updateCopies(
  transaction: RequestContext,
  copies: LogEntryRow[],
  { before, after }: { before: CopySource; after: CopySource }
): Promise<void> {
  const changes = pickBy(after.content, (value, key) => !isEqual(value, before.content[key]));
  const attachmentChange = { before: before.attachments, after: after.attachments };
  for (const copy of copies) {
    const perChildNote = after.perChildNotes?.[copy.ownerUserId];
    await updateEntryRow(transaction, copy, { ...omit(changes, copy.ownTextNames), perChildNote });
    await applyAttachmentChange(transaction.db, copy, attachmentChange);
    await recordAuditEvent(transaction, 'log.update', copy.id);
  }
  if (!isEqual(before.goalIds, after.goalIds)) {
    const copyIds = copies.map(copy => copy.id);
    await saveRecordGoals(transaction, copyIds, after.goalIds);
  }
}

export async function deleteCopies(
  transaction: RequestContext,
  copies: LogEntryRow[]
): Promise<void> {
  for (const copy of copies) await softDeleteRecord(transaction, logEntryAccess, copy.id);
}

/** Deletes a blog post or log entry, and with `applyToCopies` its copies too. */
export function deleteDocumentation(
  context: RequestContext,
  access: EditableRecordAccess,
  { id, applyToCopies }: { id: string } & CopyScope
): Promise<void> {
  // Equal deletedAt values identify the records that were deleted together.
  const deletedAt = context.clock.getCurrentTime();
  const clock = { getCurrentTime: () => deletedAt };
  return runInTransaction({ ...context, clock }, async transaction => {
    const { batchId = id } = await lockEditableRecord<SourceRow>(transaction, access, id);
    await softDeleteRecord(transaction, access, id);
    if (applyToCopies) await deleteCopies(transaction, await lockCopies(transaction, batchId));
  });
}

/** Reverses `deleteDocumentation`. A copy that was deleted separately stays deleted. */
export function restoreDocumentation(
  context: RequestContext,
  access: EditableRecordAccess,
  { id, applyToCopies }: { id: string } & CopyScope
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const source = await lockEditableRecord<SourceRow>(transaction, access, id);
    await restoreRecord(transaction, access, id);
    if (!applyToCopies || !source.deletedAt) return;
    for (const copy of await lockBatch(transaction, source.batchId ?? id)) {
      if (copy.deletedAt === source.deletedAt) {
        await restoreRecord(transaction, logEntryAccess, copy.id);
      }
    }
  });
}
