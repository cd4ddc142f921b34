import type { CopyScope } from '@kvist/contract/documentation';
import { hasSharedQuote } from '@kvist/contract/learningLog';
import type {
  LogEntry,
  LogEntryBatchCreate,
  LogEntryCreate,
  LogEntryUpdate,
} from '@kvist/contract/learningLog';
import { isStaffRole } from '@kvist/contract/roles';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';
import { difference, intersection, sortBy, union } from 'es-toolkit';

import {
  applyBatchChange,
  listBatchEntries,
  loadBatchSource,
  loadEntrySource,
  requireContent,
} from './batches';
import { deleteDocumentation } from './copies';
import {
  insertEntryRow,
  listEditedTextNames,
  pickSharedContent,
  updateEntryRow,
  type LogEntryRow,
} from './entryRows';
import { logEntryNotification } from './notifications';
import { getLogEntry } from './queries';
import {
  canEditContent,
  isChildOnStaffDevice,
  logEntryAccess,
  requireFieldAccess,
} from '../../access/learningLog';
import { lockEditableRecord } from '../../access/recordAccess';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ConflictError, ForbiddenError, NotFoundError, ValidationError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { saveRecordGoals } from '../goals/recordGoals';
import { saveAttachments } from '../media/attachments';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { renewPhotoPublication } from '../photoPermission/publications';
import { resolvePlanId } from '../plans/links';
import { claimRecordId, claimRecordVersion } from '../records/idempotency';

type PublicationState = Pick<LogEntry, 'id' | 'status' | 'isAwaitingApproval'>;

function validateInput(
  { clock, principal }: RequestContext,
  input: Pick<LogEntryUpdate, 'occurredOn' | 'childQuote' | 'ownerUserIds'>
): void {
  requireFieldAccess(principal, input);
  if (hasSharedQuote(input)) {
    const message = 'Expected no childQuote with several ownerUserIds';
    throw new ValidationError({ childQuote: message }, 'shared_quote');
  }
  // One day of tolerance for a device clock that runs ahead.
  const latestDate = addDaysToDate(toSchoolDate(clock.getCurrentTime()), 1);
  if (input.occurredOn && input.occurredOn > latestDate) {
    const message = `occurredOn (${input.occurredOn}) must not be in the future`;
    throw new ValidationError({ occurredOn: message }, 'occurred_in_future');
  }
}

function listReleasedIds(entries: PublicationState[]): string[] {
  return entries
    .filter(entry => entry.status === 'published' && !entry.isAwaitingApproval)
    .map(entry => entry.id);
}

/** Checks the written entries, and notifies about those that families can read from now on. */
async function completeWrite(
  transaction: RequestContext,
  entries: LogEntry[],
  previousStates: PublicationState[] = []
): Promise<void> {
  requireContent(entries);
  for (const id of difference(listReleasedIds(entries), listReleasedIds(previousStates))) {
    await enqueueNotification(transaction, logEntryNotification, id);
  }
}

async function insertLogEntry(
  transaction: RequestContext,
  input: LogEntryCreate,
  perChildNote?: string
): Promise<void> {
  const { clock, principal } = transaction;
  const { id, ownerUserId, childQuote, occurredOn = toSchoolDate(clock.getCurrentTime()) } = input;
  validateInput(transaction, input);
  const planId = await resolvePlanId(transaction, input.planId);
  await insertEntryRow(transaction, {
    ...pickSharedContent({ ...input, occurredOn, planId }),
    id,
    batchId: id,
    ownerUserId,
    childQuote,
    perChildNote,
    isAwaitingApproval: isChildOnStaffDevice(principal) && input.mediaIds.length > 0,
  });
  await saveRecordGoals(transaction, [id], input.goalIds);
  await saveAttachments(transaction, id, { ...input, audienceGroupIds: [] });
  await recordAuditEvent(transaction, 'log.create', id);
}

export function createLogEntry(
  context: RequestContext,
  input: LogEntryCreate
): Promise<CreateResult<LogEntry>> {
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, logEntryAccess.type, input.id);
    if (isNew) await insertLogEntry(transaction, input);
    const entry = await getLogEntry(transaction, input.id, logEntryAccess.buildEditFilter(context));
    if (isNew) await completeWrite(transaction, [entry]);
    return { record: entry, isNew };
  });
}

/** The first child's entry gets `input.id`, and the other children get copies of it. */
export function createLogEntryBatch(
  context: RequestContext,
  input: LogEntryBatchCreate
): Promise<CreateResult<LogEntry[]>> {
  const { id, ownerUserIds, perChildNotes } = input;
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, logEntryAccess.type, id);
    if (isNew) {
      const [ownerUserId] = ownerUserIds;
      await insertLogEntry(transaction, { ...input, ownerUserId }, perChildNotes[ownerUserId]);
      await applyBatchChange(transaction, id, input);
    }
    const entries = await listBatchEntries(transaction, id);
    if (isNew) await completeWrite(transaction, entries);
    return { record: sortBy(entries, [entry => ownerUserIds.indexOf(entry.ownerUserId)]), isNew };
  });
}

async function applyLogEntryUpdate(
  transaction: RequestContext,
  row: LogEntryRow,
  update: LogEntryUpdate
): Promise<void> {
  const { id } = row;
  const { status, title, body, staffNote, occurredOn, childQuote, ownerUserIds } = update;
  validateInput(transaction, update);
  if (row.status === 'published' && status === 'draft') {
    throw new ConflictError('already_published', `id (${id}) cannot return to status draft`);
  }
  const previousStates = await transaction
    .db('logEntries')
    .where({ batchId: row.batchId })
    .select('id', 'status', 'isAwaitingApproval');
  const before = await (ownerUserIds ? loadBatchSource : loadEntrySource)(transaction, id);
  const storedMediaIds = before.attachments.map(attachment => attachment.mediaId);
  const hasNewMedia = difference(update.mediaIds ?? [], storedMediaIds).length > 0;
  const isShared = update.applyToCopies || ownerUserIds !== undefined;
  const editedNames = listEditedTextNames(row, update);
  const [ownName] = intersection(editedNames, row.ownTextNames);
  if (isShared && ownName) {
    throw new ConflictError('own_text', `${ownName} of id (${id}) was written for this log alone`);
  }

  await updateEntryRow(transaction, row, {
    status,
    title,
    body,
    staffNote: isStaffRole(transaction.principal.role) ? staffNote : undefined,
    ownTextNames: isShared ? undefined : union(row.ownTextNames, editedNames),
    occurredOn,
    childQuote,
    planId: await resolvePlanId(transaction, update.planId, row.planId),
    perChildNote: update.perChildNotes?.[row.ownerUserId],
    isAwaitingApproval:
      (row.isAwaitingApproval && !update.isApproved) ||
      (hasNewMedia && isChildOnStaffDevice(transaction.principal)),
  });
  await saveRecordGoals(transaction, [id], update.goalIds);
  await saveAttachments(transaction, id, { ...update, audienceGroupIds: [] });
  if (isShared) await applyBatchChange(transaction, id, { ...update, before });
  if (row.status === 'draft' && status === 'published')
    await renewPhotoPublication(transaction, id, update);
  await recordAuditEvent(transaction, update.isApproved ? 'log.approve' : 'log.update', id);
  const entries = await listBatchEntries(transaction, row.batchId);
  await completeWrite(transaction, entries, previousStates);
}

export function updateLogEntry(
  context: RequestContext,
  id: string,
  update: LogEntryUpdate
): Promise<LogEntry> {
  return runInTransaction(context, async transaction => {
    const row = await lockEditableRecord<LogEntryRow>(transaction, logEntryAccess, id);
    if (!canEditContent(context.principal, row.authorKind)) {
      throw new ForbiddenError('forbidden', `Only the author may edit log entry id (${id})`);
    }
    if (await claimRecordVersion(transaction, row, update)) {
      if (row.deletedAt) throw new NotFoundError('id', id);
      await applyLogEntryUpdate(transaction, row, update);
    }
    return getLogEntry(transaction, id, logEntryAccess.buildEditFilter(context));
  });
}

export function deleteLogEntry(
  context: RequestContext,
  target: { id: string } & CopyScope
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await deleteDocumentation(transaction, logEntryAccess, target);
    await transaction
      .db('logEntries')
      .where({ id: target.id })
      .update({ isDeletedByStaff: isStaffRole(context.principal.role) });
  });
}
