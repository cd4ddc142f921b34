import type {
  Assignment,
  AssignmentCreate,
  AssignmentForm,
  AssignmentStatus,
  AssignmentUpdate,
} from '@kvist/contract/assignments';
import { isEqual } from 'date-fns/isEqual';
import { pick } from 'es-toolkit';

import { assignmentPublished } from './notifications';
import { getAssignment } from './queries';
import { assignmentAccess } from '../../access/assignments';
import { lockEditableRecord } from '../../access/recordAccess';
import { requireGroupAccess } from '../../access/scope';
import type { DatabaseContext, RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ConflictError, NotFoundError, ValidationError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { getMatrix } from '../matrices/queries';
import { saveAttachments } from '../media/attachments';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { resolvePlanId } from '../plans/links';
import { softDeleteRecord } from '../records/deletion';
import { claimRecordId, claimRecordVersion } from '../records/idempotency';
import { requireUnchangedGroup } from '../records/publishedGroup';

interface AssignmentRow extends AssignmentForm {
  id: string;
  status: AssignmentStatus;
  version: number;
  publishedAt: string | null;
  remindedAt: string | null;
  deletedAt: string | null;
}

const EDITABLE_COLUMNS = [
  'groupId',
  'matrixId',
  'status',
  'subject',
  'title',
  'instructions',
  'dueAt',
  'allowLate',
] as const;

const NEXT_STATUS: Record<AssignmentStatus, AssignmentStatus> = {
  draft: 'published',
  published: 'closed',
  closed: 'published',
};

export function requireFutureDueAt({ clock }: DatabaseContext, dueAt: string): void {
  if (new Date(dueAt) > clock.getCurrentTime()) return;
  throw new ValidationError({ dueAt: `dueAt (${dueAt}) must be in the future` }, 'due_at_in_past');
}

export async function lockAssignment(
  transaction: RequestContext,
  id: string
): Promise<AssignmentRow> {
  const row = await lockEditableRecord<AssignmentRow>(transaction, assignmentAccess, id);
  if (row.deletedAt) throw new NotFoundError('id', id);
  return row;
}

async function insertAssignment(
  transaction: RequestContext,
  input: AssignmentCreate
): Promise<void> {
  const { db, clock, principal } = transaction;
  const { id, groupId, matrixId } = input;
  const isPublished = input.status === 'published';
  requireGroupAccess(principal, groupId);
  if (isPublished) requireFutureDueAt(transaction, input.dueAt);
  const matrix = matrixId ? await getMatrix(transaction, matrixId) : undefined;

  const createdAt = clock.getCurrentTime();
  await db('assignments').insert({
    ...pick(input, EDITABLE_COLUMNS),
    id,
    subject: input.subject || (matrix?.subject ?? ''),
    planId: await resolvePlanId(transaction, input.planId),
    schoolId: principal.schoolId,
    authorId: principal.userId,
    createdAt,
    publishedAt: isPublished ? createdAt : null,
  });
  await saveAttachments(transaction, id, {
    ...input,
    audienceGroupIds: isPublished ? [groupId] : [],
  });
  if (isPublished) await enqueueNotification(transaction, assignmentPublished, id);
  await recordAuditEvent(transaction, 'assignment.create', id);
}

export function createAssignment(
  context: RequestContext,
  input: AssignmentCreate
): Promise<CreateResult<Assignment>> {
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, assignmentAccess.type, input.id);
    if (isNew) await insertAssignment(transaction, input);
    return { record: await getAssignment(transaction, input.id), isNew };
  });
}

async function requireValidUpdate(
  transaction: RequestContext,
  row: AssignmentRow,
  update: AssignmentUpdate
): Promise<void> {
  const { groupId, matrixId, status, dueAt } = { ...row, ...update };
  requireGroupAccess(transaction.principal, groupId);
  if (status !== row.status && status !== NEXT_STATUS[row.status]) {
    throw new ConflictError(
      'invalid_assignment_status',
      `status cannot change from ${row.status} to ${status}`
    );
  }
  if (row.status !== 'draft') requireUnchangedGroup(row, update);
  if (status === 'published' && (row.status === 'draft' || !isEqual(dueAt, row.dueAt))) {
    requireFutureDueAt(transaction, dueAt);
  }
  if (matrixId && matrixId !== row.matrixId) await getMatrix(transaction, matrixId);
}

async function applyAssignmentUpdate(
  transaction: RequestContext,
  row: AssignmentRow,
  update: AssignmentUpdate
): Promise<void> {
  await requireValidUpdate(transaction, row, update);
  const { id, groupId, status } = { ...row, ...update };
  const isFirstPublication = row.status === 'draft' && status === 'published';
  await transaction
    .db('assignments')
    .where({ id })
    .update({
      ...pick(update, EDITABLE_COLUMNS),
      planId: await resolvePlanId(transaction, update.planId, row.planId),
      version: row.version + 1,
      publishedAt: isFirstPublication ? transaction.clock.getCurrentTime() : row.publishedAt,
    });
  await saveAttachments(transaction, id, {
    ...update,
    audienceGroupIds: status === 'draft' ? [] : [groupId],
  });
  if (isFirstPublication) await enqueueNotification(transaction, assignmentPublished, id);
  await recordAuditEvent(transaction, 'assignment.update', id);
}

export function updateAssignment(
  context: RequestContext,
  id: string,
  update: AssignmentUpdate
): Promise<Assignment> {
  return runInTransaction(context, async transaction => {
    const row = await lockAssignment(transaction, id);
    if (await claimRecordVersion(transaction, row, update)) {
      await applyAssignmentUpdate(transaction, row, update);
    }
    return getAssignment(transaction, id);
  });
}

/** Refused once a student has started, because their work would be lost. */
export function deleteAssignment(context: RequestContext, id: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockEditableRecord(transaction, assignmentAccess, id);
    if (await transaction.db('submissions').where({ assignmentId: id }).first('id')) {
      throw new ConflictError('assignment_has_submissions', `id (${id}) has submissions`);
    }
    await softDeleteRecord(transaction, assignmentAccess, id);
  });
}
