import type { AssignmentOverride } from '@kvist/contract/submissions';

import { requireFutureDueAt } from './service';
import { requireAssignedStudent, type AssignmentStudent } from './students';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ValidationError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';

async function requireValidExtension(
  transaction: RequestContext,
  assignmentId: string,
  dueAt: string
): Promise<void> {
  requireFutureDueAt(transaction, dueAt);
  const assignment = await transaction.db('assignments').where({ id: assignmentId }).first('dueAt');
  if (new Date(dueAt) > new Date(assignment.dueAt)) return;
  throw new ValidationError(
    { dueAt: `dueAt (${dueAt}) must be after the assignment's dueAt (${assignment.dueAt})` },
    'extension_too_early'
  );
}

/** Extends one student's deadline or excuses them. Omitted fields stay unchanged. */
export function saveAssignmentOverride(
  context: RequestContext,
  { assignmentId, studentId }: AssignmentStudent,
  override: AssignmentOverride
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await requireAssignedStudent(transaction, { assignmentId, studentId });
    if (override.dueAt) await requireValidExtension(transaction, assignmentId, override.dueAt);
    await transaction
      .db('assignmentOverrides')
      .insert({ assignmentId, studentId, ...override })
      .onConflict(['assignmentId', 'studentId'])
      .merge();
    await recordAuditEvent(transaction, 'assignment.override', assignmentId);
  });
}
